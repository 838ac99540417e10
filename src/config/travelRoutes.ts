import type { Point } from '@/types/drawing';
import type { RegionCode } from '@/types/region';

export interface Station {
  /** In the middle of the limb or flank, where x > 0. It serves both views. */
  at: Point;
  regions: readonly RegionCode[];
}

const station = (x: number, y: number, ...regions: RegionCode[]): Station => ({
  at: [x, y],
  regions,
});

const COLLAR = station(42, 180, 'shoulder-top');

export const FOOT_STATION = station(51, 858, 'heel', 'foot');

/** The three ways through the body that a line of travel follows. They meet at the collar. */
export const TRAVEL_ROUTES: readonly (readonly Station[])[] = [
  [
    COLLAR,
    station(20, 150, 'neck', 'neck-front'),
    station(24, 84, 'jaw', 'head-back'),
    station(26, 48, 'forehead'),
    station(0, 20, 'head-top'),
  ],
  [
    COLLAR,
    station(91, 205, 'shoulder'),
    station(106, 285, 'upper-arm'),
    station(123, 337, 'elbow-outer', 'elbow-inner'),
    station(140, 387, 'forearm'),
    station(157, 434, 'wrist'),
    station(167, 490, 'thumb', 'hand'),
  ],
  [
    COLLAR,
    station(44, 238, 'chest', 'upper-back', 'shoulder-blade'),
    station(42, 300, 'ribs', 'mid-back'),
    station(41, 366, 'abdomen', 'lower-back'),
    station(42, 405, 'sacrum'),
    station(45, 460, 'tailbone', 'buttock', 'hip', 'groin'),
    station(48, 540, 'thigh-front', 'thigh-back'),
    station(47, 622, 'knee-front', 'knee-inner', 'knee-outer', 'knee-back'),
    station(49, 703, 'shin', 'calf'),
    station(48, 800, 'ankle', 'achilles'),
    FOOT_STATION,
  ],
];
