import { URGENCIES, type Urgency } from '@/types/finding';

/** Negative when `a` is the more urgent, so it sorts the most urgent first. */
export const compareUrgency = (a: Urgency, b: Urgency) =>
  URGENCIES.indexOf(a) - URGENCIES.indexOf(b);

/** Whether this level stops exercise until cleared. */
export const blocks = (urgency: Urgency) => compareUrgency(urgency, 'routine') < 0;

export const highestUrgency = (items: readonly { urgency: Urgency }[]): Urgency =>
  URGENCIES.find((level) => items.some(({ urgency }) => urgency === level)) ??
  'self-care';
