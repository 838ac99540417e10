import { BACK, CHEST_SPINE, FLANK_ZONE, SHOULDER, TRUNK } from '../../zones';
import {
  all,
  anotherPain,
  any,
  askedIf,
  at,
  not,
  onSide,
  scoreFrom,
} from '../conditions';
import { GENERAL_PRACTICE, thisWeek, today } from '../levels';
import {
  ACTIVE,
  FRESH,
  NERVE_LIKE,
  QUICKLY_WORSE,
  SUDDEN,
  UNDER_A_YEAR,
  aged,
  travelsTo,
} from '../terms';
import { BELLY_WARNING } from './advice';
import { HEART_RISK, NO_TRIGGER, SICK_WITH_IT, TESTICLE_PAIN } from './risks';

const KIDNEY = 'NHS advice on kidney infection';

const AFTER_MEALS = all(at(TRUNK, CHEST_SPINE, SHOULDER), 'with-meals');

export const ORGAN_RULES = [
  today('kidney-signs', {
    when: any(
      askedIf('urine-pain-or-blood', at(FLANK_ZONE)),
      all(at('ribs', 'groin'), 'fever')
    ),
    why: 'An infection or a stone in the kidney or bladder needs ruling out.',
    steps: ['Drink water, and be ready to give a pee sample.', BELLY_WARNING],
    guideline: KIDNEY,
  }),
  today('waves-to-groin', {
    when: all(at(FLANK_ZONE), 'waves-to-groin'),
    why: 'When pain comes in waves, a doctor should check for a kidney stone.',
    steps: [
      'Be ready to give a pee sample.',
      'Call the emergency number if you get a fever, feel faint or cannot pee.',
    ],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R10.4',
  }),
  today('testicle-pain', {
    when: TESTICLE_PAIN,
    why: 'A painful or swollen testicle should be examined.',
    steps: ['Call the emergency number if it turns severe, or you feel sick.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'N50.8',
  }),
  today('gall-bladder-signs', {
    when: all(
      at('abdomen', 'ribs'),
      onSide('right'),
      ACTIVE,
      any(
        anotherPain(at(SHOULDER), onSide('right'), ACTIVE),
        travelsTo('shoulder', SHOULDER)
      ),
      any(at('abdomen'), 'fever', 'sweaty-or-sick')
    ),
    why: 'Pain in these two places together can come from the gall bladder, which needs checking.',
    steps: [
      'Say whether it follows meals, and if your skin or eyes look yellow.',
      BELLY_WARNING,
    ],
    guideline: 'NHS advice on an inflamed gall bladder',
  }),
  today('belly-or-flank-pain-when-unwell', {
    when: any(
      all(at(FLANK_ZONE), SICK_WITH_IT),
      all(at('abdomen'), any('fever', all(ACTIVE, scoreFrom(6)), QUICKLY_WORSE)),
      all(at(BACK, 'ribs'), 'sudden-severe'),
      all(
        at(BACK),
        FRESH,
        aged(55),
        any(
          travelsTo('belly or groin', 'abdomen', 'groin'),
          anotherPain(at('abdomen'), FRESH),
          'belly-pulse',
          all(SUDDEN, NO_TRIGGER, not(NERVE_LIKE), HEART_RISK)
        )
      ),
      all(at(SHOULDER), FRESH, anotherPain(at('abdomen'), FRESH)),
      all(AFTER_MEALS, ACTIVE, scoreFrom(6))
    ),
    why: 'Pain like this may come from inside the body, not from a muscle, so it should be examined.',
    steps: ['Say how it began, and whether it has moved.', BELLY_WARNING],
    guideline: KIDNEY,
  }),

  thisWeek('pain-from-digestion', {
    when: any(
      all(
        AFTER_MEALS,
        any(not(at('abdomen', 'chest')), 'getting-worse', all(aged(55), UNDER_A_YEAR))
      ),
      all(
        at('abdomen'),
        aged(50),
        UNDER_A_YEAR,
        any('getting-worse', travelsTo('back', BACK), anotherPain(at(BACK), UNDER_A_YEAR))
      )
    ),
    why: 'Pain like this can come from the stomach, gall bladder or pancreas.',
    steps: [
      'Note what you ate before each bout, and any change in your weight.',
      BELLY_WARNING,
    ],
    guideline: 'NICE NG12',
  }),
];
