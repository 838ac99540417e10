import type { Condition } from '@/types/healthRule';
import type { Pain, Quality, TimeOfDay } from '@/types/pain';
import type { RegionCode } from '@/types/region';

import {
  all,
  anotherPain,
  any,
  at,
  conditionOf,
  easedBy,
  feels,
  not,
  painTest,
  worstAt,
  type Term,
} from '../health/rules/conditions';
import { travelsTo } from '../health/rules/terms';
import type { Zone } from '../health/zones';

// What patterns add to the rules' language. Each says what it found, for "Why it fits".

/** All of the terms, told to the person in one phrase. */
export function saying(said: string, term: Term, ...more: Term[]): Condition {
  const condition = more.length > 0 ? all(term, ...more) : conditionOf(term);
  return {
    ...condition,
    test: (input, pain) => condition.test(input, pain) && [{ pain, said }],
  };
}

const FEELINGS: Record<Quality, string> = {
  sharp: 'is sharp',
  dull: 'is a dull ache',
  burning: 'burns',
  pulling: 'feels tight',
  radiating: 'spreads',
  stabbing: 'stabs',
  stiff: 'feels stiff',
  tingling: 'tingles or feels numb',
  throbbing: 'throbs',
  cramping: 'cramps',
  shooting: 'shoots',
  tender: 'is tender',
  numb: 'feels numb',
};

const TIMES: Record<TimeOfDay, string> = {
  morning: 'in the morning',
  daytime: 'during the day',
  evening: 'in the evening',
  night: 'at night',
};

const anyOf = (parts: Condition[]) => (parts.length === 1 && parts[0]) || any(...parts);

export const feelsLike = (...feelings: Quality[]) =>
  anyOf(feelings.map((one) => saying(`it ${FEELINGS[one]}`, feels(one))));

export const worstIn = (...times: TimeOfDay[]) =>
  anyOf(times.map((time) => saying(`it is worst ${TIMES[time]}`, worstAt(time))));

export const easesWith = (...easers: string[]) => anyOf(easers.map((id) => easedBy(id)));

const BEGINNINGS: Record<NonNullable<Pain['began']>, string> = {
  suddenly: 'it began suddenly',
  gradually: 'it came on slowly',
  'on-waking': 'you woke up with it',
  'after-activity': 'it began after you were active',
};

export const began = (how: NonNullable<Pain['began']>) =>
  painTest(
    `began ${how}`,
    (pain) => pain.began === how,
    () => BEGINNINGS[how]
  );

/** The pain is elsewhere, but travels there or has a fellow there. */
export const alsoAt = (...parts: (RegionCode | Zone)[]) =>
  all(
    not(at(...parts)),
    any(anotherPain(at(...parts)), travelsTo('same place', ...parts))
  );

/** Both ends count. */
export const ages = (from: number, to = Infinity) =>
  painTest(
    `\`age\` ${from}${to === Infinity ? '+' : ` to ${to}`}`,
    (_, { age }) => age !== undefined && age >= from && age <= to,
    () => 'this is common at your age'
  );

export const under = (years: number) =>
  painTest(`\`age\` under ${years}`, (_, { age = years }) => age < years);
