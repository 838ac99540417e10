import type { AnswerId } from '@/types/health';
import type { Question } from '@/types/question';

import { yesNo } from './build';

// prettier-ignore
export const BACKGROUND_QUESTIONS = {
  age: {
    kind: 'number',
    label: 'How old are you?',
    clinical: 'Age',
    why: 'Some signs matter more as we get older.',
    unit: 'years',
    said: (years) => `you are ${years}`,
  },

  cancer: yesNo('Cancer, now or in the past', 'History of cancer', 'you have had cancer', 'After cancer, a new pain is checked sooner.'),
  osteoporosis: yesNo('Thin bones (osteoporosis)', 'Osteoporosis', 'you have thin bones', 'We leave out deep bends of the spine.'),
  diabetes: yesNo('Diabetes', 'Diabetes', 'you have diabetes', 'Diabetes can affect nerves, feet and healing.'),
  'heart-disease': yesNo('A heart condition', 'Heart disease', 'you have a heart condition', 'We start you gently, and watch for pain from the heart.'),
  'weak-immunity': yesNo('A weak immune system', 'Immunosuppression or injected drug use', 'your immune system is weak', 'Infections can be harder to spot.', { hint: 'From an illness, a treatment or injecting drugs' }),
  'inflammatory-history': yesNo('Psoriasis, or an inflamed bowel or eye', 'Psoriasis, inflammatory bowel disease, uveitis or family spondyloarthritis', 'you have psoriasis, an inflamed bowel or eye, or such arthritis in the family', 'These can go with inflamed joints.', { hint: 'Or arthritis that goes with these in a parent, brother or sister' }),

  steroids: yesNo('Steroid tablets for three months or more', 'Long-term oral corticosteroids', 'you have taken steroid tablets for months', 'Over time they can weaken bones and tendons.', { hint: 'Such as prednisolone' }),
  'blood-thinners': yesNo('Blood thinners', 'Anticoagulants', 'you take blood thinners', 'A knock can bleed more than usual.', { hint: 'Such as warfarin, apixaban or rivaroxaban' }),
  quinolone: yesNo('An antibiotic ending in “floxacin”, in the last 60 days', 'Fluoroquinolone within 60 days', 'you recently took a “floxacin” antibiotic', 'These antibiotics can weaken tendons for a while.', { hint: 'Such as ciprofloxacin', expiresAfterDays: 60 }),
  'recent-surgery': yesNo('An operation or hospital stay in the last 12 weeks', 'Surgery or admission within 12 weeks', 'you recently had an operation or a hospital stay', 'Clots and infections are more likely for a while afterwards.', { expiresAfterDays: 84 }),
  'surgery-here': yesNo('Was it an operation on or near a part that hurts?', 'Surgery at the painful site', 'the operation was on or near a part that hurts', 'We spare that part while it heals.', { followUp: { of: 'recent-surgery', when: (answers) => answers['recent-surgery'] === true } }),
  pregnant: yesNo('Pregnant, or might be', 'Pregnant or possibly pregnant', 'you are or might be pregnant', 'Some pains matter more, and some positions do not suit.', { expiresAfterDays: 90 }),
  'recent-birth': yesNo('Gave birth in the last six weeks', 'Within six weeks of giving birth', 'you recently gave birth', 'Clots and high blood pressure are more likely in these weeks.', { expiresAfterDays: 42 }),

  falls: yesNo('I have had a fall in the last year', 'Fall within a year', 'you have had a fall in the last year', 'We leave out balancing without support.', { expiresAfterDays: 365 }),
  'floor-difficult': yesNo('I cannot get down to the floor and up again', 'Unable to transfer to and from the floor', 'you cannot get down to the floor and up again', 'We choose exercises that you can do sitting or standing.'),
  'hip-replaced': yesNo('I have had a hip replaced', 'Hip replacement', 'you have had a hip replaced', 'We leave out moves that strain it, and check a new pain in it sooner.'),
  'knee-replaced': yesNo('I have had a knee replaced', 'Knee replacement', 'you have had a knee replaced', 'We leave out moves that strain it, and check a new pain in it sooner.'),

  activity: {
    kind: 'choice',
    label: 'How active are you in a usual week?',
    clinical: 'Activity level',
    why: 'It helps us start you at the right level.',
    choices: [
      { value: 'low', label: 'Not very', hint: 'Little walking or exercise', said: 'you are not very active' },
      { value: 'medium', label: 'Fairly', hint: 'Brisk walks or similar on a few days', said: 'you are fairly active' },
      { value: 'high', label: 'Very', hint: 'Exercise or hard work on most days', said: 'you are very active' },
    ],
  },
  'job-posture': {
    kind: 'choice',
    label: 'How do you spend most of your day?',
    hint: 'At work or at home.',
    clinical: 'Main daily posture',
    why: 'Small changes to your day can make it more comfortable.',
    choices: [
      { value: 'sitting', label: 'Sitting', hint: 'At a desk, driving or in a chair', said: 'you sit for most of the day' },
      { value: 'standing', label: 'Standing', hint: 'On my feet', said: 'you stand for most of the day' },
      { value: 'lifting', label: 'Lifting', hint: 'Carrying, bending or caring for someone', said: 'you lift or carry for much of the day' },
      { value: 'mixed', label: 'A mix', hint: 'A bit of everything', said: 'your day is a mix of sitting and moving' },
    ],
  },
  sleep: {
    kind: 'choice',
    label: 'How well do you sleep?',
    clinical: 'Sleep quality',
    why: 'Poor sleep and pain make each other worse.',
    choices: [
      { value: 'good', label: 'Well', hint: 'I mostly wake rested', said: 'you sleep well' },
      { value: 'fair', label: 'So-so', hint: 'Some bad nights', said: 'you have some bad nights' },
      { value: 'poor', label: 'Badly', hint: 'Most nights are broken or short', said: 'you sleep badly' },
    ],
  },
} satisfies Partial<Record<AnswerId, Question>>;
