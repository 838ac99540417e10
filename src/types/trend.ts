import { z } from 'zod';

import type { PainDescription } from './painFact';

/** The mean of some days' scores. Each day counts once, however many scores it had. */
export const trendPointSchema = z.object({
  first: z.iso.date(),
  last: z.iso.date(),
  score: z.number(),
  days: z.number(),
  count: z.number(),
});

export type TrendPoint = z.infer<typeof trendPointSchema>;

/** Two local dates, both included. */
export interface Span {
  from: string;
  to: string;
}

export interface TrendLine {
  points: TrendPoint[];
  /** Absent for the scores given after exercise. */
  pain?: {
    id: string;
    now: PainDescription;
    /** Each description that held at some time in the span, oldest first. */
    during: PainDescription[];
    goneOn: string | null;
    /** When it last went in the span, though it may be back. */
    wentOn: string | null;
  };
}

export interface Trend {
  span: Span;
  lines: TrendLine[];
  /** How many pains that went long ago have no line. */
  omitted: number;
}
