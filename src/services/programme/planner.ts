import { exercisesByIds } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import { USUAL_EXERCISES } from '@/types/programme';
import type { RankRequest } from '@/types/rank';

import { inSessionOrder } from './order';

/** What the backend answers when no language model is set. */
export const planSession = (request: RankRequest, catalogue: Catalogue): number[] =>
  inSessionOrder(
    exercisesByIds(catalogue, request.exerciseIds).slice(0, USUAL_EXERCISES)
  ).map(({ id }) => id);
