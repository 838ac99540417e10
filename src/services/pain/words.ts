import {
  DEPTH_WORDS,
  EASERS,
  INTENSITY_BANDS,
  TIME_OF_DAY_WORDS,
} from '@/config/painWords';
import { TRIGGERS } from '@/config/triggers';
import type { Pain } from '@/types/pain';
import { unique } from '@/utils/collections';
import { capitalise, listOf } from '@/utils/text';

import { durationPhrase } from './duration';
import { placeLabel, type Extent } from './places';

export const COURSE_WORDS: Record<NonNullable<Pain['course']>, string> = {
  constant: 'Constant',
  'comes-and-goes': 'Comes and goes',
};

export const BEGAN_WORDS: Record<NonNullable<Pain['began']>, string> = {
  suddenly: 'Suddenly',
  gradually: 'Gradually',
  'on-waking': 'On waking',
  'after-activity': 'After activity',
};

const TRIGGER_LABELS = new Map<string, string>(Object.entries(TRIGGERS));

/** A trigger that is not one of ours is the person's own words. */
export const triggerLabel = (trigger: string) => TRIGGER_LABELS.get(trigger) ?? trigger;

/** Typing one of our own triggers picks it, so that the rules can read it. */
export function triggerFromWords(typed: string) {
  const words = typed.trim().replace(/\s+/g, ' ');
  const known = [...TRIGGER_LABELS].find((names) =>
    names.some((name) => name.toLowerCase() === words.toLowerCase())
  );
  return known?.[0] ?? words;
}

export const intensityLabel = (intensity: number) =>
  INTENSITY_BANDS.filter((band) => band.from <= intensity).pop()?.label ?? '';

/** "Left neck · 4". */
export const chipLabel = (pain: Extent & { intensity: number }) =>
  `${placeLabel(pain)} · ${pain.intensity}`;

/** "Burning and stiff". Numbness alone is filed under tingling, so that pair takes "or". */
export function feelingsOf({
  painType,
  qualities = [],
}: Pick<Pain, 'painType' | 'qualities'>) {
  const feelings = unique([painType, ...qualities]);
  return capitalise(listOf(feelings, feelings.join() === 'tingling,numb' ? 'or' : 'and'));
}

/** "Stiff and dull, deep, 4 of 10, for about 3 months". */
export const painSummary = (pain: Pain) =>
  [
    feelingsOf(pain),
    DEPTH_WORDS[pain.depth].short,
    `${pain.intensity} of 10`,
    durationPhrase(pain),
  ].join(', ');

/** Whatever else the person said of a pain, as label and value. */
export function painDetails(pain: Partial<Pain>) {
  const lists = {
    'Worse with': pain.triggers?.map(triggerLabel),
    'Also feels': pain.qualities?.map(capitalise),
    'Travels to': pain.travelsTo?.map(placeLabel),
    'Over time': pain.course && [COURSE_WORDS[pain.course]],
    Began: pain.began && [BEGAN_WORDS[pain.began]],
    'Worst in': pain.timesOfDay?.map((time) => TIME_OF_DAY_WORDS[time]),
    'Eased by': pain.easedBy?.map((id) => EASERS[id] ?? id),
    Note: pain.note ? [pain.note] : [],
  };
  return Object.entries(lists).flatMap(([label, items]) =>
    items?.length ? [{ label, value: items.join('; ') }] : []
  );
}
