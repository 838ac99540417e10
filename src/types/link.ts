import { z } from 'zod';

import { regionCodeSchema, type Place } from './region';

export const regionLinkSchema = z.object({
  fromRegion: regionCodeSchema,
  toRegion: regionCodeSchema,
  reason: z.string().min(1),
  /** `same` also takes `centre` and `both`; `any` is a link that crosses the body. */
  sides: z.enum(['same', 'any']),
  evidence: z.enum(['good', 'moderate', 'mixed', 'weak', 'anatomical']),
});

export type RegionLink = z.infer<typeof regionLinkSchema>;

/** A link found between two of a person's pains. */
export interface DetectedLink extends Omit<RegionLink, 'sides'> {
  from: Place;
  to: Place;
  title: string;
}

/** Three linked places, read as one. */
export interface LinkPattern {
  /** From head to toe. */
  places: Place[];
  title: string;
  sentence: string;
}
