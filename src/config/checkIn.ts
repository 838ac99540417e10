import type { RedFlagId } from '@/types/health';

/** The six red flags, short enough for a tick list. */
export const RED_FLAG_TICKS: Record<RedFlagId, string> = {
  'night-pain': 'Constant night pain that no position eases',
  fever: 'A fever or shivers',
  numbness: 'Numbness that is new or spreading',
  'bladder-change': 'New trouble passing or holding pee or poo',
  'recent-trauma': 'A hard fall, blow or crash',
  'weight-loss': 'Losing weight without trying',
};
