import { PAIN_TYPE_WORDS } from '@/config/painWords';
import { durationPhrase } from '@/services/pain/duration';
import { placePhrase } from '@/services/pain/places';
import type { Clue } from '@/types/finding';
import type { Evidence } from '@/types/healthRule';
import type { Pain } from '@/types/pain';
import { groupBy, unique } from '@/utils/collections';
import { capitalise, listOf, uncapitalise } from '@/utils/text';

import { isPersonSign } from './signLists';

const painPhrase = (pain: Pain) =>
  `${pain.painType === 'dull' ? 'a ' : ''}${uncapitalise(
    PAIN_TYPE_WORDS[pain.painType].everyday
  )} ${placePhrase(pain)}`;

/** "a dull ache in your lower back", for "a dull ache in the left side of your lower back". */
const briefly = (pain: string) =>
  pain.replace(/(the \w+ side|both sides|the middle|the centre|the whole) of /, '');

const placeIn = (pain: string) => briefly(pain).replace(/^.*? (in|from|over) /, '');

const lastingFor = (pain: Pain) =>
  durationPhrase(pain)
    .replace(/^since/, 'it began')
    .replace(/^for/, 'it has lasted');

/** The pain that this evidence describes; none when it is about the person. */
export const describedPain = ({ pain, sign }: Evidence) =>
  sign && isPersonSign(sign) ? undefined : pain;

const wordings = new WeakMap<Pain, { phrase: string; lasting: string }>();

/** Dozens of rules can speak of one pain, which is worded once for them all. */
function wordsFor(pain: Pain) {
  const words = wordings.get(pain) ?? {
    phrase: painPhrase(pain),
    lasting: lastingFor(pain),
  };
  wordings.set(pain, words);
  return words;
}

export const cluesOf = (evidence: readonly Evidence[]) =>
  evidence.map((item): Clue => {
    const pain = describedPain(item);
    const words = pain && wordsFor(pain);
    return {
      pain: words?.phrase,
      said: words && item.duration ? words.lasting : item.said,
    };
  });

const distinct = (texts: (string | undefined)[]) =>
  unique(texts).filter((text) => text !== undefined);
const painsOf = (clues: readonly Clue[]) => distinct(clues.map(({ pain }) => pain));
const saidOf = (clues: readonly Clue[]) => distinct(clues.map(({ said }) => said));

/** Age and duration only narrow a rule down, so they are the first to be left out. */
const isBackground = (said: string) =>
  /^(it (has lasted|began today)|you are \d)/.test(said);

function sentence(pain: string | undefined, said: string[]) {
  const clauses = said.join(', and ').replace(/(the area.*)the area/, '$1it');
  if (!pain) {
    return `You said that ${clauses}.`;
  }
  return clauses.startsWith('it ')
    ? `The ${briefly(pain).replace(/^a /, '')} ${clauses.slice('it '.length)}.`
    : `You described ${briefly(pain)}.${clauses && ` ${capitalise(clauses)}.`}`;
}

/** Why a rule fired, in the person's own answers and in several lengths: the most telling first. */
export function briefReasons(clues: readonly Clue[]) {
  const [pain] = painsOf(clues);
  const all = saidOf(clues.filter((clue) => !clue.pain || clue.pain === pain));
  const telling = all.filter((one) => !isBackground(one));
  const said = telling.length > 0 ? telling : all.slice(0, 1);
  const aboutPerson = saidOf(clues.filter((clue) => !clue.pain));
  const ways = [said.slice(0, 2), said.slice(0, 1)].flatMap((some) => [
    sentence(pain, some),
    ...(some.length > 0 && some.every((one) => aboutPerson.includes(one))
      ? [sentence(undefined, some)]
      : []),
  ]);
  return unique([...ways, ...(pain ? [sentence(pain, [])] : [])]);
}

/** All that the person told us, each thing once, with its pains unless it is true of them all. */
export function everythingTold(clues: readonly Clue[]) {
  const pains = painsOf(clues);
  const lines = groupBy(
    clues.filter(({ said }) => said),
    ({ said }) => said
  )
    .sort(([a], [b]) => Number(!a.pain) - Number(!b.pain))
    .map((alike) => {
      const about = painsOf(alike);
      const which =
        about.length > 0 && about.length < pains.length
          ? ` (${listOf(about.map(placeIn))})`
          : '';
      return capitalise(`${alike[0].said}${which}.`);
    });
  return pains.length > 0 ? [`You described ${listOf(pains)}.`, ...lines] : lines;
}
