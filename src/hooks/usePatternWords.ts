import { onDemand } from './onDemand';

/** What each pattern is called and what is said of it, or undefined while that loads. */
export const usePatternWords = onDemand(async () => {
  const words = await import(
    /* webpackChunkName: "patterns" */ '@/config/patterns/words'
  );
  return words.PATTERN_WORDS;
});
