import type { FlagStatus } from '@/services/health/record/report';
import type { HistoryEntry, Told } from '@/services/pain/history';
import type { Answers, Measure } from '@/types/health';
import type { Clearance } from '@/types/healthRecord';
import type { DetectedLink } from '@/types/link';
import type { PainNow } from '@/types/person';
import type { Programme, SessionFeedback } from '@/types/programme';
import type { TrendPoint } from '@/types/trend';

export interface ReportInput {
  now: Date;
  /** Those of the last weeks, newest first. */
  entries: HistoryEntry[];
  /** Newest first. */
  notes: Told[];
  pains: readonly PainNow[];
  links: DetectedLink[];
  answers: Answers;
  flags: readonly FlagStatus[];
  /** Newest first. */
  clearances: readonly Clearance[];
  /** Most urgent first. */
  measures: readonly Measure[];
  dismissed: readonly Measure[];
  programme: Programme | null;
  /** How often each movement has hurt. */
  hurts: Record<string, number>;
  /** Oldest first. */
  feedback: readonly SessionFeedback[];
  /** Oldest first. */
  trend: readonly TrendPoint[];
}
