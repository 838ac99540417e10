import { useCallback, useState } from 'react';
import { z } from 'zod';

import { useAppDispatch } from '@/hooks/store';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { tagsToOffer, withTypedTag } from '@/services/diary/tags';
import type { Scored } from '@/services/pain/changes';
import { changeDay, useDiaryDayQuery, useRecentDaysQuery } from '@/store/slices/diary';
import { saveScores } from '@/store/slices/pain';
import type { DayForm } from '@/types/diary';
import type { Stamp } from '@/types/time';
import { unique } from '@/utils/collections';
import { dayOf } from '@/utils/dates';

const noteSchema = z.string();

/** What is entered on the quick score. Only the note outlasts it: an old score would mislead. */
export function useQuickScore(at: Stamp | undefined, isBadDay: boolean) {
  const dispatch = useAppDispatch();
  const today = useToday().date;
  const day = at ? dayOf(at) : today;
  const offered = tagsToOffer(useRecentDaysQuery(today).data ?? []);
  const stored = useDiaryDayQuery(day).currentData?.tags ?? [];
  const [scores, setScores] = useState<Scored[]>([]);
  const [note = '', setNote] = useDraft('dayNote', noteSchema);
  const [typedTag, setTypedTag] = useState('');
  // Kept as changes, so that they hold when another day is chosen.
  const [ticks, setTicks] = useState({ on: [] as string[], off: [] as string[] });
  const ticked = (before: string[]) =>
    unique([...before.filter((tag) => !ticks.off.includes(tag)), ...ticks.on]);

  function changeAbout(part: Partial<DayForm>) {
    const { tags } = part;
    if (tags) {
      setTicks({
        on: tags.filter((tag) => !stored.includes(tag)),
        off: stored.filter((tag) => !tags.includes(tag)),
      });
    }
    setTypedTag(part.typedTag ?? typedTag);
    if (part.note !== undefined) {
      setNote(part.note || undefined);
    }
  }

  /** Resolves true when a flag was raised. After a failure, it saves only what is left. */
  async function save() {
    await dispatch(
      changeDay(day, (before) => ({
        tags: withTypedTag(ticked(before.tags), typedTag, offered),
        note: [before.note, note.trim()].filter(Boolean).join('\n'),
        bad: before.bad || (isBadDay && scores.length > 0),
      }))
    );
    if (note) {
      setNote(undefined);
    }
    return scores.length > 0 && (await dispatch(saveScores(scores, at))).raised;
  }

  return {
    scores,
    score: useCallback(
      (said: Scored) =>
        setScores((all) => [...all.filter(({ painId }) => painId !== said.painId), said]),
      []
    ),
    about: {
      value: { tags: ticked(stored), typedTag, note },
      offered,
      onChange: changeAbout,
    },
    isEmpty: [scores, ticks.on, ticks.off, note.trim(), typedTag.trim()].every(
      ({ length }) => length === 0
    ),
    save,
  };
}
