import {
  AROUND_HIP,
  BACK,
  BIG_MUSCLES,
  ELBOW,
  FLANK_ZONE,
  LIMB,
  SHOULDER,
  SPINE,
  THIGH,
  TRUNK,
  zone,
} from '../../zones';
import { all, any, askedIf, at, feels, onSide, scoreFrom, weeks } from '../conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from '../levels';
import {
  ACTIVE,
  FRESH,
  INJURED,
  JUST_INJURED,
  QUICKLY_WORSE,
  RECENT,
  SUDDEN,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  flaring,
  newly,
} from '../terms';
import { NO_TRIGGER } from './risks';

const HEEL_CORD = zone('Achilles tendon, calf or heel', 'achilles', 'calf', 'heel');
const TIGHT_MUSCLES = zone(
  'forearm, thigh, shin or calf',
  'forearm',
  THIGH,
  'shin',
  'calf'
);
const BREAKDOWN = 'CDC advice on rhabdomyolysis';

export const MUSCLE_RULES = [
  emergency('muscle-pressure-signs', {
    when: all(
      at(TIGHT_MUSCLES),
      ACTIVE,
      any(
        all('agony-on-stretch', any(scoreFrom(7), all('swollen', QUICKLY_WORSE))),
        all(
          'swollen',
          scoreFrom(7),
          any('numbness', feels('tingling'), all(QUICKLY_WORSE, scoreFrom(8)))
        )
      )
    ),
    why: 'Pressure building inside a muscle needs ruling out at once.',
    steps: ['Loosen anything tight. Keep the limb level, and do not ice it.'],
    guideline: 'NHS advice on compartment syndrome',
  }),
  emergency('muscle-pain-with-dark-urine', {
    when: any(
      all(at(BIG_MUSCLES, SHOULDER, BACK), ACTIVE, 'dark-urine'),
      all(at(BIG_MUSCLES), FRESH, 'more-training', 'urine-pain-or-blood')
    ),
    why: 'Overworked muscle can harm the kidneys, so you need a blood test at once.',
    steps: [
      'Drink water. Take no ibuprofen or similar painkiller.',
      'Mention your pee, any hard exercise and any statin.',
    ],
    guideline: BREAKDOWN,
  }),

  today('muscle-breakdown-signs', {
    when: any(
      askedIf('dark-urine', at(BIG_MUSCLES, FLANK_ZONE)),
      all(at(BIG_MUSCLES), 'urine-pain-or-blood'),
      all(
        at(BIG_MUSCLES),
        onSide('both'),
        any(
          all(FRESH, 'more-training', any(scoreFrom(8), 'swollen')),
          all(any('limb-weakness', all(ACTIVE, scoreFrom(5))), 'statin')
        )
      )
    ),
    why: 'A blood and pee test can check your muscles, kidneys and liver.',
    steps: [
      'Drink water. Take no ibuprofen or similar painkiller.',
      'Call the emergency number if you pass little or no pee.',
    ],
    guideline: BREAKDOWN,
  }),
  today('heel-cord-snap', {
    when: any(
      all(at(HEEL_CORD), 'snap', INJURED),
      all(
        at('achilles'),
        any(JUST_INJURED, all(FRESH, SUDDEN)),
        any('hurts-each-step', 'swollen', 'big-bruise')
      )
    ),
    why: 'A torn tendon needs ruling out, and heals best when it is found early.',
    steps: ['Keep weight off the leg, and do not stretch it.'],
    guideline: 'NHS advice on heel pain',
  }),
  today('torn-tendon-signs', {
    when: any(
      all(
        at(LIMB),
        any(newly('lost-power'), all('lost-power', any(UNDER_3_MONTHS, INJURED)))
      ),
      all(
        at('chest', 'shoulder', 'upper-arm', ELBOW, 'buttock', THIGH),
        RECENT,
        'big-bruise'
      )
    ),
    why: 'A torn tendon needs ruling out, even if it hurts little. Early repair works best.',
    steps: [
      'Rest the limb. Do not stretch it or test its strength.',
      'Tell them what you could do before, and cannot now.',
    ],
    guideline: 'NHS referral advice on tendon ruptures',
  }),
  today('tendon-pain-after-antibiotic', {
    when: all(
      'quinolone',
      any(at(HEEL_CORD, 'ankle'), all(at(LIMB), any(weeks(0, 9), 'getting-worse')))
    ),
    why: 'These antibiotics can weaken a tendon enough for it to tear.',
    steps: [
      'Rest the limb. Do not stretch or load it.',
      'If you are still taking the antibiotic, ask before your next dose.',
    ],
    guideline: 'Morales and others (2018), on fluoroquinolones and tendons',
  }),
  today('swelling-on-blood-thinners', {
    when: all(
      'blood-thinners',
      any(
        all(at(LIMB), any(flaring('swollen'), all('swollen', INJURED))),
        'big-bruise',
        all(
          at(SPINE, TRUNK, AROUND_HIP),
          ACTIVE,
          any(
            scoreFrom(7),
            QUICKLY_WORSE,
            SUDDEN,
            'recent-surgery',
            all(scoreFrom(5), NO_TRIGGER)
          )
        )
      )
    ),
    why: 'Bleeding into a joint or muscle needs ruling out.',
    steps: ['Tell them which blood thinner you take. Do not stop it unless they say so.'],
    guideline: GENERAL_PRACTICE,
  }),

  thisWeek('old-loss-of-power', {
    when: all(at(LIMB), UNDER_A_YEAR, 'lost-power'),
    why: 'Power that has not come back can mean a torn tendon.',
    steps: ['Ask whether you need a scan, or a surgeon’s opinion.'],
    guideline: 'NHS referral advice on tendon ruptures',
  }),
];
