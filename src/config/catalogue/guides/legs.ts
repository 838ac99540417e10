import type { Guide } from '@/types/guide';
import type { PatternId } from '@/types/pattern';

// prettier-ignore
export const LEG_GUIDES = {
  'hip-arthritis': {
    first: ['sit-to-stand', 'bridge-floor', 'side-leg-lift-wall', 'hip-turns'],
    next: ['backward-leg-lift', 'clam', 'marching', 'one-leg-stand', 'hip-flexor-stretch', 'squat', 'weight-shift', 'heel-slide'],
    avoid: ['knee-across'],
  },
  'outer-hip-tendon': {
    first: ['outer-hip-press', 'bridge-floor', 'side-steps'],
    next: ['sit-to-stand', 'side-leg-lift-wall', 'weight-shift', 'buttock-squeeze', 'squat', 'backward-leg-lift', 'pelvic-tilt', 'hip-hinge'],
    later: ['one-leg-stand', 'clock-taps', 'lunge'],
    avoid: ['outer-hip-stretch', 'knee-across', 'figure-four', 'inner-thigh-lift', 'side-glide', 'knee-rolls', 'lying-side'],
  },
  'deep-buttock': {
    first: ['figure-four', 'sciatic-glide', 'clam', 'bridge-floor'],
    next: ['side-leg-lift-wall', 'knee-rolls-lying', 'bird-dog', 'hip-turns', 'side-steps', 'backward-leg-lift', 'sit-to-stand'],
    avoid: ['hamstring-stretch'],
  },
  'hip-impingement': {
    first: ['bridge-floor', 'side-steps', 'side-plank', 'bird-dog'],
    next: ['clam', 'side-leg-lift-wall', 'one-leg-stand', 'backward-leg-lift', 'inner-thigh-squeeze', 'belly-brace', 'dead-bug'],
    avoid: ['knee-across', 'deep-hip-bend', 'marching-high'],
  },
  'groin-strain': {
    first: ['inner-thigh-squeeze', 'inner-thigh-lift'],
    next: ['bridge-floor', 'side-leg-lift-wall', 'marching', 'hip-turns', 'side-steps', 'side-plank', 'one-leg-stand', 'squat'],
    later: ['inner-thigh-stretch', 'hip-flexor-stretch', 'lunge'],
    settled: ['inner-thigh-squeeze', 'inner-thigh-lift', 'lunge'],
  },
  'hamstring-strain': {
    first: ['heel-dig', 'hamstring-curl', 'bridge-floor'],
    next: ['hip-hinge', 'knee-swing-lying', 'backward-leg-lift', 'squat', 'bird-dog', 'marching', 'sit-to-stand', 'heel-slide'],
    later: ['hamstring-stretch', 'knee-straightening-stretch', 'lunge'],
    settled: ['hamstring-curl', 'bridge-floor', 'hip-hinge', 'heel-dig', 'hamstring-stretch'],
  },
  'hamstring-tendon': {
    first: ['heel-dig', 'bridge-floor', 'hamstring-curl'],
    next: ['backward-leg-lift', 'buttock-squeeze', 'clam', 'bird-dog', 'side-leg-lift-wall', 'squat', 'side-plank'],
    later: ['hip-hinge'],
    avoid: ['hamstring-stretch', 'lunge', 'knee-straightening-stretch', 'knee-to-chest', 'knee-across', 'figure-four', 'roll-down', 'long-back-stretch'],
  },
  'thigh-strain': {
    first: ['thigh-tightening', 'heel-slide', 'knee-extension'],
    next: ['straight-leg-raise', 'sit-to-stand', 'bridge-floor', 'standing-knee-straightening', 'squat', 'marching', 'knee-swing'],
    later: ['front-thigh-stretch', 'hip-flexor-stretch', 'lunge', 'wall-sit'],
    settled: ['knee-extension', 'squat', 'lunge', 'front-thigh-stretch'],
  },
  'thigh-nerve': {
    first: ['femoral-glide'],
    next: ['pelvic-tilt', 'belly-brace', 'bridge', 'clam', 'leg-rolls', 'weight-shift', 'side-steps', 'heel-slide', 'sit-to-stand'],
    avoid: ['hip-flexor-stretch', 'front-thigh-stretch', 'backward-leg-lift', 'lunge', 'lying-front'],
  },
  'knee-arthritis': {
    first: ['knee-extension-full', 'sit-to-stand', 'squat', 'heel-slide'],
    next: ['thigh-tightening', 'side-leg-lift-wall', 'bridge', 'one-leg-stand', 'hamstring-curl', 'straight-leg-raise', 'heel-raise', 'clam'],
    later: ['lunge'],
    avoid: ['shin-turns', 'kneeling'],
  },
  'kneecap-pain': {
    first: ['clam-side', 'side-leg-lift-wall', 'straight-leg-raise-lying', 'squat'],
    next: ['bridge-floor', 'side-steps', 'sit-to-stand', 'one-leg-stand', 'thigh-tightening', 'standing-knee-straightening', 'heel-raise'],
    avoid: ['lunge-split', 'lunge-back', 'wall-sit-low', 'kneeling', 'shin-turns'],
  },
  'patellar-tendon': {
    first: ['wall-sit', 'squat', 'lunge'],
    next: ['knee-extension-full', 'bridge-floor', 'heel-raise-wall', 'side-leg-lift-wall', 'one-leg-stand', 'sit-to-stand', 'thigh-tightening'],
    avoid: ['front-thigh-stretch', 'kneeling'],
  },
  'it-band': {
    first: ['side-leg-lift-wall', 'clam-side', 'side-steps'],
    next: ['bridge-floor', 'one-leg-stand', 'outer-hip-press-foot', 'squat', 'clock-taps', 'sit-to-stand', 'heel-raise'],
    later: ['lunge'],
    avoid: ['shin-turns'],
  },
  meniscus: {
    first: ['heel-slide', 'thigh-tightening', 'sit-to-stand'],
    next: ['straight-leg-raise-lying', 'knee-extension-full', 'bridge-floor', 'one-leg-stand', 'hamstring-curl', 'side-leg-lift-wall', 'heel-raise'],
    later: ['clock-taps'],
    avoid: ['shin-turns', 'squat-chair', 'wall-sit-low', 'lunge-split', 'lunge-back', 'front-thigh-stretch', 'figure-four', 'kneeling'],
  },
  'knee-sprain': {
    first: ['heel-slide', 'thigh-tightening'],
    next: ['straight-leg-raise-lying', 'knee-extension-full', 'sit-to-stand', 'bridge-floor', 'hamstring-curl', 'one-leg-stand', 'squat', 'heel-raise'],
    later: ['clock-taps', 'side-steps', 'lunge'],
    avoid: ['shin-turns', 'inner-thigh-lift', 'inner-thigh-stretch', 'figure-four'],
  },
  'bakers-cyst': {
    first: ['heel-slide', 'thigh-tightening'],
    next: ['knee-extension', 'straight-leg-raise', 'sit-to-stand', 'ankle-pumps', 'standing-knee-straightening', 'bridge', 'heel-raise', 'calf-stretch'],
    avoid: ['squat-chair', 'wall-sit-low', 'lunge', 'front-thigh-stretch', 'hamstring-curl-wall', 'hamstring-curl-lying', 'kneeling'],
  },
  'shin-splints': {
    first: ['heel-raise-wall', 'calf-hold', 'arch-lift'],
    next: ['toe-raise', 'one-leg-stand', 'low-calf-stretch', 'ankle-side-press', 'side-leg-lift-wall', 'calf-stretch', 'ankle-pumps'],
    avoid: ['shin-stretch-kneeling'],
  },
  'calf-strain': {
    first: ['ankle-pumps', 'calf-hold', 'heel-raise'],
    next: ['ankle-circles', 'weight-shift', 'one-leg-stand', 'toe-raise', 'standing-knee-straightening', 'narrow-stance', 'hamstring-curl'],
    later: ['calf-stretch', 'low-calf-stretch', 'sole-stretch', 'hamstring-stretch', 'calf-hold-both'],
    settled: ['heel-raise-wall', 'calf-hold-both', 'calf-stretch-wall', 'ankle-pumps'],
  },
  'achilles-tendon': {
    first: ['calf-hold-both', 'heel-raise-wall'],
    next: ['one-leg-stand', 'squat', 'ankle-pumps', 'bridge-floor', 'clock-taps', 'toe-raise', 'lunge', 'arch-lift', 'ankle-side-press', 'weight-shift'],
    avoid: ['calf-stretch', 'low-calf-stretch', 'sole-stretch-wall', 'sole-stretch-kneeling'],
  },
  'ankle-sprain': {
    first: ['ankle-pumps', 'ankle-circles', 'heel-raise-wall', 'one-leg-stand'],
    next: ['ankle-side-press-outward', 'toe-raise', 'narrow-stance', 'low-calf-stretch', 'clock-taps', 'weight-shift'],
    avoid: ['shin-stretch'],
  },
  'ankle-instability': {
    first: ['one-leg-stand', 'clock-taps', 'ankle-side-press-outward'],
    next: ['heel-raise-wall', 'narrow-stance', 'toe-raise', 'side-steps', 'low-calf-stretch', 'arch-lift', 'ankle-pumps'],
    avoid: ['shin-stretch'],
  },
  'inner-ankle-tendon': {
    first: ['ankle-side-press-inward', 'arch-lift', 'heel-raise'],
    next: ['toe-lifts', 'ankle-pumps', 'narrow-stance', 'calf-stretch-wall', 'toe-curls', 'toe-raise', 'weight-shift'],
    later: ['one-leg-stand', 'clock-taps'],
    avoid: ['ankle-side-press-outward', 'low-calf-stretch'],
  },
  'plantar-heel': {
    first: ['sole-stretch', 'calf-stretch-wall', 'heel-raise-wall'],
    next: ['arch-lift', 'low-calf-stretch', 'toe-curls', 'ankle-pumps', 'one-leg-stand', 'toe-lifts', 'calf-hold'],
  },
  forefoot: {
    first: ['calf-stretch-wall', 'arch-lift'],
    next: ['toe-curls', 'toe-lifts', 'ankle-pumps', 'low-calf-stretch', 'ankle-side-press', 'ankle-circles', 'toe-raise', 'narrow-stance'],
    avoid: ['heel-raise', 'calf-hold', 'sole-stretch', 'lunge', 'calf-stretch-toes-up', 'one-leg-stand-toe'],
  },
  'big-toe': {
    first: ['toe-lifts', 'arch-lift'],
    next: ['toe-curls', 'calf-stretch-wall', 'ankle-pumps', 'narrow-stance', 'ankle-side-press', 'toe-raise', 'ankle-circles', 'low-calf-stretch'],
    later: ['heel-raise'],
    avoid: ['sole-stretch', 'lunge', 'calf-hold', 'calf-stretch-toes-up', 'one-leg-stand-toe'],
  },
} satisfies Partial<Record<PatternId, Guide>>;
