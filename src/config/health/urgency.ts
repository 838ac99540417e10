import type { Urgency, Visit } from '@/types/finding';

export const URGENCY_WORDS: Record<Urgency, { label: string; action: string }> = {
  emergency: { label: 'Emergency', action: 'Call the emergency number now' },
  today: { label: 'Today', action: 'Get medical advice today' },
  'this-week': { label: 'This week', action: 'See a doctor in the next few days' },
  routine: {
    label: 'In the next weeks',
    action: 'Book a doctor or physiotherapist in the next weeks',
  },
  'self-care': { label: 'At home', action: 'Things to do at home' },
};

/** The title of a card that several routine rules share. */
export const SHARED_VISIT_TITLES: Partial<Record<Visit, string>> = {
  doctor: 'Book a visit with your doctor',
  physiotherapist: 'See a physiotherapist',
};
