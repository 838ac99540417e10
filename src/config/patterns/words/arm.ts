import { only } from '@/config/health/rules/levels';
import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import {
  COLD,
  DOES_SPORT,
  HEAT,
  HEAT_OR_COLD,
  loading,
  NO_SCAN,
  PHYSIO_AT_6_WEEKS,
  WARNINGS,
  WHICH_EXERCISES,
} from './shared';

const PILLOW_UNDER_ARM = 'Rest your arm on a pillow when you sit or lie down';

// prettier-ignore
export const ARM_WORDS = {
  'rotator-cuff': {
    name: 'Overloaded shoulder tendons', clinical: 'Rotator cuff related pain', relief: 'ache', nhs: 'shoulder-impingement-syndrome',
    helps: [loading('Strengthen your shoulder, a little more each week'), 'Do less above shoulder height for now', 'Keep using the arm: full rest stiffens it'],
    daily: 'Keep heavy tasks below shoulder height',
    easesNow: [PILLOW_UNDER_ARM, ...HEAT_OR_COLD],
    expect: 'It usually starts to ease after 6 to 12 weeks of exercise. It can take 6 months or more to clear.',
    cause: 'A physiotherapist can usually tell by testing how your arm moves, and how strong it is.', noTests: 'A scan rarely changes the treatment.',
    whenToGo: PHYSIO_AT_6_WEEKS, sooner: 'Get medical advice the same day if you cannot lift your arm after a fall or a sudden pull.',
    ask: ['Are the tendons sore, or could one be torn?', WHICH_EXERCISES, 'Would an injection help me to exercise?'],
  },
  'frozen-shoulder': {
    name: 'A frozen shoulder', clinical: 'Adhesive capsulitis', relief: 'ache', nhs: 'frozen-shoulder',
    helps: ['Move it gently each day, and never force it', 'Put the sore arm into a sleeve first, and take it out last', 'Ask early about an injection for the pain'],
    daily: 'Let the arm hang and swing',
    easesNow: [HEAT, PILLOW_UNDER_ARM],
    expect: 'It is painful for some months, then mostly stiff, and then it slowly loosens. That takes 1 to 3 years in all.',
    cause: 'A doctor or physiotherapist checks whether your arm turns outwards when they move it.', tests: 'An X-ray can rule out arthritis.',
    whenToGo: 'See a doctor early: there is treatment for the painful months.', sooner: WARNINGS.joint,
    ask: ['Is it a frozen shoulder, and at which stage?', 'Would an injection help now?', 'How far should I stretch it?'],
  },
  'collarbone-joint': {
    name: 'A sore joint at the tip of the collarbone', clinical: 'Acromioclavicular joint pain', relief: 'ache',
    helps: ['Do less overhead work for now', 'Avoid reaching across your chest, and push-ups', loading('Strengthen the muscles around your shoulder blade')],
    daily: 'Keep heavy tasks below shoulder height',
    easesNow: [COLD, PILLOW_UNDER_ARM],
    expect: 'After a knock it settles over several weeks, and can twinge for 3 months. When it comes with age, it comes and goes.',
    cause: 'A physiotherapist presses on the joint, and moves your arm across your chest.', noTests: NO_SCAN,
    whenToGo: PHYSIO_AT_6_WEEKS, sooner: 'Get medical advice the same day if a fall has left a step or bump there, or you cannot lift your arm.',
    ask: ['Is it this joint, or the tendons under it?', 'Which lifts should I leave out, and for how long?', 'Would an injection help?'],
  },
  'shoulder-instability': {
    name: 'A loose shoulder joint', clinical: 'Shoulder instability', relief: 'ache',
    helps: [loading('Strengthen the muscles that hold the shoulder in place'), 'Do not stretch your arm up and back', only(DOES_SPORT, 'Take a break from sport that makes it slip')],
    daily: 'Do gentle shoulder holds',
    easesNow: ['Keep your elbow by your side, and in front of you', COLD],
    expect: 'It takes 6 to 12 months of steady exercise to build a firmer shoulder.',
    cause: 'A physiotherapist or surgeon tests how far the joint slides.', tests: 'A specialist may ask for an X-ray or an MRI scan.',
    whenToGo: 'See a physiotherapist soon. Ask about a surgeon if it came out in an injury, or keeps coming out.',
    sooner: 'Get emergency help if it comes out and stays out. Do not try to push it back.',
    ask: ['In which direction is my shoulder loose?', 'Which positions should I avoid?', 'Should I see a shoulder surgeon?'],
  },
  'tennis-elbow': {
    name: 'An overloaded tendon at the outer elbow', clinical: 'Tennis elbow', relief: 'ache-near-skin', nhs: 'tennis-elbow',
    helps: ['Grip more lightly, and take breaks from twisting tasks', loading('Strengthen your wrist slowly'), 'Try a forearm strap for heavier jobs'],
    daily: 'Take breaks from gripping',
    easesNow: [COLD, 'Carry things with both hands, close to your body'],
    expect: 'It is slow to settle, but 8 or 9 people in 10 recover within a year.',
    cause: 'A physiotherapist or doctor presses the bony point, and has you lift your wrist against their hand.', noTests: NO_SCAN,
    whenToGo: PHYSIO_AT_6_WEEKS, sooner: WARNINGS.joint,
    ask: ['Is it the tendon, or could it come from my neck?', WHICH_EXERCISES, 'How should I change the way I grip and lift?'],
  },
  'golfers-elbow': {
    name: 'An overloaded tendon at the inner elbow', clinical: 'Golfer’s elbow', relief: 'ache-near-skin',
    helps: ['Carry things close to your body, with a lighter grip', loading('Strengthen your wrist slowly'), 'Try a forearm strap for heavier jobs'],
    daily: 'Take breaks from gripping',
    easesNow: [COLD, 'Leave heavy gripping and twisting for another day'],
    expect: 'It is slow to settle, but most people recover within a year.',
    cause: 'A physiotherapist or doctor presses the bony point, and has you bend your wrist against their hand.', noTests: NO_SCAN,
    whenToGo: PHYSIO_AT_6_WEEKS, sooner: 'Get medical advice the same day if you felt a pop and the arm is bruised or weak, or if the elbow turns hot and swollen.',
    ask: ['Is it the tendon, or the nerve beside it?', WHICH_EXERCISES, 'How should I change the way I grip and lift?'],
  },
  'ulnar-nerve': {
    name: 'A squeezed nerve at the elbow', clinical: 'Cubital tunnel syndrome', relief: 'nerve',
    helps: ['Do not lean on your elbow', 'Use a headset or speaker for long calls', 'At night, wrap a towel loosely around the elbow to keep it straighter'],
    daily: 'Keep off the elbow',
    easesNow: ['Straighten your elbow, and let the arm rest', 'Put a cushion under your forearm, not under your elbow'],
    expect: 'About half of people improve without treatment, and more once they keep pressure off the nerve. Allow a few months.',
    cause: 'A doctor tests the feeling and strength in your hand.', tests: 'A nerve test can show where it is squeezed.',
    whenToGo: 'See a doctor if it is no better within 3 months.', sooner: WARNINGS.handNerve,
    ask: ['Is the nerve squeezed at my elbow, or in my neck?', 'Has my hand lost any strength?', 'Do I need a nerve test?'],
  },
  'forearm-overuse': {
    name: 'An arm tired by repeated work', clinical: 'Repetitive strain', relief: 'ache', nhs: 'repetitive-strain-injury-rsi',
    helps: ['Take short, frequent breaks from the task', 'Swap between tasks, but do not rest the arm fully', 'If a job brings it on, tell your employer'],
    daily: 'Rest the hands every half hour',
    easesNow: ['Stop the task, and slowly open and close your hands', ...HEAT_OR_COLD],
    expect: 'It mostly clears once the task is changed, though not at once.',
    cause: 'A physiotherapist or doctor asks about your tasks, and checks the tendons and nerves.', noTests: 'Tests are only for ruling out other causes.',
    whenToGo: 'See a physiotherapist or doctor if changing the task does not help.', sooner: WARNINGS.handNerve,
    ask: ['Is one tendon or nerve the cause?', 'What should I change about the task?', WHICH_EXERCISES],
  },
} satisfies Partial<Record<PatternId, PatternWords>>;
