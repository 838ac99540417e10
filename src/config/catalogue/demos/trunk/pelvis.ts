import type { Demo } from '@/types/demo';

import {
  ALL_FOURS,
  FACING_WALL,
  ON_BACK,
  ON_BACK_KNEES_BENT,
  SEATED,
  STANDING,
  STANDING_AT_CHAIR,
} from '../base';
import { ARMS_CROSSED, FULL_BREATH } from './shapes';

export const PELVIS_DEMOS: Record<string, Demo> = {
  'pelvic-floor-release-seated': {
    ...SEATED,
    view: [60, 12],
    work: ['pelvis', 'waist'],
    set: { lean: 8, hipOut: 10 },
    poses: [{ kneeOut: -6 }, { belly: 1, kneeOut: 16, ...FULL_BREATH }],
  },
  'pelvic-floor-release-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [55, 30],
    work: ['pelvis', 'waist'],
    set: { hand: 'belly', hipOut: -2 },
    poses: [{}, { belly: 1, kneeOut: 28, ...FULL_BREATH }],
  },
  'pelvic-floor-lift-seated': {
    ...SEATED,
    view: [75, 12],
    work: ['pelvis'],
    set: { hipOut: 18, hand: 'belly' },
    poses: [{ belly: 0.2 }, { belly: -0.3, press: { belly: 'up' } }],
  },
  'pelvic-floor-lift-standing': {
    ...STANDING,
    view: [80, 5],
    wall: 'left',
    work: ['pelvis'],
    set: {
      hipOut: 5,
      handR: 'belly',
      shoulderOutL: 40,
      shoulderTurnL: 80,
      elbowL: 70,
      handL: 'wall',
    },
    poses: [{ belly: 0.2 }, { belly: -0.3, press: { belly: 'up' } }],
  },
  'pelvic-tilt-seated': {
    ...SEATED,
    gap: 8,
    work: ['pelvis', 'waist'],
    set: { hand: 'hip' },
    poses: [
      { pelvisTilt: -22, lean: -10, lowBack: 16, press: { lowBack: 'back' }, hold: 0.6 },
      { pelvisTilt: 20, lean: 6, lowBack: -10, press: { belly: 'forward' }, hold: 0.6 },
    ],
  },
  'pelvic-tilt-lying': {
    ...ON_BACK_KNEES_BENT,
    keep: ['foot'],
    work: ['pelvis', 'waist'],
    set: { ...ARMS_CROSSED },
    poses: [
      { pelvisTilt: 22, press: { belly: 'up' }, hold: 0.6 },
      { pelvisTilt: -14, belly: -0.5, press: { belly: 'down' }, hold: 0.6 },
    ],
  },
  'pelvic-side-rock-seated': {
    ...SEATED,
    view: [85, 8],
    keep: ['foot'],
    work: ['pelvis', 'waist'],
    set: { shoulderOut: 20, elbowOut: 30 },
    poses: [
      { pelvisHitch: 18, sideBend: 14, press: { hipR: 'up' }, hold: 0.6 },
      { pelvisHitch: -18, sideBend: -14, press: { hipL: 'up' }, hold: 0.6 },
    ],
  },
  'pelvic-side-rock-lying': {
    ...ON_BACK,
    view: 'top',
    work: ['pelvis', 'thigh', 'shin', 'foot'],
    set: { shoulderOut: 25, hipOut: 4 },
    poses: [
      { pelvisHitch: 18, press: { hipR: 'back' }, hold: 0.6 },
      { pelvisHitch: -18, press: { hipL: 'back' }, hold: 0.6 },
    ],
  },
  'pelvic-circles-seated': {
    ...SEATED,
    gap: 8,
    view: [55, 22],
    loop: 'circle',
    work: ['waist', 'chest'],
    set: { hipOut: 12 },
    poses: [
      { lean: 20 },
      { lean: 14, sideBend: 14 },
      { lean: 4, sideBend: 20 },
      { lean: -5, sideBend: 14 },
      { lean: -9 },
      { lean: -5, sideBend: -14 },
      { lean: 4, sideBend: -20 },
      { lean: 14, sideBend: -14 },
    ],
  },
  'pelvic-circles-wall': {
    ...FACING_WALL,
    view: [-45, 22],
    loop: 'circle',
    keep: ['hand', 'foot'],
    work: ['pelvis', 'waist'],
    set: { hipOut: 7, knee: 10, shoulder: 55, elbow: 60 },
    poses: [
      { hip: 5, hipOutR: 0, hipOutL: 14, sideBend: -16 },
      { hip: 14, lean: 14 },
      { hip: 5, hipOutR: 14, hipOutL: 0, sideBend: 16 },
      { hip: -3, lean: -10 },
    ],
  },
  'rock-back-chair': {
    ...STANDING_AT_CHAIR,
    gap: 16,
    keep: ['hand'],
    work: ['pelvis', 'waist'],
    poses: [
      { hip: 5, knee: 10, lean: 10, shoulder: 40 },
      { hip: 34, knee: 36, lean: 42, shoulder: 100 },
    ],
  },
  'rock-back-forearms': {
    ...ALL_FOURS,
    keep: [],
    rest: ['knees', 'elbows'],
    work: ['pelvis', 'waist'],
    set: { hand: 'free', forearm: -85, neck: -20 },
    poses: [
      { pitch: 100, hip: 100, shoulder: 98, elbow: 90 },
      { pitch: 100, hip: 128, knee: 122, shoulder: 132, elbow: 56 },
    ],
  },
  'rock-back-fours': {
    ...ALL_FOURS,
    work: ['pelvis', 'waist'],
    poses: [{}, { pitch: 80, hip: 122, knee: 134, shoulder: 120 }],
  },
};
