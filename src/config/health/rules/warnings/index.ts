import { BELLY_RULES } from './belly';
import { BONE_RULES } from './bones';
import { BRAIN_RULES } from './brain';
import { CIRCULATION_RULES } from './circulation';
import { CORD_RULES } from './cord';
import { FACE_RULES } from './face';
import { FAMILIAR_RULES } from './familiar';
import { FRACTURE_RULES } from './fractures';
import { GENERAL_RULES } from './general';
import { GROWTH_RULES } from './growths';
import { HEADACHE_RULES } from './headache';
import { HEART_RULES } from './heart';
import { INFECTION_RULES } from './infection';
import { INJURY_RULES } from './injuries';
import { JOINT_RULES } from './joints';
import { LUNG_RULES } from './lungs';
import { MUSCLE_RULES } from './muscles';
import { NERVE_RULES } from './nerves';
import { ORGAN_RULES } from './organs';
import { PREGNANCY_RULES } from './pregnancy';
import { RED_FLAG_RULES } from './redFlags';
import { SKIN_RULES } from './skin';
import { SPINE_RULES } from './spine';
import { UNEXPLAINED_RULES } from './unexplained';
import { VEIN_RULES } from './veins';

/** The rules that look for a serious cause. */
export const WARNING_TOPICS = {
  'Heart, lungs and circulation': [
    ...HEART_RULES,
    ...LUNG_RULES,
    ...VEIN_RULES,
    ...CIRCULATION_RULES,
  ],
  'Head and jaw': [...BRAIN_RULES, ...FACE_RULES, ...HEADACHE_RULES],
  'Spine and nerves': [...CORD_RULES, ...SPINE_RULES, ...NERVE_RULES],
  'Belly, kidneys and pregnancy': [...BELLY_RULES, ...PREGNANCY_RULES, ...ORGAN_RULES],
  'Joints and skin': [...INFECTION_RULES, ...SKIN_RULES, ...JOINT_RULES],
  'Injuries, tendons and muscles': [...FRACTURE_RULES, ...MUSCLE_RULES, ...INJURY_RULES],
  'Bones and growths': [...BONE_RULES, ...GROWTH_RULES, ...UNEXPLAINED_RULES],
  'Unwell, and the six red flags': [...GENERAL_RULES, ...RED_FLAG_RULES],
  'Settled signs': FAMILIAR_RULES,
};
