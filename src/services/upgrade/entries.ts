import type { PainFact, TrackedPain } from '@/types/painFact';
import { lastOf } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';

import { descriptionOf, isSameSpot } from '../pain/changes';
import { samePlace } from '../pain/places';
import type { Entry1 } from './format1';

type Known = Pick<TrackedPain, 'id' | 'note' | 'ended'> & {
  description: ReturnType<typeof descriptionOf>;
};

/**
 * Release 1.0 kept whole maps. A pain at the same spot in a later map is the same pain, and one
 * that a map leaves out has ended. So have those of the newest map, if it was `wiped`.
 */
export function factsFromEntries(entries: Entry1[], wiped?: string): PainFact[] {
  const facts: PainFact[] = [];
  const known = new Map<string, Known>();

  function add(entry: Entry1, said: Pick<PainFact, 'painId'> & Partial<PainFact>) {
    const blank = { score: null, description: null, note: null, ended: false };
    const id = `${entry.id}.${facts.length}`;
    facts.push({ id, entryId: entry.id, at: entry.createdAt, ...blank, ...said });
  }

  function endAllBut(entry: Entry1, kept: string[]) {
    for (const pain of known.values()) {
      if (!pain.ended && !kept.includes(pain.id)) {
        pain.ended = true;
        add(entry, { painId: pain.id, ended: true });
      }
    }
  }

  for (const entry of inOrder(entries)) {
    const ids: string[] = [];
    for (const pain of entry.entries) {
      const free = [...known.values()].filter(({ id }) => !ids.includes(id));
      const before =
        free.find(({ description }) => samePlace(description, pain)) ??
        free.find(
          ({ description }) =>
            isSameSpot(description, pain) &&
            !entry.entries.some((other) => samePlace(other, description))
        );
      const id = before?.id ?? `pain-${known.size + 1}`;
      const description = descriptionOf(pain, entry.createdAt);
      const lasts = before?.ended === false;
      const isAlike = JSON.stringify(description) === JSON.stringify(before?.description);
      add(entry, {
        painId: id,
        score: pain.intensity,
        description: lasts && isAlike ? null : description,
        note: lasts && pain.note === before.note ? null : pain.note || null,
      });
      known.set(id, { id, description, note: pain.note, ended: false });
      ids.push(id);
    }
    endAllBut(entry, ids);
    if (entry.id === wiped && entry.id === lastOf(entries)?.id) {
      endAllBut({ ...entry, id: `${entry.id}.wiped` }, []);
    }
  }
  return facts;
}

/** The maps stay in the order in which they were made, even where the clock was wrong. */
function inOrder(entries: Entry1[]) {
  const ordered = [...entries];
  for (let index = ordered.length - 2; index >= 0; index--) {
    const [entry, next] = [ordered[index], ordered[index + 1]];
    if (entry && next && compareStamps(entry.createdAt, next.createdAt) > 0) {
      ordered[index] = { ...entry, createdAt: next.createdAt };
    }
  }
  return ordered;
}
