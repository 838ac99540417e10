import {
  patternEntryStatement,
  readPatternEntries,
} from '@/platform/database/tables/patternEntries';
import type { PatternFacts } from '@/types/pattern';
import { stampOf } from '@/utils/dates';

import { newId } from '../newId';
import type { AppThunk } from '../types';
import { selectPains } from './health';
import { lifeChanged } from './health/state';

/** Keeps follow-up answers, or a clinician's word, for a pain on the map. */
export const savePatternFacts =
  (painId: string, changes: PatternFacts): AppThunk =>
  async (dispatch, getState, { db, now }) => {
    const pain = selectPains(getState()).find(({ id }) => id === painId);
    if (!pain) {
      return;
    }
    const { regionCode, followUps, told } = pain;
    const facts = { followUps, told, ...changes };
    await db.write([
      patternEntryStatement({
        id: newId(),
        painId,
        regionCode,
        at: stampOf(now()),
        facts,
      }),
    ]);
    dispatch(lifeChanged({ patternEntries: await readPatternEntries(db) }));
  };
