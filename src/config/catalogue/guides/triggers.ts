import type { TriggerId } from '@/config/triggers';
import type { Guides } from '@/types/guide';
import type { RegionCode } from '@/types/region';

import { KNEES } from '../movements/trunk/regionGroups';

const NECK: RegionCode[] = ['head-back', 'neck', 'shoulder-top'];
const SHOULDER: RegionCode[] = ['shoulder', 'shoulder-top', 'upper-arm'];
const HAND: RegionCode[] = ['forearm', 'wrist', 'thumb', 'hand'];
const BACK: RegionCode[] = ['mid-back', 'lower-back', 'sacrum'];
const SEAT: RegionCode[] = ['tailbone', 'buttock', 'thigh-back'];

type Row = Guides['triggers'][number] & { triggers: TriggerId[] };

// prettier-ignore
export const TRIGGER_GUIDES: Row[] = [
  { triggers: ['sitting', 'driving'], regions: ['lower-back', 'sacrum', ...SEAT], spare: ['seated'] },
  { triggers: ['standing'], regions: [...BACK, ...SEAT], spare: ['standing'] },
  { triggers: ['bending', 'coughing'], regions: [...BACK, 'buttock'], avoid: ['roll-down', 'belly-curl', 'knee-to-chest-double', 'long-back-stretch', 'cat-cow-standing'], spare: ['knee-to-chest', 'rock-back'] },
  { triggers: ['standing', 'walking'], regions: ['lower-back', 'sacrum', ...SEAT, 'calf'], avoid: ['back-bend'], spare: ['back-lift'] },
  { triggers: ['arching'], regions: [...BACK, 'buttock'], avoid: ['back-bend', 'back-lift', 'backward-leg-lift-lying'] },
  { triggers: ['twisting'], regions: [...BACK, 'ribs'], avoid: ['trunk-turn-reach', 'diagonal-reach'], later: ['thread-the-needle'] },
  { triggers: ['twisting'], regions: KNEES, avoid: ['shin-turns'] },
  { triggers: ['kneeling'], regions: KNEES, avoid: ['kneeling', 'squat-chair', 'wall-sit-low', 'lunge-back'] },
  { triggers: ['lying'], regions: ['shoulder', 'upper-arm', 'hip', 'ribs'], avoid: ['lying-side'] },
  { triggers: ['reaching'], regions: SHOULDER, avoid: ['triceps-stretch', 'side-reach'], later: ['arm-angel', 'arm-raise-straight', 'wall-slide-forearms'] },
  { triggers: ['reaching-across'], regions: SHOULDER, avoid: ['cross-body-stretch', 'upper-back-stretch-hug', 'thread-the-needle'] },
  { triggers: ['looking-up'], regions: NECK, avoid: ['neck-front-stretch', 'upper-back-arch-reach'] },
  { triggers: ['gripping', 'pinching'], regions: HAND, spare: ['grip-hold'] },
  { triggers: ['leaning'], regions: HAND, avoid: ['kneeling', 'wall-push-up', 'seat-press-seat', 'back-bend-press'] },
  { triggers: ['leaning'], regions: ['elbow-outer', 'elbow-inner'], avoid: ['front-plank', 'side-plank', 'back-bend-elbows', 'rock-back-forearms'] },
];
