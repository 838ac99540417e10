import { QUESTIONS } from '@/config/health/questions';
import { RED_FLAG_QUESTIONS } from '@/config/health/questions/redFlags';
import { answerLabel } from '@/services/health/questionnaire';
import type { AnswerId, AnswerValue } from '@/types/health';
import { keysOf } from '@/utils/collections';
import { capitalise } from '@/utils/text';

import type { ReportInput } from './input';
import { line, quiet, section, strong, table } from './parts';

/** "Poor" where the person chose "Badly", which only fits the everyday question. */
export const clinicalAnswer = (id: AnswerId, value: AnswerValue) =>
  id === 'activity' || id === 'sleep'
    ? capitalise(String(value))
    : answerLabel(id, value);

/** Two answers to a row, read down the left and then down the right. */
export function answerSection({ answers }: ReportInput) {
  const given = keysOf(QUESTIONS).flatMap((id) => {
    const value = answers[id];
    // A red flag means nothing without its date, which the first page gives.
    if (value === undefined || id in RED_FLAG_QUESTIONS) {
      return [];
    }
    const [question, answer] = [QUESTIONS[id].clinical, clinicalAnswer(id, value)];
    return [
      value === false ? [quiet(question), quiet(answer)] : [question, strong(answer)],
    ];
  });
  const half = Math.ceil(given.length / 2);
  return section(
    'Health answers',
    table(
      [33, 13, 39, 15],
      given
        .slice(0, half)
        .map((left, row) => [...left, ...(given[half + row] ?? ['', ''])])
    ) || line('None given yet.', 4)
  );
}
