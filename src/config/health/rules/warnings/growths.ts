import {
  AROUND_HIP,
  BACK,
  BIG_MUSCLES,
  FOOT,
  HAND,
  KNEE,
  LEG,
  LIMB,
  LONG_BONES,
  NECK,
  SHOULDER,
  SPINE,
  TRUNK,
} from '../../zones';
import {
  all,
  any,
  at,
  atLeast,
  easedBy,
  not,
  onSide,
  scoreFrom,
  weeks,
  worseWith,
} from '../conditions';
import { GENERAL_PRACTICE, thisWeek } from '../levels';
import {
  ADVANCING,
  CONSTANT,
  DEEP,
  FRESH,
  NERVE_LIKE,
  QUICKLY_WORSE,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  UP_TO_6_MONTHS,
  WORSE_THIS_YEAR,
  aged,
  newly,
} from '../terms';
import { ACHES_AT_NIGHT, NO_TRIGGER } from './risks';

const BONE_PAIN = 'NICE NG12; Scottish referral guidelines';

// Bony knuckles, bunions and ganglions grow slowly for years.
const HAND_OR_FOOT = at(HAND, FOOT);

export const GROWTH_RULES = [
  thisWeek('new-lump', {
    when: all(
      'lump',
      any(
        QUICKLY_WORSE,
        all(newly('lump'), not(all(FRESH, at(HAND)))),
        all(not(HAND_OR_FOOT), 'getting-worse'),
        all(
          UNDER_A_YEAR,
          any(
            'cancer',
            all(at(BIG_MUSCLES, SHOULDER, NECK, 'hip', 'chest', 'ribs'), DEEP),
            all(
              any(at('ankle'), all(at('foot'), not(worseWith('shoes')))),
              'getting-worse'
            )
          )
        )
      )
    ),
    why: 'A lump that is new or growing should be examined.',
    steps: ['Measure it, or take a photo beside a coin.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R22.9',
  }),
  thisWeek('rising-pain-after-cancer', {
    when: all(
      'cancer',
      at(LIMB, TRUNK),
      any(
        WORSE_THIS_YEAR,
        ACHES_AT_NIGHT,
        'bone-tender',
        all(at(LONG_BONES, AROUND_HIP, TRUNK), any(UP_TO_6_MONTHS, 'getting-worse')),
        all(
          UP_TO_6_MONTHS,
          not(HAND_OR_FOOT),
          any(scoreFrom(7), all(weeks(2), NO_TRIGGER))
        )
      )
    ),
    why: 'After cancer, a pain like this should be examined.',
    steps: ['Tell them which cancer you had, and ask whether you need an X-ray.'],
    guideline: GENERAL_PRACTICE,
  }),
  thisWeek('persistent-bone-pain', {
    when: all(
      weeks(3),
      DEEP,
      not(onSide('both')),
      any(
        // Wear explains none of this away from a joint, and little in a hip's first year.
        all(
          any(at(LONG_BONES), all(at('groin'), UNDER_A_YEAR)),
          atLeast(
            2,
            'getting-worse',
            ACHES_AT_NIGHT,
            'bone-tender',
            any(
              'swollen',
              all(not(NERVE_LIKE), any(NO_TRIGGER, CONSTANT, 'hurts-each-step'))
            )
          )
        ),
        all(at(SPINE), UNDER_3_MONTHS, not(NERVE_LIKE), 'getting-worse', CONSTANT),
        all(
          at(LIMB, SPINE),
          not(aged(40)),
          not(worseWith('reaching', 'gripping')),
          ACHES_AT_NIGHT,
          any('getting-worse', 'swollen', easedBy('painkillers'), NO_TRIGGER)
        ),
        all(
          'swollen',
          any(
            all(at(SHOULDER, AROUND_HIP), WORSE_THIS_YEAR),
            all(at(KNEE, SHOULDER, AROUND_HIP), not(aged(45)), 'getting-worse')
          )
        ),
        all(
          at(LEG, BACK),
          ACHES_AT_NIGHT,
          ADVANCING,
          any(
            CONSTANT,
            'swollen',
            'hurts-each-step',
            all(aged(50), not(at(KNEE, FOOT)), not(NERVE_LIKE))
          )
        )
      )
    ),
    why: 'Most such pain is harmless, but the bone should be checked before you exercise.',
    steps: [
      'Ask whether you need an X-ray.',
      'Say whether it hurts at rest or at night.',
    ],
    guideline: BONE_PAIN,
  }),
];
