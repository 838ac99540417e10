import { painRose } from '@/services/pain/rise';
import { RED_FLAG_IDS } from '@/types/health';
import type { Cause } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import type { Stamp } from '@/types/time';
import { compareStamps, dayOf, daysBetween, isAhead } from '@/utils/dates';

import { expiredAnswers } from '../questionnaire';
import { distinctCauses } from './causes';
import { addedSteps } from './openQuestions';
import { standingOf } from './standing';

const CHECK_IN_DAYS = 7;
/** A red flag that lasts is asked again this long after it was last told or cleared. */
const RED_FLAG_DAYS = 28;
const ALARMING_SCORE = 9;

/** What must be asked again: a past fact that matters now, a dated answer, an old red flag. */
export function causesToReconfirm(life: Life, { inDoubt } = standingOf(life)): Cause[] {
  const { answers, answeredAt, seen, flags } = life.record;
  const oldRedFlags = RED_FLAG_IDS.filter(
    (id) =>
      answers[id] &&
      flags.length === 0 &&
      [answeredAt[id], seen?.at].every(
        (at) => at && daysBetween(at, life.now) >= RED_FLAG_DAYS
      )
  );
  return distinctCauses([
    ...inDoubt,
    ...[...expiredAnswers(answers, answeredAt, new Date(life.now)), ...oldRedFlags].map(
      (answer) => ({ answer })
    ),
  ]);
}

/** When a score was 9 or more, or clearly above the last. Oldest first. */
function alarmsIn({ facts, feedback, now }: Life) {
  const told = [
    ...facts,
    ...feedback.map(({ createdAt, painNow }) => ({ at: createdAt, score: painNow })),
  ]
    .filter(({ at }) => !isAhead(at, now))
    .sort((a, b) => compareStamps(a.at, b.at));
  const alarms: Stamp[] = [];
  const byPain = new Map<string, number>();
  let current: number | undefined;
  for (const one of told) {
    const last = 'painId' in one ? byPain.get(one.painId) : current;
    // A pain's first score comes with the sheet's own safety lists.
    if (one.score !== null && last !== undefined) {
      if (one.score >= ALARMING_SCORE || painRose(one.score, last)) {
        alarms.push(one.at);
      }
    }
    if (!('painId' in one)) {
      current = one.score;
    } else if (one.ended) {
      byPain.delete(one.painId);
    } else if (one.score !== null) {
      current = Math.max(...byPain.set(one.painId, one.score).values());
    }
  }
  return alarms;
}

/** Scores bring one check-in a day at most. */
function hasUnansweredAlarm(life: Life, lastCheckIn: Stamp) {
  const alarms = alarmsIn(life);
  const answered = alarms.filter((at) => compareStamps(at, lastCheckIn) <= 0).map(dayOf);
  return alarms.some((at) => !answered.includes(dayOf(at)));
}

export function isCheckInDue(life: Life, toReconfirm = causesToReconfirm(life)) {
  const { answers, completedAt, lastCheckIn, checkInOwed } = life.record;
  return (
    lastCheckIn !== null &&
    (checkInOwed ||
      // A check-in dated in the future, by a wrong clock, must not put off the next.
      Math.abs(daysBetween(lastCheckIn, life.now)) >= CHECK_IN_DAYS ||
      toReconfirm.length > 0 ||
      (completedAt !== null && addedSteps(answers).length > 0) ||
      hasUnansweredAlarm(life, lastCheckIn))
  );
}
