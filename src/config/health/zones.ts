import type { RegionCode } from '@/types/region';

/** Regions that signs and rules treat alike, with the name that the docs give them. */
export interface Zone {
  name: string;
  regions: ReadonlySet<RegionCode>;
}

export const zone = (name: string, ...parts: (RegionCode | Zone)[]): Zone => ({
  name,
  regions: new Set(
    parts.flatMap((part) => (typeof part === 'string' ? [part] : [...part.regions]))
  ),
});

export const HEAD = zone('head', 'head-top', 'forehead', 'head-back');
export const NECK = zone('neck', 'neck', 'neck-front');
export const HEAD_AND_NECK = zone('head, jaw or neck', HEAD, 'jaw', NECK);
export const LOW_BACK = zone('lower back or pelvis', 'lower-back', 'sacrum', 'tailbone');
export const CHEST_SPINE = zone('upper or middle back', 'upper-back', 'mid-back');
export const BACK = zone('back', CHEST_SPINE, LOW_BACK);
export const SPINE = zone('neck or back', 'neck', BACK);
export const TRUNK = zone('chest, ribs or belly', 'chest', 'ribs', 'abdomen');

export const SHOULDER = zone(
  'shoulder area',
  'shoulder-top',
  'shoulder',
  'shoulder-blade'
);
export const ELBOW = zone('elbow', 'elbow-outer', 'elbow-inner');
export const HAND = zone('wrist or hand', 'wrist', 'thumb', 'hand');
export const ARM = zone('arm or hand', 'upper-arm', ELBOW, 'forearm', HAND);

export const HIP = zone('hip or groin', 'hip', 'groin');
export const THIGH = zone('thigh', 'thigh-front', 'thigh-back');
export const KNEE = zone('knee', 'knee-front', 'knee-inner', 'knee-outer', 'knee-back');
export const FOOT = zone('ankle or foot', 'ankle', 'achilles', 'heel', 'foot');
export const BELOW_HIP = zone('leg or foot', THIGH, KNEE, 'shin', 'calf', FOOT);
export const AROUND_HIP = zone('hip, groin, buttock or thigh', HIP, 'buttock', THIGH);
export const LEG = zone('buttock, hip or leg', 'buttock', HIP, BELOW_HIP);

export const LIMB = zone('shoulder, arm, hip or leg', SHOULDER, ARM, LEG);
export const JOINT = zone(
  'limb joints',
  'shoulder',
  ELBOW,
  HAND,
  HIP,
  KNEE,
  'ankle',
  'foot'
);
export const BACK_DOWN = zone('back, hip or leg', BACK, LEG);
export const SPINE_OR_BUTTOCK = zone('neck, back or buttock', NECK, BACK, 'buttock');

/** Where the heart can be felt. */
export const HEART_ZONE = zone(
  'chest, ribs, belly, upper or middle back, jaw, neck, shoulder or arm',
  TRUNK,
  'upper-back',
  'mid-back',
  'jaw',
  NECK,
  SHOULDER,
  ARM
);
/** Where the kidneys and the main artery of the belly can be felt. */
export const FLANK_ZONE = zone(
  'flank, belly, middle or lower back, or groin',
  'ribs',
  'abdomen',
  'mid-back',
  'lower-back',
  'sacrum',
  'groin'
);
/** Where a clot in a leg vein is felt. */
export const VEIN_ZONE = zone(
  'calf, shin, back of knee or thigh',
  'calf',
  'shin',
  'knee-back',
  THIGH
);
export const BIG_MUSCLES = zone(
  'upper arm, forearm, buttock, thigh, shin or calf',
  'upper-arm',
  'forearm',
  'buttock',
  THIGH,
  'shin',
  'calf'
);
export const WALKING_MUSCLES = zone('calf, thigh or buttock', 'calf', THIGH, 'buttock');
export const LONG_BONES = zone(
  'upper arm, forearm, thigh, shin, calf, ribs, middle back or back of pelvis',
  'upper-arm',
  'forearm',
  THIGH,
  'shin',
  'calf',
  'ribs',
  'mid-back',
  'sacrum'
);
