// Part of the first migration, which never changes. The second drops both.
import { MAX_PAINS } from '@/types/pain';

const WORST = `max(${Array.from(
  { length: MAX_PAINS },
  (_, index) => `ifnull(entries ->> '$[${index}].intensity', 0)`
).join(', ')})`;

export const TREND_INDEXES = [
  'CREATE INDEX SessionScores ON SessionFeedback (unixepoch(createdAt), painNow)',
  `CREATE INDEX MapScores ON PainEntry (unixepoch(createdAt), ${WORST})`,
];
