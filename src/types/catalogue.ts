import { z } from 'zod';

import { chainRuleSchema, muscleChainSchema } from './chain';
import { demoSchema } from './demo';
import { exerciseSchema } from './exercise';
import { guidesSchema } from './guide';
import { regionLinkSchema } from './link';
import { painTypeSchema, placeSchema } from './region';

/** `<edition>-<fingerprint of the content>`. Editions count up, which orders versions. */
const catalogueVersionSchema = z.string().regex(/^[1-9]\d{0,8}-[0-9a-f]{8}$/);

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
  /** By `videoId`. */
  demos: z.record(z.string(), demoSchema),
  chains: z.array(muscleChainSchema),
  chainRules: z.array(chainRuleSchema),
  guides: guidesSchema,
});

export const catalogueMetaSchema = z.object({
  version: catalogueVersionSchema,
  /** Null for the copy that came with the app. */
  downloadedAt: z.iso.datetime().nullable(),
});

export type Catalogue = z.infer<typeof catalogueSchema>;
export type CatalogueMeta = z.infer<typeof catalogueMetaSchema>;
