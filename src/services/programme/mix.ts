import { isNerveLike } from '@/config/health/nerve';
import { REGIONS, type BodyArea } from '@/config/regions';
import type { Exercise, ExerciseKind } from '@/types/exercise';
import type { PainType } from '@/types/region';

import { STRONG_PAIN, type PainNeeds } from './needs';

type ByKind = Partial<Record<ExerciseKind, number>>;

/** What the first exercise of a kind adds to a session. */
const FIRST: Record<ExerciseKind, number> = {
  mobility: 8,
  strength: 7,
  stretch: 4,
  isometric: 3,
  balance: -2,
  breathing: -1,
  'nerve-glide': -20,
};

/** How much less each further one of that kind adds. */
export const REPEAT_COST: Record<ExerciseKind, number> = {
  mobility: 4,
  strength: 3,
  stretch: 5,
  isometric: 5,
  balance: 10,
  breathing: 14,
  'nerve-glide': 14,
};

// Limb pain answers best to loading; the head and trunk to movement and calm breathing.
const BY_AREA: Record<BodyArea, ByKind> = {
  head: { breathing: 7, isometric: 2 },
  neck: { isometric: 2, mobility: 1 },
  shoulder: { strength: 2 },
  arm: { strength: 3, isometric: 3 },
  hand: { mobility: 1, isometric: 2 },
  trunk: { breathing: 7 },
  back: { mobility: 2 },
  hip: { strength: 4, balance: 2 },
  knee: { strength: 6, isometric: 3, balance: 4 },
  foot: { strength: 4, balance: 6, stretch: 1 },
};

const NERVE_LIKE: ByKind = { 'nerve-glide': 36, stretch: -3 };
const EASILY_STIRRED: ByKind = { isometric: 2, stretch: -2 };

const BY_PAIN_TYPE: Record<PainType, ByKind> = {
  dull: {},
  stiff: { mobility: 2, stretch: 2 },
  pulling: { stretch: 2 },
  sharp: EASILY_STIRRED,
  stabbing: EASILY_STIRRED,
  burning: { 'nerve-glide': 20 },
  radiating: NERVE_LIKE,
  tingling: NERVE_LIKE,
};

const IN_STRONG_PAIN: ByKind = { breathing: 9, isometric: 2, strength: -3, balance: -3 };

const kindFit = (kind: ExerciseKind, pain: PainNeeds) =>
  FIRST[kind] +
  (BY_AREA[REGIONS[pain.regionCode].area][kind] ?? 0) +
  (BY_PAIN_TYPE[pain.painType][kind] ?? 0) +
  (pain.intensity >= STRONG_PAIN ? IN_STRONG_PAIN[kind] ?? 0 : 0);

/** Pain that travels is felt far from its source, so loading the sore spot does little. */
const LOADS_REFERRED_PAIN = -6;
const WHILE_HEALING: ByKind = { breathing: 6, mobility: 6, strength: -12, balance: -6 };

/** How well an exercise that no guide names suits one pain that it matches. */
export function fitFor({ kind, tags }: Exercise, pain: PainNeeds) {
  // A pattern names the nerve that matters, if there is one.
  if (kind === 'nerve-glide' && (pain.pattern || pain.isHealing)) {
    return FIRST[kind];
  }
  return (
    kindFit(kind, pain) +
    (pain.isHealing ? WHILE_HEALING[kind] ?? 0 : 0) +
    (tags.includes('tendon-load') && isNerveLike(pain) ? LOADS_REFERRED_PAIN : 0)
  );
}
