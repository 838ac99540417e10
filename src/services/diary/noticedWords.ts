import { DAY_TAGS, TIME_MEASURES } from '@/config/dayTags';
import { LIMB, SPINE } from '@/config/health/zones';
import type { DiaryDay, PainDay } from '@/types/diary';
import type { TrackedPain } from '@/types/painFact';
import { countOf } from '@/utils/text';

import { placeLabel } from '../pain/places';
import { noticedIn, type Noticed } from './noticed';

/** "About 2 points worse after a bad night (9 days) than on other days (17 days)." */
function noticedWords({ tag, points, days, otherDays }: Noticed) {
  const size = `About ${countOf(Math.round(Math.abs(points)), 'point')}`;
  if (tag) {
    const when = DAY_TAGS.get(tag)?.when ?? `with “${tag}”`;
    const way = points > 0 ? 'worse' : 'better';
    return `${size} ${way} ${when} (${days} days) than on other days (${otherDays} days).`;
  }
  const halves = [
    `in the morning (${days} days)`,
    `later in the day (${otherDays} days)`,
  ];
  return `${size} worse ${(points > 0 ? halves : halves.reverse()).join(' than ')}.`;
}

/** The ids of the rules whose measures fit it, the most general last. */
function measuresFor({ tag, points }: Noticed, { regionCode }: TrackedPain) {
  if (tag) {
    return DAY_TAGS.get(tag)?.measures ?? [];
  }
  // A morning headache or a chest pain is nothing to loosen up.
  const moves = [SPINE, LIMB].some(({ regions }) => regions.has(regionCode));
  return moves ? TIME_MEASURES[points > 0 ? 'morning' : 'later'] : [];
}

const MOST_SHOWN = 4;

/** The surest findings about the pains on the map, in words. */
export function noticedFor<P extends TrackedPain>(
  pains: readonly P[],
  scored: readonly PainDay[],
  tagged: readonly DiaryDay[]
) {
  const painOf = ({ painId }: { painId: string }) =>
    pains.filter(({ id }) => id === painId);
  return noticedIn(
    scored.filter((day) => painOf(day).length > 0),
    tagged
  )
    .slice(0, MOST_SHOWN)
    .flatMap((found) =>
      painOf(found).map((pain) => ({
        pain,
        place: placeLabel(pain),
        words: noticedWords(found),
        measures: measuresFor(found, pain),
      }))
    );
}
