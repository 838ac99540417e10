// The person's own changes, such as those that their physiotherapist asks for.
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { MIN_EXERCISES, type Programme } from '@/types/programme';
import { unique } from '@/utils/collections';

import { unservedPains } from './choose';
import { optionsFor } from './guide';
import type { Needs } from './needs';
import { inSessionOrder } from './order';
import { bestAdditions } from './review';

const without = ({ exercises }: Programme, { movementId }: Exercise) =>
  exercises.filter((exercise) => exercise.movementId !== movementId);

/** What could take an exercise's place: its other variations, then the best other movements. */
export function alternativesTo(
  exercise: Exercise,
  programme: Programme,
  catalogue: Catalogue,
  needs: Needs
) {
  // What was left out can be brought back here.
  const open = { ...needs, leftOut: [] };
  const options = optionsFor(catalogue, open);
  const others = bestAdditions(programme.exercises, catalogue, open, 1);
  return unique([
    ...options.formsOf(exercise.movementId),
    ...others,
    ...others.flatMap(({ movementId }) => options.formsOf(movementId)),
  ]).filter(({ videoId }) => videoId !== exercise.videoId);
}

export const withSwap = (
  programme: Programme,
  from: Exercise,
  to: Exercise
): Programme => ({
  ...programme,
  exercises: inSessionOrder([...without(programme, from), to]),
  leftOut: unique([...programme.leftOut, from.movementId]).filter(
    (id) => id !== to.movementId
  ),
});

/** Another comes in only if the programme would be too short, or would pass over a pain. */
export function withLeftOut(
  programme: Programme,
  exercise: Exercise,
  catalogue: Catalogue,
  needs: Needs
): Programme {
  const exercises = without(programme, exercise);
  const unserved = unservedPains(exercises, needs.pains);
  const pains = unserved.length > 0 ? unserved : needs.pains;
  const standIn = bestAdditions(programme.exercises, catalogue, needs, 1).find(
    (other) => unservedPains([other], pains).length < pains.length
  );
  return standIn && (exercises.length < MIN_EXERCISES || unserved.length > 0)
    ? withSwap(programme, exercise, standIn)
    : { ...programme, exercises, leftOut: [...programme.leftOut, exercise.movementId] };
}

const wordsIn = (text: string) =>
  text
    .toLowerCase()
    .split(/[\s,-]+/)
    .filter(Boolean);

/** Those with every typed word, or its start, in their title or in the movement's usual name. */
export function searchExercises(exercises: readonly Exercise[], query: string) {
  const typed = wordsIn(query).map((word) => word.replace(/(..)s$/, '$1'));
  return exercises.filter(({ title, movementId, kind }) => {
    const words = wordsIn(`${title} ${movementId} ${kind}`);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  });
}
