import { painSchema } from '@/types/pain';
import type { Details, Phrase } from '@/types/search';

import { wordsIn } from './text';

const NUMBER_WORDS = wordsIn(
  'zero one two three four five six seven eight nine ten eleven twelve'
);
const COUNTS = new Map([
  ...NUMBER_WORDS.map((word, count) => [word, count] as const),
  ...Object.entries({ a: 1, an: 1, couple: 2, few: 3, several: 4, twenty: 20 }),
]);
/** By the unit's first letter. */
const DAYS_IN = new Map(
  Object.entries({ h: 1 / 24, d: 1, w: 7, f: 14, m: 30.5, y: 365 })
);

const COUNT = `\\d+(?:\\.\\d+)?|${[...COUNTS.keys()].join('|')}`;
const UNIT = '(hour|hr|day|week|wk|fortnight|month|mth|year|yr)';
const SPAN = `(?:a )?(${COUNT})(?: of)? ?${UNIT}s?`;
const ROUGHLY = `(?:(?:about|around|over|almost|nearly|roughly|more than|at least|the|last|past|(?:${COUNT})(?: or| to)?) )*?`;
const SCORE = `(10|\\d|${NUMBER_WORDS.slice(0, 11).join('|')})`;
/** A number that counts nothing else: "about a 6", but not "about a 6 mile walk". */
const ALONE =
  '(?=$| (?:[,.]|(?:and|but|now|today|at|when|in|on|most|right|for|since)\\b))';

const countIn = (word: string) => COUNTS.get(word) ?? Number(word);

function lasting(days: number): Details {
  const whole = Math.round(days);
  const durationWeeks = Math.floor(whole / 7);
  return painSchema.shape.durationWeeks.safeParse(durationWeeks).success
    ? { durationWeeks, durationDays: whole % 7 }
    : {};
}

const duration = (source: string): Phrase => ({
  pattern: new RegExp(source),
  as: 'for long',
  says: ([count = 'a', unit = '']) =>
    lasting(countIn(count) * (DAYS_IN.get(unit.charAt(0)) ?? NaN)),
});

const score = (source: string): Phrase => ({
  pattern: new RegExp(source),
  as: 'so bad',
  says: ([number = '']) => ({ intensity: countIn(number) }),
});

/** How long and how bad. An age, a pregnancy and "after sitting for an hour" are neither. */
export const AMOUNTS: Phrase[] = [
  duration(
    `(?:for(?<!(?:sit|stand|walk|run|driv|sleep|li|ly)(?:e|[tn]?ing)? for)|since|been) ${ROUGHLY}${SPAN}(?! (?:old|a day|at a time|after|each|every|in the))`
  ),
  duration(
    `(?:(?:for|over|in) the|since) (?:last|past) (?:(${COUNT})(?: of)? )?${UNIT}s?`
  ),
  duration(
    `(?<!(?:replace(?:d|ment)|surgery|operation|op) (?:about |a )?)${SPAN} (?:ago|now|back(?! pain))`
  ),
  duration(`(?<=^|[,.] |pain )${SPAN}(?=$| [,.]| of)`),
  // As in a note: "shoulder hurts 2 months".
  duration(
    `(?<!\\b(?:\\d+\\.?|after|in|every|for|within|at|am|im|is|of|to|or|by|next|first|aged?) ?)(\\d+) ?(week|wk|month|mth)s?(?=$| [,.])`
  ),
  { pattern: /(since|started|began) (today|this morning)/, says: lasting(0) },
  { pattern: /(since|started|began) (yesterday|last night)/, says: lasting(1) },

  score(`(?<!\\.)${SCORE} (?:out )?of (?:10|ten)`),
  score(`(?:about|around|maybe|like|its|it|is|at|to) an? ${SCORE}${ALONE}`),
  score(`(?:its|it is|it) (?:about|around|maybe) ${SCORE}${ALONE}`),
  score(
    `(?:pain|level|score|intensity) (?:(?:is|of|at|about|around|an?) )*${SCORE}${ALONE}`
  ),
];
