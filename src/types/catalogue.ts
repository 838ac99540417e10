import { z } from 'zod';

import { exerciseSchema } from './exercise';
import { regionLinkSchema } from './link';
import { painTypeSchema, placeSchema } from './region';

/** `<edition>-<fingerprint of the content>`. Editions count up, which orders versions. */
export const catalogueVersionSchema = z.string().regex(/^[1-9]\d{0,8}-[0-9a-f]{8}$/);

const descriptorSchema = placeSchema.extend({
  id: z.number().int().positive(),
  painType: painTypeSchema,
  label: z.string().min(1),
});

export const catalogueSchema = z.object({
  version: catalogueVersionSchema,
  descriptors: z.array(descriptorSchema),
  links: z.array(regionLinkSchema),
  exercises: z.array(exerciseSchema),
});

export type Catalogue = z.infer<typeof catalogueSchema>;

export interface CatalogueMeta {
  version: string;
  /** Null for the copy that came with the app. */
  downloadedAt: string | null;
}
