import type { Demo } from '@/types/demo';

import {
  ALL_FOURS,
  FACING_WALL,
  ON_BACK,
  ON_BACK_KNEES_BENT,
  ON_FRONT,
  ON_SIDE,
  SEATED,
  STANDING,
} from '../base';
import { ARMS_CROSSED, HELD } from './shapes';

export const CORE_DEMOS: Record<string, Demo> = {
  'belly-brace-seated': {
    ...SEATED,
    view: [15, 0],
    work: ['waist'],
    set: { hand: 'hip' },
    poses: [{ belly: 0.6 }, { belly: -0.9, press: { belly: 'back' } }],
  },
  'belly-brace-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [0, 15],
    work: ['waist'],
    set: { hand: 'hip' },
    poses: [{ belly: 0.6 }, { belly: -0.9, press: { belly: 'down' } }],
  },
  'dead-bug-seated': {
    ...SEATED,
    gap: 10,
    view: [15, 5],
    work: ['waist', 'thighR', 'shinR', 'footR', 'upperArmL', 'forearmL', 'handL'],
    set: { footR: 'floor' },
    poses: [
      {},
      { hipR: 68, kneeR: 14, ankleR: 10, handL: 'free', shoulderL: 130, elbowL: 22 },
    ],
  },
  'dead-bug-taps': {
    ...ON_BACK,
    work: ['waist', 'thighR', 'shinR', 'footR'],
    set: { hip: 90, knee: 90, ankle: 0 },
    poses: [{}, { hipR: 44, ankleR: 15 }],
  },
  'dead-bug-full': {
    ...ON_BACK,
    view: [10, 10],
    work: ['waist', 'thighR', 'shinR', 'footR', 'upperArmL', 'forearmL', 'handL'],
    set: { hip: 90, knee: 90, shoulder: 90, shoulderOut: 0, forearm: 0 },
    poses: [{}, { hipR: 24, kneeR: 5, shoulderL: 168 }],
  },
  'hand-knee-press-seated': {
    ...SEATED,
    view: [60, 10],
    work: ['waist', 'thighL'],
    set: { handR: 'kneeL', handL: 'seat', lean: 12, twist: -14 },
    poses: [{}, { hipL: 98, press: { wristR: 'down', ankleL: 'up' } }],
  },
  'hand-knee-press-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [10, 20],
    work: ['waist', 'thighL'],
    poses: [
      {},
      {
        footL: 'free',
        hipL: 98,
        kneeL: 95,
        handR: 'kneeL',
        shoulderR: 45,
        press: { elbowR: 'forward', ankleL: 'back' },
      },
    ],
  },
  'belly-curl-seated': {
    ...SEATED,
    gap: 16,
    work: ['waist'],
    set: ARMS_CROSSED,
    poses: [{}, { lean: -18 }],
  },
  'belly-curl-small': {
    ...ON_BACK_KNEES_BENT,
    work: ['waist'],
    set: { footR: 'free', hipR: -3, kneeR: 0, hand: 'hip' },
    poses: [{}, { upperBack: 30, neck: 4, press: { chest: 'up' }, hold: 1 }],
  },
  'belly-curl-reach': {
    ...ON_BACK_KNEES_BENT,
    work: ['waist'],
    poses: [
      { shoulder: 22 },
      { lowBack: 14, upperBack: 32, neck: 10, shoulder: 56, shoulderOut: 5 },
    ],
  },
  'front-plank-wall': {
    ...STANDING,
    wall: 'front',
    work: ['waist', 'pelvis'],
    set: { forearm: -85 },
    poses: [
      { shoulder: 65, elbow: 80 },
      { pitch: 13, shoulder: 82, elbow: 110, ...HELD },
    ],
  },
  'front-plank-knees': {
    ...ON_FRONT,
    rest: ['elbows', 'knees'],
    work: ['waist', 'pelvis'],
    set: { forearm: 0, shoulderOut: 3 },
    poses: [
      { hip: -8, lowBack: -20, upperBack: -8, shoulder: 56, elbow: 90, knee: 4 },
      { hip: 6, shoulder: 76, elbow: 90, knee: 40, ...HELD },
    ],
  },
  'front-plank-full': {
    ...ON_FRONT,
    rest: ['elbows', 'feet'],
    work: ['waist', 'pelvis'],
    set: { ankle: 10, shoulderOut: 3 },
    poses: [
      { hip: -2, knee: 14, lowBack: -20, upperBack: -8, shoulder: 58, elbow: 90 },
      { hip: 2, shoulder: 80, elbow: 90, ...HELD },
    ],
  },
  'side-plank-wall': {
    ...STANDING,
    wall: 'left',
    view: 'front',
    keep: ['foot'],
    work: ['waist', 'pelvis'],
    set: { hipOut: 0, handR: 'hip', shoulderTurnL: 90 },
    poses: [
      { shoulderOutL: 70, elbowL: 100 },
      { tip: -10, shoulderOutL: 82, elbowL: 108, ...HELD },
    ],
  },
  'side-plank-knees': {
    ...ON_SIDE,
    view: [-28, 14],
    rest: ['elbows', 'kneeL'],
    work: ['waist', 'pelvis'],
    set: { knee: 90, shoulderL: 0, elbowL: 90, hipOutR: -3, hipOutL: -3 },
    poses: [
      { shoulderOutL: 55, sideBend: 34, hipOutL: -6, hipOutR: 0 },
      { shoulderOutL: 70, ...HELD },
    ],
  },
  'side-plank-full': {
    ...ON_SIDE,
    view: [-28, 14],
    rest: ['elbows', 'footL'],
    work: ['waist', 'pelvis'],
    set: { shoulderL: 0, elbowL: 90, hipOutR: -3, hipOutL: -3 },
    poses: [
      { shoulderOutL: 55, sideBend: 34, hipOutL: -6, hipOutR: 0 },
      { shoulderOutL: 75, ...HELD },
    ],
  },
  'bird-dog-wall': {
    ...FACING_WALL,
    rest: ['footL'],
    work: ['pelvis', 'thighR', 'shinR', 'footR', 'upperArmL', 'forearmL', 'handL'],
    keep: ['handR'],
    set: { pitch: 6, shoulder: 50, elbow: 70, footR: 'floor' },
    poses: [{}, { hipR: -20, ankleR: -35, shoulderL: 125, elbowL: 5 }],
  },
  'bird-dog-leg': {
    ...ALL_FOURS,
    work: ['waist', 'pelvis', 'thighR', 'shinR', 'footR'],
    poses: [{}, { hipR: -4, kneeR: 0, ankleR: -20 }],
  },
  'bird-dog-full': {
    ...ALL_FOURS,
    work: [
      'waist',
      'pelvis',
      'thighR',
      'shinR',
      'footR',
      'upperArmL',
      'forearmL',
      'handL',
    ],
    poses: [
      {},
      {
        handL: 'free',
        shoulderL: 158,
        elbowL: 22,
        hipR: -8,
        kneeR: 0,
        ankleR: -20,
        hold: 1,
      },
    ],
  },
};
