import { lazyPart } from '@/components/common/lazy';

export const PlanCard = lazyPart(
  async () => (await import(/* webpackChunkName: "plan" */ './TodaysPlan')).TodaysPlan
);
