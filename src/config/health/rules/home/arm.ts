import { ELBOW, HAND } from '../../zones';
import { all, at, feels, not, worseWith } from '../conditions';
import { GENERAL_PRACTICE, homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { FRESH_SPRAIN, MAY_WARM, ONE_ARM } from './person';

const ARM_PAIN = 'NHS advice on elbow, arm and hand pain';
const TINGLES = all(feels('tingling'), not(FRESH_SPRAIN));
const ACHES = all(not(feels('tingling')), not(FRESH_SPRAIN));

export const ARM_RULES = [
  homeCare('shoulder-care', {
    when: all(at('shoulder', 'shoulder-blade', 'upper-arm'), not(FRESH_SPRAIN)),
    title: 'Keep using your shoulder, gently',
    why: 'A shoulder kept still gets stiffer.',
    steps: [
      only(at('shoulder-blade'), 'Squeeze your shoulder blades together each hour.'),
      only(worseWith('dressing'), 'Put the sorer arm into its sleeve first.'),
      'Keep tasks light, and below shoulder height.',
      only(ONE_ARM, 'Sleep on the other side, hugging a pillow.'),
      only(not(ONE_ARM), 'In bed, rest each arm on a pillow.'),
    ],
    habit: 'Light use of my shoulder',
    guideline: 'NHS advice on shoulder pain',
  }),
  homeCare('tingling-hand-care', {
    when: all(at(HAND), TINGLES),
    title: 'Take the pressure off your wrist',
    why: 'A straight wrist gives the nerve most room.',
    steps: [
      'Wear a wrist splint at night for four weeks.',
      'Take breaks from gripping.',
      NETS.nerve,
    ],
    habit: 'Wrist splint at night',
    guideline: 'NHS advice on carpal tunnel syndrome',
  }),
  homeCare('tingling-elbow-care', {
    when: all(at('elbow-inner'), TINGLES),
    title: 'Keep your elbow straighter',
    why: 'Bending stretches the nerve there.',
    steps: [
      'Wrap a towel loosely round it at night.',
      'Do not lean on it. Phone hands-free.',
      NETS.nerve,
    ],
    habit: 'Towel round my elbow at night',
    guideline: 'NHS advice on cubital tunnel syndrome',
  }),
  homeCare('grip-care', {
    when: all(at(ELBOW, 'forearm', 'wrist'), ACHES),
    title: 'Ease the load on your arm',
    why: 'Tendons settle when the load is cut, then rebuilt.',
    steps: [
      only(at('elbow-outer'), 'Lift with your palm up.'),
      only(at('elbow-inner'), 'Carry things close to your body, with a loose grip.'),
      only(at('wrist'), 'Keep your wrist straight as you lift or lean.'),
      'Break repeated tasks into short spells.',
      only(at(ELBOW), 'Try a forearm strap for heavier jobs.'),
    ],
    habit: 'Lighter grip, with breaks',
    guideline: ARM_PAIN,
  }),
  homeCare('thumb-care', {
    when: all(at('thumb'), ACHES),
    title: 'Spare your thumb from pinching',
    why: 'A hard pinch strains its base.',
    steps: [
      only('recent-birth', 'Scoop your baby up with your palms and forearms.'),
      'Use a jar opener and thick handles.',
      'Try a thumb splint for heavier jobs.',
      NETS.joint,
    ],
    habit: 'Spare my thumb',
    guideline: ARM_PAIN,
  }),
  homeCare('finger-care', {
    when: all(at('hand'), ACHES),
    title: 'Keep your fingers supple',
    why: 'Daily movement protects your grip.',
    steps: [
      only(MAY_WARM, 'Open and close your fingers in warm water.'),
      only(not(MAY_WARM), 'Slowly open and close your fingers, ten times.'),
      'Carry bags on your forearm, not your fingers.',
      NETS.joint,
    ],
    habit: 'Open and close my fingers',
    guideline: GENERAL_PRACTICE,
  }),
];
