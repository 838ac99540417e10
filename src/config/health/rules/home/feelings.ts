import { ARM, BACK, HAND, LEG, LIMB, SPINE } from '../../zones';
import { all, any, at, easedBy, feels, not, worseWith, worstAt } from '../conditions';
import { GENERAL_PRACTICE, PAIN_MONITORING, homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { FRESH, INJURED, NERVE_LIKE, ONE_SIDE, RECENT } from '../terms';
import { NERVE_IN_LEG } from './back';
import { FEELS_HEAT, MAY_LOAD, MAY_RUB, MAY_WARM, PLAIN_ACHE } from './person';
import { NERVE_IN_ARM } from './upperBody';

const MOVING_PART = all(at(SPINE, LIMB), not(INJURED));
const ACHE = all(MOVING_PART, PLAIN_ACHE);
const MAY_STRETCH = all(MAY_LOAD, not(any(FRESH, at('hip', 'thigh-back', 'achilles'))));

/** By how the pain feels, wherever it is. */
export const FEELING_RULES = [
  homeCare('loosen-stiffness', {
    when: all(ACHE, feels('stiff')),
    title: 'Loosen up before you start',
    why: 'Stiffness builds while you keep still.',
    steps: [
      only(MAY_WARM, 'Warm it for ten minutes, in a shower or with a wrapped pack.'),
      'Move it slowly to and fro after each rest.',
      'Go to the edge of the stiffness, never through it.',
    ],
    habit: 'Loosen up in the morning',
    guideline: GENERAL_PRACTICE,
  }),
  homeCare('work-round-the-catch', {
    when: all(ACHE, feels('sharp', 'stabbing'), not(at('heel', 'foot', 'shin'))),
    title: 'Work round the movement that catches',
    why: 'Each jab keeps it sensitive.',
    steps: [
      'Make that movement smaller and slower, and stop just short.',
      'Try a little further every few days.',
    ],
    habit: 'Move short of the catch',
    guideline: PAIN_MONITORING,
  }),
  homeCare('ease-tightness', {
    when: all(ACHE, feels('pulling')),
    title: 'Ease the tightness without forcing it',
    why: 'A hard stretch can keep it sore.',
    steps: [
      only(MAY_STRETCH, 'Stretch to a mild pull, and hold for 20 seconds.'),
      only(not(MAY_STRETCH), 'Move within comfort, and leave stretching for now.'),
      only(
        all(MAY_RUB, not(all(FRESH, at(LEG)))),
        'Rub the area gently for a minute or two.'
      ),
      'Start each activity slowly.',
    ],
    habit: 'Ease the tightness',
    guideline: GENERAL_PRACTICE,
  }),
  homeCare('soothe-burning', {
    when: all(ACHE, feels('burning')),
    title: 'Soothe the burning',
    why: 'Rubbing and long effort often feed it.',
    steps: [
      only(
        all(FEELS_HEAT, not(easedBy('heat'))),
        'Lay a cool, damp cloth on it for ten minutes.'
      ),
      'Wear nothing tight over it.',
      'Pause a task before the burning builds.',
      only(all(ONE_SIDE, RECENT), 'A rash or blisters there? Get help the same day.'),
    ],
    habit: 'Pause before it burns',
    guideline: GENERAL_PRACTICE,
  }),
  homeCare('free-the-nerve', {
    when: all(
      MOVING_PART,
      NERVE_LIKE,
      not(
        any(NERVE_IN_LEG, NERVE_IN_ARM, all(at(HAND, 'elbow-inner'), feels('tingling')))
      )
    ),
    title: 'Keep pressure off the nerves',
    why: 'Nerves dislike being pressed or held stretched.',
    steps: [
      only(at('hip', 'groin', 'thigh-front'), 'Loosen belts and waistbands.'),
      only(at(LEG), 'Keep your legs uncrossed, and your laces loose.'),
      only(at(ARM), 'Loosen straps, and do not sleep on that arm.'),
      'Change position as soon as it starts.',
      only(feels('tingling'), 'Use no hot or cold packs on numb skin.'),
      NETS.nerve,
    ],
    habit: 'Change position often',
    guideline: GENERAL_PRACTICE,
  }),
  homeCare('settle-for-the-night', {
    when: all(
      at(BACK, LEG),
      not(at('hip', 'groin', 'buttock')),
      any(worstAt('night'), worseWith('lying'))
    ),
    title: 'Get comfortable for the night',
    why: 'Support lets it rest.',
    steps: [
      'Lie on your side, with a pillow between your knees.',
      only(at(BACK), 'Turn with your shoulders and hips together.'),
      'If no position eases it, ring your doctor.',
    ],
    habit: 'Pillow support at night',
    guideline: GENERAL_PRACTICE,
  }),
];
