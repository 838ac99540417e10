import type { BodyArea } from '@/config/regions';
import type { Clinician, Outcome, VisitResult } from '@/types/plan';

export const CLINICIAN_WORDS: Record<Clinician, string> = {
  doctor: 'Doctor',
  physiotherapist: 'Physio',
  dentist: 'Dentist',
  pharmacist: 'Pharmacist',
};

export const OUTCOME_WORDS: Record<Outcome, { reply: string; told: string }> = {
  helped: { reply: 'Yes', told: 'Helped' },
  'not-yet': { reply: 'Not yet', told: 'Had not helped' },
  'not-managed': { reply: 'I did not manage', told: 'Could not keep to it' },
};

export const RESULT_WORDS: Record<VisitResult, string> = {
  exercises: 'Exercises to do',
  rest: 'Rest it for now',
  medicine: 'A new medicine',
  tests: 'A test or scan',
  referral: 'A referral',
  'come-back': 'Come back if no better',
};

/** They make up the three, after those of the person's own measures and patterns. */
export const USUAL_QUESTIONS: Record<Clinician, string[]> = {
  doctor: [
    'What do you think is causing this?',
    'Do I need any tests?',
    'When should I come back?',
  ],
  physiotherapist: [
    'What do you think is causing this?',
    'Which ways should I keep moving?',
    'When should I notice a change?',
  ],
  dentist: ['Would a bite guard help?', 'When should I come back?'],
  pharmacist: [
    'Which painkiller is safest for me?',
    'Should my doctor review any of these?',
  ],
};

export const GOAL_IDEAS: Record<BodyArea, string[]> = {
  head: ['Get through a whole day', 'Enjoy a meal out'],
  neck: ['Look over my shoulder', 'Read for an hour'],
  shoulder: ['Reach a high shelf', 'Put on my coat'],
  arm: ['Carry the shopping', 'Lift the kettle'],
  hand: ['Open a jar', 'Write or type'],
  trunk: ['Turn over in bed', 'Carry the shopping'],
  back: ['Put on my socks', 'Work in the garden'],
  hip: ['Walk to the shops', 'Get out of a car'],
  knee: ['Climb the stairs', 'Walk to the shops'],
  foot: ['Walk for half an hour', 'Stand to cook a meal'],
};
