import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import {
  BACK_TO_ACTIVITY,
  COLD,
  healing,
  IF_NO_BETTER,
  warming,
  WARNINGS,
} from './shared';

const WARM_WATER = warming('Move your hand gently in warm water for 5 minutes');

// prettier-ignore
export const HAND_WORDS = {
  'carpal-tunnel': {
    name: 'A squeezed nerve at the wrist', clinical: 'Carpal tunnel syndrome', relief: 'nerve', nhs: 'carpal-tunnel-syndrome',
    helps: ['At night, wear a splint that keeps your wrist straight', 'Cut down on hard gripping, and on holding your wrist bent'],
    daily: 'Wrist splint at night',
    easesNow: ['Let your hand hang, and shake it gently', 'Hold your wrist straight'],
    expect: 'It may clear in some months, and a night splint can take 6 weeks to help. If it began in pregnancy, it tends to go within 3 months of the birth.',
    cause: 'A doctor tests the feeling in your fingers, and the strength of your thumb.', tests: 'A nerve test can help if it is unclear.',
    whenToGo: 'See a doctor if 6 weeks with a splint have not helped.', sooner: WARNINGS.handNerve,
    ask: ['Is the nerve squeezed at my wrist, or in my neck?', 'Has my thumb lost any strength?', 'Would an injection or an operation help?'],
  },
  'de-quervain': {
    name: 'Irritated thumb tendons at the wrist', clinical: 'De Quervain’s tenosynovitis', relief: 'ache',
    helps: ['Ease off pinching and wringing for 4 to 6 weeks', 'Wear a splint that holds your thumb and wrist', 'Lift with your palms up and your thumbs tucked in'],
    daily: 'Wear a thumb splint for tasks',
    easesNow: [COLD, 'Rest your thumb, in a splint if you have one'],
    expect: 'It takes from a few weeks to 6 months. If it lingers, an injection helps 8 or 9 people in 10.',
    cause: 'A doctor or hand therapist presses the tendons, and gently stretches your thumb.', noTests: 'No other test is usually needed.',
    whenToGo: 'See a doctor if it is no better after 6 weeks.', sooner: 'Get medical advice the same day if it began with a fall onto your hand, or it turns hot and red.',
    ask: ['Is it the tendons, or the joint of my thumb?', 'Which splint should I wear, and for how long?', 'Would an injection help?'],
  },
  'thumb-arthritis': {
    name: 'Arthritis at the base of the thumb', clinical: 'Thumb-base osteoarthritis', relief: 'arthritis', nhs: 'osteoarthritis',
    helps: ['Use a jar opener and thick handles, to pinch less hard', 'Wear a thumb splint for heavier tasks', 'Keep your thumb strong with gentle exercises'],
    daily: 'Use a splint or grip aid',
    easesNow: [WARM_WATER, 'Spread hard tasks over the day'],
    expect: 'It is long-term, with better and worse spells. A splint, aids and exercise help you do more with less pain.',
    cause: 'A doctor or hand therapist feels the joint and moves it.', noTests: 'An X-ray is mainly for planning an operation.',
    whenToGo: 'See a hand therapist or physiotherapist if daily tasks get hard.', sooner: WARNINGS.joint,
    ask: ['Which splint would suit me?', 'Which aids would make my tasks easier?', 'Would an injection help?'],
  },
  'hand-arthritis': {
    name: 'Arthritis in the finger joints', clinical: 'Hand osteoarthritis', relief: 'arthritis', nhs: 'osteoarthritis',
    helps: ['Exercise your hands each day, to keep their grip', 'Use aids and thick handles', 'Spread hard tasks over the day'],
    daily: 'Open and close the hands slowly',
    easesNow: [WARM_WATER, 'Use both hands to lift things'],
    expect: 'It is long-term, with better and worse spells. Exercise and aids help your hands keep working.',
    cause: 'A doctor can usually tell by looking at the joints and feeling them.', noTests: 'An X-ray is not needed when it looks typical.',
    whenToGo: 'See a doctor or hand therapist if daily tasks get hard.',
    sooner: 'See a doctor within days if your knuckles turn soft and puffy, or stay stiff for over half an hour each morning.',
    ask: ['Which kind of arthritis is this?', 'Could I see a hand therapist?', 'Which aids would make my tasks easier?'],
  },
  'trigger-finger': {
    name: 'A finger tendon that catches', clinical: 'Trigger finger or thumb', relief: 'ache', nhs: 'trigger-finger',
    helps: ['Cut down on hard or long gripping', 'Try a small splint that keeps it straight at night'],
    daily: 'Wear a finger splint at night',
    easesNow: [WARM_WATER, 'Ease it straight with your other hand, and never force it'],
    expect: 'About half clear by themselves, in around 8 months. An injection works for about 7 people in 10, and for fewer with diabetes.',
    cause: 'A doctor feels your palm while you bend and straighten it.', noTests: 'No other test is usually needed.',
    whenToGo: 'See a doctor if it does not improve, or it gets stuck.',
    sooner: 'Get emergency help if the whole finger swells, and it is agony to straighten.',
    ask: ['Is it worth waiting for it to clear?', 'Would a splint or an injection help?', IF_NO_BETTER],
  },
  'wrist-sprain': {
    name: 'A sprained wrist', clinical: 'Wrist ligament sprain', relief: 'injury', nhs: 'sprains-and-strains',
    helps: healing('Move your wrist and fingers gently, several times a day', 'Stop using a splint within 2 weeks, unless you were told otherwise', 'Leave heavy lifting for the first 6 to 8 weeks'),
    daily: 'Move the wrist and fingers gently',
    easesNow: [COLD, 'Raise your hand on a pillow'],
    expect: 'It usually heals in 4 to 6 weeks. It can take 3 months.',
    cause: 'A doctor or nurse presses on the small bones of your wrist.', tests: 'A sore bone needs an X-ray. The first one can miss a crack, so it may be repeated.',
    whenToGo: 'See a doctor if it is not clearly better after 2 weeks.',
    sooner: 'Get medical advice the same day if the hollow at the base of your thumb is sore to press, or you cannot grip.',
    ask: ['Could a small bone be cracked?', 'Should I wear a splint, and for how long?', BACK_TO_ACTIVITY],
  },
} satisfies Partial<Record<PatternId, PatternWords>>;
