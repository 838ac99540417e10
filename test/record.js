// Lays down pains with the app's own thunks.
import { overlaps } from '../src/services/pain/places';
import { newId } from '../src/store/newId';
import { selectLife, selectPains } from '../src/store/slices/health';
import { deleteFacts, painApi, removePain, savePain } from '../src/store/slices/pain';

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
export const readHistory = () => async (dispatch) => {
  const options = { subscribe: false, forceRefetch: true };
  return (await dispatch(painApi.endpoints.history.initiate(99, options)).unwrap())
    .entries;
};
