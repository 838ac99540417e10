import type { AnswerId } from '@/types/health';
import type { Question } from '@/types/question';

import { BACKGROUND_QUESTIONS } from './background';
import { DEEPER_QUESTIONS } from './deeper';
import { RED_FLAG_QUESTIONS } from './redFlags';
import { WHEN_NEEDED_QUESTIONS } from './whenNeeded';

export const QUESTIONS: Record<AnswerId, Question> = {
  ...RED_FLAG_QUESTIONS,
  ...BACKGROUND_QUESTIONS,
  ...WHEN_NEEDED_QUESTIONS,
  ...DEEPER_QUESTIONS,
};
