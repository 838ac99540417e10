import {
  all,
  any,
  at,
  not,
  weeks,
  worseWith,
  type Term,
} from '@/config/health/rules/conditions';
import { ARM, BACK, HEAD, JOINT, KNEE, LOW_BACK, zone } from '@/config/health/zones';
import type { FollowUpId } from '@/types/pattern';
import type { FollowUp } from '@/types/patternMatch';

import { alsoAt, easesWith } from '../conditions';
import { HURT, PAST_KNEE, SORE_BACK, TINGLES } from './shared';

const asked = (usual: number, ...when: Term[]): FollowUp => ({
  usual,
  ...(when.length > 0 && { when: all(...when) }),
});

const YOKE = at(
  zone(
    'neck and shoulders',
    'neck',
    'shoulder-top',
    'shoulder',
    'shoulder-blade',
    'upper-back'
  )
);
const PELVIS = at(zone('lower back and hips', LOW_BACK, 'buttock', 'hip', 'groin'));

/** None is asked where it makes no sense, or when the sheet has already answered it. */
export const FOLLOW_UPS: Record<FollowUpId, FollowUp> = {
  'sick-or-light': asked(12, at(HEAD)),
  'stops-activity': asked(12, at(HEAD)),
  'tight-band': asked(12, at(HEAD)),
  'neck-sets-off': asked(8, at(HEAD)),
  'jaw-clicks': asked(6),
  clenches: asked(18, at('jaw', 'forehead')),

  'head-jolted': asked(3),
  'head-stuck': asked(4),
  'hard-to-turn': asked(10, not(worseWith('turning-head'))),
  'neck-sends-down-arm': asked(4),
  'rises-to-head': asked(8, at('neck'), not(alsoAt(HEAD))),
  'tight-muscle': asked(15, YOKE),

  'hurts-to-raise': asked(12),
  'shoulder-blocked': asked(5),
  'collarbone-tip': asked(6),
  'shoulder-slips': asked(3),

  'outer-elbow-point': asked(6),
  'inner-elbow-point': asked(6),
  'little-finger': asked(4, at(ARM)),
  'thumb-side-fingers': asked(5, at(ARM)),
  'shaking-helps': asked(10, TINGLES, not(easesWith('shaking'))),
  'thumb-side-wrist': asked(7),
  'thumb-base': asked(10),
  'knobbly-fingers': asked(7),
  'finger-catches': asked(3),

  'sore-to-press': asked(30, at('ribs', 'upper-back', 'mid-back', 'shoulder-blade')),
  'back-hurts-too': asked(15, not(any(at(BACK, ARM), YOKE, SORE_BACK))),
  'leg-worse': asked(5, any(at(LOW_BACK), SORE_BACK)),
  'below-knee': asked(4, not(PAST_KNEE)),
  'eased-leaning-forward': asked(6),
  'pelvis-dimple': asked(8, PELVIS),
  'one-leg-or-bed': asked(25, PELVIS, not(worseWith('turning-in-bed'))),
  'tip-of-spine': asked(5),
  'better-with-exercise': asked(5),
  'wakes-before-dawn': asked(12, not('wakes-second-half')),

  'socks-hard': asked(10, not(worseWith('socks'))),
  'outer-hip-point': asked(8),
  'mid-buttock': asked(10, at('sacrum', 'buttock', 'hip', 'thigh-back')),
  'sitting-bone': asked(6, at('buttock', 'thigh-back')),
  'hip-pinches': asked(8),
  'squeeze-hurts': asked(8, at('groin', 'hip')),
  'numb-patch': asked(3, at('hip', 'thigh-front')),

  'stiff-after-rest': asked(15, at(JOINT)),
  'around-kneecap': asked(10),
  'aches-when-bent': asked(15, not(worseWith('sitting'))),
  'below-kneecap': asked(5),
  'part-way-into-run': asked(12, at(KNEE)),
  'knee-catches': asked(8),
  'forced-sideways': asked(3),
  'lump-behind-knee': asked(4, at('knee-back', 'calf')),

  'along-shin': asked(8),
  'tendon-pinch': asked(6),
  'ankle-rolled': asked(4),
  'keeps-giving-way': asked(5, at('ankle')),
  'inner-ankle': asked(7),
  'arch-dropped': asked(8),
  'under-heel': asked(7),
  'first-steps-worst': asked(15, not(worseWith('first-steps'))),
  'ball-of-foot': asked(6),
  'big-toe-joint': asked(5),

  'one-moment': asked(10, not(HURT), not(at(HEAD, 'neck'))),
  tingles: asked(7, not(TINGLES)),
  'fades-on-days-off': asked(15),
  'day-after-exercise': asked(8, weeks(0, 3)),
  'hurts-all-over': asked(4, weeks(13)),
  'wakes-unrefreshed': asked(22, weeks(13)),
};
