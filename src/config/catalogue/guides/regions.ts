import type { Guides } from '@/types/guide';

// prettier-ignore
const HEALING_ARM = ['elbow-bend', 'forearm-turn', 'wrist-bend', 'fist-open', 'shoulder-roll', 'blade-squeeze', 'wrist-side-bend'];
// prettier-ignore
const HEALING_FOOT = ['ankle-pumps', 'ankle-circles', 'toe-curls', 'weight-shift', 'toe-lifts', 'arch-lift', 'toe-raise', 'narrow-stance'];
// These help a limb only when its pain comes from the spine.
const FOR_THE_NECK = ['chin-tuck', 'deep-neck-nod', 'neck-turn'];
// prettier-ignore
const FOR_THE_BACK = ['knee-rolls', 'back-bend', 'pelvic-tilt', 'belly-brace', 'knee-to-chest', 'roll-down'];

// prettier-ignore
export const REGION_GUIDES: Guides['regions'] = [
  {
    regions: ['head-top', 'forehead', 'head-back'],
    next: ['chin-tuck', 'deep-neck-nod', 'shoulder-roll', 'blade-squeeze', 'neck-turn', 'slow-out-breath'],
    healing: ['slow-out-breath', 'shoulder-roll', 'neck-turn', 'chin-tuck', 'belly-breathing', 'blade-squeeze'],
  },
  {
    regions: ['jaw'],
    next: ['jaw-open', 'chin-tuck', 'jaw-muscle-release', 'slow-out-breath'],
    healing: ['jaw-open', 'slow-out-breath', 'chin-tuck', 'shoulder-roll', 'neck-turn'],
  },
  {
    regions: ['neck', 'neck-front'],
    next: ['chin-tuck', 'neck-turn', 'deep-neck-nod', 'blade-squeeze', 'elbow-row', 'shoulder-roll'],
    healing: ['neck-turn', 'neck-tilt', 'chin-tuck', 'shoulder-roll', 'blade-squeeze', 'slow-out-breath', 'deep-neck-nod', 'shoulder-shrug'],
  },
  {
    regions: ['shoulder-top', 'shoulder-blade'],
    next: ['shoulder-roll', 'blade-squeeze', 'elbow-row', 'chin-tuck', 'upper-back-arch', 'neck-turn'],
    healing: ['shoulder-roll', 'blade-squeeze', 'neck-turn', 'chin-tuck', 'pendulum', 'shoulder-shrug'],
  },
  {
    regions: ['shoulder', 'upper-arm'],
    next: ['pendulum', 'assisted-arm-lift', 'shoulder-turn-out', 'wall-slide', 'elbow-row', 'shoulder-press-out', 'blade-squeeze'],
    healing: ['pendulum', 'blade-squeeze', 'elbow-bend', 'shoulder-roll', 'fist-open', 'arm-cradle', 'assisted-arm-lift', 'neck-turn', 'shoulder-shrug'],
  },
  {
    regions: ['elbow-outer'],
    next: ['wrist-lift-press', 'wrist-bend', 'forearm-turn', 'forearm-top-stretch', 'elbow-bend'],
    healing: HEALING_ARM,
    spare: FOR_THE_NECK,
  },
  {
    regions: ['elbow-inner'],
    next: ['wrist-curl-press', 'wrist-bend', 'forearm-turn', 'forearm-under-stretch', 'elbow-bend'],
    healing: HEALING_ARM,
    spare: FOR_THE_NECK,
  },
  {
    regions: ['forearm', 'wrist'],
    next: ['wrist-bend', 'forearm-turn', 'wrist-lift-press', 'wrist-curl-press', 'fist-open', 'wrist-side-bend'],
    healing: ['fist-open', 'wrist-bend', 'forearm-turn', 'finger-glide', 'thumb-touch', 'finger-spread', 'elbow-bend', 'shoulder-roll'],
    spare: FOR_THE_NECK,
  },
  {
    regions: ['thumb', 'hand'],
    next: ['finger-glide', 'fist-open', 'thumb-touch', 'thumb-away', 'finger-spread', 'wrist-bend'],
    healing: ['finger-glide', 'fist-open', 'wrist-bend', 'thumb-touch', 'finger-spread', 'forearm-turn'],
    spare: FOR_THE_NECK,
  },
  {
    regions: ['chest', 'ribs'],
    next: ['rib-breathing', 'upper-back-arch', 'open-book', 'blade-squeeze', 'chest-opener'],
    healing: ['rib-breathing', 'one-side-breathing', 'shoulder-roll', 'belly-breathing', 'blade-squeeze', 'slow-out-breath', 'upper-back-arch', 'arm-sweep-breathing'],
  },
  {
    regions: ['abdomen'],
    next: ['belly-breathing', 'pelvic-tilt', 'belly-brace', 'knee-rolls'],
    healing: ['belly-breathing', 'pelvic-tilt', 'pelvic-floor-lift', 'rib-breathing', 'knee-rolls', 'slow-out-breath'],
  },
  {
    regions: ['upper-back', 'mid-back'],
    next: ['upper-back-arch', 'trunk-turn', 'elbow-row', 'cat-cow', 'back-lift', 'blade-squeeze'],
    healing: ['rib-breathing', 'blade-squeeze', 'shoulder-roll', 'upper-back-arch', 'trunk-turn', 'pelvic-tilt'],
  },
  {
    regions: ['lower-back'],
    next: ['pelvic-tilt', 'knee-rolls-lying', 'bridge-floor', 'bird-dog', 'cat-cow', 'belly-brace'],
    healing: ['pelvic-tilt', 'knee-rolls-lying', 'belly-breathing', 'belly-brace', 'cat-cow', 'back-bend', 'buttock-squeeze', 'rock-back', 'pelvic-side-rock'],
  },
  {
    regions: ['sacrum', 'tailbone'],
    next: ['pelvic-tilt', 'bridge-floor', 'belly-brace', 'knee-rolls-lying', 'clam', 'rock-back'],
    healing: ['belly-breathing', 'pelvic-tilt', 'knee-rolls-lying', 'pelvic-floor-release', 'belly-brace', 'rock-back'],
  },
  {
    regions: ['buttock'],
    next: ['bridge-floor', 'clam', 'figure-four', 'knee-rolls-lying', 'side-leg-lift-wall', 'bird-dog'],
    healing: ['buttock-squeeze', 'pelvic-tilt', 'knee-rolls-lying', 'leg-rolls', 'belly-brace', 'bridge'],
  },
  {
    regions: ['hip', 'groin'],
    next: ['bridge-floor', 'side-leg-lift-wall', 'sit-to-stand', 'hip-turns', 'clam', 'inner-thigh-squeeze'],
    healing: ['heel-slide', 'buttock-squeeze', 'thigh-tightening', 'ankle-pumps', 'weight-shift', 'inner-thigh-squeeze', 'pelvic-tilt', 'bridge', 'backward-leg-lift'],
  },
  {
    regions: ['thigh-front'],
    next: ['thigh-tightening', 'knee-extension', 'sit-to-stand', 'heel-slide', 'bridge'],
    healing: ['thigh-tightening', 'heel-slide', 'knee-extension', 'ankle-pumps', 'weight-shift', 'leg-rolls', 'buttock-squeeze', 'knee-swing'],
    spare: FOR_THE_BACK,
  },
  {
    regions: ['thigh-back'],
    next: ['bridge-floor', 'heel-dig', 'hamstring-curl', 'knee-swing', 'hip-hinge'],
    healing: ['hamstring-curl', 'bridge', 'buttock-squeeze', 'heel-slide', 'weight-shift', 'clam', 'backward-leg-lift', 'marching', 'pelvic-tilt'],
    // A bent hip with a straight knee stretches the hamstring, whatever the exercise is for.
    strains: ['heel-slide-seated', 'ankle-pumps-seated', 'thigh-tightening-seated', 'leg-rolls-seated', 'inner-thigh-lift-seated', 'straight-leg-raise', 'knee-swing', 'sciatic-glide', 'roll-down', 'hip-hinge'],
    spare: FOR_THE_BACK,
  },
  {
    regions: ['knee-front', 'knee-inner', 'knee-outer', 'knee-back'],
    next: ['heel-slide', 'knee-extension', 'sit-to-stand', 'side-leg-lift-wall', 'bridge', 'thigh-tightening', 'squat', 'one-leg-stand', 'hamstring-curl'],
    healing: ['heel-slide', 'thigh-tightening', 'ankle-pumps', 'knee-extension', 'straight-leg-raise', 'weight-shift', 'buttock-squeeze', 'standing-knee-straightening'],
  },
  {
    regions: ['shin', 'calf'],
    next: ['ankle-pumps', 'heel-raise', 'toe-raise', 'calf-stretch', 'one-leg-stand', 'ankle-circles'],
    healing: ['ankle-pumps', 'ankle-circles', 'heel-slide', 'toe-curls', 'knee-swing', 'toe-lifts', 'weight-shift', 'arch-lift'],
    spare: FOR_THE_BACK,
  },
  {
    regions: ['ankle'],
    next: ['ankle-pumps', 'heel-raise', 'one-leg-stand', 'ankle-side-press', 'ankle-circles', 'toe-raise'],
    healing: HEALING_FOOT,
  },
  {
    regions: ['achilles'],
    next: ['heel-raise', 'calf-hold', 'ankle-pumps', 'one-leg-stand'],
    healing: HEALING_FOOT,
  },
  {
    regions: ['heel', 'foot'],
    next: ['arch-lift', 'calf-stretch', 'heel-raise', 'toe-curls', 'sole-stretch', 'ankle-pumps'],
    healing: HEALING_FOOT,
  },
];
