import { z } from 'zod';

import { useDraft } from '@/hooks/useDraft';
import { causeAnswersSchema } from '@/types/prevention';

const schema = z.object({
  position: z.number().int().min(0),
  answers: causeAnswersSchema,
});

/** The cause questions, while they are part answered. */
export const useCauseDraft = () => useDraft('causeQuestions', schema);
