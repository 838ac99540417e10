import type { Demo } from '@/types/demo';

import { HALF_KNEELING, SEATED } from '../base';
import { LEG_OUT, SEAT_EDGE, WALL_AHEAD, WALL_AHEAD_BOTH_FEET } from './stances';

export const CALF_DEMOS: Record<string, Demo> = {
  'heel-raise-seated': {
    ...SEATED,
    zoom: 'legs',
    keep: ['foot'],
    work: ['shin', 'foot'],
    poses: [{}, { ankle: -35 }],
  },
  'heel-raise-wall': {
    ...WALL_AHEAD_BOTH_FEET,
    work: ['shin', 'foot'],
    poses: [{}, { ankle: -38 }],
  },
  'heel-raise-single': {
    ...WALL_AHEAD,
    rest: ['footR'],
    set: { kneeL: 80, footLooseL: 1 },
    work: ['shinR', 'footR'],
    poses: [{}, { ankleR: -38 }],
  },
  'calf-hold-seated': {
    ...SEATED,
    keep: ['footR'],
    set: { lean: 22, hand: 'kneeR' },
    work: ['shinR', 'footR'],
    poses: [{}, { ankleR: -28, lean: 28, press: { kneeR: 'down' } }],
  },
  'calf-hold-both': {
    ...WALL_AHEAD_BOTH_FEET,
    set: { hip: 20, knee: 40 },
    work: ['shin', 'foot'],
    poses: [{}, { ankle: -26, press: { heelR: 'up' }, hold: 3 }],
  },
  'calf-hold-single': {
    ...WALL_AHEAD,
    rest: ['footR'],
    set: { hipR: 20, kneeR: 40, kneeL: 85, footLooseL: 1 },
    work: ['shinR', 'footR'],
    poses: [{}, { ankleR: -26, press: { heelR: 'up' }, hold: 3 }],
  },
  'calf-stretch-seated': {
    ...LEG_OUT,
    work: ['shinR'],
    poses: [{ ankleR: -20 }, { ankleR: 24, hold: 3 }],
  },
  'calf-stretch-wall': {
    ...WALL_AHEAD,
    rest: ['footR'],
    keep: ['hand', 'footL'],
    gap: 2,
    work: ['shinR'],
    poses: [
      { hipR: -18, kneeR: 0, hipL: 28, kneeL: 25, footL: 'floor', lean: 10 },
      { hipR: -25, kneeR: 0, hipL: 32, kneeL: 47, lean: 16, hold: 3 },
    ],
  },
  'calf-stretch-toes-up': {
    ...WALL_AHEAD,
    rest: ['footR'],
    keep: ['hand', 'footL'],
    set: { shoulder: 30, elbow: 110, ankleR: 32 },
    work: ['shinR'],
    poses: [
      { hipR: 17, hipL: 7, kneeL: 31, footL: 'floor' },
      { hipR: 9, hipL: -14, ankleL: -18, hold: 3 },
    ],
  },
  'low-calf-stretch-seated': {
    ...SEAT_EDGE,
    set: { hand: 'thigh', footR: 'floor' },
    work: ['shinR'],
    poses: [{}, { hipR: 81, kneeR: 114, lean: 20, hold: 3 }],
  },
  'low-calf-stretch-wall': {
    ...WALL_AHEAD,
    rest: ['footR'],
    keep: ['hand', 'footL'],
    work: ['shinR'],
    poses: [
      { hipR: -8, kneeR: 4, hipL: 17, kneeL: 14, footL: 'floor' },
      { hipR: 14, kneeR: 52, hipL: 37, kneeL: 52, lean: 6, hold: 3 },
    ],
  },
  'low-calf-stretch-kneeling': {
    ...HALF_KNEELING,
    view: 'other-side',
    set: { hand: 'kneeL', lean: 18, hipL: 88, kneeL: 100 },
    work: ['shinL'],
    poses: [{}, { hipR: -18, kneeR: 74, kneeL: 120, lean: 25, hold: 3 }],
  },
};
