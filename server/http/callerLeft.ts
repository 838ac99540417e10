import type { Response } from 'express';

import { Refusal } from './errors';

/** Fires when nobody waits for this answer any longer. Its reason is no fault to log. */
export function callerLeft(response: Response) {
  const caller = new AbortController();
  response.on('close', () => caller.abort(new Refusal(503, 'The request was given up.')));
  return caller.signal;
}
