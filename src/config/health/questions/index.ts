import type { AnswerId } from '@/types/health';
import type { Question } from '@/types/question';

import { BACKGROUND_QUESTIONS } from './background';
import { DEEPER_QUESTIONS } from './deeper';
import { RED_FLAG_QUESTIONS } from './redFlags';

export const QUESTIONS: Record<AnswerId, Question> = {
  ...RED_FLAG_QUESTIONS,
  ...BACKGROUND_QUESTIONS,
  ...DEEPER_QUESTIONS,
};
