import type { RegionCode } from '@/types/region';

export interface Joint {
  name: string;
  plural: string;
  regions: readonly RegionCode[];
}

/** What the figure draws in parts, though it can hurt all over. */
// prettier-ignore
export const JOINTS: readonly Joint[] = [
  { name: 'shoulder', plural: 'shoulders', regions: ['shoulder', 'shoulder-top', 'shoulder-blade'] },
  { name: 'elbow', plural: 'elbows', regions: ['elbow-outer', 'elbow-inner'] },
  { name: 'wrist and hand', plural: 'wrists and hands', regions: ['hand', 'wrist', 'thumb'] },
  { name: 'hip', plural: 'hips', regions: ['hip', 'groin', 'buttock'] },
  { name: 'knee', plural: 'knees', regions: ['knee-front', 'knee-back', 'knee-inner', 'knee-outer'] },
  { name: 'ankle', plural: 'ankles', regions: ['ankle', 'achilles'] },
  { name: 'foot', plural: 'feet', regions: ['foot', 'heel'] },
];
