import { z } from 'zod';

import { chainIdSchema } from './exercise';
import { regionCodeSchema } from './region';

const words = z.string().min(1);

const muscleSchema = z.object({
  /** Names its outline on the figure. */
  key: words,
  name: words,
  clinical: words,
});

export const muscleChainSchema = z.object({
  id: chainIdSchema,
  name: words,
  clinicalName: words,
  /** Names its route on the figure. */
  diagramKey: words,
  /** What it does in daily life. */
  job: words,
  /** In the order of the chain, which numbers them in the diagram. */
  muscles: z.array(muscleSchema).min(2),
  /** How well dissection shows that the muscles are joined. */
  evidence: z.object({ strength: z.enum(['good', 'partial', 'model']), note: words }),
});

/** The closest chain comes first. */
const chainIds = z.array(chainIdSchema).min(1).max(3);

const placeRuleSchema = z.object({
  kind: z.literal('place'),
  regions: z.array(regionCodeSchema).min(1),
  chainIds,
});

/** It applies when one of its regions has hurt and any one of its clues is there. */
const causeRuleSchema = z.object({
  kind: z.literal('cause'),
  id: words,
  title: words,
  advice: words,
  /** The pains that it could help to explain. Left out, it suits any. */
  regions: z.array(regionCodeSchema).min(1).optional(),
  /** Clues from the cause questions, each as `question:choice`. */
  answers: z.array(words).optional(),
  /** Clues from what made a recorded pain worse. */
  triggers: z.array(words).optional(),
  chainIds: chainIds.optional(),
});

export const chainRuleSchema = z.discriminatedUnion('kind', [
  placeRuleSchema,
  causeRuleSchema,
]);

export type Muscle = z.infer<typeof muscleSchema>;
export type MuscleChain = z.infer<typeof muscleChainSchema>;
export type PlaceRule = z.infer<typeof placeRuleSchema>;
export type CauseRule = z.infer<typeof causeRuleSchema>;
export type ChainRule = z.infer<typeof chainRuleSchema>;
