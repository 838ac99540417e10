import type { Demo } from '@/types/demo';

import { ON_BACK_KNEES_BENT, SEATED, SEATED_ARMS_FREE, STANDING } from '../base';
import { HELD } from './shapes';

export const CHEST_DEMOS: Record<string, Demo> = {
  'chest-opener-seated': {
    ...SEATED_ARMS_FREE,
    gap: 10,
    view: [45, 8],
    work: ['chest'],
    poses: [
      { upperBack: 10 },
      {
        upperBack: -14,
        shoulder: -28,
        shoulderOut: 35,
        shoulderTurn: 50,
        forearm: 60,
        squeeze: 1,
        ...HELD,
      },
    ],
  },
  'chest-opener-clasp': {
    ...SEATED,
    gap: 14,
    view: [-75, 8],
    work: ['chest'],
    set: { hand: 'lowBack', shoulder: -30 },
    poses: [
      { upperBack: 12, squeeze: -0.3 },
      {
        upperBack: -18,
        squeeze: 1,
        ribs: 0.6,
        press: { bladeR: 'left', bladeL: 'right' },
        ...HELD,
      },
    ],
  },
  'chest-opener-standing': {
    ...STANDING,
    view: [-30, 5],
    work: ['chest'],
    set: { shoulderOut: -13 },
    poses: [
      { shoulder: -24, elbow: 14, squeeze: 0.5 },
      { shoulder: -48, elbow: 0, squeeze: 1, upperBack: -14, ...HELD },
    ],
  },
  'wall-chest-stretch-low': {
    ...STANDING,
    wall: 'left',
    view: [80, 10],
    keep: ['handL'],
    work: ['chest', 'upperArmL'],
    set: { shoulderL: -14, shoulderOutL: 36, elbowL: 15, handL: 'wall' },
    poses: [{}, { twist: 36, neckTurn: 25, press: { chest: 'right' }, ...HELD }],
  },
  'wall-chest-stretch-bent': {
    ...STANDING,
    wall: 'left',
    view: [80, 10],
    keep: ['handL'],
    work: ['chest', 'upperArmL'],
    set: { shoulderOutL: 68, shoulderTurnL: 90, elbowL: 110, handL: 'wall' },
    poses: [
      {},
      {
        twist: 36,
        neckTurn: 25,
        shoulderAcrossL: -35,
        press: { chest: 'right' },
        ...HELD,
      },
    ],
  },
  'palm-press-seated': {
    ...SEATED,
    view: [80, 8],
    zoom: 'upper',
    work: ['chest'],
    set: { hand: 'prayer', elbowOut: 25 },
    poses: [{}, { press: { elbowR: 'left', elbowL: 'right' } }],
  },
  'palm-press-standing': {
    ...STANDING,
    wall: 'behind',
    view: [80, 8],
    work: ['chest'],
    set: { hand: 'prayer', elbowOut: 25 },
    poses: [{}, { press: { elbowR: 'left', elbowL: 'right' } }],
  },
  'chest-fly-seated': {
    ...SEATED_ARMS_FREE,
    view: [75, 8],
    work: ['chest', 'upperArm', 'forearm', 'hand'],
    set: { shoulder: 50, shoulderOut: 0, elbow: 105 },
    poses: [{ shoulderAcross: 20 }, { shoulderAcross: -82, squeeze: 0.6 }],
  },
  'chest-fly-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [-60, 28],
    work: ['chest', 'upperArm', 'forearm', 'hand'],
    set: { shoulder: 90, shoulderOut: 0, shoulderTurn: -80, forearm: 80, elbow: 18 },
    poses: [{ shoulderAcross: 5 }, { shoulderAcross: -85 }],
  },
  'diagonal-reach-seated': {
    ...SEATED_ARMS_FREE,
    view: [85, 10],
    work: ['waist', 'forearm', 'hand'],
    set: { shoulderOut: 0, handL: 'wristR' },
    poses: [
      {
        twist: 35,
        lean: 8,
        shoulderR: 25,
        shoulderAcrossR: 10,
        elbowR: 50,
        shoulderTurnR: -20,
        shoulderL: 30,
      },
      { twist: -35, shoulderR: 95, shoulderAcrossR: 35, elbowR: 25, shoulderL: 90 },
    ],
  },
  'diagonal-reach-standing': {
    ...STANDING,
    view: [85, 5],
    work: ['waist', 'forearm', 'hand'],
    set: { hipOut: 7, shoulderOut: 0, handL: 'wristR' },
    poses: [
      {
        twist: 40,
        lean: 6,
        shoulderR: 20,
        elbowR: 35,
        shoulderTurnR: -35,
        shoulderL: 30,
      },
      { twist: -40, shoulderR: 130, shoulderAcrossR: 45, elbowR: 15, shoulderL: 120 },
    ],
  },
  'diagonal-reach-dip': {
    ...STANDING,
    view: [75, 5],
    keep: ['foot'],
    work: ['waist', 'forearm', 'hand', 'thigh'],
    set: { hipOut: 11, shoulderOut: 0, handL: 'wristR' },
    poses: [
      {
        hip: 45,
        knee: 65,
        lean: 38,
        twist: 35,
        shoulderR: 35,
        shoulderAcrossR: 15,
        elbowR: 25,
        shoulderL: 40,
      },
      { twist: -40, shoulderR: 135, shoulderAcrossR: 45, elbowR: 15, shoulderL: 120 },
    ],
  },
};
