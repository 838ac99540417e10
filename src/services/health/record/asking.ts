import { WHEN_NEEDED_QUESTIONS } from '@/config/health/questions/whenNeeded';
import { SITTING_MS } from '@/services/pain/facts';
import type { Urgency } from '@/types/finding';
import type { HealthInput, SignedPain } from '@/types/health';
import type { Life } from '@/types/person';
import { pickBy } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';

import { findingsFor } from '../findings';
import { blocks, highestUrgency } from '../urgency';
import { questionsWorthAsking } from '../worthAsking';
import { hasRunOut } from './passing';
import { personNow } from './person';

/** The pains whose sheets asked about the person within the hour, and since any clearance. */
export const painsJustAsked = (life: Life) =>
  personNow(life).pains.filter(
    ({ describedAt }) =>
      Math.abs(compareStamps(life.now, describedAt)) < SITTING_MS &&
      !(life.record.seen && compareStamps(describedAt, life.record.seen.at) <= 0)
  );

/** A no to a long journey or the pill was only true of its time. */
export const withoutOldNoes = ({ record: { answers, answeredAt }, now }: Life) =>
  pickBy(
    answers,
    (id, value) =>
      !(
        id in WHEN_NEEDED_QUESTIONS &&
        value === false &&
        hasRunOut(answeredAt[id] ?? now, now)
      )
  );

/**
 * The questions that could raise the urgency of the pains in `focus`. Whether exercise is
 * stopped comes from the `standing` urgency, since a cleared finding must silence no question.
 */
export function furtherQuestions(
  input: HealthInput,
  standing: Urgency,
  focus: readonly SignedPain[] = input.pains
) {
  const canWait = findingsFor(input).filter(({ urgency }) => !blocks(urgency));
  return questionsWorthAsking(
    input,
    blocks(standing) ? standing : highestUrgency(canWait),
    focus
  );
}
