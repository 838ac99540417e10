import type { Guide } from '@/types/guide';
import type { PatternId } from '@/types/pattern';

// prettier-ignore
export const UPPER_GUIDES = {
  'tension-headache': {
    first: ['deep-neck-nod', 'blade-squeeze', 'slow-out-breath'],
    next: ['chin-tuck', 'shoulder-roll', 'neck-turn', 'neck-diagonal-stretch', 'elbow-row', 'neck-side-stretch', 'skull-base-stretch', 'jaw-muscle-release'],
    spare: ['jaw-side-glide', 'jaw-forward-glide', 'jaw-press'],
  },
  'neck-headache': {
    first: ['deep-neck-nod', 'chin-tuck', 'neck-turn'],
    next: ['blade-squeeze', 'elbow-row', 'skull-base-stretch', 'upper-back-arch', 'neck-press-back', 'shoulder-roll', 'neck-diagonal-stretch'],
    avoid: ['neck-front-stretch', 'neck-side-stretch-assisted'],
  },
  migraine: {
    first: ['slow-out-breath'],
    next: ['shoulder-roll', 'neck-turn', 'chin-tuck', 'blade-squeeze', 'belly-breathing', 'deep-neck-nod', 'neck-tilt', 'shoulder-shrug'],
    avoid: ['neck-front-stretch', 'deep-neck-nod-lift', 'neck-press-forward', 'neck-press-side', 'neck-bend'],
  },
  'jaw-joint': {
    first: ['jaw-open', 'jaw-muscle-release', 'jaw-press'],
    next: ['chin-tuck', 'slow-out-breath', 'jaw-side-glide', 'deep-neck-nod', 'shoulder-roll', 'neck-turn', 'skull-base-stretch'],
    later: ['jaw-forward-glide'],
    avoid: ['jaw-forward-glide-open', 'neck-front-stretch'],
  },
  'neck-simple': {
    first: ['neck-turn', 'neck-tilt', 'deep-neck-nod', 'neck-press-back', 'elbow-row'],
    next: ['chin-tuck', 'upper-back-arch', 'blade-squeeze', 'shoulder-roll', 'neck-diagonal-stretch', 'neck-press-side'],
  },
  'wry-neck': {
    first: ['neck-turn', 'neck-tilt', 'shoulder-roll'],
    next: ['chin-tuck', 'slow-out-breath', 'blade-squeeze', 'shoulder-shrug', 'neck-bend', 'belly-breathing', 'upper-back-arch'],
    later: ['neck-press-back', 'neck-press-side', 'neck-press-forward'],
    avoid: ['neck-side-stretch', 'neck-diagonal-stretch', 'neck-front-stretch', 'skull-base-stretch', 'deep-neck-nod-lift'],
  },
  'neck-nerve': {
    first: ['chin-tuck', 'deep-neck-nod', 'median-nerve-glide-arm'],
    next: ['blade-squeeze', 'shoulder-roll', 'neck-turn', 'elbow-row', 'slow-out-breath', 'trunk-turn', 'shoulder-shrug'],
    later: ['neck-press-back', 'neck-press-side', 'neck-press-forward'],
    avoid: ['neck-side-stretch', 'neck-front-stretch', 'neck-diagonal-stretch', 'neck-tilt', 'neck-bend-half-circle', 'upper-back-arch-head', 'upper-back-arch-reach', 'wall-chest-stretch'],
  },
  whiplash: {
    first: ['neck-turn', 'neck-tilt', 'chin-tuck', 'shoulder-roll'],
    next: ['deep-neck-nod', 'blade-squeeze', 'neck-press-back', 'neck-bend', 'elbow-row', 'slow-out-breath', 'upper-back-arch'],
    later: ['neck-side-stretch', 'neck-diagonal-stretch', 'skull-base-stretch'],
    avoid: ['neck-front-stretch'],
    settled: ['neck-turn', 'chin-tuck', 'deep-neck-nod', 'neck-press-back', 'elbow-row', 'neck-tilt'],
  },
  'shoulder-tension': {
    first: ['shoulder-shrug', 'arm-raise', 'elbow-row'],
    next: ['blade-squeeze', 'chin-tuck', 'neck-side-stretch', 'upper-back-arch', 'neck-turn', 'arm-angel', 'shoulder-roll', 'neck-diagonal-stretch', 'slow-out-breath'],
  },
  'rotator-cuff': {
    first: ['shoulder-press-out', 'shoulder-turn-out', 'arm-raise', 'wall-slide'],
    next: ['elbow-row', 'blade-squeeze', 'blade-reach', 'shoulder-press-in', 'assisted-arm-lift', 'pendulum', 'wall-push-up'],
    later: ['arm-angel-w-to-y', 'hand-behind-back', 'elbow-row-wide'],
    avoid: ['triceps-stretch', 'seat-press-seat'],
  },
  'frozen-shoulder': {
    first: ['pendulum', 'assisted-arm-lift'],
    next: ['shoulder-turn-out', 'wall-slide', 'arm-cradle', 'blade-squeeze', 'shoulder-roll', 'shoulder-press-out', 'elbow-row', 'blade-reach'],
    later: ['hand-behind-back', 'cross-body-stretch', 'wall-chest-stretch', 'arm-raise', 'elbow-row-wide', 'wall-slide-forearms'],
    avoid: ['triceps-stretch', 'arm-angel', 'shoulder-turn-out-raised', 'arm-raise-overhead', 'wall-push-up-kneeling', 'seat-press', 'chest-opener'],
    settled: ['assisted-arm-lift', 'hand-behind-back', 'cross-body-stretch', 'wall-slide', 'wall-chest-stretch', 'shoulder-turn-out', 'pendulum', 'elbow-row-seated'],
  },
  'collarbone-joint': {
    first: ['blade-squeeze', 'elbow-row', 'shoulder-turn-out'],
    next: ['shoulder-press-out', 'pendulum', 'shoulder-roll', 'assisted-arm-lift', 'shoulder-press-in', 'wall-slide', 'arm-raise'],
    later: ['elbow-row-wide'],
    avoid: ['cross-body-stretch', 'wall-push-up', 'arm-cradle', 'triceps-stretch', 'seat-press', 'chest-fly', 'upper-back-stretch', 'thread-the-needle', 'hand-behind-back'],
  },
  'shoulder-instability': {
    first: ['shoulder-press-out', 'shoulder-press-in', 'blade-reach', 'wall-push-up'],
    next: ['elbow-row', 'blade-squeeze', 'shoulder-turn-out', 'arm-raise', 'seat-press', 'wall-slide'],
    later: ['elbow-row-wide'],
    avoid: ['wall-chest-stretch', 'arm-angel', 'shoulder-turn-out-raised', 'triceps-stretch', 'cross-body-stretch', 'chest-opener', 'chest-fly', 'open-book', 'hand-behind-back', 'pendulum'],
  },
  'tennis-elbow': {
    first: ['wrist-lift-press', 'forearm-turn', 'forearm-top-stretch'],
    next: ['grip-hold-fist', 'biceps-curl-thumb-up', 'wrist-bend', 'elbow-row', 'triceps-straighten', 'shoulder-turn-out', 'wrist-curl-press', 'blade-squeeze', 'finger-spread'],
  },
  'golfers-elbow': {
    first: ['wrist-curl-press', 'forearm-turn', 'forearm-under-stretch'],
    next: ['grip-hold-fist', 'biceps-curl', 'wrist-bend', 'elbow-row', 'wrist-lift-press', 'shoulder-turn-out', 'triceps-straighten', 'blade-squeeze'],
  },
  'ulnar-nerve': {
    first: ['ulnar-nerve-glide'],
    next: ['finger-spread', 'finger-glide', 'forearm-turn', 'blade-squeeze', 'wrist-bend', 'shoulder-roll', 'fist-open', 'thumb-touch', 'wrist-circle'],
    later: ['ulnar-nerve-glide-tray'],
    avoid: ['triceps-stretch', 'front-plank', 'side-plank', 'biceps-curl', 'elbow-bend', 'triceps-straighten', 'ulnar-nerve-glide-ear', 'forearm-under-stretch', 'wrist-curl-press'],
  },
  'forearm-overuse': {
    first: ['wrist-bend', 'forearm-turn', 'wrist-lift-press', 'fist-open'],
    next: ['forearm-top-stretch', 'forearm-under-stretch', 'wrist-curl-press', 'blade-squeeze', 'shoulder-roll', 'finger-glide', 'wrist-circle'],
  },
  'carpal-tunnel': {
    first: ['finger-glide', 'median-nerve-glide'],
    next: ['thumb-touch', 'thumb-away', 'finger-spread', 'forearm-turn', 'shoulder-roll', 'blade-squeeze', 'wrist-side-bend', 'fist-open'],
    avoid: ['forearm-under-stretch', 'forearm-top-stretch', 'grip-hold', 'wrist-curl-press', 'wrist-bend-curl', 'wall-push-up'],
  },
  'de-quervain': {
    first: ['thumb-away'],
    next: ['wrist-bend', 'forearm-turn', 'finger-glide', 'thumb-touch', 'finger-spread', 'wrist-lift-press', 'finger-lift', 'blade-squeeze'],
    later: ['wrist-side-bend'],
    avoid: ['thumb-bend', 'grip-hold', 'forearm-top-stretch', 'wrist-circle-fist'],
    settled: ['thumb-away', 'wrist-side-bend', 'wrist-lift-press'],
  },
  'thumb-arthritis': {
    first: ['thumb-away', 'thumb-touch', 'grip-hold'],
    next: ['finger-spread', 'thumb-bend-tip', 'wrist-lift-press', 'fist-open', 'wrist-bend', 'finger-glide', 'forearm-turn'],
    avoid: ['thumb-bend-across'],
  },
  'hand-arthritis': {
    first: ['fist-open', 'finger-glide', 'finger-spread', 'grip-hold'],
    next: ['thumb-touch', 'thumb-away', 'finger-lift', 'wrist-bend', 'thumb-bend', 'forearm-turn'],
  },
  'trigger-finger': {
    first: ['finger-glide', 'finger-lift'],
    next: ['finger-spread', 'thumb-away', 'wrist-bend', 'thumb-touch', 'forearm-under-stretch', 'forearm-turn', 'wrist-side-bend'],
    avoid: ['grip-hold', 'fist-open', 'wrist-circle-fist', 'forearm-turn-fist', 'wrist-bend-curl'],
  },
  'wrist-sprain': {
    first: ['fist-open', 'wrist-bend', 'forearm-turn'],
    next: ['wrist-side-bend', 'wrist-lift-press', 'wrist-curl-press', 'grip-hold', 'thumb-touch', 'finger-glide', 'wrist-circle'],
    later: ['forearm-top-stretch', 'forearm-under-stretch', 'wall-push-up'],
    avoid: ['wall-push-up-kneeling'],
    settled: ['wrist-bend', 'grip-hold', 'wrist-lift-press', 'wrist-curl-press', 'forearm-under-stretch'],
  },
} satisfies Partial<Record<PatternId, Guide>>;
