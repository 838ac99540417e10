import type { Demo, Pose } from '@/types/demo';

import { SEATED, STANDING } from '../base';
import {
  ARMS_CROSSED,
  BACK_TO_WALL,
  ON_LEFT_LEG,
  WALL_AHEAD,
  WALL_AHEAD_BOTH_FEET,
} from './stances';

const LEANING: Pose = { hip: 88, knee: 100, lean: 32 };
const RISING: Pose = { hip: 55, knee: 78, lean: 42, hold: 0 };

export const SQUAT_DEMOS: Record<string, Demo> = {
  'sit-to-stand-hands': {
    ...SEATED,
    rest: ['feet'],
    gap: 8,
    work: ['thigh', 'pelvis'],
    loop: 'round',
    poses: [LEANING, RISING, { hip: 0, knee: 0, hand: 'free' }],
  },
  'sit-to-stand-no-hands': {
    ...SEATED,
    rest: ['feet'],
    gap: 8,
    set: ARMS_CROSSED,
    work: ['thigh', 'pelvis'],
    loop: 'round',
    poses: [LEANING, RISING, { hip: 0, knee: 0 }],
  },
  'sit-to-stand-staggered': {
    ...SEATED,
    rest: ['footR'],
    keep: ['footL'],
    gap: 8,
    set: { hand: 'free', shoulder: 100 },
    work: ['thighR', 'pelvis'],
    loop: 'round',
    poses: [
      { ...LEANING, hipR: 88, kneeR: 103, hipL: 84, kneeL: 56 },
      { ...RISING, hipR: 54, kneeR: 77, hipL: 56, kneeL: 40 },
      { hipR: 10, kneeR: 29, hipL: 23, kneeL: 13, shoulder: 85 },
    ],
  },
  'squat-mini': {
    ...WALL_AHEAD_BOTH_FEET,
    gap: -6,
    work: ['thigh', 'pelvis'],
    poses: [{}, { hip: 28, knee: 44, lean: 18 }],
  },
  'squat-half': {
    ...STANDING,
    work: ['thigh', 'pelvis'],
    poses: [{}, { hip: 50, knee: 74, lean: 32, shoulder: 115 }],
  },
  'squat-chair': {
    ...STANDING,
    chair: 'under',
    gap: 12,
    work: ['thigh', 'pelvis'],
    poses: [{}, { hip: 84, knee: 106, lean: 42, shoulder: 128, hold: 0 }],
  },
  'wall-sit-high': {
    ...BACK_TO_WALL,
    work: ['thigh'],
    poses: [
      { hip: 18, knee: 6 },
      { hip: 35, knee: 39, hold: 3 },
    ],
  },
  'wall-sit-half': {
    ...BACK_TO_WALL,
    work: ['thigh'],
    poses: [
      { hip: 28, knee: 10 },
      { hip: 53, knee: 54, hold: 3 },
    ],
  },
  'wall-sit-low': {
    ...BACK_TO_WALL,
    work: ['thigh'],
    poses: [
      { hip: 32, knee: 5 },
      { hip: 81, knee: 81, hold: 3 },
    ],
  },
  'lunge-step': {
    ...WALL_AHEAD,
    gap: 4,
    work: ['thighR', 'shinR'],
    poses: [
      {},
      { hipR: 35, kneeR: 49, hipL: -3, kneeL: 0, hold: 0 },
      { hipR: 29, kneeR: 39, hipL: -12, kneeL: 6, footR: 'floor' },
    ],
  },
  'lunge-split': {
    ...WALL_AHEAD,
    gap: 6,
    rest: ['footR'],
    keep: ['hand', 'footL'],
    set: { footLooseL: 1 },
    work: ['thighR', 'pelvis'],
    poses: [
      { hipR: 26, kneeR: 17, hipL: -15, kneeL: 29, footL: 'floor' },
      { hipR: 52, kneeR: 62, hipL: 2, kneeL: 73, ankleL: 12 },
    ],
  },
  'lunge-back': {
    ...ON_LEFT_LEG,
    rest: ['footR'],
    set: { footLooseL: 1 },
    work: ['thighR', 'pelvis'],
    poses: [
      {},
      { hipR: 27, kneeR: 34, hipL: 7, kneeL: 63, ankleL: 10, hold: 0 },
      { hipR: 70, kneeR: 81, hipL: -5, kneeL: 84, ankleL: 15, footL: 'floor', lean: 6 },
    ],
  },
};
