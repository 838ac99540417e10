import { QUESTIONNAIRE } from '@/config/health/steps';
import {
  CAUTIONS,
  MEDICINES,
  type Medicine,
  type Verdict,
} from '@/config/patterns/cautions';
import { PATTERN_WORDS } from '@/config/patterns/words';
import { MEDICINE_STEPS, RELIEF } from '@/config/patterns/words/relief';
import type { HealthInput, SignedPain } from '@/types/health';
import type { PatternId } from '@/types/pattern';

import { tipsFor } from './advice';

/** The strictest verdict on a medicine for this person, with what they said that gives it. */
function verdictOn(medicine: Medicine, input: HealthInput) {
  for (const verdict of ['no', 'ask'] as const) {
    const because = CAUTIONS.filter((row) => row[medicine] === verdict)
      .flatMap(({ when }) => when.test(input, undefined) ?? [])
      .flatMap(({ said }) => said ?? []);
    if (because.length > 0) {
      return { medicine, verdict, because };
    }
  }
  return { medicine, verdict: 'yes' as const, because: [] };
}

/**
 * What guidelines suggest for the pattern, less what this person must not take. Nothing is
 * suggested while a question is unanswered, but what is known to be unsafe is said at once.
 */
export function reliefFor(
  id: PatternId | undefined,
  pain: SignedPain,
  input: HealthInput
) {
  const relief = id && RELIEF[PATTERN_WORDS[id].relief];
  const suggested = relief?.suggested ?? [];
  const toAsk = (
    suggested.length > 0 ? [...QUESTIONNAIRE, ...MEDICINE_STEPS] : []
  ).filter(({ questions }) =>
    questions.some((question) => input.answers[question] === undefined)
  );
  const judged = (medicines: readonly Medicine[], wanted: Verdict) =>
    medicines
      .map((one) => verdictOn(one, input))
      .filter(({ verdict }) => verdict === wanted);
  const open = toAsk.length > 0 ? [] : suggested;
  return {
    toAsk,
    suggested: judged(open, 'yes'),
    askFirst: judged(open, 'ask'),
    avoid: judged(MEDICINES, 'no'),
    notes: tipsFor(relief?.notes ?? [], pain, input),
    guideline: relief?.guideline,
  };
}

export type Judged = ReturnType<typeof verdictOn>;
