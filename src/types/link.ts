import { z } from 'zod';

import { regionCodeSchema } from './region';

export const regionLinkSchema = z.object({
  fromRegion: regionCodeSchema,
  toRegion: regionCodeSchema,
  reason: z.string().min(1),
  /** `same` also takes `centre` and `both`; `any` is a link that crosses the body. */
  sides: z.enum(['same', 'any']),
  evidence: z.enum(['good', 'moderate', 'mixed', 'weak', 'anatomical']),
});

export type RegionLink = z.infer<typeof regionLinkSchema>;
