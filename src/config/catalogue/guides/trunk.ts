import type { Guide } from '@/types/guide';
import type { PatternId } from '@/types/pattern';

// prettier-ignore
export const TRUNK_GUIDES = {
  'rib-strain': {
    first: ['rib-breathing', 'one-side-breathing'],
    next: ['shoulder-roll', 'blade-squeeze', 'upper-back-arch', 'arm-sweep-breathing', 'side-bend', 'belly-breathing', 'chest-fly', 'slow-out-breath'],
    later: ['upper-back-arch-head', 'trunk-turn', 'open-book', 'thread-the-needle', 'diagonal-reach', 'side-reach', 'side-plank'],
    avoid: ['belly-curl'],
  },
  'upper-back-simple': {
    first: ['trunk-turn', 'upper-back-arch', 'open-book', 'elbow-row'],
    next: ['blade-squeeze', 'cat-cow', 'back-lift', 'chest-opener', 'thread-the-needle', 'back-press', 'side-reach'],
  },
  'back-acute': {
    first: ['pelvic-tilt', 'knee-rolls-lying', 'cat-cow', 'back-bend'],
    next: ['bridge', 'belly-breathing', 'rock-back', 'belly-brace', 'bird-dog', 'knee-to-chest', 'pelvic-side-rock'],
    later: ['roll-down', 'belly-curl', 'front-plank', 'side-plank', 'back-lift', 'hip-hinge'],
  },
  'back-persistent': {
    first: ['bird-dog', 'knee-rolls-lying', 'bridge-floor', 'side-plank-knees', 'dead-bug', 'hip-hinge'],
    next: ['cat-cow', 'pelvic-tilt', 'sit-to-stand', 'back-lift', 'rock-back', 'belly-brace'],
  },
  sciatica: {
    first: ['sciatic-glide', 'knee-rolls-lying', 'back-bend'],
    next: ['pelvic-tilt', 'belly-brace', 'bridge', 'bird-dog', 'belly-breathing', 'buttock-squeeze', 'ankle-pumps', 'clam', 'weight-shift'],
    later: ['hip-hinge'],
    avoid: ['hamstring-stretch', 'roll-down', 'long-back-stretch', 'knee-across', 'belly-curl', 'knee-straightening-stretch', 'straight-leg-raise', 'knee-to-chest-double', 'calf-stretch', 'cat-cow-seated', 'cat-cow-standing'],
  },
  'spinal-stenosis': {
    first: ['knee-to-chest', 'roll-down-knees', 'knee-rolls'],
    next: ['pelvic-tilt', 'sit-to-stand', 'belly-brace', 'marching', 'rock-back', 'buttock-squeeze', 'dead-bug', 'clam', 'sciatic-glide'],
    avoid: ['back-bend', 'back-lift', 'backward-leg-lift', 'lying-front', 'bridge-wall', 'bird-dog-wall', 'upper-back-arch'],
    spare: ['standing'],
  },
  sacroiliac: {
    first: ['bridge-floor', 'clam', 'belly-brace', 'bird-dog'],
    next: ['pelvic-tilt', 'inner-thigh-squeeze', 'knee-rolls-lying', 'outer-hip-press', 'buttock-squeeze', 'dead-bug', 'pelvic-floor-lift'],
    avoid: ['lunge', 'knee-across'],
  },
  'pregnancy-pelvic': {
    first: ['pelvic-floor-lift', 'pelvic-tilt', 'belly-brace'],
    next: ['buttock-squeeze', 'belly-breathing', 'bridge', 'inner-thigh-squeeze', 'rock-back', 'outer-hip-press', 'sit-to-stand', 'pelvic-floor-release'],
    avoid: ['pelvic-strain', 'long-lying-back', 'lying-front', 'figure-four', 'outer-hip-stretch'],
  },
  tailbone: {
    first: ['pelvic-floor-release', 'belly-breathing'],
    next: ['rock-back', 'knee-rolls-lying', 'bridge', 'figure-four-lying', 'cat-cow', 'clam', 'slow-out-breath', 'buttock-squeeze', 'pelvic-circles'],
    avoid: ['belly-curl', 'roll-down', 'straight-leg-raise-elbows', 'pelvic-floor-lift'],
    spare: ['seated'],
  },
  'inflammatory-back': {
    first: ['cat-cow', 'trunk-turn', 'upper-back-arch', 'rib-breathing'],
    next: ['back-bend', 'bridge-floor', 'knee-rolls-lying', 'bird-dog', 'side-bend', 'hip-flexor-stretch', 'back-lift'],
  },
  'muscle-soreness': {
    first: ['marching', 'knee-swing', 'shoulder-roll'],
    next: ['heel-slide', 'ankle-pumps', 'elbow-bend', 'wall-slide', 'weight-shift', 'trunk-turn', 'leg-rolls', 'pendulum', 'ankle-circles', 'wrist-bend', 'pelvic-tilt', 'knee-rolls'],
    later: ['tendon-load'],
  },
  'widespread-pain': {
    first: ['marching', 'sit-to-stand', 'belly-breathing'],
    next: ['shoulder-roll', 'pelvic-tilt', 'elbow-row', 'neck-turn', 'trunk-turn', 'bridge', 'knee-rolls', 'heel-slide', 'weight-shift'],
    later: ['tendon-load'],
    spare: ['stretch'],
  },
} satisfies Partial<Record<PatternId, Guide>>;
