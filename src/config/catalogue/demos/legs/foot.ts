import type { Demo } from '@/types/demo';

import { ALL_FOURS, FACING_WALL, SEATED } from '../base';
import { SEAT_EDGE, WALL_AHEAD } from './stances';

export const FOOT_DEMOS: Record<string, Demo> = {
  'arch-lift-seated': {
    ...SEATED,
    view: 'other-side',
    zoom: 'foot',
    work: ['footR'],
    poses: [{}, { archR: 1, hold: 3 }],
  },
  'arch-lift-standing': {
    ...FACING_WALL,
    view: [25, 8],
    zoom: 'feet',
    work: ['foot'],
    poses: [{}, { arch: 1, hold: 3 }],
  },
  'toe-curls-flat': {
    ...SEATED,
    view: [15, 10],
    zoom: 'foot',
    work: ['footR'],
    poses: [{}, { toesR: -50, archR: 0.4 }],
  },
  'toe-curls-heel': {
    ...SEATED,
    view: [50, 5],
    zoom: 'foot',
    set: { hipR: 85, kneeR: 58, footLooseR: 1, ankleR: 20 },
    work: ['footR'],
    poses: [{ toesR: -55 }, { toesR: 25, toeSpreadR: 20 }],
  },
  'toe-lifts-seated': {
    ...SEATED,
    view: [15, 10],
    zoom: 'foot',
    work: ['footR'],
    poses: [{}, { toesR: 55 }],
  },
  'toe-lifts-standing': {
    ...FACING_WALL,
    view: [25, 8],
    zoom: 'feet',
    work: ['foot'],
    poses: [{}, { toes: 55 }],
  },
  'sole-stretch-seated': {
    ...SEAT_EDGE,
    zoom: 'shins',
    keep: ['footR'],
    set: { hipR: 80, kneeR: 115 },
    work: ['footR'],
    poses: [{}, { ankleR: -58, hold: 3 }],
  },
  'sole-stretch-wall': {
    ...WALL_AHEAD,
    keep: ['hand', 'footR'],
    work: ['footR'],
    poses: [
      { hipL: 18, kneeL: 24, hipR: -2, kneeR: 28, footR: 'floor' },
      { hipL: 22, kneeL: 33, hipR: 15, kneeR: 62, ankleR: -65, hold: 3 },
    ],
  },
  'sole-stretch-kneeling': {
    ...ALL_FOURS,
    set: { ankle: 15, toes: 70, footLoose: 1 },
    work: ['foot'],
    poses: [
      { knee: 105 },
      { hip: 120, knee: 148, shoulder: 125, press: { hipR: 'back' }, hold: 3 },
    ],
  },
};
