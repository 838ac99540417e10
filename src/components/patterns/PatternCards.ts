import { lazyPart } from '@/components/common/lazy';

/** "What it may be", for the findings and Measures. */
export const PatternCards = lazyPart(
  async () =>
    (await import(/* webpackChunkName: "patterns" */ './PatternList')).PatternList
);
