import { nanoid } from '@reduxjs/toolkit';

import { DROP_UNUSED_ENTRIES, putPainEntry } from '@/platform/database/tables/pain';
import {
  DROP_DRAFT,
  putProgramme,
  putRegenerations,
} from '@/platform/database/tables/programme';
import { askForRanking } from '@/platform/rank';
import { entryPains } from '@/services/pain/entry';
import { choiceFor } from '@/services/programme/choose';
import { localDate, regenerationsLeft, regenerationsOn } from '@/services/programme/days';
import { movementsOf } from '@/services/programme/hurts';
import { rankRequestFor } from '@/services/programme/shortlist';
import type { Programme } from '@/types/programme';
import { unique } from '@/utils/collections';
import { PlainError } from '@/utils/errors';

import type { AppThunk, RootState } from '../types';
import { selectUnlocked } from './account';
import { basisOf, draftNeedsOf, fits, selectFittingDraft } from './draftBasis';
import { selectPains } from './health';
import { closeSession, inTurn, save } from './programmeSteps';

const OUT_OF_DATE = 'Your pain or answers have changed. Go back and analyse again.';

const makeDraft =
  (retry = false): AppThunk =>
  async (dispatch, getState, { backend, catalogue, now, userId }) => {
    const replaced = getState().programme.draft;
    const basis = basisOf(getState());
    const needs = draftNeedsOf(getState());
    const turnedDown = retry && selectFittingDraft(getState());
    const refused = turnedDown
      ? [...turnedDown.refused, movementsOf(turnedDown.exercises)]
      : [];
    const { shortlist, choose } = choiceFor(await catalogue(), needs, refused);
    const choice = choose(
      shortlist.length > 0
        ? await askForRanking(backend, rankRequestFor(needs, shortlist))
        : undefined
    );
    if (!choice) {
      throw new PlainError('These are all the exercises that suit you just now.');
    }

    // The wait can be long, so only the save takes its turn, and it checks again.
    const keep: AppThunk = async () => {
      const { draft: current, regenerations: used } = getState().programme;
      const isOvertaken = current !== replaced;
      if (isOvertaken && (retry || selectFittingDraft(getState()))) {
        return;
      }
      const { date, count } = regenerationsOn(used, localDate(now()));
      const regenerations = { date, count: retry ? count + 1 : count };
      const made = { userId, createdAt: now().toISOString() };
      const entry = {
        ...made,
        id: nanoid(),
        entries: entryPains(selectPains(getState())),
      };
      const draft: Programme = {
        ...basis,
        ...made,
        id: nanoid(),
        painEntryId: entry.id,
        status: 'draft',
        ...choice,
        refused,
        regenerationsToday: regenerations.count,
      };
      if (!fits(draft, getState())) {
        throw new PlainError(OUT_OF_DATE);
      }
      await dispatch(
        save(
          [
            DROP_DRAFT,
            putPainEntry(entry),
            putProgramme(draft),
            DROP_UNUSED_ENTRIES,
            putRegenerations(regenerations),
          ],
          {
            draft,
            regenerations,
          }
        )
      );
    };
    await dispatch(inTurn(keep));
  };

/** Makes a draft for the map. An unchanged entry keeps the one that it has. */
export const prepareDraft = (): AppThunk => async (dispatch, getState) => {
  if (!selectFittingDraft(getState())) {
    await dispatch(makeDraft());
  }
};

export const regenerateDraft =
  (): AppThunk =>
  async (dispatch, getState, { now }) => {
    const { regenerations } = getState().programme;
    const today = localDate(now());
    if (regenerationsLeft(regenerations, today) === 0) {
      throw new PlainError('You can regenerate three times a day. Try again tomorrow.');
    }
    await dispatch(makeDraft(true));
  };

/** The free tier has one programme, for one region. */
export function selectAcceptNeedsUnlock(state: RootState) {
  const { active, draft } = state.programme;
  const regions = unique(draft?.pains.map(({ regionCode }) => regionCode) ?? []);
  return (
    !selectUnlocked(state) && draft !== null && (active !== null || regions.length > 1)
  );
}

/** Makes the draft the one active programme. */
export const acceptDraft = (): AppThunk =>
  inTurn(async (dispatch, getState) => {
    const { draft, active: old } = getState().programme;
    if (!draft) {
      return;
    }
    if (!fits(draft, getState()) || draft.exercises.length === 0) {
      throw new PlainError(OUT_OF_DATE);
    }
    if (selectAcceptNeedsUnlock(getState())) {
      throw new PlainError('This programme needs the full app. Unlock it first.');
    }
    const active: Programme = { ...draft, status: 'active' };
    if (getState().programme.session?.status === 'in_progress') {
      await dispatch(closeSession);
    }
    await dispatch(
      save(
        [
          ...(old ? [putProgramme({ ...old, status: 'archived' })] : []),
          putProgramme(active),
        ],
        { active, draft: null, news: { swaps: [] } }
      )
    );
  });
