import { AREA_LINKS, REGION_PAGES } from '@/config/health/links';
import { PATTERN_WORDS } from '@/config/patterns/words';
import { AREA_ADVICE, UNEXPLAINED } from '@/config/patterns/words/areas';
import { REGIONS } from '@/config/regions';
import type { HealthInput, SignedPain } from '@/types/health';
import type { RuleStep } from '@/types/healthRule';
import type { PatternId } from '@/types/pattern';
import type { Tip } from '@/types/patternWords';

import { patternsAt } from './odds';
import { usualCourseWeeks } from './rank';

const MAX_TIPS = 3;

export const tipsFor = (tips: readonly Tip[], pain: SignedPain, input: HealthInput) =>
  tips
    .map((tip): RuleStep => (typeof tip === 'string' ? { text: tip } : tip))
    .filter(({ when }) => when?.test(input, pain) !== null)
    .map(({ text }) => text)
    .slice(0, MAX_TIPS);

/** The pattern's advice as it fits this person. With no pattern, that of the pain's place. */
export function adviceFor(
  id: PatternId | undefined,
  pain: SignedPain,
  input: HealthInput
) {
  const { area } = REGIONS[pain.regionCode];
  const words = id && PATTERN_WORDS[id];
  const { helps, easesNow, cause, whenToGo, sooner } =
    words ?? (patternsAt(pain).length > 0 ? AREA_ADVICE[area] : UNEXPLAINED);
  return {
    helps: tipsFor(helps, pain, input),
    easesNow: tipsFor(easesNow, pain, input),
    cause,
    whenToGo,
    sooner,
    link: words?.nhs
      ? {
          label: `NHS: ${words.clinical}`,
          url: `https://www.nhs.uk/conditions/${words.nhs}/`,
        }
      : REGION_PAGES[pain.regionCode] ?? AREA_LINKS[area],
  };
}

/** What to expect, and which tests are needed. A pain that worsens gets neither comfort. */
export function outlookFor(id: PatternId, pain: SignedPain) {
  if (pain.signs.includes('getting-worse')) {
    return {
      expect:
        'You said that it is getting worse, so have it examined. Do not wait for it to settle.',
      tests: 'They will decide whether it needs a test.',
    };
  }
  const { expect, tests } = PATTERN_WORDS[id];
  const overdue = pain.durationWeeks > (usualCourseWeeks(id) ?? Infinity);
  return {
    expect: overdue
      ? `${expect} Yours has lasted longer than most, so it is worth a visit.`
      : expect,
    tests,
  };
}
