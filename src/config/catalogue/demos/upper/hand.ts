import type { Demo } from '@/types/demo';

import { HAND, HAND_UP } from '../base';
import { FIST } from './starts';

export const HAND_DEMOS: Record<string, Demo> = {
  'fist-open-whole': {
    ...HAND_UP,
    view: [55, 0],
    poses: [{ spread: 8, thumbOut: 15 }, { ...FIST }],
  },
  'fist-open-ripple': {
    ...HAND_UP,
    view: [55, 0],
    loop: 'round',
    poses: [
      { spread: 6 },
      { little: 80, ring: 40, fingers: 25, hold: 0 },
      { little: 85, ring: 85, middle: 70, index: 25, fingers: 55, hold: 0 },
      { ...FIST },
    ],
  },
  'finger-glide-hook': {
    ...HAND_UP,
    view: [25, 0],
    poses: [{}, { fingers: 95, fingertips: 70 }],
  },
  'finger-glide-roof': {
    ...HAND_UP,
    view: [20, 0],
    poses: [{}, { knuckles: 85 }, { knuckles: 85, fingers: 95 }],
  },
  'finger-spread-fan': {
    ...HAND,
    view: [0, 80],
    set: { forearmR: -90 },
    poses: [{ thumbOut: -15 }, { spread: 20, thumbOut: 35 }],
  },
  'finger-spread-raised': {
    ...HAND_UP,
    view: 'front',
    poses: [{ thumbOut: -15 }, { spread: 22, thumbOut: 40 }],
  },
  'finger-lift-together': {
    ...HAND,
    view: [10, 12],
    set: { forearmR: -90, thumbLift: -12 },
    poses: [{ knuckles: 5 }, { knuckles: -28 }],
  },
  'finger-lift-in-turn': {
    ...HAND,
    view: [20, 8],
    set: { forearmR: -90, thumbLift: -12, spread: 8, knuckles: 5 },
    loop: 'round',
    poses: [
      {},
      { index: -38 },
      {},
      { middle: -38 },
      {},
      { ring: -35 },
      {},
      { little: -38 },
    ],
  },
  'thumb-touch-tips': {
    ...HAND_UP,
    view: [55, 0],
    set: { spread: 8 },
    poses: [{}, { pinch: 1 }, { pinch: 2 }, { pinch: 3 }, { pinch: 4 }],
  },
  'thumb-touch-beak': {
    ...HAND_UP,
    view: [170, 0],
    poses: [
      { spread: 8, thumbLift: 10 },
      { knuckles: 68, fingers: 22, fingertips: 8, thumbLift: 36, thumbOut: -22 },
    ],
  },
  'thumb-bend-across': {
    ...HAND_UP,
    view: 'front',
    poses: [{ thumbOut: 35 }, { thumbOut: -50, thumbLift: 12, thumbBend: 50 }],
  },
  'thumb-bend-tip': {
    ...HAND_UP,
    view: 'front',
    set: { thumbOut: 35 },
    poses: [{ thumbBend: -5 }, { thumbBend: 60 }],
  },
  'thumb-away-open': {
    ...HAND_UP,
    view: [170, 0],
    set: { thumbOut: -20 },
    poses: [{ thumbLift: -5 }, { thumbLift: 50 }],
  },
  'thumb-away-circle': {
    ...HAND_UP,
    view: [120, 15],
    loop: 'circle',
    set: { fingers: 10 },
    poses: [
      { thumbOut: 34, thumbLift: 24 },
      { thumbOut: 26, thumbLift: 42 },
      { thumbOut: 8, thumbLift: 50 },
      { thumbOut: -10, thumbLift: 42 },
      { thumbOut: -18, thumbLift: 24 },
      { thumbOut: -10, thumbLift: 6 },
      { thumbOut: 8, thumbLift: -2 },
      { thumbOut: 26, thumbLift: 6 },
    ],
  },
  'grip-hold-pinch': {
    ...HAND_UP,
    view: [40, 0],
    set: { spread: 12 },
    poses: [
      { index: 20, thumbLift: 20 },
      { pinch: 1, hold: 2.5 },
    ],
  },
  'grip-hold-fist': {
    ...HAND,
    view: [150, 15],
    poses: [
      { knuckles: 30, fingers: 35, fingertips: 20 },
      { ...FIST, hold: 2.5 },
    ],
  },
};
