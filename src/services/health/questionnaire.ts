import { QUESTIONS } from '@/config/health/questions';
import {
  DEEPER_GROUPS,
  QUESTIONNAIRE,
  beganBeforeAge,
  single,
} from '@/config/health/steps';
import { BACK } from '@/config/health/zones';
import type { AnswerId, AnswerValue, Answers } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { Step } from '@/types/question';
import { keysOf } from '@/utils/collections';
import { daysSince } from '@/utils/dates';

const ANSWER_IDS = keysOf(QUESTIONS);

/** The follow-ups that this answer has opened, alone or with others, in the order to ask them. */
const followUpsOf = (id: AnswerId, answers: Answers) =>
  ANSWER_IDS.filter((other) => {
    const { followUp } = QUESTIONS[other];
    return (
      followUp?.when(answers) &&
      (followUp.of === id || !followUp.when({ ...answers, [id]: undefined }))
    );
  });

/** The screens for these answers. A follow-up comes after the last one that opens it. */
export const stepsFor = (answers: Answers, steps: readonly Step[] = QUESTIONNAIRE) =>
  steps
    .flatMap((step) => [
      step,
      ...step.questions.flatMap((id) => followUpsOf(id, answers)).map(single),
    ])
    .filter((step, index, all) => !all.slice(index + 1).some(({ id }) => id === step.id));

/** The first screen that still waits for an answer; none when all are answered. */
export const nextStep = (answers: Answers, steps: readonly Step[] = QUESTIONNAIRE) =>
  stepsFor(answers, steps).find(({ questions }) =>
    questions.some((id) => answers[id] === undefined)
  );

/** Applies changes, and drops the answers to follow-ups that are no longer open. */
export function withAnswers(answers: Answers, changes: Answers): Answers {
  const next = { ...answers, ...changes };
  for (const id of ANSWER_IDS) {
    if (QUESTIONS[id].followUp?.when(next) === false) {
      delete next[id];
    }
  }
  return next;
}

/** "Yes", "Badly", "58 years". */
export function answerLabel(id: AnswerId, value: AnswerValue | string) {
  const question = QUESTIONS[id];
  switch (question.kind) {
    case 'yes-no':
      return value ? 'Yes' : 'No';
    case 'number':
      return `${value} ${question.unit}`;
    case 'choice':
      return question.choices.find((choice) => choice.value === value)?.label ?? '';
  }
}

/** The dated yeses that have run out. They count until the person answers again. */
export const expiredAnswers = (
  answers: Answers,
  answeredAt: Partial<Record<AnswerId, string>>,
  now: Date
) =>
  ANSWER_IDS.filter((id) => {
    const days = QUESTIONS[id].expiresAfterDays;
    const given = answeredAt[id];
    return (
      answers[id] === true &&
      days !== undefined &&
      given !== undefined &&
      daysSince(given, now) >= days
    );
  });

/** The optional groups that could add a measure for this person, answered or not. */
export function deeperGroupsFor(answers: Answers, pains: readonly Pain[]) {
  const youngLastingBack = pains.some(
    (pain) =>
      (BACK.regions.has(pain.regionCode) || pain.regionCode === 'buttock') &&
      pain.durationWeeks > 12 &&
      beganBeforeAge(45, pain, answers)
  );
  return DEEPER_GROUPS.filter(({ id }) => id !== 'back-pattern' || youngLastingBack);
}
