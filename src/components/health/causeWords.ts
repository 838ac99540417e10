import { QUESTIONS } from '@/config/health/questions';
import { SIGNS } from '@/config/health/signs';
import { placeLabel } from '@/services/pain/places';
import type { Cause } from '@/types/healthRecord';
import { capitalise } from '@/utils/text';

/** What the person told us, as a statement. */
export function causeWords(cause: Cause) {
  if ('answer' in cause) {
    const question = QUESTIONS[cause.answer];
    return question.kind === 'yes-no' ? capitalise(question.said) : question.label;
  }
  const { said } = SIGNS[cause.sign];
  return cause.place ? `${placeLabel(cause.place)}: ${said}` : capitalise(said);
}
