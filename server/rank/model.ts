import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import type { Exercise } from '@/types/exercise';
import { MAX_EXERCISES } from '@/types/programme';
import { RANK_TIMEOUT_MS, rankResponseSchema, type RankRequest } from '@/types/rank';
import { unique } from '@/utils/collections';

import { Refusal } from '../http/errors';
import { chatRequest } from './prompt';

export interface Model {
  /** The base of an OpenAI-style API, which usually ends in /v1. */
  url: string;
  name?: string;
  apiKey?: string;
  timeoutMs?: number;
}

const MAX_ANSWER_BYTES = 256 * 1024;

// A refusal has no content, so it fails here too.
const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});
const answerSchema = rankResponseSchema.pick({ exerciseIds: true });

function idsIn(completion: unknown, shortlist: Exercise[]) {
  const content = completionSchema.parse(completion).choices[0]?.message.content ?? '';
  // Thinking comes first and may hold drafts; a code fence or a remark may surround it.
  const answer = content.match(/\{[^{}]*\}/g)?.at(-1) ?? '';
  const ids = unique(answerSchema.parse(JSON.parse(answer)).exerciseIds)
    .filter((id) => shortlist.some((exercise) => exercise.id === id))
    .slice(0, MAX_EXERCISES);
  if (ids.length === 0) {
    throw new RangeError('No id is from the shortlist');
  }
  return ids;
}

/** The model's choice, in order. It learns nothing of who is asking. */
export async function askModel(
  { url, name, apiKey, timeoutMs = RANK_TIMEOUT_MS }: Model,
  request: RankRequest,
  shortlist: Exercise[],
  callerLeft: AbortSignal
) {
  const timeUp = AbortSignal.timeout(timeoutMs);
  try {
    const { data } = await axios.post<unknown>(
      'chat/completions',
      { model: name, ...chatRequest(request, shortlist) },
      {
        baseURL: url,
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        signal: AbortSignal.any([timeUp, callerLeft]),
        maxContentLength: MAX_ANSWER_BYTES,
        // The pain summary goes to the address that the operator set, and nowhere else.
        maxRedirects: 0,
        proxy: false,
      }
    );
    return idsIn(data, shortlist);
  } catch (error) {
    // The error itself holds the request and the key, so only its kind is logged.
    const kind = isAxiosError(error) ? error.status ?? error.code : 'unusable answer';
    console.warn(`The model failed: ${timeUp.aborted ? 'too slow' : kind}`);
    throw timeUp.aborted
      ? new Refusal(504, 'The model did not answer in time.')
      : new Refusal(502, 'The model gave no usable answer.');
  }
}
