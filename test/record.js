// Lays down pains with the app's own thunks.
import { readFactsAround } from '../src/platform/database/tables/painFacts';
import { entriesIn } from '../src/services/pain/history';
import { overlaps } from '../src/services/pain/places';
import { newId } from '../src/store/newId';
import { selectLife, selectPains } from '../src/store/slices/health';
import { deleteFacts, removePain, savePain } from '../src/store/slices/pain';

/** A finished sheet. At a place that is marked, it is an edit. */
export const markPain =
  (pain, signs = [], more = {}) =>
  (dispatch, getState) => {
    const editing = selectPains(getState()).find((other) => overlaps(other, pain));
    const lists = { signs, newSigns: [], asked: [] };
    return dispatch(savePain({ formId: newId(), pain, editing, ...lists, ...more }));
  };

/** Leaves these pains on the map, and no other. */
export const mapPains = (pains) => async (dispatch, getState) => {
  for (const old of selectPains(getState())) {
    if (!pains.some((pain) => overlaps(pain, old))) {
      await dispatch(removePain(old.id));
    }
  }
  for (const pain of pains) {
    await dispatch(markPain(pain, pain.signs));
  }
};

export const deleteNewestFact = () => (dispatch, getState) =>
  dispatch(deleteFacts(selectLife(getState()).facts.slice(-1)));

/** Newest first. */
export const readHistory =
  () =>
  async (_, __, { db }) =>
    entriesIn(await readFactsAround(db, 0));
