import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

/** A refusal whose message is meant for the caller. */
export class Refusal extends Error {
  constructor(readonly status: number, message: string) {
    super(message);
  }
}

// Express and its body parser mark the caller's mistakes with a 4xx status.
const callerErrorSchema = z.object({ status: z.number().min(400).max(499) });

function refusalFor(error: unknown) {
  if (error instanceof Refusal) {
    return error;
  }
  const mistake = callerErrorSchema.safeParse(error).data;
  if (mistake) {
    // Their messages quote the body, so they are neither sent nor logged.
    return new Refusal(mistake.status, STATUS_CODES[mistake.status] ?? 'Bad Request');
  }
  console.error(error instanceof Error ? error.stack : 'Unknown error');
  return new Refusal(500, 'Something went wrong on the server.');
}

export const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) {
    return next(error);
  }
  const { status, message } = refusalFor(error);
  response.status(status).set('Cache-Control', 'no-store').json({ error: message });
};
