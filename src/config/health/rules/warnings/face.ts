import { AROUND_HIP, HEAD, HEAD_AND_NECK, HIP, NECK, SHOULDER } from '../../zones';
import {
  all,
  anotherPain,
  any,
  askedIf,
  at,
  feels,
  markedNew,
  not,
  onSide,
  scoreFrom,
  weeks,
  worseWith,
} from '../conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from '../levels';
import {
  ACTIVE,
  ADVANCING,
  NO_PAIN,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  aged,
  flaring,
  named,
  newly,
  travelsTo,
} from '../terms';
import { HEADACHE, HEAD_WARNING } from './advice';
import { AROUND_BIRTH, FAMILIAR_HEADACHE, HIGH_CLOT_RISK, THIN_BONES } from './risks';

// Aching shoulders, arms or hips over 50 can go with an inflamed temple artery.
const NEAR_TEMPLES = named(
  'temples in doubt',
  any(
    at(HEAD_AND_NECK),
    all(
      aged(50),
      any(at(SHOULDER, 'upper-arm', 'forearm'), all(at(AROUND_HIP), onSide('both')))
    )
  )
);
const SIGHT_CHANGED = named(
  'sight changed',
  askedIf('vision-change', NEAR_TEMPLES, AROUND_BIRTH, NO_PAIN)
);
const NEW_HEADACHE = all(at(HEAD), UNDER_3_MONTHS);
const TEMPLE_ARTERY = named(
  'temple artery signs',
  all(
    aged(50),
    any(
      askedIf('tender-scalp', NEAR_TEMPLES),
      all(NEAR_TEMPLES, 'jaw-tires', any(UNDER_A_YEAR, newly('jaw-tires'))),
      // Trouble in the jaw joint seldom begins this late.
      all(at('jaw'), UNDER_3_MONTHS, aged(70), worseWith('chewing')),
      all(
        NEW_HEADACHE,
        any(
          worseWith('chewing'),
          travelsTo('jaw', 'jaw'),
          'run-down',
          anotherPain(at('jaw'), any(UNDER_3_MONTHS, worseWith('chewing'))),
          anotherPain(at(SHOULDER, HIP), onSide('both'), 'morning-stiffness')
        )
      )
    )
  )
);

export const FACE_RULES = [
  emergency('sight-at-risk', {
    when: any(
      askedIf('sight-loss', NEAR_TEMPLES, NO_PAIN),
      all(
        SIGHT_CHANGED,
        any(
          TEMPLE_ARTERY,
          AROUND_BIRTH,
          all(
            at(HEAD),
            not('usual-attack'),
            any(ADVANCING, all(ACTIVE, any(scoreFrom(8), aged(50), HIGH_CLOT_RISK)))
          )
        )
      )
    ),
    why: 'A change in sight with pain like this needs checking at once, to protect your eyes and brain.',
    steps: ['Say first that your sight has changed, and when.'],
    ...HEADACHE,
    icdCode: 'H53.9',
  }),
  emergency('swollen-throat-with-fever', {
    when: any(
      all(at('neck-front', 'jaw'), 'swollen', 'fever'),
      all(
        at(NECK, 'jaw'),
        'hard-to-swallow',
        any('fever', 'jaw-locked', flaring('swollen'))
      ),
      all(at(HEAD_AND_NECK), flaring('jaw-locked'), any('getting-worse', 'fever'))
    ),
    why: 'An infection here can make it hard to breathe, so it needs ruling out at once.',
    steps: [
      'Stay sitting upright.',
      'Tell them about any recent wound or tooth trouble.',
    ],
    guideline: GENERAL_PRACTICE,
  }),

  today('temple-artery-signs', {
    when: TEMPLE_ARTERY,
    why: 'A doctor should check the blood vessels in your temples. Quick treatment protects your sight.',
    steps: [
      'Ask: “Could this be giant cell arteritis?” A blood test helps to tell.',
      'Call the emergency number if your sight changes at all.',
    ],
    ...HEADACHE,
  }),
  today('vision-change', {
    when: all(
      SIGHT_CHANGED,
      any(
        not(any(FAMILIAR_HEADACHE, anotherPain(FAMILIAR_HEADACHE))),
        askedIf(markedNew('vision-change'), all(at(HEAD), weeks(52)))
      )
    ),
    why: 'A new change in sight with pain should be checked the same day.',
    steps: ['Do not drive.', HEAD_WARNING],
    ...HEADACHE,
    icdCode: 'H53.9',
  }),
  today('jaw-locked-or-swollen', {
    when: all(at(HEAD_AND_NECK), any('jaw-locked', flaring('swollen'))),
    why: 'A stuck jaw or a new swelling here needs a doctor or a dentist the same day.',
    steps: [
      'Do not force your jaw.',
      'Call the emergency number if it gets hard to swallow or breathe.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  today('hard-to-swallow', {
    when: askedIf('hard-to-swallow', at(NECK, 'jaw', 'head-back', 'chest', 'upper-back')),
    why: 'Trouble swallowing does not come from a sore muscle, so your throat should be examined.',
    steps: ['Call the emergency number if you dribble, or it gets hard to breathe.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R13',
  }),

  thisWeek('jaw-bone-check', {
    when: all(
      at('jaw'),
      UNDER_A_YEAR,
      any(feels('numb'), 'cancer', askedIf('bone-medicine', aged(50), THIN_BONES))
    ),
    why: 'In your case, the jaw bone and its nerve should be checked.',
    steps: ['Name every medicine that you take, and any recent dental work.'],
    guideline: GENERAL_PRACTICE,
  }),
];
