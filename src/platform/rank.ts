import type { AxiosInstance } from 'axios';

import { RANK_TIMEOUT_MS, rankResponseSchema, type RankRequest } from '@/types/rank';

/** Undefined after any error, refusal or rubbish, and at the time limit. Offline, at once. */
export async function askForRanking(backend: AxiosInstance, request: RankRequest) {
  // Axios's own limit restarts with each byte on some platforms; this one does not.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), RANK_TIMEOUT_MS);
  try {
    const { data } = await backend.post<unknown>('/programme/rank', request, {
      timeout: 0,
      signal: limit.signal,
    });
    return rankResponseSchema.parse(data);
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
