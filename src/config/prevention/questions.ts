import type { CauseQuestion } from '@/types/prevention';

// Ids and values are stored on people's phones, and the chain rules name them.
// prettier-ignore
export const CAUSE_QUESTIONS: readonly CauseQuestion[] = [
  {
    id: 'work', kind: 'many', topic: 'Work and daily life',
    label: 'What fills your day, at work or at home?',
    choices: [
      { value: 'sitting', label: 'Sitting for hours', said: 'you sit for hours' },
      { value: 'screen', label: 'Looking at a screen or close work', said: 'you do a lot of screen or close work' },
      { value: 'standing', label: 'Standing for hours', said: 'you stand for hours' },
      { value: 'lifting', label: 'Lifting, bending or gardening', said: 'you often lift or bend' },
      { value: 'overhead', label: 'Reaching above my head', said: 'you often reach above your head' },
      { value: 'hands', label: 'The same hand movements, many times', said: 'you repeat the same hand movements' },
    ],
  },
  {
    id: 'sport', kind: 'many', topic: 'Sport',
    label: 'Which of these do you do most weeks?',
    choices: [
      { value: 'running', label: 'Running or long walks', said: 'you run or take long walks' },
      { value: 'cycling', label: 'Cycling', said: 'you cycle' },
      { value: 'swinging', label: 'Golf, bowls or a racket sport', said: 'you play a one-sided sport' },
      { value: 'team', label: 'Football or another team sport', said: 'you play a team sport' },
      { value: 'weights', label: 'Lifting weights', said: 'you lift weights' },
    ],
  },
  {
    id: 'change', kind: 'one', topic: 'Before the pain',
    label: 'Did anything change before your pain began?',
    choices: [
      { value: 'more', label: 'I did more than usual', said: 'you did more than usual before the pain began' },
      { value: 'less', label: 'I moved less than usual', said: 'you moved less than usual before the pain began' },
      { value: 'stress', label: 'I had a stressful time', said: 'you had a stressful time before the pain began' },
      { value: 'nothing', label: 'Nothing that I know of', said: 'nothing changed' },
    ],
  },
  {
    id: 'injury', kind: 'many', topic: 'Old injuries',
    label: 'Have you had an injury or operation in any of these places?',
    choices: [
      { value: 'neck', label: 'Neck', said: 'your neck was once hurt' },
      { value: 'arm', label: 'Shoulder, arm or hand', said: 'a shoulder, arm or hand was once hurt' },
      { value: 'trunk', label: 'Back or belly', said: 'your back or belly was once hurt' },
      { value: 'leg', label: 'Hip or knee', said: 'a hip or knee was once hurt' },
      { value: 'foot', label: 'Ankle or foot', said: 'an ankle or foot was once hurt' },
    ],
  },
  {
    id: 'sleep', kind: 'one', topic: 'Sleep position',
    label: 'How do you mostly sleep?',
    choices: [
      { value: 'back', label: 'On my back', said: 'you sleep on your back' },
      { value: 'side', label: 'On my side', said: 'you sleep on your side' },
      { value: 'front', label: 'On my front', said: 'you sleep on your front' },
      { value: 'varies', label: 'It varies', said: 'you change position' },
    ],
  },
  {
    id: 'neck-turn', kind: 'check', topic: 'Head turn, seated',
    label: 'Can you turn your head both ways?',
    steps: 'Sit tall. Slowly look over one shoulder, then the other.',
    choices: [
      { value: 'easy', label: 'Yes, easily', said: 'your head turns easily' },
      { value: 'limited', label: 'One or both ways are stiff', said: 'turning your head is stiff' },
    ],
  },
  {
    id: 'arm-lift', kind: 'check', topic: 'Arm lift, seated',
    label: 'Can you lift both arms above your head?',
    steps: 'Sit tall. Slowly lift your arms in front of you, as high as is comfortable.',
    choices: [
      { value: 'easy', label: 'Yes, easily', said: 'your arms lift easily' },
      { value: 'limited', label: 'One or both stop short', said: 'an arm stops short when you lift it' },
    ],
  },
  {
    id: 'leg-straighten', kind: 'check', topic: 'Knee extension, seated', tag: 'nerve-tension',
    label: 'Can you straighten each knee?',
    steps: 'Sit well back on a firm chair. Slowly lift one foot until the leg is straight. Then try the other.',
    choices: [
      { value: 'easy', label: 'Yes, easily', said: 'your knees straighten easily' },
      { value: 'limited', label: 'The back of my leg is too tight', said: 'the back of your leg is tight' },
    ],
  },
  {
    id: 'chair-rise', kind: 'check', topic: 'Sit to stand',
    label: 'Can you stand up without your hands?',
    steps: 'Sit on a firm chair that stands against a wall. Stand up slowly, once. Use your hands if you need them.',
    choices: [
      { value: 'easy', label: 'Yes, easily', said: 'you stand up easily' },
      { value: 'limited', label: 'It is hard, or I need my hands', said: 'standing up without your hands is hard', advice: 'Standing up was hard. Practise from a firm chair a few times a day, with your hands if you need them. A physiotherapist can help you build leg strength.' },
    ],
  },
  {
    id: 'one-leg', kind: 'check', topic: 'One-leg stand, supported', tag: 'unsupported-balance',
    label: 'Are you steady on one leg?',
    steps: 'Keep one hand on a kitchen worktop. Lift one foot a little and count to ten. Then try the other.',
    choices: [
      { value: 'easy', label: 'Yes, on each leg', said: 'you are steady on one leg' },
      { value: 'limited', label: 'I wobble, or have to hold tight', said: 'you wobble on one leg', advice: 'You wobbled on one leg. Practise each day with a hand on a worktop. If you have fallen or feel unsteady, ask your doctor for a falls check.' },
    ],
  },
];
