import { RULES } from '@/config/health/rules';
import type { Finding, Measure } from '@/types/finding';
import type { AnswerId, Answers } from '@/types/health';
import type { Clearance } from '@/types/healthRecord';
import { pickBy } from '@/utils/collections';

import { toAssessment } from './assess';
import type { FlagStatus } from './record/report';

const MOOD_ANSWERS: string[] = [
  'phq-interest',
  'phq-mood',
  'self-harm',
  'gad-nervous',
  'gad-worry',
] satisfies AnswerId[];

/** ICD-10's symptoms of the emotional state. An old card may have only its rule left. */
const isMoodRule = (code: string) =>
  RULES.some(({ id, icdCode }) => id === code && icdCode?.startsWith('R45'));

const restsOnMood = ({ code, answers }: Finding) =>
  isMoodRule(code) || answers.some((id) => MOOD_ANSWERS.includes(id));

/** A card can join several findings, so its words are made again from those that stay. */
const cardsWithoutMood = (cards: readonly Measure[]) =>
  cards.flatMap((card) =>
    card.findings.some(restsOnMood)
      ? toAssessment(card.findings.filter((finding) => !restsOnMood(finding))).measures
      : card
  );

export interface SharedHealth {
  answers: Answers;
  flags: readonly FlagStatus[];
  /** Newest first. */
  clearances: readonly Clearance[];
  /** Most urgent first. */
  measures: readonly Measure[];
  dismissed: readonly Measure[];
}

/** Without the answers on mood and self-harm, and all that rests on them. */
export const withoutMood = (health: SharedHealth): SharedHealth => ({
  answers: pickBy(health.answers, (id) => !MOOD_ANSWERS.includes(id)),
  flags: health.flags.filter(({ key }) => !MOOD_ANSWERS.includes(key)),
  clearances: health.clearances
    .map((one) => ({ ...one, cards: one.cards.filter(({ code }) => !isMoodRule(code)) }))
    .filter(({ cards }) => cards.length > 0),
  measures: cardsWithoutMood(health.measures),
  dismissed: cardsWithoutMood(health.dismissed),
});

export const hasMood = ({ answers, flags }: SharedHealth) =>
  MOOD_ANSWERS.some((id) => id in answers || flags.some(({ key }) => key === id));
