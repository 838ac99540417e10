import { LINKS } from '../links';
import { ARM, HEART_ZONE, LIMB, SHOULDER, VEIN_ZONE, zone } from '../zones';
import {
  all,
  anotherPain,
  any,
  at,
  feels,
  onSide,
  painTest,
  scoreFrom,
  weeks,
  worseWith,
} from './conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from './levels';
import {
  ACTIVE,
  CLOT_RISK,
  CLOT_SIGNS,
  DEEP,
  FRESH,
  HEART_RISK,
  INJURED,
  newly,
  ONE_SIDE,
  UNDER_3_MONTHS,
  aged,
} from './terms';

const HEART = {
  guideline: 'NHS and Health NZ advice on heart attack',
  link: LINKS.heart,
};
const CLOT = { guideline: 'NHS advice on deep vein thrombosis', link: LINKS.clot };
const REST = 'Sit down and rest while you wait. Unlock the door if you can.';
const CLOT_WARNING =
  'Call the emergency number if you get short of breath or have chest pain.';

const REFERRED = zone(
  'jaw, front of neck, shoulder, arm or upper back',
  'jaw',
  'neck-front',
  SHOULDER,
  ARM,
  'upper-back'
);
const SPREADS = painTest(
  'travels to the jaw, shoulder, arm or upper back',
  ({ travelsTo }) =>
    travelsTo?.some(({ regionCode }) => REFERRED.regions.has(regionCode)),
  () => 'it travels beyond your chest'
);
const NEW_CHEST_PAIN = all(at('chest'), ACTIVE);
const AROUND_LUNGS = zone(
  'ribs, shoulder blade, or upper or middle back',
  'ribs',
  'shoulder-blade',
  'upper-back',
  'mid-back'
);
const NEW_PAIN_ON_BREATHING = all(at(AROUND_LUNGS), FRESH, worseWith('deep-breath'));
const CLOT_PRONE_WEEKS = any('recent-surgery', 'pregnant', 'recent-birth');

