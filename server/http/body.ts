import express, { type Request } from 'express';
import type { ZodType } from 'zod';

import { Refusal } from './errors';

// No schema is recursive, so this limit also bounds the work that nesting can cause.
export const jsonBody = express.json({ limit: '16kb', inflate: false });

export function bodyOf<T>(request: Request, schema: ZodType<T>): T {
  const parsed = schema.safeParse(request.body ?? {});
  if (!parsed.success) {
    const field = parsed.error.issues[0]?.path.join('.');
    throw new Refusal(400, `The request is not valid: check ${field || 'its body'}.`);
  }
  return parsed.data;
}
