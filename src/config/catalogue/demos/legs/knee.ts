import type { Demo } from '@/types/demo';

import { ON_BACK, SEATED } from '../base';
import {
  HOLDING_THIGH,
  LEG_OUT,
  ONE_LEG_LONG,
  ON_LEFT_LEG,
  SEAT_EDGE,
  WALL_AHEAD,
} from './stances';

export const KNEE_DEMOS: Record<string, Demo> = {
  'heel-slide-seated': {
    ...SEAT_EDGE,
    set: { footR: 'floor' },
    poses: [
      { hipR: 75, kneeR: 32 },
      { hipR: 84, kneeR: 111 },
    ],
  },
  'heel-slide-lying': {
    ...ON_BACK,
    poses: [{}, { hipR: 30, kneeR: 64, hold: 0 }, { hipR: 58, kneeR: 120 }],
  },
  'knee-swing-seated': {
    ...SEATED,
    set: { hipR: 106, lean: 8, hand: 'thighBackR', footLooseR: 1, ankleR: -5 },
    poses: [
      { kneeR: 122, hold: 0 },
      { kneeR: 68, hold: 0 },
    ],
  },
  'knee-swing-lying': {
    ...HOLDING_THIGH,
    poses: [
      { kneeR: 140, hold: 0 },
      { kneeR: 95, hold: 0 },
    ],
  },
  'knee-straightening-stretch-seated': {
    ...LEG_OUT,
    set: { ankleR: -22, lean: 16, hand: 'thighR' },
    work: ['thighR', 'shinR'],
    poses: [
      { hipR: 75, kneeR: 30 },
      { press: { thighR: 'down' }, hold: 3 },
    ],
  },
  'knee-straightening-stretch-floor': {
    ...ONE_LEG_LONG,
    set: { lean: 62, neck: 15, shoulder: -48, hand: 'floor', ankleR: -22 },
    work: ['thighR', 'shinR'],
    poses: [{ hipR: 14, kneeR: 34 }, { hold: 3 }],
  },
  'standing-knee-straightening-wall': {
    ...WALL_AHEAD,
    keep: ['hand', 'footR'],
    work: ['thighR'],
    poses: [{ hipR: 22, kneeR: 42, ankleR: -24, footR: 'floor' }, { hold: 1 }],
  },
  'standing-knee-straightening-free': {
    ...ON_LEFT_LEG,
    keep: ['footR'],
    work: ['thighR'],
    poses: [{ hipR: 26, kneeR: 50, ankleR: -32, footR: 'floor' }, { hold: 1 }],
  },
  'standing-knee-straightening-single': {
    ...WALL_AHEAD,
    rest: ['footR'],
    set: { kneeL: 75, footLooseL: 1 },
    work: ['thighR'],
    poses: [{ hipR: 16, kneeR: 32 }, { hold: 1 }],
  },
  'shin-turns-heel': {
    ...SEATED,
    view: [80, 30],
    zoom: 'legs',
    set: { hipOut: 10, hand: 'thighR', ankleR: 14 },
    work: ['shinR', 'footR'],
    poses: [{ shinTurnR: 35 }, { shinTurnR: -28 }],
  },
  'shin-turns-toes': {
    ...SEATED,
    view: [80, 30],
    zoom: 'legs',
    keep: ['footR'],
    set: { hipOut: 10, hand: 'thighR', ankleR: -20 },
    work: ['shinR', 'footR'],
    poses: [{ shinTurnR: -28 }, { shinTurnR: 32 }],
  },
};
