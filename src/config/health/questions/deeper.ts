import type { AnswerId, Answers } from '@/types/health';
import type { Question } from '@/types/question';

import { yesNo } from './build';

const HOW_OFTEN = [
  ['Not at all', 'on no days'],
  ['Several days', 'on several days'],
  ['More than half the days', 'on more than half the days'],
  ['Nearly every day', 'nearly every day'],
] as const;

/** PHQ-2 and GAD-2 are free to use, and valid only in their own words. */
const lastTwoWeeks = (problem: string, clinical: string, said: string): Question => ({
  kind: 'choice',
  label: `Over the last two weeks, how often have you been bothered by ${problem}?`,
  clinical,
  why: 'Mood and worry change how much pain hurts, and both can be helped.',
  choices: HOW_OFTEN.map(([label, often], value) => ({
    value,
    label,
    said: `${said} ${often}`,
  })),
});

/** The usual cut-off of both scales, out of 6. */
const RAISED_SCORE = 3;

export const hasLowMood = (answers: Answers) =>
  (answers['phq-interest'] ?? 0) + (answers['phq-mood'] ?? 0) >= RAISED_SCORE;

export const hasHighWorry = (answers: Answers) =>
  (answers['gad-nervous'] ?? 0) + (answers['gad-worry'] ?? 0) >= RAISED_SCORE;

const INFLAMED_BACK = 'Several of these together can point to inflammation in the spine.';

// prettier-ignore
export const DEEPER_QUESTIONS = {
  'other-areas': yesNo('Do more places hurt than you could mark on the map?', 'Pain in further areas', 'more places hurt than the map holds', 'Pain in many places is helped in a different way.'),
  'fear-of-movement': yesNo('Do you avoid moving because you fear it will do damage?', 'Fear of movement', 'you avoid moving for fear of damage', 'This worry is common, and it can slow recovery.'),
  smoker: yesNo('Do you smoke?', 'Current smoker', 'you smoke', 'Smoking slows healing and goes with longer-lasting pain.'),
  'painkiller-days': {
    kind: 'number',
    label: 'On how many days a month do you take painkillers?',
    clinical: 'Analgesic days a month',
    why: 'Taken often, painkillers can cause problems of their own.',
    unit: 'days',
    said: (days) => `you take painkillers on ${days} days a month`,
  },
  'strong-painkillers': yesNo('Are any of them strong or combined painkillers?', 'Opioid, triptan or combination analgesic', 'some of your painkillers are strong or combined ones', 'These cause problems sooner than simple painkillers do.', {
    hint: 'Such as codeine, co-codamol, tramadol, morphine or a triptan for migraine.',
    followUp: { of: 'painkiller-days', when: (answers) => (answers['painkiller-days'] ?? 0) >= 10 },
  }),
  'weight-kg': {
    kind: 'number',
    label: 'How much do you weigh?',
    clinical: 'Weight',
    why: 'Weight changes the load on your hips, knees and feet.',
    unit: 'kg',
    said: (kg) => `you weigh ${kg} kg`,
  },
  'height-cm': {
    kind: 'number',
    label: 'How tall are you?',
    clinical: 'Height',
    why: 'Weight only means something beside height.',
    unit: 'cm',
    said: (cm) => `you are ${cm} cm tall`,
  },

  'phq-interest': lastTwoWeeks('little interest or pleasure in doing things', 'PHQ-2: interest', 'you have had little interest or pleasure in things'),
  'phq-mood': lastTwoWeeks('feeling down, depressed, or hopeless', 'PHQ-2: mood', 'you have felt down'),
  'self-harm': {
    kind: 'choice',
    label: 'Have you had thoughts of harming yourself or ending your life?',
    clinical: 'Thoughts of self-harm or suicide',
    why: 'Many people in pain have these thoughts. Help is there at any hour.',
    followUp: { of: 'phq-mood', when: hasLowMood },
    choices: [
      { value: 'no', label: 'No', said: 'you have had no thoughts of harming yourself' },
      { value: 'thoughts', label: 'Yes, but I can stay safe', said: 'you have had thoughts of harming yourself' },
      { value: 'unsafe', label: 'Yes, and I may act on them', said: 'you may act on thoughts of harming yourself' },
    ],
  },
  'gad-nervous': lastTwoWeeks('feeling nervous, anxious or on edge', 'GAD-2: nervousness', 'you have felt on edge'),
  'gad-worry': lastTwoWeeks('not being able to stop or control worrying', 'GAD-2: worry', 'you have been unable to stop worrying'),

  'wakes-second-half': yesNo('It wakes me in the second half of the night', 'Waking in the second half of the night', 'your back wakes you in the second half of the night', INFLAMED_BACK),
  'buttock-pain': yesNo('I feel it in my buttocks too', 'Buttock pain', 'your buttocks hurt too', INFLAMED_BACK),
  'eases-with-movement': yesNo('It eases when I move about', 'Improves with movement', 'your back eases when you move about', INFLAMED_BACK),
  'nsaid-helps': yesNo('Ibuprofen or naproxen helps within two days', 'Responds to an NSAID within 48 hours', 'ibuprofen or naproxen helps quickly', INFLAMED_BACK),
  'past-arthritis': yesNo('I have had swollen joints with no injury', 'Current or past arthritis', 'you have had swollen joints with no injury', INFLAMED_BACK),
  'past-enthesitis': yesNo('I have had lasting heel or tendon pain', 'Current or past enthesitis', 'you have had lasting heel or tendon pain', INFLAMED_BACK),
} satisfies Partial<Record<AnswerId, Question>>;
