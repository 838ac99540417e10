import { GENERAL_PRACTICE } from '@/config/health/rules/levels';
import type { Advice } from '@/types/finding';
import type { PatternId } from '@/types/pattern';
import type { Clinician, VisitResult } from '@/types/plan';

// The measures that follow from patterns, from time and from visits. Their ids are stored with dismissals.

type NextStep = Advice & { id: string };

export const pastUsualCourse = (clinician: Clinician): NextStep => ({
  id: 'past-usual-course',
  urgency: 'routine',
  visit: clinician,
  title: `It is time to see a ${clinician}`,
  why: 'That is longer than usual for pain like this.',
  steps: [
    'Have it examined, and say what you have tried.',
    'Take your report from this app.',
  ],
  topic: 'why it lasts',
  ask: 'Why has it not settled yet?',
  guideline: 'The usual course of the pattern that fitted this pain',
});

/** These can hide something else, or have a treatment of their own, so they do not wait. */
export const PATTERNS_TO_CONFIRM: readonly PatternId[] = [
  'inflammatory-back',
  'spinal-stenosis',
  'bakers-cyst',
  'thigh-nerve',
  'pregnancy-pelvic',
  'widespread-pain',
];

export const CONFIRM_PATTERN: NextStep = {
  id: 'confirm-pattern',
  urgency: 'routine',
  visit: 'doctor',
  title: 'Have a doctor confirm what it is',
  why: 'It fits a pattern that should be examined.',
  steps: [
    'Take your report, which names the pattern.',
    'Say what brings it on, and what eases it.',
  ],
  topic: 'the cause',
  guideline: GENERAL_PRACTICE,
};

export const noBetterAfter = (clinician: Clinician): NextStep => ({
  id: `no-better-after-${clinician}`,
  urgency: 'routine',
  visit: 'doctor',
  title:
    clinician === 'doctor' ? 'Go back to your doctor' : 'Ask your doctor what comes next',
  why: 'It should have eased since your visit.',
  steps: [
    'Say what has been tried, and for how long.',
    'Take your report from this app.',
  ],
  topic: 'what comes next',
  ask: 'Is it time for a test or a specialist?',
  guideline: GENERAL_PRACTICE,
});

const atHome = (
  result: VisitResult,
  advice: Pick<Advice, 'title' | 'why' | 'steps' | 'habit' | 'reassuring'>
): NextStep => ({
  id: `after-visit-${result}`,
  urgency: 'self-care',
  guideline: 'What you were told at your visit',
  ...advice,
});

/** Each shows for `days` after the visit. `said` follows "your doctor". */
export const AFTER_VISIT: Partial<
  Record<VisitResult, { days: number; said: string; advice: NextStep }>
> = {
  rest: {
    days: 14,
    said: 'told you to rest it',
    advice: atHome('rest', {
      title: 'Rest it, as you were told',
      why: 'Their advice comes before ours.',
      steps: [
        'Leave out your sessions for as long as they said.',
        'Dismiss this card when you may start again.',
      ],
    }),
  },
  exercises: {
    days: 84,
    said: 'gave you exercises',
    advice: atHome('exercises', {
      title: 'Do the exercises that you were given',
      why: 'They were chosen after examining you.',
      steps: [
        'Where they differ from ours, they come first.',
        'If one makes you worse, tell whoever gave it to you.',
      ],
      habit: 'The exercises I was given',
      reassuring: true,
    }),
  },
  medicine: {
    days: 14,
    said: 'gave you a new medicine',
    advice: atHome('medicine', {
      title: 'Take your new medicine safely',
      why: 'Medicines can clash.',
      steps: [
        'Ask a pharmacist before you add any painkiller.',
        'If it is a steroid, blood thinner or antibiotic, review your answers here.',
      ],
    }),
  },
  tests: {
    days: 42,
    said: 'asked for a test',
    advice: atHome('tests', {
      title: 'Make sure that you get your results',
      why: 'No news is not always good news.',
      steps: [
        'Ring if you hear nothing within two weeks of the test.',
        'Ask what the result changes.',
      ],
    }),
  },
  referral: {
    days: 84,
    said: 'referred you',
    advice: atHome('referral', {
      title: 'Keep track of your referral',
      why: 'Letters can go astray.',
      steps: [
        'Ring if you hear nothing within four weeks.',
        'Tell them if you get worse while you wait.',
      ],
    }),
  },
};
