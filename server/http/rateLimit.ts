import { rateLimit, type Options } from 'express-rate-limit';

import { Refusal } from './errors';

/** Counts by address, unless `options` gives another key. Each copy counts by itself. */
export const perMinute = (limit: number, options?: Partial<Options>) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new Refusal(429, 'Too many requests. Try again in a minute.')),
    ...options,
  });
