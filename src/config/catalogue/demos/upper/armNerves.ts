import type { Demo } from '@/types/demo';

import { HAND_UP, STANDING } from '../base';
import { LOOSE_FIST, RIGHT_ARM } from './starts';

export const ARM_NERVE_DEMOS: Record<string, Demo> = {
  'median-nerve-glide-wrist': {
    ...HAND_UP,
    view: [170, 0],
    poses: [
      LOOSE_FIST,
      { spread: 5, thumbLift: 20 },
      { wristR: -50, spread: 5, thumbLift: 20 },
    ],
  },
  'median-nerve-glide-arm': {
    ...RIGHT_ARM,
    view: [85, 5],
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { shoulderOutR: 40, shoulderTurnR: 85, forearmR: 88 },
    poses: [
      { elbowR: 120, wristR: -60 },
      { elbowR: 8, wristR: 55 },
    ],
  },
  'median-nerve-glide-head': {
    ...RIGHT_ARM,
    view: [85, 5],
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { shoulderOutR: 75, shoulderTurnR: 88, forearmR: 88 },
    poses: [{ elbowR: 105 }, { elbowR: 3, wristR: -55, neckSide: 25 }],
  },
  'ulnar-nerve-glide-front': {
    ...RIGHT_ARM,
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { shoulderR: 50, forearmR: 88 },
    poses: [
      { elbowR: 3, wristR: -50 },
      { elbowR: 115, wristR: 50 },
    ],
  },
  'ulnar-nerve-glide-tray': {
    ...RIGHT_ARM,
    view: [85, 5],
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { shoulderOutR: 55, shoulderTurnR: 85, forearmR: -88 },
    poses: [{ elbowR: 5 }, { elbowR: 130, wristR: -75 }],
  },
  'ulnar-nerve-glide-ear': {
    ...RIGHT_ARM,
    view: [85, 5],
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { shoulderOutR: 88, shoulderTurnR: 85 },
    poses: [{ elbowR: 5 }, { elbowR: 142, forearmR: 85, wristR: -30, neckSide: 22 }],
  },
  'radial-nerve-glide-low': {
    ...RIGHT_ARM,
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { forearmR: -88, shoulderOutR: 12 },
    poses: [{}, { shoulderR: -25, elbowR: 0, wristR: 70 }],
  },
  'radial-nerve-glide-out': {
    ...RIGHT_ARM,
    view: [55, 5],
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { forearmR: -88, shoulderTurnR: -35, elbowR: 0 },
    poses: [
      { wristR: 20, shoulderOutR: 12 },
      { shoulderOutR: 42, wristR: 70, shrugR: -0.4 },
    ],
  },
  'radial-nerve-glide-head': {
    ...STANDING,
    view: [60, 5],
    zoom: 'upper',
    work: ['upperArmR', 'forearmR', 'handR'],
    set: { forearmR: -88, shoulderTurnR: -35, elbowR: 0 },
    poses: [{}, { shoulderR: -22, shoulderOutR: 45, wristR: 70, neckSide: 25 }],
  },
};
