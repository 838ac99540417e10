import { pageFor } from '@/config/health/links';
import { MAY_LOAD } from '@/config/health/rules/home/person';
import { only } from '@/config/health/rules/levels';
import { WORSENING } from '@/config/health/rules/trends';
import { REPLACED_JOINT } from '@/config/health/rules/warnings/risks';
import { PATTERN_WORDS } from '@/config/patterns/words';
import { AREA_ADVICE, UNEXPLAINED } from '@/config/patterns/words/areas';
import { REGIONS } from '@/config/regions';
import { asksForADoctor } from '@/services/health/agreement';
import { findingsFor } from '@/services/health/findings';
import { samePlace } from '@/services/pain/places';
import type { HealthInput, SignedPain } from '@/types/health';
import type { RuleStep } from '@/types/healthRule';
import type { PatternId } from '@/types/pattern';
import type { Advice, Tip } from '@/types/patternWords';

import { patternsAt } from './odds';
import { usualCourseWeeks, whomToSee } from './rank';

const MAX_TIPS = 3;

export const tipsFor = (tips: readonly Tip[], pain: SignedPain, input: HealthInput) =>
  tips
    .map((tip): RuleStep => (typeof tip === 'string' ? { text: tip } : tip))
    .filter(({ when }) => when?.test(input, pain) !== null)
    .map(({ text }) => text)
    .slice(0, MAX_TIPS);

const ASK_ABOUT_TESTS = 'Ask whether it needs a test.';
const GO_BACK = 'Go back if it gets worse, or does not ease as you were told it would.';
/** We do not know which side was replaced. */
const IF_REPLACED = only(
  REPLACED_JOINT,
  'If it is your replaced joint that hurts, the cause may be another: ask a doctor about an X-ray.'
);
const PAST_COURSE = 'Yours has lasted longer than most.';
const WORSE =
  'Yours is getting worse, so have it examined. Do not wait for it to settle by itself.';

function outlookOf(id: PatternId, pain: SignedPain, input: HealthInput) {
  const { expect } = PATTERN_WORDS[id];
  if (WORSENING.test(input, pain)) {
    return WORSE;
  }
  const isOverdue = pain.durationWeeks > (usualCourseWeeks(id) ?? Infinity);
  return isOverdue ? `${expect} ${PAST_COURSE}` : expect;
}

/** Where the rules ask for a visit they lead, so this never says to wait or to skip a test. */
function visitAdvice(
  id: PatternId | undefined,
  advice: Advice,
  pain: SignedPain,
  input: HealthInput
) {
  const words = id && PATTERN_WORDS[id];
  const findings = findingsFor(input).filter(({ places }) =>
    places.some((place) => samePlace(place, pain))
  );
  const needsDoctor = findings.some(asksForADoctor);
  const usual = id ? whomToSee(id) : 'physiotherapist';
  const visit = needsDoctor
    ? 'doctor'
    : findings.find((one) => one.visit === usual)?.visit;
  const tests = words?.tests ?? (needsDoctor && words ? ASK_ABOUT_TESTS : words?.noTests);
  const isNamed = id !== undefined && id === pain.told;
  const unseen = visit
    ? `From what you told us, it is time to see a ${visit}, if you have not yet.`
    : advice.whenToGo;
  return {
    cause: isNamed ? undefined : [advice.cause, tests].filter(Boolean).join(' '),
    whenToGo: [
      isNamed && !needsDoctor ? GO_BACK : unseen,
      ...tipsFor([IF_REPLACED, ...(advice.alsoGo ?? [])], pain, input),
    ].join(' '),
    sooner: advice.sooner,
  };
}

/** The pattern's advice as it fits this person. With no pattern, that of the pain's place. */
export function adviceFor(
  id: PatternId | undefined,
  pain: SignedPain,
  input: HealthInput
) {
  const { area } = REGIONS[pain.regionCode];
  const words = id && PATTERN_WORDS[id];
  const advice = words ?? (patternsAt(pain).length > 0 ? AREA_ADVICE[area] : UNEXPLAINED);
  const maySelfTreat = MAY_LOAD.test(input, pain) && !WORSENING.test(input, pain);
  return {
    helps: tipsFor(advice.helps, pain, input),
    easesNow: tipsFor(advice.easesNow, pain, input),
    daily: maySelfTreat ? words?.daily : undefined,
    expect: id && outlookOf(id, pain, input),
    ...visitAdvice(id, advice, pain, input),
    link: words?.nhs
      ? {
          label: `NHS: ${words.clinical}`,
          url: `https://www.nhs.uk/conditions/${words.nhs}/`,
        }
      : pageFor(pain.regionCode),
  };
}

export type FittedAdvice = ReturnType<typeof adviceFor>;
