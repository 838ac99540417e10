import type { z } from 'zod';

import { PlainError } from './errors';

/** Parses what a person entered. What it throws has the schema's own words for them. */
export function checked<T>(schema: z.ZodType<T>, entered: unknown) {
  const result = schema.safeParse(entered);
  if (!result.success) {
    throw new PlainError(result.error.issues[0]?.message);
  }
  return result.data;
}
