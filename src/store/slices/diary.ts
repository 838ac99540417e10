import {
  putDiaryDay,
  readDiaryDays,
  readPainDays,
  readSessionScores,
} from '@/platform/database/tables/diary';
import { readFactsAround } from '@/platform/database/tables/painFacts';
import { blankDay } from '@/services/diary/tags';
import { entriesIn } from '@/services/pain/history';
import { diaryDaySchema, type DiaryDay } from '@/types/diary';
import { checked } from '@/utils/checked';
import { addDays } from '@/utils/dates';

import { api, storedQuery } from '../api';
import type { AppThunk } from '../types';

/** How far back findings, and the tags on offer, look. */
export const recentFrom = (today: string) => addDays(today, -90);

export const { useRecentDaysQuery, useDiaryDayQuery, usePainDaysQuery, useMonthQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      recentDays: storedQuery(build, ({ db }, today: string) =>
        readDiaryDays(db, recentFrom(today), today)
      ),
      painDays: storedQuery(build, ({ db }, today: string) =>
        readPainDays(db, recentFrom(today), today)
      ),
      diaryDay: storedQuery(
        build,
        async ({ db }, day: string) =>
          (await readDiaryDays(db, day, day))[0] ?? blankDay(day)
      ),
      /** All that was said of a month, such as "2027-01". */
      month: storedQuery(build, async ({ db }, month: string) => {
        const [first, last] = [`${month}-01`, `${month}-31`];
        // A day may have been lived in any time zone.
        const from = Date.parse(addDays(first, -1));
        const facts = await readFactsAround(db, from, Date.parse(addDays(first, 32)));
        return {
          entries: entriesIn(facts, from).reverse(),
          days: await readDiaryDays(db, first, last),
          sessions: await readSessionScores(db, first, last),
        };
      }),
    }),
  });

export const changeDay =
  (day: string, change: (before: DiaryDay) => Partial<DiaryDay>): AppThunk =>
  async (_, __, { db }) => {
    const [before = blankDay(day)] = await readDiaryDays(db, day, day);
    const after = checked(diaryDaySchema, { ...before, ...change(before) });
    if (JSON.stringify(after) !== JSON.stringify(before)) {
      await db.write([putDiaryDay(after)]);
    }
  };
