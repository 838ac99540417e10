// What the generation, session and feedback thunks share.
import type { Database, Statement } from '@/platform/database/types';
import { HURTS_TO_RETIRE } from '@/services/programme/intensity';
import { severeRegionsOf, type Needs } from '@/services/programme/needs';
import type { Programme } from '@/types/programme';
import { PlainError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';

import type { AppThunk, RootState } from '../types';
import { selectBlocked, selectExcludedTags } from './health';
import { selectLatestEntry } from './pain';
import { programmeSaved, type ProgrammeState } from './programme';

const queues = new WeakMap<Database, ReturnType<typeof createQueue>>();

/** Each change reads the state that the one before left, so a double tap counts once. */
export const inTurn =
  <T>(thunk: AppThunk<T>): AppThunk<T> =>
  (dispatch, _, { db }) => {
    const queue = queues.get(db) ?? createQueue();
    queues.set(db, queue);
    return queue(() => dispatch(thunk));
  };

/** One transaction. The screen sees the change only once it is on disk. */
export const save =
  (statements: Statement[], change: Partial<ProgrammeState>): AppThunk =>
  async (dispatch, _, { db }) => {
    await db.write(statements);
    dispatch(programmeSaved(change));
  };

export function refuseIfBlocked(state: RootState) {
  if (selectBlocked(state)) {
    throw new PlainError('Exercise is paused until you have had medical advice.');
  }
}

export const needsOf = (
  state: RootState,
  { pains, intensityLevel }: Pick<Programme, 'pains' | 'intensityLevel'>,
  hurts = state.programme.hurts
): Needs => ({
  pains,
  level: intensityLevel,
  severeRegions: severeRegionsOf(pains, selectLatestEntry(state)?.entries),
  excludedTags: selectExcludedTags(state),
  retiredMovements: Object.entries(hurts)
    .filter(([, times]) => times >= HURTS_TO_RETIRE)
    .map(([movementId]) => movementId),
});
