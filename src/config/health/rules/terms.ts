import { RED_FLAG_IDS, type Answers, type AnswerId } from '@/types/health';
import type { Condition } from '@/types/healthRule';
import type { RegionCode, Side } from '@/types/region';
import type { SignId } from '@/types/sign';

import { isNerveLike } from '../nerve';
import { NEW_WEEKS } from '../signs';
import { BELOW_HIP, zone, type Zone } from '../zones';
import {
  all,
  answerEvidence,
  answerFrom,
  any,
  askedIf,
  conditionOf,
  markedNew,
  not,
  onSide,
  painTest,
  weeks,
  type Term,
} from './conditions';

/** Terms that several rules share. The clinicians' page defines each once, by its name. */
export const NAMED_TERMS: { name: string; text: string }[] = [];

export function named(name: string, term: Term): Condition {
  const condition = conditionOf(term);
  NAMED_TERMS.push({ name, text: condition.text });
  return { ...condition, text: `*${name}*` };
}

export const aged = (years: number) => answerFrom('age', years);

/** A sum or ratio of several answers. */
export const computed = (
  text: string,
  ids: AnswerId[],
  holds: (answers: Answers) => boolean
): Condition => ({
  text,
  test: ({ answers }) =>
    holds(answers) ? ids.flatMap((id) => answerEvidence(id, answers)) : null,
});

export const SOME_PAIN = painTest('any pain', () => true);
export const NO_PAIN = { ...not(SOME_PAIN), text: 'no pain is marked' };
export const DEEP = painTest('deep', (pain) => pain.depth === 'deep');
export const CONSTANT = painTest(
  'constant',
  (pain) => pain.course === 'constant',
  () => 'it is constant'
);
export const SUDDEN = painTest(
  'began suddenly',
  (pain) => pain.began === 'suddenly',
  () => 'it began suddenly'
);
export const ONE_SIDE = onSide('left', 'right');
export const NERVE_LIKE = named(
  'nerve-like',
  painTest(
    'radiating, shooting, tingling or numb, or travels from near the spine past an elbow or knee',
    isNerveLike
  )
);

export const UNDER_A_WEEK = weeks(0, 0);
export const FRESH = weeks(0, NEW_WEEKS);
export const RECENT = weeks(0, 6);
export const UNDER_3_MONTHS = weeks(0, 12);
export const UP_TO_6_MONTHS = weeks(0, 26);
export const UNDER_A_YEAR = weeks(0, 51);
export const LASTING = weeks(13);

/** `getting-worse` alone holds at either pace. */
export const QUICKLY_WORSE = named(
  'quickly worse',
  any(
    all('getting-worse', any(FRESH, 'new-or-worse')),
    askedIf('worse-over-days', not(FRESH))
  )
);
export const ACTIVE = named(
  'active',
  any(FRESH, QUICKLY_WORSE, all('getting-worse', RECENT))
);
export const ADVANCING = named(
  'advancing',
  any(QUICKLY_WORSE, all('getting-worse', UP_TO_6_MONTHS))
);

/** Leaves out a pain that has crept up over years, as worn joints do. */
export const WORSE_THIS_YEAR = named(
  'worse this year',
  any(QUICKLY_WORSE, all('getting-worse', UNDER_A_YEAR))
);

/** A sign that can be there for years, when it began or worsened in the last two weeks. */
export const newly = (sign: SignId): Condition => ({
  ...any(all(sign, FRESH), askedIf(markedNew(sign), weeks(NEW_WEEKS + 1))),
  text: `new \`${sign}\``,
});

/** The sign is new, or its pain is active. */
export const flaring = (sign: SignId): Condition => ({
  ...all(sign, any(newly(sign), ACTIVE)),
  text: `flaring \`${sign}\``,
});

export const INJURED = named(
  'injured',
  any(
    newly('after-injury'),
    all('after-injury', any(RECENT, 'recent-trauma')),
    all('recent-trauma', RECENT)
  )
);
export const JUST_INJURED = named(
  'just injured',
  all(INJURED, any(newly('after-injury'), 'recent-trauma'))
);
export const ANY_RED_FLAG = named('any red flag', any(...RED_FLAG_IDS));

export function travelsTo(name: string, ...parts: (RegionCode | Zone)[]) {
  const { regions } = zone(name, ...parts);
  return painTest(
    `travels to the ${name}`,
    (pain) => pain.travelsTo?.some(({ regionCode }) => regions.has(regionCode)),
    () => `it travels to your ${name}`
  );
}

export const travelsDownBoth = (limbs: string, { regions }: Zone) =>
  painTest(
    `travels down both ${limbs}`,
    (pain) =>
      (['left', 'right'] satisfies Side[]).every((wanted) =>
        pain.travelsTo?.some(
          ({ regionCode, side }) =>
            regions.has(regionCode) && (side === wanted || side === 'both')
        )
      ),
    () => `it travels down both ${limbs}`
  );

export const DOWN_BOTH_LEGS = travelsDownBoth('legs', BELOW_HIP);
