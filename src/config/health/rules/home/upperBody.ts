import { LINKS } from '../../links';
import { HEAD, NECK } from '../../zones';
import { all, anotherPain, any, at, feels, not } from '../conditions';
import { GENERAL_PRACTICE, homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { INJURED, NERVE_LIKE } from '../terms';
import { MAY_RUB } from './person';

export const NERVE_IN_ARM = all(
  at('neck', 'shoulder-top', 'shoulder-blade', 'upper-arm'),
  NERVE_LIKE
);

export const UPPER_BODY_RULES = [
  homeCare('neck-care', {
    when: all(at('neck', 'shoulder-top'), not(any(INJURED, NERVE_LIKE))),
    title: 'Keep your neck gently moving',
    why: 'A neck held still gets stiffer.',
    steps: [
      only(at('neck'), 'Turn and tilt your head slowly each hour.'),
      only(at('shoulder-top'), 'Shrug, then let your shoulders drop, each hour.'),
      'Sleep on one low, firm pillow.',
      NETS.neck,
    ],
    habit: 'Loosen my neck and shoulders',
    guideline: 'NHS advice on neck pain',
    link: LINKS.neck,
  }),
  homeCare('nerve-pain-in-arm', {
    when: all(NERVE_IN_ARM, not(INJURED)),
    title: 'Calm the nerve to your arm',
    why: 'An irritated nerve usually settles over weeks.',
    steps: [
      'Rest your forearm on a cushion when you sit.',
      'Ease off whatever sends it further down.',
      NETS.neck,
    ],
    habit: 'Support my arm when sitting',
    guideline: 'NHS advice on neck pain',
    link: LINKS.neck,
  }),
  homeCare('headache-care', {
    when: at(HEAD),
    title: 'Ease everyday headaches',
    why: 'A steady routine prevents many of them.',
    steps: [
      'Drink, eat and sleep at regular times.',
      only(feels('throbbing'), 'When it throbs, rest in a dark, quiet room.'),
      only(
        any(at('head-back'), anotherPain(at(NECK))),
        'Change the position of your neck every half hour.'
      ),
      'Keep painkillers to two days a week.',
      NETS.head,
    ],
    habit: 'Regular drinks and meals',
    guideline: 'NHS advice on headaches',
  }),
  homeCare('jaw-care', {
    when: at('jaw'),
    title: 'Give your jaw a rest',
    why: 'It often settles with less work.',
    steps: [
      'Keep your teeth slightly apart between meals.',
      'Choose soft food. Avoid gum and wide yawns.',
      only(MAY_RUB, 'Rub your cheek muscles in slow circles.'),
    ],
    habit: 'Soft food, teeth apart',
    guideline: 'NHS advice on jaw pain',
  }),
  homeCare('chest-wall-care', {
    when: at('chest', 'ribs'),
    title: 'Keep your ribs moving',
    why: 'Full breaths keep your lungs clear.',
    steps: [
      'Take ten slow, deep breaths each hour.',
      'Hug a pillow when you cough.',
      NETS.chest,
    ],
    habit: 'Slow, deep breaths',
    guideline: GENERAL_PRACTICE,
  }),
];