export const HEART_RULES = [
  emergency('chest-pressure', {
    when: 'chest-pressure',
    why: 'Your heart needs checking at once, even if the feeling is mild or comes and goes.',
    steps: [REST, 'Say first that your chest feels tight or heavy.'],
    icdCode: 'R07.4',
    ...HEART,
  }),
  emergency('pain-with-cold-sweat', {
    when: all(
      'sweaty-or-sick',
      any(
        at('chest'),
        all(at(REFERRED), any(ACTIVE, aged(40), HEART_RISK)),
        all(at('neck'), ACTIVE, any(aged(40), HEART_RISK)),
        all(at('abdomen', 'mid-back'), ACTIVE, HEART_RISK),
        all(at('ribs'), onSide('left', 'both'), ACTIVE, HEART_RISK),
        all(at('abdomen'), onSide('centre'), ACTIVE, aged(45)),
        all(at(HEART_ZONE), 'on-exertion')
      )
    ),
    why: 'Heart trouble can feel like this, wherever it hurts, so it needs checking at once.',
    steps: [REST, 'Say where it hurts, and that you are sweating or feel sick.'],
    ...HEART,
  }),
  emergency('severe-or-spreading-chest-pain', {
    when: all(
      NEW_CHEST_PAIN,
      any(
        all(DEEP, scoreFrom(7)),
        feels('radiating'),
        SPREADS,
        all(anotherPain(at(REFERRED), FRESH), any(aged(40), HEART_RISK))
      )
    ),
    why: 'New chest pain that is strong, or is felt elsewhere too, needs a heart check at once.',
    steps: [REST],
    icdCode: 'R07.4',
    ...HEART,
  }),
  emergency('worsening-pain-on-effort', {
    when: all(
      at(HEART_ZONE),
      'on-exertion',
      'getting-worse',
      any('heart-disease', at('chest'))
    ),
    why: 'Pain on effort that is getting worse needs a heart check at once.',
    steps: [REST],
    ...HEART,
  }),
  emergency('lung-clot-signs', {
    when: any(
      all(
        NEW_CHEST_PAIN,
        any(anotherPain(CLOT_SIGNS), all(CLOT_RISK, worseWith('deep-breath')))
      ),
      all(NEW_PAIN_ON_BREATHING, CLOT_PRONE_WEEKS)
    ),
    why: 'Your lungs need checking for a blood clot at once.',
    steps: ['Sit upright and stay still while you wait.'],
    ...CLOT,
  }),
  emergency('leg-clot-with-rib-pain', {
    when: all(
      CLOT_SIGNS,
      anotherPain(any(all(at('ribs', 'upper-back'), FRESH), NEW_PAIN_ON_BREATHING))
    ),
    why: 'With these two pains together, your lungs need checking for a blood clot at once.',
    steps: ['Sit upright and stay still while you wait.'],
    ...CLOT,
  }),
  emergency('cold-pale-limb', {
    when: all(at(LIMB), 'cold-or-pale', any(newly('cold-or-pale'), INJURED)),
    why: 'The blood supply to the limb needs checking at once.',
    steps: ['Keep the limb still and level. Do not rub or heat it.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R23.1',
  }),

  today('pain-on-effort', {
    when: all(at(HEART_ZONE), 'on-exertion'),
    why: 'Pain that comes with effort, not with moving the sore part, can come from the heart.',
    steps: [
      'Avoid hurrying, climbing and exercise until you have been seen.',
      'Call the emergency number if it comes at rest, or does not ease after a few minutes of rest.',
    ],
    ...HEART,
    guideline: GENERAL_PRACTICE,
  }),
  today('new-chest-pain-at-risk', {
    when: any(
      all(NEW_CHEST_PAIN, any(HEART_RISK, CLOT_RISK, 'fever', all(DEEP, aged(45)))),
      all(NEW_PAIN_ON_BREATHING, CLOT_RISK)
    ),
    why: 'Your heart and lungs should be checked before this is put down to a muscle.',
    steps: [
      'Call the emergency number if it turns tight or heavy, spreads, or you get sweaty or breathless.',
    ],
    icdCode: 'R07.4',
    ...HEART,
  }),
  today('leg-clot-signs', {
    when: CLOT_SIGNS,
    why: 'One swollen or warm leg should be checked for a blood clot.',
    steps: ['Do not massage, stretch or exercise the leg.', CLOT_WARNING],
    ...CLOT,
  }),
  today('new-calf-pain-at-risk', {
    when: all(at('calf', 'knee-back'), ONE_SIDE, ACTIVE, CLOT_PRONE_WEEKS),
    why: 'After a hospital stay and around pregnancy, a sore calf is checked for a blood clot even if it looks normal.',
    steps: ['Do not massage, stretch or exercise the leg.', CLOT_WARNING],
    ...CLOT,
  }),
  today('swollen-limb-at-risk', {
    when: any(
      all(
        at('upper-arm', 'forearm', 'groin', 'ankle'),
        ONE_SIDE,
        newly('swollen'),
        CLOT_RISK
      ),
      all(
        at(VEIN_ZONE),
        onSide('both'),
        newly('swollen'),
        any(CLOT_RISK, 'heart-disease')
      )
    ),
    why: 'New swelling matters more with your history, so your circulation needs checking.',
    steps: [CLOT_WARNING],
    ...CLOT,
  }),
  today('cold-limb-with-rest-pain', {
    when: all(
      at(LIMB),
      'cold-or-pale',
      any('night-pain', scoreFrom(7), 'numbness', 'diabetes')
    ),
    why: 'The blood supply to the limb needs checking.',
    steps: ['Call the emergency number if it suddenly turns colder, numb or weak.'],
    guideline: GENERAL_PRACTICE,
  }),
  thisWeek('circulation-change', {
    when: any(
      all(at(LIMB), 'cold-or-pale', UNDER_3_MONTHS),
      all(at(VEIN_ZONE), onSide('both'), 'swollen', any(newly('swollen'), weeks(0, 6)))
    ),
    why: 'A recent change like this calls for a check of your circulation.',
    steps: [CLOT_WARNING],
    guideline: GENERAL_PRACTICE,
  }),
];
