import type { Side } from '@/types/region';

import { LINKS } from '../links';
import { ARM, HEAD, HEAD_AND_NECK, LEG, NECK, SPINE_OR_BUTTOCK } from '../zones';
import {
  all,
  anotherPain,
  any,
  at,
  feels,
  not,
  onSide,
  scoreFrom,
  weeks,
  worseWith,
} from './conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from './levels';
import {
  ACTIVE,
  FRESH,
  HEAD_INJURY,
  HEART_RISK,
  INJURED,
  newly,
  ONE_SIDE,
  UNDER_3_MONTHS,
  aged,
} from './terms';

const HEADACHE = { guideline: 'NHS advice on headaches', link: LINKS.head };
const SNNOOP = { guideline: 'SNNOOP10 list of headache red flags', link: LINKS.head };
const NOTE_TIME = 'Note the time that it began, and do not eat or drink.';
const NOT_ALONE = 'Have someone stay with you.';
const WARNING =
  'Call the emergency number if you get confused, weak or drowsy, or lose any sight.';

const numbDown = (side: Side) => {
  const newlyNumb = all(feels('tingling'), onSide(side), weeks(0, 0));
  return all(at(ARM), newlyNumb, anotherPain(at('jaw', 'forehead', LEG), newlyNumb));
};
// People seldom call one weak limb "a weak side". With no spinal pain, a nerve root is unlikely.
const LIMB_GONE_WEAK = all(
  at(ARM, LEG),
  ONE_SIDE,
  weeks(0, 0),
  'limb-weakness',
  any(feels('tingling'), 'numbness'),
  HEART_RISK,
  not(any(at('buttock'), anotherPain(at(SPINE_OR_BUTTOCK))))
);
const TEMPLE_ARTERY = all(
  aged(50),
  any(
    'tender-scalp',
    all(at('jaw'), worseWith('chewing'), anotherPain(at(HEAD), UNDER_3_MONTHS)),
    all(at('forehead'), worseWith('chewing'), UNDER_3_MONTHS)
  )
);

export const HEAD_RULES = [
  emergency('stroke-signs', {
    when: any(
      'stroke-signs',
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
      all(at(HEAD), scoreFrom(9), weeks(0, 0))
    ),
    why: 'Head or neck pain this sudden or strong needs checking in hospital at once.',
    steps: [NOTE_TIME, NOT_ALONE],
    ...HEADACHE,
  }),
  emergency('headache-with-infection-signs', {
    when: any(
      all(
        'stiff-neck-or-light',
        any('fever', all(at(HEAD_AND_NECK), 'rash'), all(at(HEAD), FRESH, scoreFrom(8)))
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
  emergency('sight-at-risk', {
    when: any(
      'sight-loss',
      all(
        'vision-change',
        any(
          TEMPLE_ARTERY,
          all(at(HEAD), ACTIVE, scoreFrom(8)),
          'pregnant',
          'recent-birth'
        )
      )
    ),
    why: 'A change in sight with pain like this needs checking at once, to protect your eyes and brain.',
    steps: ['Say first that your sight has changed, and when.'],
    ...HEADACHE,
    icdCode: 'H53.9',
  }),
  emergency('neck-artery-signs', {
    when: all(at(NECK, 'head-back'), FRESH, 'vision-change'),
    why: 'With a change in sight, the blood vessels in your neck need checking at once.',
    steps: ['Keep your neck still. Do not let anyone click or stretch it.'],
    guideline: GENERAL_PRACTICE,
  }),
  emergency('swollen-throat-with-fever', {
    when: all(at('neck-front', 'jaw'), 'swollen', 'fever'),
    why: 'Swelling here can make it hard to breathe, so it needs checking at once.',
    steps: ['Stay sitting upright.'],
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
    when: 'vision-change',
    why: 'A new change in sight with pain should be checked the same day.',
    steps: ['Do not drive.', WARNING],
    ...HEADACHE,
    icdCode: 'H53.9',
  }),
  today('head-injury', {
    when: HEAD_INJURY,
    why: 'A blow to the head should be checked, even when it seems mild.',
    steps: [NOT_ALONE, WARNING],
    ...HEADACHE,
  }),
  today('headache-when-unwell', {
    when: any(
      all(at(HEAD, 'jaw'), any('fever', 'unsteady')),
      all(at(HEAD_AND_NECK), ACTIVE, 'stiff-neck-or-light'),
      all(at(HEAD, 'neck'), ACTIVE, 'sweaty-or-sick')
    ),
    why: 'Head or neck pain with these signs should be examined the same day.',
    steps: ['Take your temperature before you ring.', WARNING],
    ...SNNOOP,
  }),
  today('jaw-locked-or-swollen', {
    when: any(
      all(at(HEAD_AND_NECK), 'jaw-locked'),
      all(at(HEAD_AND_NECK), newly('swollen'))
    ),
    why: 'A stuck jaw or a new swelling here needs a doctor or a dentist the same day.',
    steps: [
      'Do not force your jaw.',
      'Call the emergency number if it gets hard to swallow or breathe.',
    ],
    guideline: GENERAL_PRACTICE,
  }),

  thisWeek('headache-red-flag', {
    when: all(
      at(HEAD),
      any(
        'getting-worse',
        'on-exertion',
        worseWith('coughing'),
        all(UNDER_3_MONTHS, any(aged(65), 'cancer', 'weak-immunity', 'blood-thinners'))
      )
    ),
    why: 'A headache like this should be examined before it is put down to tension.',
    steps: [
      'Note when it comes and what sets it off, and list any new medicine.',
      WARNING,
    ],
    ...SNNOOP,
  }),
];
