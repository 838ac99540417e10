import type { RegionLink } from '@/types/link';
import type { RegionCode } from '@/types/region';

export const link = (
  fromRegion: RegionCode,
  toRegion: RegionCode,
  evidence: RegionLink['evidence'],
  reason: string,
  sides: RegionLink['sides'] = 'same'
): RegionLink => ({ fromRegion, toRegion, reason, sides, evidence });
