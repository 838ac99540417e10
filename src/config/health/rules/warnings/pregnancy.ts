import { BACK, HEAD, zone } from '../../zones';
import { all, anotherPain, any, at, onSide, scoreFrom } from '../conditions';
import { emergency, today } from '../levels';
import { ACTIVE, FRESH, INJURED, ONE_SIDE } from '../terms';
import { BELLY_WARNING, LIE_STILL } from './advice';
import { AROUND_BIRTH } from './risks';

const MATERNITY = 'NHS maternity advice on when to call the midwife';
const MIDWIFE =
  'Ring your midwife or maternity unit first, if you have one. They answer day and night.';

const SHOULDER_TIP = zone('shoulder tip', 'shoulder', 'shoulder-top');

export const PREGNANCY_RULES = [
  emergency('pregnancy-emergency', {
    when: any(
      all(AROUND_BIRTH, 'heavy-bleeding'),
      all('pregnant', at(BACK, 'groin'), 'bleeding-or-fluid', scoreFrom(7)),
      all(
        'pregnant',
        at('abdomen'),
        any(scoreFrom(7), 'night-pain', all('bleeding-or-fluid', scoreFrom(6)))
      ),
      all(
        'pregnant',
        at(SHOULDER_TIP),
        FRESH,
        any('bleeding-or-fluid', anotherPain(at('abdomen', 'groin'), FRESH))
      )
    ),
    why: 'In or just after pregnancy, these signs need checking at once.',
    steps: [
      'Say that you are, might be or were just pregnant, and how many weeks.',
      LIE_STILL,
    ],
    guideline: MATERNITY,
  }),

  today('pregnancy-warning-sign', {
    when: any(
      all(
        'pregnant',
        any(
          'bleeding-or-fluid',
          'contractions',
          'recent-trauma',
          all(at('abdomen', BACK), FRESH, INJURED)
        )
      ),
      all(AROUND_BIRTH, 'fever')
    ),
    why: 'In or just after pregnancy, this should be checked the same day.',
    steps: [
      MIDWIFE,
      'Call the emergency number for heavy bleeding or constant belly pain.',
    ],
    guideline: MATERNITY,
  }),
  today('pregnancy-belly-or-shoulder-pain', {
    when: all(
      'pregnant',
      any(
        at('abdomen'),
        all(at('groin', SHOULDER_TIP), ONE_SIDE, FRESH),
        all(at('ribs'), onSide('right'), ACTIVE)
      )
    ),
    why: 'Pain here can come from the pregnancy, which needs checking before any exercise.',
    steps: [
      'Say that you are or might be pregnant, and whether you have had a scan.',
      BELLY_WARNING,
    ],
    guideline: 'MAMA Academy advice on ectopic pregnancy',
  }),
  today('pregnancy-headache', {
    when: all(AROUND_BIRTH, at(HEAD), any(FRESH, 'getting-worse', scoreFrom(7))),
    why: 'In or just after pregnancy, a new or bad headache calls for a blood pressure check.',
    steps: [MIDWIFE, 'Call the emergency number if your sight changes.'],
    guideline: MATERNITY,
  }),
];
