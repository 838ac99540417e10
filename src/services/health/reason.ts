import { PAIN_TYPE_WORDS } from '@/config/painWords';
import { durationPhrase } from '@/services/pain/duration';
import { placePhrase } from '@/services/pain/places';
import type { Clue } from '@/types/health';
import type { Evidence } from '@/types/healthRule';
import type { Pain } from '@/types/pain';
import { unique } from '@/utils/collections';
import { listOf, uncapitalise } from '@/utils/text';

import { isPersonSign } from './signLists';

const CLAUSES_IN_SENTENCE = 3;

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

/** "that a, that b and that c", in runs short enough to read. */
function clauseRuns(clues: readonly Clue[]) {
  const clauses = unique(clues.flatMap(({ said }) => said ?? []));
  const runs = [];
  while (clauses.length > 0) {
    const run = listOf(
      clauses.splice(0, CLAUSES_IN_SENTENCE).map((said) => `that ${said}`)
    );
    runs.push(run.replace(/(the area.*?)the area/, '$1it'));
  }
  return runs;
}

/** What the person told us, pain by pain and then about themselves, followed by `whys`. */
export function reasonFrom(clues: readonly Clue[], whys: readonly string[]) {
  const about = (pain?: string) => clauseRuns(clues.filter((clue) => clue.pain === pain));
  const told = [
    ...unique(clues.flatMap(({ pain }) => pain ?? [])).flatMap((pain) => {
      const [first, ...rest] = about(pain);
      return [
        first ? `marked ${pain}, and said ${first}` : `marked ${pain}`,
        ...rest.map((run) => `said ${run}`),
      ];
    }),
    ...about(undefined).map((run) => `said ${run}`),
  ];
  return [
    ...told.map((part, index) => `You ${index % 2 === 1 ? 'also ' : ''}${part}.`),
    ...whys,
  ].join(' ');
}
