import { TRIGGERS } from '@/config/triggers';
import { placeKey, placePhrase } from '@/services/pain/places';
import type { Catalogue } from '@/types/catalogue';
import type { CauseRule, MuscleChain } from '@/types/chain';
import type { CauseAnswers, PainTally, PreventionPlan } from '@/types/prevention';
import { keysOf, sum, unique } from '@/utils/collections';
import { listOf, uncapitalise } from '@/utils/text';

import { cluesIn } from './answers';

const MOST_CHAINS = 3;
const MOST_CAUSES = 5;
const PLACES_NAMED = 3;
/** What a rule gives to its first, second and third chain. */
const SHARES = [1, 0.6, 0.4];
/** A clue counts for this much of the pain that it could help to explain. */
const CLUE_WEIGHT = 0.25;

/** Repeats count less and less, so one place mapped daily does not drown the rest. */
const weightOf = ({ times, averageIntensity }: PainTally) =>
  (1 + averageIntensity) * (1 + Math.log2(times));

const shareOf = ({ id }: MuscleChain, chainIds: readonly string[] = []) =>
  SHARES[chainIds.indexOf(id)] ?? 0;

function placesInWords(pains: readonly PainTally[]) {
  const named = pains.slice(0, PLACES_NAMED).map(placePhrase);
  return listOf(pains.length > PLACES_NAMED ? [...named, 'other places'] : named);
}

function weighCause(
  rule: CauseRule,
  clues: Map<string, string>,
  allPains: readonly PainTally[]
) {
  const pains = allPains.filter(
    (pain) => rule.regions?.includes(pain.regionCode) ?? true
  );
  const said = (rule.answers ?? []).flatMap((clue) => clues.get(clue) ?? []);
  const triggers = keysOf(TRIGGERS).filter(
    (id) =>
      rule.triggers?.includes(id) && pains.some((pain) => pain.triggers.includes(id))
  );
  const worse = triggers.map((id) => uncapitalise(TRIGGERS[id]));
  const reasons = [
    ...(said.length > 0 ? [`You said that ${listOf(said)}.`] : []),
    ...(worse.length > 0 ? [`Your pain was worse with ${listOf(worse)}.`] : []),
  ];
  return {
    rule,
    reason: reasons.join(' '),
    score: reasons.length * CLUE_WEIGHT * sum(pains.map(weightOf)),
  };
}

const strongest = <T extends { score: number }>(items: T[], most: number) =>
  items
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, most);

/** Possible causes and the chains to train, each with its reason. The answers may be empty. */
export function planPrevention(
  answers: CauseAnswers,
  tallies: readonly PainTally[],
  { chains, chainRules }: Pick<Catalogue, 'chains' | 'chainRules'>
): PreventionPlan {
  const pains = [...tallies].sort(
    (a, b) => weightOf(b) - weightOf(a) || (placeKey(a) < placeKey(b) ? -1 : 1)
  );
  const clues = cluesIn(answers);
  const causes = strongest(
    chainRules.flatMap((rule) =>
      rule.kind === 'cause' ? weighCause(rule, clues, pains) : []
    ),
    MOST_CAUSES
  );
  const chainsAt = ({ regionCode }: PainTally) =>
    chainRules.find((rule) => rule.kind === 'place' && rule.regions.includes(regionCode))
      ?.chainIds;

  const scored = chains.map((chain) => {
    const near = pains.filter((pain) => shareOf(chain, chainsAt(pain)) > 0);
    const helped = causes.filter(({ rule }) => shareOf(chain, rule.chainIds) > 0);
    return {
      chain,
      score: sum([
        ...near.map((pain) => weightOf(pain) * shareOf(chain, chainsAt(pain))),
        ...helped.map(({ rule, score }) => score * shareOf(chain, rule.chainIds)),
      ]),
      reasons: [
        ...(near.length > 0
          ? [`It helps to support ${placesInWords(near)}, where you have had pain.`]
          : []),
        ...helped.map(({ reason }) => reason),
      ],
    };
  });

  return {
    chains: strongest(scored, MOST_CHAINS).map(({ chain, reasons }) => ({
      chain,
      reasons: unique(reasons),
    })),
    causes: causes.map(({ rule: { id, title, advice }, reason }) => ({
      id,
      title,
      reason,
      advice,
    })),
  };
}
