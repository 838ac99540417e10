import { QUESTIONS } from '@/config/health/questions';
import type { Answers } from '@/types/health';
import { keysOf } from '@/utils/collections';

import { stepsFor } from '../questionnaire';
import { isWarning } from './causes';

/** The follow-ups that wait for an answer, and could make something more urgent. */
export const openFollowUps = (answers: Answers) =>
  keysOf(QUESTIONS).filter(
    (id) =>
      isWarning(id) && QUESTIONS[id].followUp?.when(answers) && answers[id] === undefined
  );

/** The required questions that were added after this person answered the rest. */
export const addedSteps = (answers: Answers) =>
  stepsFor(answers).filter(({ questions }) =>
    questions.some(
      (id) => answers[id] === undefined && QUESTIONS[id].followUp === undefined
    )
  );
