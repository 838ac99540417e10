import { isNerveLike } from '@/config/health/nerve';
import { REGIONS, type BodyArea } from '@/config/regions';
import type { ExerciseTag } from '@/types/exercise';
import type { Answers, HealthInput, YesNoId } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { Person } from '@/types/person';
import type { RegionCode } from '@/types/region';
import type { SignId } from '@/types/sign';
import { keysOf } from '@/utils/collections';

type PainWithSigns = Pain & { signs?: readonly SignId[] };

/** From this score up, a nerve is too easily stirred to be stretched. */
const IRRITABLE_NERVE = 7;

const PELVIC_GIRDLE: RegionCode[] = [
  'lower-back',
  'sacrum',
  'tailbone',
  'buttock',
  'hip',
  'groin',
];

/** The kinds of exercise that this person should not be given. */
export function excludedTags(
  answers: Answers,
  pains: readonly PainWithSigns[],
  personSigns: readonly SignId[] = []
) {
  const told = pains.flatMap((pain) => pain.signs ?? []).concat(personSigns);
  const has = (...signs: SignId[]) => signs.some((sign) => told.includes(sign));
  const excluded: Record<ExerciseTag, boolean | undefined> = {
    floor: answers['floor-difficult'] || answers['recent-surgery'],
    'unsupported-balance':
      answers.falls ||
      answers.osteoporosis ||
      answers.pregnant ||
      answers['recent-surgery'] ||
      answers['floor-difficult'] ||
      (answers.age ?? 0) >= 80 ||
      has('unsteady', 'limb-weakness', 'locks-or-gives-way'),
    'deep-spinal-bend':
      answers.osteoporosis ||
      answers.steroids ||
      answers.cancer ||
      answers.pregnant ||
      answers['recent-surgery'],
    // We do not ask which operation it was, and a new hip can slip out of joint.
    'deep-hip-bend': answers['recent-surgery'] || answers['hip-replaced'],
    'pelvic-strain':
      (answers.pregnant || answers['recent-birth']) &&
      pains.some(({ regionCode }) => PELVIC_GIRDLE.includes(regionCode)),
    'long-lying-back': answers.pregnant,
    'lying-front':
      answers.pregnant || answers['recent-birth'] || answers['recent-surgery'],
    'nerve-tension':
      answers.numbness ||
      has('limb-weakness', 'both-legs') ||
      pains.some((pain) => isNerveLike(pain) && pain.intensity >= IRRITABLE_NERVE),
    'tendon-load': answers.quinolone || has('snap'),
  };
  return keysOf(excluded).filter((tag) => excluded[tag]);
}

const HARD_BELLY_WORK = ['belly-curl', 'front-plank', 'hand-knee-press', 'dead-bug-full'];

// prettier-ignore
const AVOIDED_WITH: Partial<Record<YesNoId, string[]>> = {
  'knee-replaced': ['kneeling', 'shin-turns', 'wall-sit-low', 'lunge-back', 'front-thigh-stretch-wall', 'front-plank-knees'],
  osteoporosis: ['thread-the-needle', 'knee-to-chest', 'belly-curl', 'upper-back-stretch', 'trunk-turn', 'side-reach', 'upper-back-arch-head', 'upper-back-arch-reach', 'back-lift-seated', 'back-breathing-seated', 'long-back-stretch'],
  'recent-surgery': [...HARD_BELLY_WORK, 'back-bend', 'pelvic-circles', 'trunk-turn'],
  pregnant: HARD_BELLY_WORK,
  'recent-birth': HARD_BELLY_WORK,
};

// prettier-ignore
const AVOIDED_IF_IT_GIVES_WAY: Partial<Record<BodyArea, string[]>> = {
  shoulder: ['wall-chest-stretch', 'arm-angel', 'shoulder-turn-out-raised', 'triceps-stretch', 'chest-fly'],
  hip: ['unsupported-balance'],
  knee: ['unsupported-balance', 'shin-turns', 'lunge', 'clock-taps-wide', 'standing-knee-straightening-single'],
  foot: ['unsupported-balance', 'shin-stretch'],
};

const WARY_OF_THE_FLOOR_FROM = 70;

/** Further precautions, in the terms of a `Guide`. */
export function precautions({
  answers,
  pains,
  endedPains = [],
}: HealthInput & Partial<Pick<Person, 'endedPains'>>) {
  // A joint that gave way may do so again, though it has stopped hurting.
  const unstable = [...pains, ...endedPains].filter(({ signs }) =>
    signs.includes('locks-or-gives-way')
  );
  return {
    avoid: [
      ...keysOf(AVOIDED_WITH).flatMap((id) => (answers[id] && AVOIDED_WITH[id]) || []),
      ...unstable.flatMap(
        ({ regionCode }) => AVOIDED_IF_IT_GIVES_WAY[REGIONS[regionCode].area] ?? []
      ),
    ],
    spare: answers.falls || (answers.age ?? 0) >= WARY_OF_THE_FLOOR_FROM ? ['floor'] : [],
  };
}

/** Whether a programme starts at level 1 however mild the pain. */
export const startsAtLevelOne = (answers: Answers) =>
  Boolean(
    answers['heart-disease'] ||
      answers['recent-surgery'] ||
      answers.pregnant ||
      answers['recent-birth'] ||
      answers.falls ||
      answers['fear-of-movement'] ||
      answers['other-areas'] ||
      (answers.age ?? 0) >= 80
  );
