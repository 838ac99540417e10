import { LINKS } from '../../links';
import { HEAD, HEAD_AND_NECK, NECK } from '../../zones';
import {
  all,
  anotherPain,
  any,
  at,
  not,
  scoreFrom,
  weeks,
  worseWith,
  worstAt,
} from '../conditions';
import { GENERAL_PRACTICE, thisWeek, today } from '../levels';
import {
  ACTIVE,
  ADVANCING,
  CONSTANT,
  FRESH,
  QUICKLY_WORSE,
  SUDDEN,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  aged,
  flaring,
  travelsTo,
} from '../terms';
import { HEADACHE, HEAD_WARNING, NOT_ALONE } from './advice';
import { AROUND_BIRTH, CLOT_RISK, HEAD_INJURY, NO_TRIGGER, USUAL_ATTACK } from './risks';

const SNNOOP = { guideline: 'SNNOOP10 list of headache red flags', link: LINKS.head };

export const HEADACHE_RULES = [
  today('head-injury', {
    when: HEAD_INJURY,
    why: 'A blow to the head should be checked, even when it seems mild.',
    steps: [NOT_ALONE, HEAD_WARNING],
    ...HEADACHE,
  }),
  today('headache-when-unwell', {
    when: any(
      all(at(HEAD, 'jaw'), any('fever', 'unsteady')),
      all(at(HEAD_AND_NECK), flaring('stiff-neck-or-light'), not(USUAL_ATTACK)),
      all(at(HEAD, 'neck'), ACTIVE, 'sweaty-or-sick', not(USUAL_ATTACK))
    ),
    why: 'Head or neck pain with these signs should be examined the same day.',
    steps: ['Take your temperature before you ring.', HEAD_WARNING],
    ...SNNOOP,
  }),
  today('strong-new-headache', {
    when: all(
      at(HEAD),
      ACTIVE,
      not('usual-attack'),
      any(
        scoreFrom(7),
        SUDDEN,
        all(
          any(QUICKLY_WORSE, all(scoreFrom(6), NO_TRIGGER)),
          any(aged(50), 'blood-thinners', 'weak-immunity', CLOT_RISK)
        )
      )
    ),
    why: 'A new headache that is strong or building should be examined the same day.',
    steps: ['Say how it began, and name every medicine that you take.', HEAD_WARNING],
    ...SNNOOP,
  }),
  today('new-neck-pain-with-headache', {
    when: all(
      at(NECK),
      FRESH,
      any(anotherPain(at(HEAD), FRESH, not('usual-attack')), travelsTo('head', HEAD)),
      any(scoreFrom(6), SUDDEN, 'getting-worse', AROUND_BIRTH)
    ),
    why: 'When these two begin together, the blood vessels in your neck should be checked.',
    steps: [
      'Do not let anyone click or stretch your neck.',
      'Call the emergency number if you get dizzy, or your sight or speech changes.',
    ],
    guideline: GENERAL_PRACTICE,
  }),

  thisWeek('headache-red-flag', {
    when: all(
      at(HEAD),
      any(
        'on-exertion',
        worseWith('coughing'),
        all(
          not('usual-attack'),
          any(
            ADVANCING,
            all('getting-worse', UNDER_A_YEAR, aged(50)),
            all(
              UNDER_3_MONTHS,
              any(
                aged(50),
                'cancer',
                'weak-immunity',
                'blood-thinners',
                'after-injury',
                all(weeks(1), any(CONSTANT, worstAt('night'), worstAt('morning')))
              )
            )
          )
        )
      )
    ),
    why: 'A headache like this should be examined before it is put down to tension.',
    steps: [
      'Note when it comes and what sets it off, and list any new medicine.',
      HEAD_WARNING,
    ],
    ...SNNOOP,
  }),
];
