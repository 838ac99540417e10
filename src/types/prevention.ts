import { z } from 'zod';

import type { MuscleChain } from './chain';
import { chainIdSchema, type ExerciseTag } from './exercise';
import { placeSchema } from './region';

/** The choices made for each question. An empty list is "None of these", or a skip. */
export const causeAnswersSchema = z.record(z.string(), z.array(z.string()));

export const preventionResultSchema = z.object({
  id: z.string(),
  userId: z.string(),
  answers: causeAnswersSchema,
  chainIds: z.array(chainIdSchema),
  createdAt: z.iso.datetime(),
});

/** Everything ever recorded for one place. */
export const painTallySchema = placeSchema.extend({
  times: z.number(),
  averageIntensity: z.number(),
  triggers: z.array(z.string()),
});

export type CauseAnswers = z.infer<typeof causeAnswersSchema>;
export type PreventionResult = z.infer<typeof preventionResultSchema>;
export type PainTally = z.infer<typeof painTallySchema>;

interface CauseChoice {
  value: string;
  label: string;
  /** Follows "You said that". */
  said: string;
  /** For a result that matters wherever the pain is. */
  advice?: string;
}

export interface CauseQuestion {
  id: string;
  /** A `check` is a movement to try, which can always be skipped. */
  kind: 'one' | 'many' | 'check';
  label: string;
  /** A short name for it, for a professional. */
  topic: string;
  /** How to do a check. */
  steps?: string;
  /** A check is not offered when health answers leave out exercises with this tag. */
  tag?: ExerciseTag;
  choices: readonly CauseChoice[];
}

export interface RankedChain {
  chain: MuscleChain;
  reasons: string[];
}

export interface PossibleCause {
  id: string;
  title: string;
  reason: string;
  advice: string;
}

export interface PreventionPlan {
  /** The one to train first comes first. */
  chains: RankedChain[];
  causes: PossibleCause[];
}
