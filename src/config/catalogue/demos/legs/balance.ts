import type { Demo, Pose } from '@/types/demo';

import { STANDING } from '../base';
import { ARMS_CROSSED, ON_LEFT_LEG, WALL_AHEAD, WALL_BESIDE } from './stances';

/** Taps in front, to the side and behind, by `reach` degrees, over a knee bent by `bend`. */
function clockTaps(reach: number, bend: number): Pose[] {
  const standing = { hipL: bend / 2, kneeL: bend, lean: bend / 4, ankleR: -20, hold: 0 };
  const middle = { ...standing, hipR: bend / 2 + 22, kneeR: bend + 46 };
  const taps: Pose[] = [
    { hipR: reach + 4 },
    { hipOutR: reach + 4 },
    { hipR: -reach + 4, kneeR: 12 },
  ];
  return taps.flatMap((tap) => [
    middle,
    { ...standing, kneeR: 0, footR: 'floor', ...tap },
  ]);
}

export const BALANCE_DEMOS: Record<string, Demo> = {
  'weight-shift-sideways': {
    ...WALL_BESIDE,
    keep: ['handL', 'footR'],
    work: ['pelvis', 'thigh'],
    poses: [
      { hipOutL: 5, hipL: 14, kneeL: 28, hipOutR: 15 },
      { hipOutL: 15, hipOutR: 5, hipR: 14, kneeR: 28 },
    ],
  },
  'weight-shift-forwards': {
    ...WALL_AHEAD,
    keep: ['hand', 'footR'],
    work: ['pelvis', 'thigh'],
    poses: [
      { hipL: 9, kneeL: 24, hipR: 18, kneeR: 0, footR: 'floor' },
      { hipL: -15, kneeL: 4, hipR: 21, kneeR: 34 },
    ],
  },
  'narrow-stance-together': {
    ...WALL_BESIDE,
    work: ['shin', 'foot'],
    poses: [{ hipOut: 5 }, { hipOut: -2.5, hold: 3 }],
  },
  'narrow-stance-wall': {
    ...WALL_AHEAD,
    view: [20, 8],
    work: ['shin', 'foot'],
    poses: [{}, { hipR: 9, hipL: -9, hipOut: -5.5, hold: 3 }],
  },
  'narrow-stance-free': {
    ...ON_LEFT_LEG,
    view: [30, 8],
    set: ARMS_CROSSED,
    work: ['shin', 'foot'],
    poses: [{}, { hipR: 9, hipL: -9, hipOut: -5.5, hold: 3 }],
  },
  'one-leg-stand-toe': {
    ...WALL_BESIDE,
    view: [63, 5],
    work: ['thighL', 'shinL', 'footL'],
    poses: [
      {},
      { hipOutL: -3, hipR: 22, kneeR: 46, ankleR: -42, footR: 'floor', hold: 3 },
    ],
  },
  'one-leg-stand-wall': {
    ...WALL_BESIDE,
    view: [63, 5],
    work: ['thighL', 'shinL', 'footL'],
    poses: [{}, { hipOutL: -3, hipR: 22, kneeR: 75, footLooseR: 1, hold: 3 }],
  },
  'one-leg-stand-free': {
    ...STANDING,
    rest: ['footL'],
    view: [63, 5],
    set: { shoulderOut: 70 },
    work: ['thighL', 'shinL', 'footL'],
    poses: [{}, { hipOutL: -3, hipR: 35, kneeR: 85, footLooseR: 1, hold: 3 }],
  },
  'clock-taps-small': {
    ...WALL_BESIDE,
    view: [65, 32],
    loop: 'round',
    poses: clockTaps(18, 0),
  },
  'clock-taps-wide': {
    ...WALL_BESIDE,
    view: [65, 32],
    loop: 'round',
    poses: clockTaps(30, 44),
  },
  'clock-taps-free': {
    ...ON_LEFT_LEG,
    view: [65, 32],
    loop: 'round',
    poses: clockTaps(34, 54),
  },
};
