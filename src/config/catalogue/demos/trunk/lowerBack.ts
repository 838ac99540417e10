import type { Demo } from '@/types/demo';

import {
  FACING_WALL,
  ON_BACK_KNEES_BENT,
  ON_FRONT,
  SEATED,
  SEATED_ARMS_FREE,
  STANDING,
} from '../base';
import { HELD } from './shapes';

export const LOWER_BACK_DEMOS: Record<string, Demo> = {
  'knee-rolls-seated': {
    ...SEATED,
    gap: 8,
    view: [85, 18],
    work: ['pelvis', 'thigh'],
    set: { hipOut: -2, hand: 'seat', foot: 'floor' },
    poses: [
      { kneeOutR: 28, kneeOutL: -28, pelvisTurn: 10 },
      { kneeOutR: -28, kneeOutL: 28, pelvisTurn: -10 },
    ],
  },
  'knee-rolls-lying': {
    ...ON_BACK_KNEES_BENT,
    view: [75, 30],
    work: ['pelvis', 'thigh', 'shin'],
    set: { shoulderOut: 65, hipOut: -2 },
    poses: [
      { kneeOutR: 42, kneeOutL: -42, pelvisTurn: 14 },
      { kneeOutR: -42, kneeOutL: 42, pelvisTurn: -14 },
    ],
  },
  'knee-to-chest-seated': {
    ...SEATED,
    work: ['pelvis', 'thighR'],
    set: { handR: 'kneeOuterR', handL: 'kneeInnerR' },
    poses: [
      { lean: 22, hipR: 94 },
      { hipR: 124, kneeR: 118, ...HELD },
    ],
  },
  'knee-to-chest-single': {
    ...ON_BACK_KNEES_BENT,
    work: ['pelvis', 'thighR'],
    poses: [
      {},
      { footR: 'free', hipR: 122, kneeR: 105, hand: 'thighBackR', shoulder: 30, ...HELD },
    ],
  },
  'knee-to-chest-double': {
    ...ON_BACK_KNEES_BENT,
    work: ['pelvis', 'waist', 'thigh'],
    poses: [
      {},
      { footR: 'free', hipR: 100, kneeR: 110 },
      {
        foot: 'free',
        hip: 130,
        knee: 130,
        pelvisTilt: -12,
        hand: 'kneeOuter',
        shoulder: 40,
        elbow: 40,
        ...HELD,
      },
    ],
  },
  'back-bend-wall': {
    ...FACING_WALL,
    keep: ['hand'],
    work: ['waist', 'pelvis'],
    set: { shoulder: 55, elbow: 50 },
    poses: [{}, { pitch: 9, lean: -8, lowBack: -20, upperBack: -4, neck: 16 }],
  },
  'back-bend-elbows': {
    ...ON_FRONT,
    work: ['waist'],
    keep: ['hand'],
    set: { hand: 'floor', forearm: -85 },
    poses: [
      {
        upperBack: -8,
        lowBack: -10,
        shoulder: 55,
        shoulderOut: 8,
        elbow: 110,
        elbowOut: 80,
      },
      {
        lean: -8,
        lowBack: -22,
        upperBack: -10,
        shoulder: 58,
        shoulderOut: 5,
        elbow: 82,
        elbowOut: 30,
        neck: 10,
      },
    ],
  },
  'back-bend-press': {
    ...ON_FRONT,
    keep: ['hand'],
    work: ['waist'],
    set: { hand: 'floor', shoulder: -20, elbow: 140 },
    poses: [{}, { lean: -16, lowBack: -34, upperBack: -14, neck: 10 }],
  },
  'roll-down-knees': {
    ...SEATED,
    work: ['chest', 'waist'],
    set: { hipOut: 10 },
    poses: [{}, { lean: 8, lowBack: 22, upperBack: 26, neck: 25, hand: 'shin' }],
  },
  'roll-down-ankles': {
    ...SEATED,
    work: ['chest', 'waist'],
    set: { hipOut: 18 },
    view: [15, 5],
    poses: [
      {},
      { lean: 6, lowBack: 20, upperBack: 26, neck: 25, hand: 'shin' },
      { lean: 35, lowBack: 40, upperBack: 28, neck: 20, hand: 'ankle', shoulder: 90 },
    ],
  },
  'roll-down-wall': {
    ...STANDING,
    wall: 'behind',
    gap: -1,
    work: ['chest', 'waist'],
    set: { hip: 26, knee: 20 },
    poses: [
      { lean: 3 },
      { lowBack: 10, upperBack: 38, neck: 30, shoulder: 45 },
      { hip: 28, lean: 22, lowBack: 45, upperBack: 38, neck: 22, shoulder: 105 },
    ],
  },
  'side-glide-wall': {
    ...STANDING,
    wall: 'left',
    view: 'front',
    keep: ['foot'],
    work: ['pelvis', 'waist'],
    set: { handR: 'hip', shoulderOutL: 0, elbowL: 100 },
    poses: [
      { tip: -8, hipOut: 0, sideBend: -4 },
      {
        tip: -8,
        hipOutR: 6,
        hipOutL: -6,
        sideBend: 12,
        press: { hipR: 'left' },
        hold: 0.8,
      },
    ],
  },
  'side-glide-facing': {
    ...STANDING,
    wall: 'behind',
    view: [85, 4],
    keep: ['foot'],
    work: ['pelvis', 'waist'],
    set: { hand: 'hip', hipOut: 7 },
    poses: [
      {},
      {
        tip: -14,
        hipOutR: -16,
        hipOutL: 30,
        sideBend: 14,
        pelvisHitch: -8,
        press: { hipR: 'right' },
        hold: 0.8,
      },
    ],
  },
  'back-press-seated': {
    ...SEATED,
    gap: -3,
    work: ['chest', 'waist'],
    poses: [
      { lean: 3, upperBack: 12 },
      { lean: -3, press: { chest: 'back' } },
    ],
  },
  'back-press-wall': {
    ...STANDING,
    wall: 'behind',
    work: ['chest', 'waist'],
    set: { hip: 12, knee: 8 },
    poses: [
      { upperBack: 12, shoulder: 12 },
      { shoulder: -8, press: { chest: 'back' } },
    ],
  },
  'back-lift-seated': {
    ...SEATED_ARMS_FREE,
    gap: 8,
    work: ['chest', 'waist'],
    poses: [
      { lean: 26, upperBack: 14, neck: 8, shoulder: 40, shoulderOut: 12 },
      { lean: 30, upperBack: -10, squeeze: 0.7, shoulder: -12, shoulderOut: 14 },
    ],
  },
  'back-lift-front': {
    ...ON_FRONT,
    work: ['chest', 'waist'],
    poses: [{}, { lowBack: -14, upperBack: -16, neck: 12, shoulder: -18 }],
  },
  'back-lift-hands': {
    ...ON_FRONT,
    view: [15, 15],
    work: ['chest', 'waist'],
    set: { hand: 'temple' },
    poses: [{}, { lowBack: -16, upperBack: -16, neck: 12 }],
  },
};
