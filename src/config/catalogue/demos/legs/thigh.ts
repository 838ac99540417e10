import type { Demo } from '@/types/demo';

import { ON_BACK, ON_SIDE, SEATED } from '../base';
import {
  FOREHEAD_ON_HANDS,
  HOLDING_SEAT,
  HOLDING_THIGH,
  LEG_OUT,
  ONE_LEG_LONG,
  ON_LEFT_LEG,
  SEAT_EDGE,
  WALL_AHEAD,
} from './stances';

export const THIGH_DEMOS: Record<string, Demo> = {
  'thigh-tightening-seated': {
    ...LEG_OUT,
    work: ['thighR'],
    poses: [
      { hipR: 72, kneeR: 24, ankleR: -20 },
      { ankleR: 12, press: { kneeR: 'down' } },
    ],
  },
  'thigh-tightening-lying': {
    ...ONE_LEG_LONG,
    work: ['thighR'],
    poses: [
      { hipR: 6, kneeR: 18, ankleR: -25 },
      { ankleR: 12, press: { kneeR: 'down' } },
    ],
  },
  'knee-extension-half': {
    ...SEATED,
    work: ['thighR', 'shinR'],
    poses: [{}, { kneeR: 45, footLooseR: 1 }],
  },
  'knee-extension-full': {
    ...SEATED,
    work: ['thighR', 'shinR'],
    poses: [{}, { kneeR: 2, footLooseR: 1, hold: 1 }],
  },
  'knee-extension-both': {
    ...HOLDING_SEAT,
    view: [25, 8],
    work: ['thigh', 'shin'],
    poses: [{}, { knee: 2, footLoose: 1, hold: 1 }],
  },
  'straight-leg-raise-seated': { ...LEG_OUT, poses: [{}, { hipR: 80 }] },
  'straight-leg-raise-lying': {
    ...ONE_LEG_LONG,
    set: { ankleR: 8 },
    poses: [{}, { hipR: 42 }],
  },
  'straight-leg-raise-elbows': {
    ...ONE_LEG_LONG,
    set: { ankleR: 8, lean: 30, neck: 20, shoulder: -58, shoulderOut: 6, elbow: 88 },
    poses: [{ hipR: 2 }, { hipR: 38 }],
  },
  'front-thigh-stretch-seated': {
    ...SEAT_EDGE,
    work: ['thighR'],
    set: { footR: 'floor' },
    poses: [{}, { footLooseR: 1, hipR: 69, kneeR: 134, ankleR: 0, lean: -12, hold: 3 }],
  },
  'front-thigh-stretch-lying': {
    ...ON_SIDE,
    view: [0, 60],
    set: {
      hipL: 30,
      kneeL: 50,
      handR: 'ankleR',
      shoulderR: -25,
      ankleR: -30,
      hipOutR: -2,
    },
    work: ['thighR'],
    poses: [
      { hipR: 0, kneeR: 150 },
      { hipR: -16, kneeR: 150, hold: 3 },
    ],
  },
  'front-thigh-stretch-wall': {
    ...WALL_AHEAD,
    keep: ['handL'],
    set: { handR: 'ankleR', shoulderR: -25, elbowR: 10, ankleR: -35, footLooseR: 1 },
    work: ['thighR'],
    poses: [
      { handR: 'free', shoulderR: 0, hipR: 6, kneeR: 50, ankleR: -10 },
      { hipR: -8, kneeR: 145, hold: 3 },
    ],
  },
  'hamstring-stretch-seated': {
    ...LEG_OUT,
    set: { hand: 'thighL' },
    work: ['thighR'],
    poses: [{}, { lean: 32, hold: 3 }],
  },
  'hamstring-stretch-lying': {
    ...HOLDING_THIGH,
    set: { hipR: 98 },
    work: ['thighR'],
    poses: [{}, { kneeR: 18, hold: 3 }],
  },
  'hamstring-stretch-standing': {
    ...ON_LEFT_LEG,
    set: { footLooseR: 1 },
    work: ['thighR'],
    poses: [
      { hipR: 22, hipL: 12, kneeL: 30 },
      { hipR: 30, hipL: 24, kneeL: 42, lean: 48, hand: 'thighL', hold: 3 },
    ],
  },
  'heel-dig-seated': {
    ...SEAT_EDGE,
    set: { hipR: 85, kneeR: 58, footLooseR: 1, ankleR: 5 },
    work: ['thighR'],
    poses: [{}, { press: { heelR: 'back' } }],
  },
  'heel-dig-lying': {
    ...ON_BACK,
    set: { hip: 32, knee: 72, ankle: 5, footLoose: 1, foot: 'floor' },
    work: ['thigh'],
    poses: [{}, { press: { heelR: 'down' } }],
  },
  'hamstring-curl-low': {
    ...WALL_AHEAD,
    work: ['thighR', 'shinR'],
    poses: [{}, { kneeR: 48, footLooseR: 1 }],
  },
  'hamstring-curl-wall': {
    ...WALL_AHEAD,
    work: ['thighR', 'shinR'],
    poses: [{}, { kneeR: 112, footLooseR: 1 }],
  },
  'hamstring-curl-lying': {
    ...FOREHEAD_ON_HANDS,
    view: [15, 15],
    set: { hipOut: -5, ankle: -35 },
    work: ['thighR', 'shinR'],
    poses: [
      { kneeR: 6, kneeL: 16 },
      { kneeR: 85, kneeL: 95 },
    ],
  },
};
