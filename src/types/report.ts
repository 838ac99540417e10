import { z } from 'zod';

/** In points. */
export const A4 = { width: 595, height: 842, margin: 40 } as const;

export interface PdfDocument {
  title: string;
  /** Without `.pdf`. */
  fileName: string;
  /** Goes at the foot of each page, where the printer can do that. */
  footer: string;
  html: string;
}

export interface PdfFile {
  name: string;
  /** `file:` on a phone, `blob:` in a browser. */
  uri: string;
}

/** `shared` says that the share sheet opened, not that anything was sent. */
export type Delivery = 'shared' | 'downloaded';

export interface Fact {
  label: string;
  value: string;
}

/** The mean of the scores of one kind in one stretch of time. */
export const trendPointSchema = z.object({
  kind: z.enum(['map', 'session']),
  /** Milliseconds since 1970. */
  time: z.number(),
  score: z.number(),
  count: z.number(),
});

export type TrendPoint = z.infer<typeof trendPointSchema>;
