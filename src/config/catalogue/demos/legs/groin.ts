import type { Demo } from '@/types/demo';

import { ON_BACK_KNEES_BENT, ON_SIDE, SEATED } from '../base';
import { LEG_OUT, ON_LEFT_LEG, SEAT_EDGE, WALL_BESIDE } from './stances';

export const GROIN_DEMOS: Record<string, Demo> = {
  'inner-thigh-squeeze-seated': {
    ...SEATED,
    view: [88, 22],
    set: {
      lean: 20,
      hipOut: 9,
      hand: 'kneeInner',
      knuckles: 85,
      fingers: 100,
      fingertips: 60,
    },
    work: ['thigh', 'shin'],
    poses: [{}, { hipOut: 7, press: { kneeOuterR: 'left', kneeOuterL: 'right' } }],
  },
  'inner-thigh-squeeze-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [66, 28],
    set: { hipOut: 6 },
    work: ['thigh', 'shin'],
    poses: [{}, { kneeOut: -13, press: { kneeOuterR: 'left', kneeOuterL: 'right' } }],
  },
  'inner-thigh-lift-seated': {
    ...LEG_OUT,
    view: [75, 20],
    poses: [{ hipOutR: 38, hipR: 53 }, { hipOutR: 0 }],
  },
  'inner-thigh-lift-wall': {
    ...WALL_BESIDE,
    set: { hipR: 20, footLooseR: 1 },
    poses: [{ hipOutR: 12 }, { hipOutR: -26 }],
  },
  'inner-thigh-lift-lying': {
    ...ON_SIDE,
    view: [0, 22],
    set: { hipR: 75, kneeR: 85, hipOutR: -24 },
    poses: [{}, { hipOutL: -16 }],
  },
  'inner-thigh-stretch-seated': {
    ...SEAT_EDGE,
    view: [82, 12],
    set: { lean: 18, hand: 'kneeInner' },
    work: ['thigh'],
    poses: [{ hipOut: 28 }, { hipOut: 48, hold: 3 }],
  },
  'inner-thigh-stretch-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [68, 45],
    set: { hipOut: -1, shoulderOut: 30 },
    work: ['thigh'],
    poses: [{}, { kneeOut: 58, footLoose: 1, ankle: -25, ankleIn: 20, hold: 3 }],
  },
  'inner-thigh-stretch-standing': {
    ...ON_LEFT_LEG,
    view: [80, 5],
    keep: ['footR'],
    work: ['thighR'],
    poses: [
      { hipOut: 25 },
      { hipL: 36, kneeL: 62, hipOutL: 14, hipOutR: 38, lean: 18, hold: 3 },
    ],
  },
};
