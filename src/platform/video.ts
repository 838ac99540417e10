import { z } from 'zod';

import { publicBackend } from './backend';

const streamSchema = z.object({ url: z.string().min(1) });

/** The clip's full address. Asking also starts the backend rendering it. */
export async function fetchStreamUrl(videoId: string) {
  const backend = publicBackend();
  const { data } = await backend.get(`/video/${videoId}`);
  return backend.getUri(streamSchema.parse(data));
}
