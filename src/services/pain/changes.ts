// Turns what the person does into facts. No fact says more than they did.
import {
  painDescriptionSchema,
  type FactChange,
  type PainFact,
  type TrackedPain,
} from '@/types/painFact';
import type { Pain } from '@/types/pain';
import type { Life } from '@/types/person';
import type { Place } from '@/types/region';
import { lastOf } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';
import { PlainError } from '@/utils/errors';

import { onsetOf } from './duration';
import { SITTING_MS, mapAt, mappedPains, newestWith, trackPains } from './facts';
import { overlaps } from './places';

type Diary = Pick<Life, 'facts' | 'now'>;
type Said = Pick<PainFact, 'painId'> & Partial<PainFact>;

const isSameSitting = (start: PainFact, { now }: Diary) =>
  compareStamps(now, start.at) >= 0 && compareStamps(now, start.at) < SITTING_MS;

/** They join the entry of this sitting, unless it tells of one of their pains already. */
function newFacts(diary: Diary, formId: string, said: Said[]): PainFact[] {
  const newest = lastOf(diary.facts);
  const entry = diary.facts.filter(({ entryId }) => entryId === newest?.entryId);
  const isRepeat = entry.some((fact) =>
    said.some(({ painId }) => painId === fact.painId)
  );
  const [start] = entry;
  return said.map((part, index) => ({
    id: `${formId}.${diary.facts.length + index}`,
    entryId: start && isSameSitting(start, diary) && !isRepeat ? start.entryId : formId,
    at: diary.now,
    score: null,
    description: null,
    note: null,
    ended: false,
    ...part,
  }));
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The parts of a sheet that differ from the saved pain. */
function editedParts(before: TrackedPain, pain: Pain, now: Life['now']) {
  const description = descriptionOf(pain, now);
  return {
    ...(pain.intensity !== before.intensity && { score: pain.intensity }),
    ...(!isSame(description, painDescriptionSchema.parse(before)) && { description }),
    ...((pain.note ?? '') !== (before.note ?? '') && { note: pain.note ?? '' }),
  };
}

export const descriptionOf = (pain: Pain, now: Life['now']) =>
  painDescriptionSchema.parse({ ...pain, onset: onsetOf(pain, now) });

/** A pain can spread out from the midline, or draw back to it, and stay the same pain. */
export const isSameSpot = (a: Place, b: Place) =>
  overlaps(a, b) ||
  (a.regionCode === b.regionCode && [a.side, b.side].includes('centre'));

/** A pain that is marked where one has ended is that pain, come back. */
export const painIdAt = ({ facts, now }: Diary, place: Place, otherwise: string) =>
  trackPains(facts, now).find((pain) => pain.ended && isSameSpot(pain, place))?.id ??
  otherwise;

export interface Described {
  formId: string;
  painId: string;
  pain: Pain;
  /** What was saved before was a mistake, and is put right under its own date. */
  isCorrection?: boolean;
  /** The other pains leave the map. */
  alone?: boolean;
}

function correctedFacts(own: PainFact[], parts: ReturnType<typeof editedParts>) {
  const corrected = new Map<string, PainFact>();
  for (const key of ['score', 'description', 'note'] as const) {
    const fact = newestWith(own, key) ?? lastOf(own);
    if (fact && key in parts) {
      corrected.set(fact.id, { ...(corrected.get(fact.id) ?? fact), [key]: parts[key] });
    }
  }
  return [...corrected.values()];
}

/** A finished sheet. It ends any other pain whose place it takes. */
export function describePain(diary: Diary, sheet: Described): FactChange {
  const { formId, painId, pain, isCorrection, alone } = sheet;
  const pains = mappedPains(trackPains(diary.facts, diary.now));
  const before = pains.find(({ id }) => id === painId);
  const displaced = pains
    .filter((other) => other !== before && (alone || overlaps(other, pain)))
    .map(({ id }) => ({ painId: id, ended: true }));
  const parts = before
    ? editedParts(before, pain, diary.now)
    : {
        score: pain.intensity,
        description: descriptionOf(pain, diary.now),
        ...(pain.note && { note: pain.note }),
      };
  const own = diary.facts.filter((fact) => fact.painId === painId);
  const corrected = before && isCorrection ? correctedFacts(own, parts) : [];
  const isNews = corrected.length === 0 && Object.keys(parts).length > 0;
  const said = [...displaced, ...(isNews ? [{ painId, ...parts }] : [])];
  return { put: [...corrected, ...newFacts(diary, formId, said)], drop: [] };
}

export interface Scored extends Pick<Pain, 'travelsTo' | 'note'> {
  painId: string;
  score?: number;
  ended?: boolean;
}

/** Scores for pains on the map, given `now` or for an earlier time `at`. */
export function scorePains(
  diary: Diary,
  formId: string,
  scores: readonly Scored[],
  at = diary.now
): FactChange {
  if (compareStamps(at, diary.now) > 0) {
    throw new PlainError('That time has not come yet. Choose an earlier one.');
  }
  const then = mapAt(diary.facts, at);
  const known = [...then, ...trackPains(diary.facts, diary.now)];
  const said = scores.map(({ painId, score = null, ended = false, travelsTo, note }) => {
    const before = known.find(({ id }) => id === painId);
    const hasMoved = travelsTo && !isSame(travelsTo, before?.travelsTo ?? []);
    const isUndescribed = !ended && !then.some(({ id }) => id === painId);
    const description =
      hasMoved || isUndescribed
        ? painDescriptionSchema.parse({ ...before, ...(travelsTo && { travelsTo }) })
        : null;
    return { painId, score, ended, description, note: note || null };
  });
  return { put: newFacts({ ...diary, now: at }, formId, said), drop: [] };
}

/** A pain that was marked at this sitting, and no more, was a slip. Any other ends. */
export function removePain(diary: Diary, formId: string, painId: string): FactChange {
  const own = diary.facts.filter((fact) => fact.painId === painId);
  const spell = own.slice(own.map(({ ended }) => ended).lastIndexOf(true) + 1);
  return spell.length === 1 && spell.every((fact) => isSameSitting(fact, diary))
    ? { put: [], drop: spell }
    : scorePains(diary, formId, [{ painId, ended: true }]);
}

/** The pain's first fact always describes it. A pain with no score left goes altogether. */
export function deleteFact(own: readonly PainFact[], fact: PainFact): FactChange {
  const rest = own.filter(({ id }) => id !== fact.id);
  const first = rest.find(({ score }) => score !== null);
  if (!first) {
    return { put: [], drop: [...own] };
  }
  const upToFirst = rest.slice(0, rest.indexOf(first) + 1);
  const isOrphan = fact.description && !newestWith(upToFirst, 'description');
  return {
    put: isOrphan ? [{ ...first, description: fact.description }] : [],
    drop: [fact],
  };
}
