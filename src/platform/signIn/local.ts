import { z } from 'zod';

import { publicBackend } from '../backend';

export async function localIdToken() {
  const { data } = await publicBackend().post<unknown>('/local/id-token', {});
  return z.object({ idToken: z.string() }).parse(data).idToken;
}
