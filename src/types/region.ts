import { z } from 'zod';

// Descriptor ids derive from the order of these three lists and are stored on people's
// phones, so the order never changes.
export const REGION_CODES = [
  'head-top',
  'forehead',
  'head-back',
  'jaw',
  'neck-front',
  'neck',
  'shoulder-top',
  'shoulder',
  'shoulder-blade',
  'upper-arm',
  'elbow-outer',
  'elbow-inner',
  'forearm',
  'wrist',
  'thumb',
  'hand',
  'chest',
  'ribs',
  'abdomen',
  'upper-back',
  'mid-back',
  'lower-back',
  'sacrum',
  'tailbone',
  'buttock',
  'hip',
  'groin',
  'thigh-front',
  'thigh-back',
  'knee-front',
  'knee-inner',
  'knee-outer',
  'knee-back',
  'shin',
  'calf',
  'ankle',
  'achilles',
  'heel',
  'foot',
] as const;
export const SIDES = ['left', 'right', 'both', 'centre'] as const;
export const PAIN_TYPES = [
  'sharp',
  'dull',
  'burning',
  'pulling',
  'radiating',
  'stabbing',
  'stiff',
  'tingling',
] as const;

export const regionCodeSchema = z.enum(REGION_CODES);
export const sideSchema = z.enum(SIDES);
export const painTypeSchema = z.enum(PAIN_TYPES);

/** A region with a side. A tap on the figure gives any side but `both`. */
export const placeSchema = z.object({ regionCode: regionCodeSchema, side: sideSchema });

export type RegionCode = z.infer<typeof regionCodeSchema>;
export type Side = z.infer<typeof sideSchema>;
export type PainType = z.infer<typeof painTypeSchema>;
export type Place = z.infer<typeof placeSchema>;
