import { PAIN_TYPE_WORDS } from '@/config/painWords';
import { durationPhrase } from '@/services/pain/duration';
import { placePhrase } from '@/services/pain/places';
import type { Clue } from '@/types/health';
import type { Evidence } from '@/types/healthRule';
import type { Pain } from '@/types/pain';
import { unique } from '@/utils/collections';
import { capitalise, listOf, uncapitalise } from '@/utils/text';

import { isPersonSign } from './signLists';

const painPhrase = (pain: Pain) =>
  `${pain.painType === 'dull' ? 'a ' : ''}${uncapitalise(
    PAIN_TYPE_WORDS[pain.painType].everyday
  )} ${placePhrase(pain)}`;

/** The pain that this evidence describes; none when it is about the person. */
export const describedPain = ({ pain, sign }: Evidence) =>
  sign && isPersonSign(sign) ? undefined : pain;

export function clueOf(evidence: Evidence): Clue {
  const pain = describedPain(evidence);
  const said =
    pain && evidence.duration ? `you have had it ${durationPhrase(pain)}` : evidence.said;
  return { ...(pain && { pain: painPhrase(pain) }), ...(said && { said }) };
}

const inPairs = <T>(items: T[]) =>
  items.flatMap((_, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []));

const saidOf = (clues: readonly Clue[], pain?: string) =>
  unique(clues.flatMap((clue) => (clue.pain === pain && clue.said) || []));

/** "It followed an injury, and it scores 8 out of 10." The pain comes before how long it has lasted. */
function aboutPain(clauses: string[]) {
  const aboutYou = (said: string) => Number(said.startsWith('you '));
  return inPairs([...clauses].sort((a, b) => aboutYou(a) - aboutYou(b))).map(
    (pair) =>
      `${capitalise(pair.join(', and ').replace(/(the area.*)the area/, '$1it'))}.`
  );
}

/**
 * What the person told us, in short sentences: pain by pain, then about themselves, then `whys`.
 * Pains of which the same was said are named together.
 */
export function reasonFrom(clues: readonly Clue[], whys: readonly string[]) {
  const alike = new Map<string, string[]>();
  for (const pain of unique(clues.flatMap((clue) => clue.pain ?? []))) {
    const details = aboutPain(saidOf(clues, pain)).join(' ');
    alike.set(details, [...(alike.get(details) ?? []), pain]);
  }
  const also = (index: number) => (index > 0 ? 'also ' : '');
  return [
    ...[...alike].flatMap(([details, pains], index) => [
      `You ${also(index)}marked ${listOf(pains)}.`,
      details,
    ]),
    ...inPairs(saidOf(clues)).map(
      (pair, index) => `You ${also(index % 2)}said that ${pair.join(', and that ')}.`
    ),
    ...whys,
  ]
    .filter(Boolean)
    .join(' ');
}
