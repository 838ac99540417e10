import type { RegionCode } from '@/types/region';

const KNEE = ['heel-slide', 'knee-extension', 'sit-to-stand', 'side-leg-lift', 'clam'];
const UPPER_SPINE = ['upper-back-arch', 'trunk-turn', 'back-lift'];

/** The usual first choices for a region, among the many movements that work it. */
export const MAINSTAYS: Partial<Record<RegionCode, string[]>> = {
  forehead: ['chin-tuck', 'deep-neck-nod', 'shoulder-roll', 'blade-squeeze'],
  'head-top': ['chin-tuck', 'deep-neck-nod', 'shoulder-roll', 'blade-squeeze'],
  'head-back': ['chin-tuck', 'deep-neck-nod', 'neck-turn', 'blade-squeeze'],
  jaw: ['jaw-open', 'chin-tuck'],
  neck: ['chin-tuck', 'neck-turn', 'deep-neck-nod', 'blade-squeeze', 'elbow-row'],
  'shoulder-top': ['shoulder-roll', 'blade-squeeze', 'elbow-row'],
  shoulder: [
    'pendulum',
    'assisted-arm-lift',
    'shoulder-turn-out',
    'wall-slide',
    'elbow-row',
  ],
  'elbow-outer': [
    'wrist-lift-press',
    'wrist-bend',
    'forearm-turn',
    'forearm-top-stretch',
  ],
  'elbow-inner': [
    'wrist-curl-press',
    'wrist-bend',
    'forearm-turn',
    'forearm-under-stretch',
  ],
  hand: ['finger-glide', 'fist-open'],
  'upper-back': UPPER_SPINE,
  'mid-back': UPPER_SPINE,
  'lower-back': [
    'pelvic-tilt',
    'knee-rolls',
    'cat-cow',
    'bridge',
    'bird-dog',
    'belly-brace',
  ],
  sacrum: ['pelvic-tilt', 'bridge', 'belly-brace', 'pelvic-floor-lift'],
  buttock: ['bridge', 'clam', 'figure-four'],
  hip: ['bridge', 'side-leg-lift', 'sit-to-stand'],
  'knee-front': KNEE,
  'knee-inner': KNEE,
  'knee-outer': KNEE,
  ankle: ['ankle-pumps', 'heel-raise', 'one-leg-stand'],
  achilles: ['heel-raise', 'calf-hold'],
  heel: ['sole-stretch', 'calf-stretch', 'heel-raise'],
};
