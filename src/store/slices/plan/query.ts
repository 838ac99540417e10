import { readPlan } from '@/platform/database/tables/plan';

import { api, storedQuery } from '../../api';

export const { usePlanQuery } = api.injectEndpoints({
  endpoints: (build) => ({ plan: storedQuery(build, ({ db }) => readPlan(db)) }),
});
