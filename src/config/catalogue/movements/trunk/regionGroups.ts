import type { RegionCode } from '@/types/region';

/** Slow breathing eases the tension that is felt here. */
export const HEAD_AND_NECK: RegionCode[] = [
  'head-top',
  'forehead',
  'head-back',
  'jaw',
  'neck',
  'neck-front',
];

export const KNEES: RegionCode[] = [
  'knee-front',
  'knee-inner',
  'knee-outer',
  'knee-back',
];

/** What bears the weight on hands and knees. */
export const ON_ALL_FOURS: RegionCode[] = [
  ...KNEES,
  'wrist',
  'thumb',
  'hand',
  'shoulder',
];
