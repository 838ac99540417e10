import { URGENCY_WORDS } from '@/config/health/urgency';
import { MESSAGES } from '@/constants/messages';
import {
  factStatements,
  readEntries,
  readRecentFacts,
} from '@/platform/database/tables/painFacts';
import { findingsOfFlags } from '@/services/health/record/flagFindings';
import { advanceLife } from '@/services/health/record/life';
import { highestUrgency } from '@/services/health/urgency';
import { applyChange } from '@/services/pain/facts';
import { phaseAfter } from '@/services/pain/phase';
import type { HealthRecord } from '@/types/healthRecord';
import type { FactChange } from '@/types/painFact';
import type { Life, LifeChange } from '@/types/person';
import { compareStamps, stampOf } from '@/utils/dates';
import { PlainError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';

import type { AppThunk } from '../../types';
import { changeUser, selectUser } from '../account';
import { selectLife } from './selectors';
import { lifeChanged } from './state';

const inTurn = createQueue();

/** A full disk must not keep an urgent message from the person. */
function unsavedWarning({ flags }: HealthRecord) {
  const { action } = URGENCY_WORDS[highestUrgency(findingsOfFlags(flags))];
  return new PlainError(`${action}, and do not exercise. ${MESSAGES.saveFailed}`);
}

/** One transaction, with the phase that the changed entries lead to. */
const saveFacts =
  (change: FactChange): AppThunk =>
  async (dispatch, getState, { db, now }) => {
    const touched = [...change.put, ...change.drop];
    const [since] = touched.map(({ at }) => at).sort(compareStamps);
    if (!since) {
      return;
    }
    const entryIds = touched.map(({ entryId }) => entryId);
    const { phase, reliefEntryId } = selectUser(getState());
    const entries =
      (phase === 'prevention' || entryIds.some((id) => id === reliefEntryId)) &&
      applyChange(await readEntries(db, since, entryIds), change);
    await dispatch(
      changeUser(
        (user) => (entries ? phaseAfter(user, entries) : user),
        factStatements(change)
      )
    );
    // A deletion can uncover an older fact, which was not loaded.
    const facts =
      change.drop.length > 0
        ? await readRecentFacts(db, now())
        : applyChange(selectLife(getState()).facts, change);
    dispatch(lifeChanged({ facts }));
  };

/**
 * Every change goes through here: one at a time, each on the last one's result, and shown only
 * once it is on disk. The record goes first, so a kill cannot lose a flag. Resolves true when
 * it raised one.
 */
export const changeLife =
  (apply: (life: Life) => LifeChange | Promise<LifeChange>): AppThunk<boolean> =>
  (dispatch, getState, { secrets, now: clock }) =>
    inTurn(async () => {
      const now = stampOf(clock());
      const before = { ...selectLife(getState()), now };
      const change = await apply(before);
      const { record } = advanceLife(before, change);
      const raised = record.flags.some(({ id }) =>
        before.record.flags.every((flag) => flag.id !== id)
      );
      const text = JSON.stringify(record);
      const isChanged = text !== JSON.stringify(before.record);
      if (isChanged) {
        await secrets.set('health', text).catch((error: unknown) => {
          // What the new day has brought still stops exercise.
          dispatch(lifeChanged({ now }));
          throw raised ? unsavedWarning(record) : error;
        });
      }
      dispatch(lifeChanged({ now, ...(isChanged && { record }) }));
      if (change.facts) {
        await dispatch(saveFacts(change.facts));
      }
      return raised;
    });
