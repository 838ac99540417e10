import type { Demo, Pose } from '@/types/demo';

import { KNEELING, ON_BACK, SEATED } from '../base';
import {
  BACK_TO_WALL,
  FOOT_RAISED,
  HOLDING_THIGH,
  LEG_OUT,
  SEAT_EDGE,
  WALL_AHEAD,
} from './stances';

const ANKLE_CIRCLE: Pose[] = [
  { ankleR: 20 },
  { ankleR: 10, ankleInR: -16, shinTurnR: 10 },
  { ankleR: -14, ankleInR: -24, shinTurnR: 14 },
  { ankleR: -38, ankleInR: -16, shinTurnR: 10 },
  { ankleR: -48 },
  { ankleR: -38, ankleInR: 24, shinTurnR: -6 },
  { ankleR: -14, ankleInR: 34, shinTurnR: -8 },
  { ankleR: 10, ankleInR: 24, shinTurnR: -6 },
];

export const ANKLE_DEMOS: Record<string, Demo> = {
  'ankle-pumps-seated': {
    ...LEG_OUT,
    zoom: 'legs',
    set: { hipR: 70, kneeR: 20 },
    work: ['footR'],
    poses: [{ ankleR: 20 }, { ankleR: -42 }],
  },
  'ankle-pumps-lying': {
    ...ON_BACK,
    view: [15, 10],
    zoom: 'legs',
    work: ['foot'],
    poses: [{ ankle: 20 }, { ankle: -50 }],
  },
  'ankle-circles-seated': {
    ...FOOT_RAISED,
    view: [42, 5],
    zoom: 'shins',
    set: { kneeR: 42 },
    loop: 'circle',
    work: ['footR'],
    poses: ANKLE_CIRCLE,
  },
  'ankle-circles-lying': {
    ...HOLDING_THIGH,
    view: [40, 20],
    loop: 'circle',
    set: { kneeR: 85 },
    work: ['footR'],
    poses: ANKLE_CIRCLE,
  },
  'ankle-tilts-floor': {
    ...SEATED,
    view: [90, 5],
    zoom: 'feet',
    set: { lean: 8, hand: 'knee' },
    work: ['foot'],
    poses: [
      { ankleIn: 30, shinTurn: 18 },
      { ankleIn: -22, shinTurn: -13 },
    ],
  },
  'ankle-tilts-lifted': {
    ...FOOT_RAISED,
    view: [85, 10],
    zoom: 'shins',
    set: { hipOut: 10, hipR: 98, kneeR: 70, ankleR: -15 },
    work: ['footR'],
    poses: [{ ankleInR: 38 }, { ankleInR: -24 }],
  },
  'ankle-side-press-inward': {
    ...SEATED,
    view: [90, 35],
    zoom: 'feet',
    set: { hipOut: -4, shinTurn: 4 },
    work: ['foot'],
    poses: [{ hipOut: 0 }, { press: { toesR: 'left', toesL: 'right' } }],
  },
  'ankle-side-press-outward': {
    ...SEATED,
    view: [90, 20],
    zoom: 'shins',
    wall: 'right',
    gap: -3,
    set: { hipOutR: 12, hipTurnR: -14, shinTurnR: -6, footR: 'floor' },
    work: ['shinR', 'footR'],
    poses: [{}, { press: { toesR: 'right' } }],
  },
  'toe-raise-seated': {
    ...SEATED,
    zoom: 'legs',
    set: { hip: 89, knee: 80 },
    work: ['shin', 'foot'],
    poses: [{}, { ankle: 30 }],
  },
  'toe-raise-standing': {
    ...WALL_AHEAD,
    set: { hipR: 12, hipL: -3 },
    work: ['shinR', 'footR'],
    poses: [{}, { ankleR: 32 }],
  },
  'toe-raise-wall': {
    ...BACK_TO_WALL,
    set: { hip: 15 },
    work: ['shin', 'foot'],
    poses: [{}, { ankle: 32 }],
  },
  'shin-stretch-seated': {
    ...SEAT_EDGE,
    zoom: 'legs',
    set: { footLooseR: 1 },
    work: ['shinR', 'footR'],
    poses: [
      { hipR: 93, kneeR: 137, ankleR: -35, toesR: -15 },
      { hipR: 77, kneeR: 136, ankleR: -62, toesR: -15, hold: 3 },
    ],
  },
  'shin-stretch-wall': {
    ...WALL_AHEAD,
    set: { footLooseR: 1, toesR: -15 },
    work: ['shinR', 'footR'],
    poses: [
      { hipR: 7, kneeR: 60, ankleR: -50 },
      {
        hipL: 19,
        kneeL: 35,
        hipR: 6,
        kneeR: 58,
        ankleR: -65,
        press: { ankleR: 'down' },
        hold: 3,
      },
    ],
  },
  'shin-stretch-kneeling': {
    ...KNEELING,
    set: { ankle: -68 },
    work: ['shin', 'foot'],
    poses: [{}, { hip: 66, knee: 156, hand: 'thigh', hold: 3 }],
  },
};
