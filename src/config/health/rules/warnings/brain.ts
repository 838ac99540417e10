import type { Side } from '@/types/region';

import {
  ARM,
  HEAD,
  HEAD_AND_NECK,
  HEART_ZONE,
  LEG,
  NECK,
  SPINE_OR_BUTTOCK,
} from '../../zones';
import {
  all,
  anotherPain,
  any,
  askedIf,
  at,
  feels,
  not,
  onSide,
  scoreFrom,
} from '../conditions';
import { GENERAL_PRACTICE, emergency } from '../levels';
import { ACTIVE, FRESH, INJURED, NO_PAIN, ONE_SIDE, UNDER_A_WEEK, aged } from '../terms';
import { HEADACHE, NOT_ALONE } from './advice';
import {
  HEAD_INJURY,
  HEART_RISK,
  NERVES_IN_DOUBT,
  SUDDEN_AGONY,
  USUAL_ATTACK,
} from './risks';

const NOTE_TIME = 'Note the time that it began, and do not eat or drink.';

const numbDown = (side: Side) => {
  const newlyNumb = all(feels('tingling'), onSide(side), UNDER_A_WEEK);
  return all(at(ARM), newlyNumb, anotherPain(at('jaw', 'forehead', LEG), newlyNumb));
};
// People seldom call one weak limb "a weak side". With no spinal pain, a nerve root is unlikely.
const LIMB_GONE_WEAK = all(
  at(ARM, LEG),
  ONE_SIDE,
  UNDER_A_WEEK,
  'limb-weakness',
  any(feels('tingling'), 'numbness'),
  HEART_RISK,
  not(any(at('buttock'), anotherPain(at(SPINE_OR_BUTTOCK))))
);

export const BRAIN_RULES = [
  emergency('stroke-signs', {
    when: any(
      askedIf('stroke-signs', NERVES_IN_DOUBT, at(HEART_ZONE)),
      all('numbness', 'numbness-sudden'),
      numbDown('left'),
      numbDown('right'),
      LIMB_GONE_WEAK
    ),
    why: 'These can be signs of a stroke. Quick treatment helps most, so call even if they have passed.',
    steps: [NOTE_TIME],
    guideline: 'NHS advice on stroke',
    icdCode: 'R29.8',
  }),
  emergency('sudden-severe-headache', {
    when: any(
      all(at(HEAD_AND_NECK), 'sudden-severe'),
      all(
        at(HEAD),
        any(
          SUDDEN_AGONY,
          all(
            UNDER_A_WEEK,
            not('usual-attack'),
            // A first migraine is rare after 50.
            any(scoreFrom(9), all(scoreFrom(8), aged(50), 'sweaty-or-sick'))
          )
        )
      )
    ),
    why: 'Head or neck pain this sudden or strong needs checking in hospital at once.',
    steps: [NOTE_TIME, NOT_ALONE],
    ...HEADACHE,
  }),
  emergency('headache-with-infection-signs', {
    when: any(
      all(
        askedIf('stiff-neck-or-light', at(HEAD_AND_NECK), NO_PAIN),
        any(
          'fever',
          all(at(HEAD_AND_NECK), 'rash'),
          all(at(HEAD), FRESH, scoreFrom(8), not('usual-attack'))
        )
      ),
      all('fever', at(HEAD, NECK), 'rash'),
      all('fever', at(HEAD), anotherPain(at('neck'), feels('stiff'), FRESH))
    ),
    why: 'Together, these can be signs of an infection that needs treating at once.',
    steps: ['Ask: “Could this be meningitis?” Do not wait for a rash.', NOT_ALONE],
    ...HEADACHE,
  }),
  emergency('blackout-after-injury', {
    when: all('blackout-or-vomiting', INJURED),
    why: 'Blacking out or being sick after an injury needs checking at once.',
    steps: [NOT_ALONE],
    ...HEADACHE,
  }),
  emergency('head-injury-at-risk', {
    when: all(
      HEAD_INJURY,
      any(
        'blood-thinners',
        'trauma-serious',
        'numbness',
        all(
          at(HEAD),
          any(
            'hard-impact',
            'getting-worse',
            scoreFrom(7),
            'sweaty-or-sick',
            'vision-change',
            'unsteady'
          )
        )
      )
    ),
    why: 'In your case, a blow to the head needs checking in hospital at once, even if you feel well.',
    steps: [
      'Say when you hit your head, and name any blood thinner that you take.',
      NOT_ALONE,
    ],
    ...HEADACHE,
  }),
  emergency('headache-with-weakness', {
    when: all(
      at(HEAD, 'jaw'),
      any('limb-weakness', all(ACTIVE, 'unsteady'), all(FRESH, 'numbness'))
    ),
    why: 'Head pain with a change in strength, feeling or balance needs checking at once.',
    steps: [NOTE_TIME],
    ...HEADACHE,
  }),
  emergency('neck-artery-signs', {
    when: all(at(NECK, 'head-back'), FRESH, 'vision-change', not(USUAL_ATTACK)),
    why: 'With a change in sight, the blood vessels in your neck need checking at once.',
    steps: ['Keep your neck still. Do not let anyone click or stretch it.'],
    guideline: GENERAL_PRACTICE,
  }),
];
