import { usePlanQuery } from '@/store/slices/plan/query';

import { onDemand } from './onDemand';
import { useAppSelector } from './store';

const usePlanRules = onDemand(
  () => import(/* webpackChunkName: "plan" */ '@/store/slices/plan/standing')
);

/** Where the plan stands. `standing` is undefined until it has been read. */
export function usePlan() {
  const rules = usePlanRules();
  const { data, error, refetch } = usePlanQuery(undefined);
  const standing = useAppSelector(
    (state) => data && rules?.selectPlanStanding(state, data)
  );
  return { standing, error: error?.message, retry: () => void refetch() };
}
