import { CAUSE_QUESTIONS } from '@/config/prevention/questions';
import type { ExerciseTag } from '@/types/exercise';
import type { CauseAnswers, CauseQuestion } from '@/types/prevention';
import type { Fact } from '@/types/report';

const chosen = ({ id, choices }: CauseQuestion, answers: CauseAnswers) =>
  choices.filter(({ value }) => answers[id]?.includes(value));

/** A self-check is exercise, so it follows the same safety rules. */
export const questionsFor = (blocked: boolean, excluded: readonly ExerciseTag[]) =>
  CAUSE_QUESTIONS.filter(
    ({ kind, tag }) => kind !== 'check' || !(blocked || (tag && excluded.includes(tag)))
  );

/** The words for each choice made, by `question:choice`. */
export const cluesIn = (answers: CauseAnswers) =>
  new Map<string, string>(
    CAUSE_QUESTIONS.flatMap((question) =>
      chosen(question, answers).map(({ value, said }) => [
        `${question.id}:${value}`,
        said,
      ])
    )
  );

/** Weak legs and poor balance raise the risk of a fall, whether or not they explain a pain. */
export const checkAdvice = (answers: CauseAnswers) =>
  CAUSE_QUESTIONS.flatMap((question) =>
    chosen(question, answers).flatMap(({ advice }) => advice ?? [])
  );

export const answersInWords = (answers: CauseAnswers): Fact[] =>
  CAUSE_QUESTIONS.filter(({ id }) => id in answers).map((question) => ({
    label: question.topic,
    value:
      chosen(question, answers)
        .map(({ label }) => label)
        .join('; ') || (question.kind === 'many' ? 'None of those listed' : 'Skipped'),
  }));
