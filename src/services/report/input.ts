import type { SharedHealth } from '@/services/health/mood';
import type { HistoryEntry, Told } from '@/services/pain/history';
import type { DiaryDay, PainDay } from '@/types/diary';
import type { DetectedLink } from '@/types/link';
import type { PainNow, Person } from '@/types/person';
import type { Plan } from '@/types/plan';
import type { Programme, SessionFeedback } from '@/types/programme';
import type { Trend } from '@/types/trend';

export interface ReportInput extends SharedHealth {
  now: Date;
  /** Those of the last weeks, newest first. */
  entries: HistoryEntry[];
  /** Newest first. */
  notes: Told[];
  pains: readonly PainNow[];
  /** For the patterns, which read no answer on mood. */
  person: Person;
  plan: Plan;
  links: DetectedLink[];
  /** The person chose to share their answers on mood. */
  withMood: boolean;
  /** It holds even when the reason is left out. */
  paused: boolean;
  /** The first health questions have never been answered to the end. */
  unfinished: boolean;
  programme: Programme | null;
  /** How often each movement has hurt. */
  hurts: Record<string, number>;
  /** Oldest first. */
  feedback: readonly SessionFeedback[];
  /** Oldest first. */
  trend: Trend;
  diary: { scored: PainDay[]; tagged: DiaryDay[] };
}
