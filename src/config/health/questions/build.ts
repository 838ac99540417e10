import type { Question } from '@/types/question';

export const yesNo = (
  label: string,
  clinical: string,
  said: string,
  why: string,
  more: Pick<Question, 'hint' | 'expiresAfterDays' | 'followUp'> = {}
): Question => ({ kind: 'yes-no', label, clinical, said, why, ...more });
