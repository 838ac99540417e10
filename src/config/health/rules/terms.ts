import { RED_FLAG_IDS, type Answers, type AnswerId, type SignId } from '@/types/health';
import type { Condition } from '@/types/healthRule';
import type { Side } from '@/types/region';

import { isNerveLike } from '../nerve';
import { NEW_WEEKS, SIGNS } from '../signs';
import { HEAD, LEG, SPINE, VEIN_ZONE } from '../zones';
import {
  all,
  answerEvidence,
  answerFrom,
  any,
  at,
  conditionOf,
  onSide,
  painTest,
  weeks,
  type Term,
} from './conditions';

/** Terms that several rules share. The clinicians' page defines each once, by its name. */
export const NAMED_TERMS: { name: string; text: string }[] = [];

function named(name: string, term: Term): Condition {
  const { text, test } = conditionOf(term);
  NAMED_TERMS.push({ name, text });
  return { text: `*${name}*`, test };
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
export const DEEP = painTest('deep', (pain) => pain.depth === 'deep');
export const FRESH = weeks(0, NEW_WEEKS);
export const RECENT = weeks(0, 6);
export const UNDER_3_MONTHS = weeks(0, 12);
export const LASTING = weeks(13);
export const NERVE_LIKE = named(
  'nerve-like',
  painTest(
    'radiating, shooting, tingling or numb, or travels from near the spine past an elbow or knee',
    isNerveLike
  )
);
export const ONE_SIDE = onSide('left', 'right');

/** `getting-worse` alone holds at either pace. */
export const QUICKLY_WORSE = named(
  'quickly worse',
  any(all('getting-worse', any(FRESH, 'new-or-worse')), 'worse-over-days')
);
export const ACTIVE = named('active', any(FRESH, 'getting-worse'));

const markedNew = (sign: SignId) =>
  any(
    painTest(
      'marked new',
      ({ newSigns }) => newSigns?.includes(sign),
      () => SIGNS['new-or-worse'].said
    ),
    'new-or-worse'
  );

/** A sign that can be there for years, when it began or worsened in the last two weeks. */
export const newly = (sign: SignId): Condition => ({
  ...all(sign, any(FRESH, markedNew(sign))),
  text: `new \`${sign}\``,
});

export const INJURED = named(
  'injured',
  any(
    newly('after-injury'),
    all('after-injury', any(RECENT, 'recent-trauma')),
    all('recent-trauma', RECENT)
  )
);
export const HEAD_INJURY = named(
  'head injury',
  any('trauma-head', all(at(HEAD), INJURED))
);
export const SPINE_INJURY = named(
  'spine injury',
  any('trauma-spine', all(at(SPINE), INJURED))
);

export const ANY_RED_FLAG = named('any red flag', any(...RED_FLAG_IDS));
export const FRAGILE_BONES = named(
  'fragile bones',
  any('osteoporosis', 'steroids', aged(70))
);
export const HEART_RISK = named('heart risk', any('heart-disease', 'diabetes', aged(60)));
export const CLOT_RISK = named(
  'clot risk',
  any('recent-surgery', 'pregnant', 'recent-birth', 'cancer')
);
export const CORD_SIGNS = named(
  'cord signs',
  any('limb-weakness', 'unsteady', 'numbness')
);
export const CLOT_SIGNS = named(
  'clot signs',
  all(
    at(VEIN_ZONE),
    ONE_SIDE,
    any('hot-or-red', newly('swollen'), all('swollen', any(UNDER_3_MONTHS, CLOT_RISK)))
  )
);

const reaches = (side: Side) => (place: { side: Side }) =>
  place.side === side || place.side === 'both';

export const DOWN_BOTH_LEGS = painTest(
  'travels to both legs',
  ({ travelsTo = [] }) => {
    const legs = travelsTo.filter(
      ({ regionCode }) =>
        LEG.regions.has(regionCode) && !['buttock', 'hip', 'groin'].includes(regionCode)
    );
    return legs.some(reaches('left')) && legs.some(reaches('right'));
  },
  () => 'it travels down both legs'
);
