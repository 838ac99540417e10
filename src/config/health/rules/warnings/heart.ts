import { LINKS } from '../../links';
import {
  ARM,
  BACK,
  HEAD,
  HEART_ZONE,
  LIMB,
  NECK,
  SHOULDER,
  TRUNK,
  VEIN_ZONE,
  zone,
} from '../../zones';
import {
  all,
  anotherPain,
  any,
  askedIf,
  at,
  atLeast,
  feels,
  onSide,
  scoreFrom,
} from '../conditions';
import { GENERAL_PRACTICE, emergency, today } from '../levels';
import {
  ACTIVE,
  CONSTANT,
  DEEP,
  FRESH,
  NO_PAIN,
  SUDDEN,
  UNDER_A_WEEK,
  aged,
  travelsTo,
} from '../terms';
import { CLOT_RISK, HEART_RISK, NO_TRIGGER, SICK_WITH_IT } from './risks';

const HEART = {
  guideline: 'NHS and Health NZ advice on heart attack',
  link: LINKS.heart,
};
const AT_REST = { guideline: 'NICE CG95', link: LINKS.heart };
const REST = 'Sit down and rest while you wait. Unlock the door if you can.';

const REFERRED = zone(
  'jaw, front of neck, shoulder, arm or upper back',
  'jaw',
  'neck-front',
  SHOULDER,
  ARM,
  'upper-back'
);
const NEAR_HEART = zone(
  'chest, jaw, front of neck, shoulder, upper arm or upper back',
  'chest',
  'jaw',
  'neck-front',
  SHOULDER,
  'upper-arm',
  'upper-back'
);
const NEW_CHEST_PAIN = all(at('chest'), ACTIVE);

export const HEART_RULES = [
  emergency('chest-pressure', {
    when: askedIf('chest-pressure', at(HEART_ZONE, BACK, VEIN_ZONE), NO_PAIN),
    why: 'Your heart needs checking at once, even if the feeling is mild or comes and goes.',
    steps: [REST, 'Say first that your chest feels tight or heavy.'],
    icdCode: 'R07.4',
    ...HEART,
  }),
  emergency('pain-with-cold-sweat', {
    when: all(
      at(HEART_ZONE),
      SICK_WITH_IT,
      any(
        at('chest'),
        all(at(REFERRED), any(ACTIVE, aged(40), HEART_RISK)),
        all(at('neck'), ACTIVE, any(aged(40), HEART_RISK)),
        all(at('abdomen', 'mid-back'), ACTIVE, HEART_RISK),
        all(at('ribs'), onSide('left', 'both'), ACTIVE, HEART_RISK),
        all(at('abdomen'), onSide('centre'), ACTIVE, aged(45)),
        'on-exertion'
      )
    ),
    why: 'Heart trouble can feel like this, wherever it hurts, so it needs checking at once.',
    steps: [REST, 'Say where it hurts, and that you are sweating or feel sick.'],
    ...HEART,
  }),
  emergency('severe-or-spreading-chest-pain', {
    when: any(
      all(
        NEW_CHEST_PAIN,
        any(
          all(DEEP, scoreFrom(7)),
          feels('radiating'),
          travelsTo('jaw, shoulder, arm or back', REFERRED),
          all(anotherPain(at(REFERRED), FRESH), any(aged(40), HEART_RISK))
        )
      ),
      all(
        at(REFERRED),
        UNDER_A_WEEK,
        travelsTo('chest', 'chest'),
        any(aged(40), HEART_RISK)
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
      any(at('chest'), HEART_RISK, all(aged(40), ACTIVE))
    ),
    why: 'Pain on effort that is getting worse needs a heart check at once.',
    steps: [REST],
    ...HEART,
  }),
  emergency('heart-pain-at-rest', {
    when: all(
      at(NEAR_HEART),
      UNDER_A_WEEK,
      'unchanged-by-movement',
      any(HEART_RISK, all(aged(40), any(at('chest'), scoreFrom(7))))
    ),
    why: 'A new ache here that ignores movement can come from the heart.',
    steps: [REST, 'Say where it hurts, and that moving does not change it.'],
    ...AT_REST,
  }),

  today('pain-on-effort', {
    when: all(
      any(at(HEART_ZONE, 'lower-back'), all(at(HEAD), HEART_RISK)),
      'on-exertion'
    ),
    why: 'Pain that comes with effort, not with moving the sore part, can come from the heart.',
    steps: [
      'Avoid hurrying, climbing and exercise until you have been seen.',
      'Call the emergency number if it comes at rest, or does not ease after a few minutes of rest.',
    ],
    ...HEART,
    guideline: GENERAL_PRACTICE,
  }),
  today('new-chest-pain-at-risk', {
    when: all(NEW_CHEST_PAIN, any(HEART_RISK, CLOT_RISK, 'fever', all(DEEP, aged(45)))),
    why: 'Your heart and lungs should be checked before this is put down to a muscle.',
    steps: [
      'Call the emergency number if it turns tight or heavy, spreads, or you get sweaty or breathless.',
    ],
    icdCode: 'R07.4',
    ...HEART,
  }),
  today('new-pain-unchanged-by-movement', {
    when: any(
      all(
        ACTIVE,
        'unchanged-by-movement',
        any(
          at(NEAR_HEART, NECK, TRUNK, BACK, 'groin'),
          all(at(ARM), any(aged(40), HEART_RISK)),
          all(at(LIMB), scoreFrom(7))
        )
      ),
      all(
        at(NEAR_HEART, NECK, TRUNK, 'mid-back'),
        any(UNDER_A_WEEK, all(FRESH, CONSTANT)),
        NO_TRIGGER,
        any(scoreFrom(7), atLeast(2, scoreFrom(6), SUDDEN, HEART_RISK))
      )
    ),
    why: 'Muscle and joint pain changes as you move. This may come from inside the body.',
    steps: [
      'Say that moving does not change it, and ask about your heart.',
      'Call the emergency number if you get sweaty, sick, breathless or tight in the chest.',
    ],
    ...AT_REST,
  }),
];
