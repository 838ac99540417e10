import type { Demo, Pose } from '@/types/demo';

import {
  BRIDGE,
  FACING_WALL,
  ON_BACK,
  ON_BACK_KNEES_BENT,
  SEATED,
  SEATED_ARMS_FREE,
  STANDING,
} from '../base';
import { ARMS_CROSSED, HELD } from './shapes';

const ANKLE_ON_SHIN: Pose = {
  footR: 'shinL',
  hipR: 85,
  kneeR: 65,
  kneeOutR: 55,
  ankleR: 10,
};

const ANKLE_ON_KNEE: Pose = {
  footR: 'kneeL',
  hipR: 105,
  hipOutR: 30,
  hipTurnR: 70,
  kneeR: 100,
  handL: 'ankleR',
};

export const BUTTOCK_DEMOS: Record<string, Demo> = {
  'buttock-squeeze-seated': {
    ...SEATED_ARMS_FREE,
    view: [-45, 8],
    gap: 4,
    work: ['pelvis'],
    set: { shoulderOut: 12, shoulder: 10 },
    poses: [
      { upperBack: 12, lowBack: 4 },
      { pelvisTilt: -6, press: { lowBack: 'up' } },
    ],
  },
  'buttock-squeeze-standing': {
    ...FACING_WALL,
    view: [-40, 8],
    keep: ['hand'],
    work: ['pelvis'],
    set: { shoulder: 45, elbow: 70 },
    poses: [{ pelvisTilt: 10 }, { pelvisTilt: -10, press: { lowBack: 'forward' } }],
  },
  'bridge-wall': {
    ...STANDING,
    wall: 'behind',
    work: ['pelvis', 'thigh'],
    set: ARMS_CROSSED,
    poses: [
      { hip: 26, knee: 14 },
      { pitch: -16, hip: -1, knee: 4, neck: 34, press: { hipR: 'forward' }, hold: 1 },
    ],
  },
  'bridge-floor': {
    ...BRIDGE,
    work: ['pelvis', 'waist'],
    poses: [{}, { hip: 0, knee: 100, hold: 1 }],
  },
  'bridge-single': {
    ...BRIDGE,
    rest: ['shoulders', 'footL'],
    keep: ['footL'],
    work: ['pelvis', 'thighL'],
    set: { footR: 'free', kneeR: 0 },
    poses: [{}, { hip: 0, kneeL: 100, hold: 1 }],
  },
  'hip-hinge-seated': {
    ...SEATED,
    gap: 8,
    work: ['pelvis', 'waist'],
    set: { ...ARMS_CROSSED, hipOut: 10 },
    poses: [{}, { lean: 36 }],
  },
  'hip-hinge-wall': {
    ...STANDING,
    wall: 'behind',
    work: ['pelvis', 'waist'],
    set: { hand: 'hip' },
    poses: [{}, { hip: 24, knee: 22, lean: 45 }],
  },
  'hip-hinge-standing': {
    ...STANDING,
    work: ['pelvis', 'waist'],
    set: ARMS_CROSSED,
    poses: [
      { hip: 4, knee: 8 },
      { hip: 24, knee: 24, lean: 68 },
    ],
  },
  'figure-four-low': {
    ...SEATED,
    gap: 10,
    view: [70, 15],
    work: ['pelvis', 'thighR', 'shinR', 'footR'],
    set: { hipL: 70, kneeL: 20, footL: 'floor' },
    poses: [{}, ANKLE_ON_SHIN, { ...ANKLE_ON_SHIN, lean: 20, ...HELD }],
  },
  'figure-four-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [45, 25],
    work: ['pelvis', 'thighR', 'shinR', 'footR'],
    set: { footR: 'kneeL', hipR: 90, kneeR: 90, hipTurnR: 55, hipOutR: 25, kneeOutR: 20 },
    poses: [
      {},
      {
        footL: 'free',
        hipL: 112,
        kneeL: 90,
        hipR: 125,
        hand: 'thighBackL',
        shoulder: 30,
        ...HELD,
      },
    ],
  },
  'figure-four-seated': {
    ...SEATED,
    view: [70, 22],
    work: ['pelvis', 'thighR', 'shinR', 'footR'],
    poses: [{}, ANKLE_ON_KNEE, { ...ANKLE_ON_KNEE, lean: 24, ...HELD }],
  },
  'knee-across-seated': {
    ...SEATED,
    view: [60, 10],
    work: ['pelvis', 'thighR', 'shinR', 'footR'],
    set: { hand: 'kneeR' },
    poses: [
      { lean: 12 },
      { hipR: 138, kneeR: 125, hipOutR: -20, hipTurnR: -12, ...HELD },
    ],
  },
  'knee-across-lying': {
    ...ON_BACK,
    view: [55, 35],
    work: ['pelvis', 'thighR'],
    poses: [
      {},
      { hipR: 105, kneeR: 110, hand: 'kneeR', shoulder: 40 },
      {
        hipR: 118,
        kneeR: 110,
        hipOutR: -30,
        hipTurnR: 20,
        hand: 'kneeR',
        shoulder: 40,
        ...HELD,
      },
    ],
  },
};
