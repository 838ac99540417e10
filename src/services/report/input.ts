import type { FlagStatus } from '@/services/health/record/report';
import type { Answers, Measure, SignedPain } from '@/types/health';
import type { Clearance } from '@/types/healthRecord';
import type { DetectedLink } from '@/types/link';
import type { PainEntry } from '@/types/pain';
import type { Programme, SessionFeedback } from '@/types/programme';
import type { TrendPoint } from '@/types/trend';

export interface ReportInput {
  now: Date;
  /** The newest few, newest first. */
  entries: PainEntry[];
  /** Those of the newest entry, with their durations grown to `now`. */
  pains: readonly SignedPain[];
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
