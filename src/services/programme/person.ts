// From all that is known of a person to what their programme needs. None of it leaves the device.
import { LIMB } from '@/config/health/zones';
import { TRIGGERS } from '@/config/triggers';
import {
  excludedTags,
  precautions,
  startsAtLevelOne,
} from '@/services/health/exclusions';
import { overlaps } from '@/services/pain/places';
import { leadingPattern } from '@/services/patterns/rank';
import type { Level } from '@/types/exercise';
import type { HealthInput, SignedPain } from '@/types/health';
import type { PatternId } from '@/types/pattern';
import type { Programme } from '@/types/programme';
import type { PainSummary } from '@/types/rank';

import { painRose } from './intensity';
import {
  highestIntensity,
  severeRegionsOf,
  STRONG_PAIN,
  type Needs,
  type PainNeeds,
} from './needs';

const HEALING_WEEKS = 2;
const SETTLED_WEEKS = 6;
const SLIGHT_PAIN = 3;
// prettier-ignore
const INJURIES: PatternId[] = [
  'whiplash', 'wrist-sprain', 'rib-strain', 'groin-strain', 'hamstring-strain',
  'thigh-strain', 'knee-sprain', 'calf-strain', 'ankle-sprain',
];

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

function painNeedsOf(pain: SignedPain, person: HealthInput): PainNeeds {
  const { answers } = person;
  const pattern = leadingPattern(pain, person);
  const wasOperated = answers['recent-surgery'] && answers['surgery-here'] !== false;
  return {
    ...pain,
    pattern,
    triggers: pain.triggers.filter((trigger) => trigger in TRIGGERS),
    first: answers.pregnant || answers['recent-birth'] ? ['pelvic-floor-lift'] : [],
    isHealing: wasOperated || isFreshInjury(pain, pattern),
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
    severeRegions: severeRegionsOf(treated, person.pains),
    excludedTags: excludedTags(person.answers, person.pains),
    retiredMovements: [],
    ...precautions(person),
  };
}

function usualLevel({ answers, pains }: HealthInput): Level {
  const worst = highestIntensity(pains);
  if (startsAtLevelOne(answers) || worst >= STRONG_PAIN || answers.activity === 'low') {
    return 1;
  }
  const isSettled = pains.every(({ durationWeeks }) => durationWeeks >= SETTLED_WEEKS);
  return answers.activity === 'high' && worst <= SLIGHT_PAIN && isSettled ? 3 : 2;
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
