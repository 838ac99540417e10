import type { TrendLine } from '@/types/trend';
import { lastOf, sum } from '@/utils/collections';
import { dateWords } from '@/utils/dates';
import { countOf } from '@/utils/text';

import { reachChange } from '../diary/reach';
import { placeLabel } from '../pain/places';
import { courseOf, jumpIn, type Direction } from './course';

function headlineOf({ points, pain }: TrendLine): [Direction, string] {
  if (pain?.goneOn) {
    return ['Better', `Gone since ${dateWords(pain.goneOn)}`];
  }
  const scores = points.map(({ score }) => score);
  const newest = Math.round(lastOf(scores) ?? 0);
  const course = courseOf(scores);
  if (!course) {
    return ['Steady', `${newest} of 10`];
  }
  // No line says "better" on the day of a flare.
  const jump = jumpIn(scores);
  if (jump && jump.after > jump.before && course.direction !== 'Worse') {
    return ['Worse', `Flared: ${jump.before} to ${jump.after}`];
  }
  const { direction, before, after, usual, swings } = course;
  return direction === 'Steady'
    ? [direction, `${swings ? 'Up and down' : 'Steady'}: about ${usual}`]
    : [direction, `${direction}: ${before} to ${after}`];
}

/** A line in words, for the screen and for the report. */
export function summarise(line: TrendLine) {
  const { points, pain } = line;
  const [direction, headline] = headlineOf(line);
  const basis = pain
    ? `Scored on ${countOf(sum(points.map(({ days }) => days)), 'day')}.`
    : `From ${countOf(sum(points.map(({ count }) => count)), 'session')}.`;
  const gap =
    pain?.wentOn &&
    !pain.goneOn &&
    `It went on ${dateWords(pain.wentOn)}, and came back.`;
  return {
    title: pain ? placeLabel(pain.now) : 'After exercise',
    direction,
    headline,
    detail: [gap, pain && reachChange(pain.during), basis].filter(Boolean).join(' '),
  };
}
