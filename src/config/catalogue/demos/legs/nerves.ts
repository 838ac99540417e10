import type { Demo } from '@/types/demo';

import { ON_FRONT, SEATED } from '../base';
import { FOOT_RAISED, HOLDING_THIGH, SEAT_EDGE, SIDE_KNEES_BENT } from './stances';

export const NERVE_DEMOS: Record<string, Demo> = {
  'sciatic-glide-seated': {
    ...SEATED,
    work: ['thighR', 'shinR', 'footR'],
    poses: [
      { neck: 35, upperBack: 10, hold: 0 },
      { kneeR: 15, footLooseR: 1, neck: -22, hold: 0 },
    ],
  },
  'sciatic-glide-lying': {
    ...HOLDING_THIGH,
    work: ['thighR', 'shinR', 'footR'],
    poses: [
      { kneeR: 110, ankleR: 22, hold: 0 },
      { kneeR: 35, ankleR: -48, hold: 0 },
    ],
  },
  'femoral-glide-seated': {
    ...SEAT_EDGE,
    set: { lean: -12, footR: 'floor' },
    work: ['thighR', 'shinR'],
    poses: [
      { hipR: 86, kneeR: 65, neck: 35, hold: 0 },
      { hipR: 78, kneeR: 128, ankleR: -35, neck: -22, hold: 0 },
    ],
  },
  'femoral-glide-side': {
    ...SIDE_KNEES_BENT,
    view: [0, 60],
    set: { hipOutR: -2 },
    poses: [
      { neck: 28, hold: 0 },
      { hipR: -15, neck: -20, hold: 0 },
    ],
    work: ['thighR', 'shinR'],
  },
  'femoral-glide-front': {
    ...ON_FRONT,
    set: {
      lowBack: -36,
      upperBack: -14,
      shoulder: 50,
      shoulderOut: 4,
      elbow: 85,
      forearm: -80,
    },
    work: ['thighR', 'shinR'],
    poses: [
      { neck: 40, hold: 0 },
      { kneeR: 100, neck: -15, hold: 0 },
    ],
  },
  'outer-shin-glide-seated': {
    ...FOOT_RAISED,
    view: [30, 8],
    work: ['shinR', 'footR'],
    poses: [
      { kneeR: 70 },
      { kneeR: 62, ankleR: -40, ankleInR: 28, hold: 0 },
      { kneeR: 28, ankleR: -45, ankleInR: 28, hold: 0 },
    ],
  },
  'outer-shin-glide-lying': {
    ...HOLDING_THIGH,
    view: [25, 12],
    set: { kneeR: 50 },
    work: ['shinR', 'footR'],
    poses: [{ ankleR: 5 }, { ankleR: -50, ankleInR: 32, hold: 0 }],
  },
};
