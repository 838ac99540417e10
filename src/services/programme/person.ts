// From all that is known of a person to what their programme needs. None of it leaves the device.
import { LIMB } from '@/config/health/zones';
import { TRIGGERS } from '@/config/triggers';
import {
  excludedTags,
  precautions,
  startsAtLevelOne,
} from '@/services/health/exclusions';
import { overlaps } from '@/services/pain/places';
import { painRose } from '@/services/pain/rise';
import { leadingPattern, runnerUp } from '@/services/patterns/rank';
import type { Level } from '@/types/exercise';
import type { Answers, HealthInput, SignedPain } from '@/types/health';
import type { PatternId } from '@/types/pattern';
import type { Programme } from '@/types/programme';
import type { PainSummary } from '@/types/rank';

import {
  highestIntensity,
  severeRegionsOf,
  STRONG_PAIN,
  type Needs,
  type PainNeeds,
} from './needs';

const HEALING_WEEKS = 2;
const SETTLED_WEEKS = 6;
const SLIGHT_PAIN = 4;
const FIT_UNDER = 60;
const FRAIL_FROM = 75;
// prettier-ignore
const INJURIES: PatternId[] = [
  'whiplash', 'wrist-sprain', 'rib-strain', 'groin-strain', 'hamstring-strain',
  'thigh-strain', 'knee-sprain', 'calf-strain', 'ankle-sprain',
];

const isSettled = ({ intensity, durationWeeks }: SignedPain) =>
  intensity <= SLIGHT_PAIN && durationWeeks >= SETTLED_WEEKS;

/** Few people call a pulled muscle an injury, so its pattern or its sudden start counts too. */
function isFreshInjury(pain: SignedPain, pattern?: PatternId) {
  const isInjury =
    pain.signs.includes('after-injury') ||
    INJURIES.some((id) => id === pattern) ||
    (pain.began === 'suddenly' && LIMB.regions.has(pain.regionCode));
  return (
    (isInjury && pain.durationWeeks < HEALING_WEEKS) ||
    Boolean(pain.newSigns?.includes('after-injury'))
  );
}

/** What this person needs beside the pattern's own, where it matches the place. */
function firstLineFor(answers: Answers, mayWork: boolean) {
  const mustNotFall =
    answers.osteoporosis || answers.falls || (answers.age ?? 0) >= FRAIL_FROM;
  return [
    ...(answers.pregnant || answers['recent-birth'] ? ['pelvic-floor-lift'] : []),
    ...(mustNotFall && mayWork ? ['sit-to-stand', 'narrow-stance'] : []),
  ];
}

const isFit = (answers: Answers) =>
  !startsAtLevelOne(answers) &&
  answers.activity !== 'low' &&
  (answers.age ?? FIT_UNDER) < (answers.activity === 'high' ? FRAIL_FROM : FIT_UNDER);

function painNeedsOf(pain: SignedPain, person: HealthInput): PainNeeds {
  const { answers } = person;
  const pattern = leadingPattern(pain, person);
  const wasOperated = answers['recent-surgery'] && answers['surgery-here'] !== false;
  const isHealing = wasOperated || isFreshInjury(pain, pattern);
  return {
    ...pain,
    pattern,
    suspected: pattern ? undefined : runnerUp(pain, person),
    triggers: pain.triggers.filter((trigger) => trigger in TRIGGERS),
    first: firstLineFor(answers, !isHealing && pain.intensity < STRONG_PAIN),
    isHealing,
    isSettled: !isHealing && isSettled(pain),
  };
}

/** The needs of a programme for the `treated` places. While one heals, its level is 1. */
export function needsFor(
  person: HealthInput,
  treated: readonly PainSummary[],
  level: Level
): Needs {
  const present = person.pains.map((pain) => painNeedsOf(pain, person));
  const pains = treated.map(
    (place): PainNeeds => present.find((pain) => overlaps(pain, place)) ?? place
  );
  return {
    pains,
    otherPains: present.filter((pain) => !pains.includes(pain)),
    level: pains.some(({ isHealing }) => isHealing) ? 1 : level,
    isFit:
      isFit(person.answers) &&
      person.pains.every(({ durationWeeks }) => durationWeeks >= HEALING_WEEKS),
    severeRegions: severeRegionsOf(treated, person.pains),
    excludedTags: excludedTags(person.answers, person.pains, person.signs),
    retiredMovements: [],
    ...precautions(person),
  };
}

function usualLevel({ answers, pains }: HealthInput): Level {
  const worst = highestIntensity(pains);
  if (startsAtLevelOne(answers) || worst >= STRONG_PAIN || answers.activity === 'low') {
    return 1;
  }
  return answers.activity === 'high' && pains.every(isSettled) ? 3 : 2;
}

/** A level that feedback has `earned` holds for the same places, unless they are clearly worse. */
export function startingLevel(
  person: HealthInput,
  earned?: Pick<Programme, 'pains' | 'startPain' | 'intensityLevel'>
): Level {
  const usual = usualLevel(person);
  const isSame = person.pains.every((pain) =>
    earned?.pains.some((old) => overlaps(old, pain))
  );
  if (!earned || !isSame) {
    return usual;
  }
  const isWorse = painRose(highestIntensity(person.pains), earned.startPain);
  return isWorse && usual < earned.intensityLevel ? usual : earned.intensityLevel;
}
