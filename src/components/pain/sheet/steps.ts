import type { Pain } from '@/types/pain';
import type { SheetStep, UnfinishedPain } from '@/types/painDraft';

/** What each step of the descriptor sheet is given. */
export interface StepProps {
  values: UnfinishedPain;
  change(values: Partial<Pain>): void;
  /** Goes to the step named, or else the next, with any last answers. */
  go(step?: SheetStep, answers?: Partial<Pain>): void;
}
