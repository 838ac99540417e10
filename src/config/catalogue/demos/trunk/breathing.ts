import type { Demo } from '@/types/demo';

import { ON_BACK_KNEES_BENT, ON_SIDE, SEATED, SEATED_ARMS_FREE, STANDING } from '../base';
import { FOREARMS_UP, FULL_BREATH } from './shapes';

export const BREATHING_DEMOS: Record<string, Demo> = {
  'belly-breathing-seated': {
    ...SEATED,
    view: [15, 0],
    zoom: 'trunk',
    work: ['waist'],
    set: { handR: 'belly', handL: 'chest' },
    poses: [{ belly: -0.3 }, { belly: 1, press: { belly: 'forward' }, ...FULL_BREATH }],
  },
  'belly-breathing-lying': {
    ...ON_BACK_KNEES_BENT,
    work: ['waist'],
    set: { hand: 'belly' },
    poses: [{ belly: -0.3 }, { belly: 1, press: { belly: 'up' }, ...FULL_BREATH }],
  },
  'rib-breathing-seated': {
    ...SEATED,
    view: [80, 5],
    zoom: 'upper',
    work: ['chest', 'waist'],
    set: { hand: 'ribs' },
    poses: [
      { ribs: -0.4 },
      { ribs: 1, press: { ribsR: 'right', ribsL: 'left' }, ...FULL_BREATH },
    ],
  },
  'rib-breathing-standing': {
    ...STANDING,
    wall: 'behind',
    view: [70, 5],
    work: ['chest', 'waist'],
    set: { hand: 'ribs' },
    poses: [
      { ribs: -0.4 },
      { ribs: 1, press: { ribsR: 'right', ribsL: 'left' }, ...FULL_BREATH },
    ],
  },
  'slow-out-breath-seated': {
    ...SEATED,
    view: [25, 0],
    zoom: 'trunk',
    work: ['chest', 'waist'],
    poses: [
      { ribs: 0.9, belly: 0.7, shrug: 0.2 },
      {
        ribs: -0.5,
        belly: -0.4,
        shrug: -0.4,
        neck: 14,
        jaw: 0.25,
        press: { chin: 'forward' },
        hold: 3,
      },
    ],
  },
  'slow-out-breath-side': {
    ...ON_SIDE,
    view: [-30, 35],
    work: ['chest', 'waist'],
    set: { hip: 50, knee: 80, handR: 'belly' },
    poses: [
      { ribs: 1, belly: 1 },
      { ribs: -0.6, belly: -0.5, jaw: 0.25, press: { chin: 'right' }, hold: 3 },
    ],
  },
  'back-breathing-seated': {
    ...SEATED_ARMS_FREE,
    work: ['chest', 'waist'],
    set: { hipOut: 10, shoulder: 48, shoulderOut: 0, elbow: 88 },
    poses: [
      { lean: 36, lowBack: 4, upperBack: 4 },
      {
        lean: 32,
        lowBack: 9,
        upperBack: 10,
        ribs: 0.8,
        press: { lowBack: 'back' },
        ...FULL_BREATH,
      },
    ],
  },
  'back-breathing-wall': {
    ...STANDING,
    wall: 'front',
    work: ['chest', 'waist'],
    set: { ...FOREARMS_UP },
    poses: [
      { pitch: 3 },
      {
        pitch: 3,
        lean: -8,
        lowBack: 6,
        upperBack: 16,
        shoulder: 82,
        ribs: 0.8,
        press: { lowBack: 'back' },
        ...FULL_BREATH,
      },
    ],
  },
  'arm-sweep-breathing-seated': {
    ...SEATED_ARMS_FREE,
    view: [75, 8],
    work: ['chest', 'upperArm', 'forearm', 'hand'],
    poses: [
      { ribs: -0.4, shoulderOut: 12 },
      { ribs: 1, shoulderOut: 88, ...FULL_BREATH },
    ],
  },
  'arm-sweep-breathing-standing': {
    ...STANDING,
    wall: 'behind',
    view: [75, 5],
    work: ['chest', 'upperArm', 'forearm', 'hand'],
    poses: [
      { ribs: -0.4 },
      { ribs: 1, shoulderOut: 150, shoulderTurn: 60, ...FULL_BREATH },
    ],
  },
  'one-side-breathing-seated': {
    ...SEATED,
    view: [75, 8],
    zoom: 'trunk',
    work: ['chest', 'waist'],
    set: { handL: 'ribsR', handR: 'free', shoulderOutR: 16 },
    poses: [
      { ribs: -0.3 },
      {
        ribs: 1,
        sideBend: -14,
        shoulderOutR: 6,
        press: { ribsR: 'right' },
        ...FULL_BREATH,
      },
    ],
  },
  'one-side-breathing-side': {
    ...ON_SIDE,
    work: ['chest', 'upperArmR', 'forearmR', 'handR'],
    set: { hip: 45, knee: 80, handR: 'free', elbowR: 12 },
    poses: [
      { ribs: -0.3, shoulderOutR: 6 },
      { ribs: 1, shoulderOutR: 160, ...FULL_BREATH },
    ],
  },
};
