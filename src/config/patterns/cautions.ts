import type { YesNoId } from '@/types/health';

import { answerFrom, any, conditionOf, type Term } from '../health/rules/conditions';
import { aged, computed } from '../health/rules/terms';

export const MEDICINES = ['tablets', 'gel', 'paracetamol'] as const;

/** Anti-inflammatory tablets, anti-inflammatory gel, and paracetamol. */
export type Medicine = (typeof MEDICINES)[number];
/** `ask` is "only if a pharmacist agrees". */
export type Verdict = 'yes' | 'ask' | 'no';

const row = (when: Term, tablets: Verdict, gel: Verdict, paracetamol: Verdict) => ({
  when: conditionOf(when),
  tablets,
  gel,
  paracetamol,
});

const LIGHT = computed(
  '`weight-kg` under 50',
  ['weight-kg'],
  (answers) => (answers['weight-kg'] ?? 50) < 50
);

/** The strictest row that holds decides. */
export const CAUTIONS = [
  row('blood-thinners', 'no', 'ask', 'ask'),
  row('pregnant', 'no', 'no', 'yes'),
  row('nsaid-reaction', 'no', 'no', 'ask'),
  row('stomach-ulcer', 'no', 'ask', 'yes'),
  row('kidney-disease', 'no', 'ask', 'ask'),
  row(any('liver-disease', 'heavy-drinking'), 'no', 'ask', 'ask'),
  row(any('heart-disease', 'steroids'), 'no', 'ask', 'yes'),
  row(
    any('quinolone', 'recent-surgery', 'cancer', 'other-medicines'),
    'ask',
    'ask',
    'ask'
  ),
  row(
    any('asthma', 'high-blood-pressure', 'past-stroke', 'recent-birth'),
    'ask',
    'ask',
    'yes'
  ),
  row('inflammatory-history', 'ask', 'ask', 'yes'),
  row(aged(65), 'ask', 'yes', 'yes'),
  // Some ibuprofen labels give the adult dose only from 40 kg, and this row has no floor.
  row(any('low-weight', LIGHT), 'ask', 'yes', 'ask'),
  // A combined painkiller, such as co-codamol, already holds one of them.
  row(any(answerFrom('painkiller-days', 10), 'strong-painkillers'), 'ask', 'ask', 'ask'),
];

export const rulesOut = (medicine: Medicine) =>
  any(...CAUTIONS.filter((one) => one[medicine] === 'no').map(({ when }) => when));

/** What the table reads beyond the first questionnaire, in the two lists that ask it. */
export const MEDICINE_QUESTIONS = {
  illnesses: [
    'stomach-ulcer',
    'kidney-disease',
    'liver-disease',
    'asthma',
    'high-blood-pressure',
    'past-stroke',
  ],
  other: ['nsaid-reaction', 'other-medicines', 'heavy-drinking', 'low-weight'],
} satisfies Record<string, YesNoId[]>;
