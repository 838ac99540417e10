import { DAY_TAGS } from '@/config/dayTags';
import type { PainDay } from '@/types/diary';
import { sum, unique } from '@/utils/collections';
import { daysBetween } from '@/utils/dates';

import { contrast, type Observation } from './contrast';

/** The chance that a diary with nothing in it shows anything. All comparisons share it. */
const FLUKES = 0.04;
const LEAST_DAYS = 4;
const LEAST_POINTS = 1.4;
/** One flare may fall on one bad week by chance, so the thing must come and go three times. */
const LEAST_SPELLS = 6;

export interface Noticed {
  painId: string;
  /** Absent for the morning against the rest of the day. */
  tag?: string;
  /** How much worse it is then; below 0 for better. */
  points: number;
  days: number;
  otherDays: number;
}

type Tagged = readonly { day: string; tags: readonly string[] }[];

function comparisons(scored: readonly PainDay[], tagged: Tagged) {
  const days = scored.map((one) => ({ ...one, nth: daysBetween('2000-01-01', one.day) }));
  const tagsOn = new Map(tagged.map(({ day, tags }) => [day, tags]));
  const byTag = unique(tagged.flatMap(({ tags }) => tags))
    .filter((tag) => !DAY_TAGS.has(tag) || DAY_TAGS.get(tag)?.when)
    .map((tag) => ({
      tag,
      observations: days.map(({ day, nth, score }) => ({
        day: nth,
        score,
        marked: tagsOn.get(day)?.includes(tag) ?? false,
      })),
    }));
  const halves = days.flatMap(({ nth, morning, later }) =>
    [morning, later].flatMap((score, half): Observation[] =>
      score === null ? [] : [{ day: nth, score, marked: half === 0 }]
    )
  );
  return [...byTag, { tag: undefined, observations: halves }];
}

/** Our own tags are looked at only for "worse". The rest may go either way. */
const directionsOf = ({ tag }: Pick<Noticed, 'tag'>) =>
  tag && DAY_TAGS.has(tag) ? 1 : 2;

/** What stands out in a diary whose days come in order, the surest first. */
export function noticedIn(days: readonly PainDay[], tagged: Tagged): Noticed[] {
  const tried = unique(days.map(({ painId }) => painId)).flatMap((painId) =>
    comparisons(
      days.filter((day) => day.painId === painId),
      tagged
    ).flatMap(({ tag, observations }) => {
      const marked = observations.filter((one) => one.marked).length;
      const otherDays = observations.length - marked;
      const spells = observations.filter(
        (one, at) => one.marked !== observations[at - 1]?.marked
      );
      return Math.min(marked, otherDays) < LEAST_DAYS || spells.length < LEAST_SPELLS
        ? []
        : [{ painId, tag, days: marked, otherDays, ...contrast(observations) }];
    })
  );
  const looks = sum(tried.map(directionsOf));
  return tried
    .filter(
      (one) => (directionsOf(one) > 1 ? Math.abs(one.points) : one.points) >= LEAST_POINTS
    )
    .filter(({ chance }) => chance < FLUKES / looks)
    .sort((a, b) => a.chance - b.chance);
}
