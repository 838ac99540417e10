import type { DiaryDay } from '@/types/diary';
import type { TrackedPain } from '@/types/painFact';
import { lastOf } from '@/utils/collections';
import { dayOf, daysBetween } from '@/utils/dates';

import { placePhrase } from '../pain/places';
import { painRose } from '../pain/rise';
import { agoWords } from './direction';

const FOLLOWED_FOR_DAYS = 14;
const SHOULD_EASE_IN_DAYS = 7;

/** What Today says after a bad day, until the day on which its worst pain has clearly eased. */
export function followUp(
  days: readonly DiaryDay[],
  pains: readonly TrackedPain[],
  today: string
) {
  const day = lastOf(days.filter(({ bad }) => bad))?.day;
  const ago = day ? daysBetween(day, today) : Infinity;
  if (ago === 0) {
    return { kind: 'today', words: 'Today is a bad day. Go gently.' } as const;
  }
  const [worst] = pains
    .flatMap((pain) =>
      pain.scores
        .filter(({ at }) => dayOf(at) === day)
        .map(({ painNow }) => ({ pain, painNow }))
    )
    .sort((a, b) => b.painNow - a.painNow);
  if (!worst || ago > FOLLOWED_FOR_DAYS) {
    return undefined;
  }
  const { pain, painNow: peak } = worst;
  const since = pain.scores.filter(({ at }) => daysBetween(at, today) < ago);
  if (since.some(({ at, painNow }) => dayOf(at) < today && painRose(peak, painNow))) {
    return undefined;
  }
  if (dayOf(pain.scoredAt) < today) {
    return {
      kind: 'ask',
      words: `You had a bad day ${agoWords(ago)}. Has it eased?`,
    } as const;
  }
  const place = placePhrase(pain);
  if (painRose(peak, pain.intensity)) {
    const words = `The pain in ${place} has eased from ${peak} to ${pain.intensity}. Build back up over a few days.`;
    return { kind: 'eased', words } as const;
  }
  const advice =
    ago < SHOULD_EASE_IN_DAYS
      ? 'If it keeps getting worse, or is no easier in a week, ask a doctor.'
      : 'It has been a week or more, so ask a doctor or physiotherapist.';
  return {
    kind: 'lasting',
    words: `The pain in ${place} was ${peak} on your bad day, and is ${pain.intensity} now. ${advice}`,
  } as const;
}
