import { all, any, at, not } from '@/config/health/rules/conditions';
import { NERVES_OF_FEET } from '@/config/health/rules/home/person';
import { BIG_MUSCLES, HEAD, HIP, KNEE } from '@/config/health/zones';

import { BOTH_SIDES, cluesOf, JUST_HURT, SORE_BACK } from './shared';

/** What speaks for a cause that is none of the patterns, so that none is named too readily. */
export const SOMETHING_ELSE = cluesOf([
  ['surgery-here', 10],
  [any(all(at(HIP), 'hip-replaced'), all(at(KNEE), 'knee-replaced')), 4],
  [JUST_HURT, 2],
  [NERVES_OF_FEET, 8],
  [all('statin', at(BIG_MUSCLES), BOTH_SIDES), 4],
  [any('hot-or-red', 'rash', 'cold-or-pale', 'on-exertion', 'with-meals'), 6],
  [all('unchanged-by-movement', not(at(HEAD))), 6],
  [all('walking-cramp', not(SORE_BACK)), 4],
]);
