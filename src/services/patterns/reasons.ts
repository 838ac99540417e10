import { MATCHERS } from '@/config/patterns/matching';
import { FOLLOW_UP_WORDS } from '@/config/patterns/words/followUps';
import { durationPhrase } from '@/services/pain/duration';
import type { HealthInput, SignedPain } from '@/types/health';
import type { PatternId } from '@/types/pattern';
import { unique } from '@/utils/collections';
import { capitalise, listOf } from '@/utils/text';

import { chanceOfYes, patternsAt, repliesOf } from './odds';

const MAX_REASONS = 4;
/** Weaker clues than this are true of too many pains to be worth saying. */
const TELLING = 1.4;

const WORSE_WITH = 'it is worse with ';
const TRAVELS = /^it (travels|spreads$)/;

/** One line for all that makes it worse, and one for the most telling place that it reaches. */
function merged(reasons: string[]) {
  const isTrigger = (said: string) => said.startsWith(WORSE_WITH);
  const triggers = reasons
    .filter(isTrigger)
    .flatMap((said) => said.slice(WORSE_WITH.length).split(/, | and /));
  const joined = `it is worse ${listOf(unique(triggers).map((one) => `with ${one}`))}`;
  const travel = reasons.find((said) => TRAVELS.test(said));
  return unique(
    reasons
      .filter((said) => said === travel || !TRAVELS.test(said))
      .map((said) => (isTrigger(said) ? joined : said))
  );
}

/** What the person told us that speaks for the pattern, the strongest first. */
export function whyItFits(id: PatternId, pain: SignedPain, input: HealthInput) {
  const clues = MATCHERS[id].clues.map(({ when, odds }) => {
    const evidence = when.test(input, pain) ?? [];
    const lasted = evidence.some(({ duration }) => duration);
    return {
      odds,
      said:
        evidence.find(({ said }) => said)?.said ??
        (lasted ? `you have had it ${durationPhrase(pain)}` : undefined),
    };
  });
  const yeses = repliesOf(pain, input)
    .filter(({ yes }) => yes)
    .map(({ question }) => ({
      odds: chanceOfYes(question, id) / chanceOfYes(question),
      said: FOLLOW_UP_WORDS[question].said,
    }));
  const told = [...clues, ...yeses]
    .filter(({ odds }) => odds >= TELLING)
    .sort((a, b) => b.odds - a.odds)
    .flatMap(({ said }) => said ?? []);
  const common =
    patternsAt(pain)[0] === id ? ['this is a common cause of pain here'] : [];
  const reasons = merged([...told, ...common]).slice(0, MAX_REASONS);
  return (reasons.length > 0 ? reasons : ['this can cause pain here']).map(capitalise);
}
