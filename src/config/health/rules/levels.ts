import type { Urgency, Visit } from '@/types/finding';
import type { Rule, RuleStep } from '@/types/healthRule';

import { URGENCY_WORDS } from '../urgency';
import { conditionOf, type Term } from './conditions';

type Draft = Omit<Rule, 'id' | 'urgency' | 'when' | 'steps'> & {
  when: Term;
  steps: (string | RuleStep)[];
};

/** A step for those whom it suits. */
export const only = (when: Term, text: string): RuleStep => ({
  text,
  when: conditionOf(when),
});

const level =
  (urgency: Urgency, visit?: Visit) =>
  (id: string, draft: Draft): Rule => ({
    id,
    urgency,
    visit,
    ...draft,
    when: conditionOf(draft.when),
    steps: draft.steps.map((step) => (typeof step === 'string' ? { text: step } : step)),
  });

/** Urgent rules share a title and a first step, so that several read as one instruction. */
const urgent =
  (urgency: Urgency, firstStep: string) => (id: string, draft: Omit<Draft, 'title'>) =>
    level(urgency, 'urgent-care')(id, {
      ...draft,
      title: URGENCY_WORDS[urgency].action,
      steps: [firstStep, ...draft.steps],
    });

export const emergency = urgent(
  'emergency',
  'Ask for an ambulance. Do not drive yourself.'
);
export const today = urgent(
  'today',
  'Ring your doctor or urgent care now, to be seen today.'
);
export const thisWeek = urgent('this-week', 'Ring your doctor today to book it.');

export const crisis = (urgency: Urgency) => level(urgency, 'crisis');
export const doctor = level('routine', 'doctor');
export const physiotherapist = level('routine', 'physiotherapist');
export const dentist = level('routine', 'dentist');
export const pharmacist = level('routine', 'pharmacist');
export const selfCare = level('self-care');
/** Self-care that calms, or encourages movement. */
export const homeCare = (id: string, draft: Draft) =>
  selfCare(id, { ...draft, reassuring: true });

/** Marks a rule, or its level, that rests on general clinical practice and no one guideline. */
export const GENERAL_PRACTICE = 'General clinical practice';
export const PAIN_MONITORING = 'Pain-monitoring model (Silbernagel and others, 2007)';
