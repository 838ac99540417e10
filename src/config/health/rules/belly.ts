import { BACK, FLANK_ZONE, HEAD, zone } from '../zones';
import { all, anotherPain, any, at, onSide, scoreFrom, weeks } from './conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from './levels';
import { ACTIVE, FRESH, INJURED, ONE_SIDE, aged } from './terms';

const ANEURYSM = 'nidirect advice on aortic aneurysm';
const KIDNEY = 'NHS advice on kidney infection';
const MATERNITY = 'NHS maternity advice on when to call the midwife';
const LIE_STILL = 'Lie still, and do not eat or drink.';
const MIDWIFE =
  'Ring your midwife or maternity unit first, if you have one. They answer day and night.';
const WARNING =
  'Call the emergency number if you feel faint or confused, or the pain gets much worse.';

const SHOULDER_TIP = zone('shoulder tip', 'shoulder', 'shoulder-top');
const AROUND_BIRTH = any('pregnant', 'recent-birth');

export const BELLY_RULES = [
  emergency('sudden-severe-trunk-pain', {
    when: all(
      'sudden-severe',
      any(
        at('chest', 'abdomen', 'groin', 'upper-back', 'shoulder-blade'),
        all(
          at(BACK, 'ribs'),
          any(aged(50), 'blood-thinners', 'heart-disease', 'sweaty-or-sick', AROUND_BIRTH)
        )
      )
    ),
    why: 'Pain this sudden and strong can come from inside the body, so it needs checking at once.',
    steps: [LIE_STILL, 'Say that the pain was sudden and severe.'],
    guideline: ANEURYSM,
  }),
  emergency('main-artery-signs', {
    when: all(
      at(FLANK_ZONE),
      ACTIVE,
      scoreFrom(7),
      any(all(aged(55), 'belly-pulse'), all(aged(60), 'sweaty-or-sick'))
    ),
    why: 'At your age, pain like this can come from inside the belly, so it needs checking at once.',
    steps: [LIE_STILL],
    guideline: ANEURYSM,
  }),
  emergency('severe-belly-pain', {
    when: any(
      all(at('abdomen'), ACTIVE, scoreFrom(9)),
      all(at('abdomen'), ACTIVE, scoreFrom(7), any('fever', 'sweaty-or-sick')),
      all(at('groin'), ONE_SIDE, weeks(0, 0), scoreFrom(7), 'sweaty-or-sick'),
      all(
        at('abdomen', 'groin'),
        'lump',
        any('sweaty-or-sick', all(ACTIVE, scoreFrom(7)))
      ),
      all(at(FLANK_ZONE), 'waves-to-groin', 'fever')
    ),
    why: 'Pain like this can need hospital treatment, so it should be checked at once.',
    steps: [LIE_STILL],
    guideline: GENERAL_PRACTICE,
  }),
  emergency('pregnancy-emergency', {
    when: any(
      all(AROUND_BIRTH, 'heavy-bleeding'),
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
      WARNING,
    ],
    guideline: 'MAMA Academy advice on ectopic pregnancy',
  }),
  today('pregnancy-headache', {
    when: all(AROUND_BIRTH, at(HEAD), any(ACTIVE, scoreFrom(7))),
    why: 'In or just after pregnancy, a new or bad headache calls for a blood pressure check.',
    steps: [MIDWIFE, 'Call the emergency number if your sight changes.'],
    guideline: MATERNITY,
  }),
  today('kidney-signs', {
    when: any('urine-pain-or-blood', all(at('ribs', 'groin'), 'fever')),
    why: 'An infection or a stone in the kidney or bladder needs ruling out.',
    steps: ['Drink water, and be ready to give a pee sample.', WARNING],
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
  today('gall-bladder-signs', {
    when: all(
      at('abdomen', 'ribs'),
      onSide('right'),
      ACTIVE,
      anotherPain(at('shoulder-blade', SHOULDER_TIP), onSide('right'), ACTIVE),
      any(at('abdomen'), 'fever', 'sweaty-or-sick')
    ),
    why: 'Pain in these two places together can come from the gall bladder, which needs checking.',
    steps: [
      'Say whether it follows meals, and if your skin or eyes look yellow.',
      WARNING,
    ],
    guideline: 'NHS advice on an inflamed gall bladder',
  }),
  today('belly-or-flank-pain-when-unwell', {
    when: any(
      all(at(FLANK_ZONE), 'sweaty-or-sick'),
      all(
        at('abdomen'),
        any('fever', all(ACTIVE, scoreFrom(6)), all(FRESH, 'getting-worse'))
      ),
      all(at(BACK, 'ribs'), 'sudden-severe')
    ),
    why: 'Pain like this may come from inside the body, not from a muscle, so it should be examined.',
    steps: ['Say how it began, and whether it has moved.', WARNING],
    guideline: KIDNEY,
  }),

  thisWeek('belly-pulse', {
    when: any('belly-pulse', all(at('abdomen'), 'lump', aged(55))),
    why: 'A simple scan can check the main artery in your belly.',
    steps: [
      'Avoid heavy lifting until then.',
      'Call the emergency number for sudden, strong back or belly pain.',
    ],
    guideline: ANEURYSM,
    icdCode: 'R19.0',
  }),
];
