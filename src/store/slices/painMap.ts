import { isAmendable } from '@/services/pain/entry';
import { painsAsOf } from '@/services/pain/duration';
import { samePlace } from '@/services/pain/places';
import type { Pain } from '@/types/pain';
import type { Place } from '@/types/region';

import type { AppThunk, RootState } from '../types';
import { draftChanged } from './drafts';
import { deletePainEntry, savePainEntry, selectLatestEntry } from './pain';

const WIPED = 'map-wiped-entry';
const CHECK_IN_OWED = 'map-check-in-owed';

/** The map shows the newest entry, until the person removes its last chip. */
export function selectMapEntry(state: RootState) {
  const latest = selectLatestEntry(state);
  return latest && latest.id !== state.drafts[WIPED] ? latest : null;
}

export const saveNewEntry =
  (pains: Pain[]): AppThunk =>
  async (dispatch, getState) => {
    const isLater = selectLatestEntry(getState()) !== null;
    await dispatch(savePainEntry(pains));
    dispatch(draftChanged({ name: CHECK_IN_OWED, value: isLater }));
  };

/** Saves the map as it now stands. */
export const saveMap =
  (pains: Pain[]): AppThunk =>
  async (dispatch, getState, { now }) => {
    const entry = selectMapEntry(getState());
    await (entry && isAmendable(entry, now())
      ? dispatch(savePainEntry(pains, entry))
      : dispatch(saveNewEntry(pains)));
  };

/** True once for each entry after the first, which comes with a safety check-in. */
export const takeCheckIn = (): AppThunk<boolean> => async (dispatch, getState) => {
  const owed = getState().drafts[CHECK_IN_OWED] === true;
  dispatch(draftChanged({ name: CHECK_IN_OWED, value: false }));
  return owed;
};

/** Removes a chip, and gives the thunk that brings it back. Older entries stay in the history. */
export const removeFromMap =
  (place: Place): AppThunk<AppThunk<unknown>> =>
  async (dispatch, getState, { now }) => {
    const entry = selectMapEntry(getState());
    if (!entry) {
      throw new Error('The map is empty');
    }
    const amendable = isAmendable(entry, now());
    const rest = painsAsOf(entry, now()).filter((pain) => !samePlace(pain, place));
    if (rest.length > 0) {
      await dispatch(saveMap(rest));
    } else if (amendable) {
      await dispatch(deletePainEntry(entry.id));
    }
    const latestId = selectLatestEntry(getState())?.id;
    if (rest.length === 0) {
      dispatch(draftChanged({ name: WIPED, value: latestId }));
    }

    return async () => {
      if (amendable) {
        await dispatch(savePainEntry(entry.entries, entry));
      } else if (latestId && latestId !== entry.id) {
        await dispatch(deletePainEntry(latestId));
      }
      dispatch(draftChanged({ name: WIPED, value: undefined }));
    };
  };
