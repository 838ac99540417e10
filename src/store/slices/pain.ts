import { forgetDeletedPains } from '@/platform/database/tables/deletedPains';
import { readFactsOfPain } from '@/platform/database/tables/painFacts';
import { moveFact } from '@/services/diary/move';
import { correctFacts, withdrawForm } from '@/services/health/record/corrections';
import { applySheet, type Sheet } from '@/services/health/record/sheet';
import * as changes from '@/services/pain/changes';
import type { FactChange, PainFact } from '@/types/painFact';
import type { Life, LifeChange } from '@/types/person';
import type { Stamp } from '@/types/time';

import { newId } from '../newId';
import type { AppThunk } from '../types';
import { changeLife } from './health/changeLife';

export interface SavedChange {
  /** Whether it raised a flag. */
  raised: boolean;
  /** Puts the facts back as they were. Any flag stays. */
  undo: AppThunk<unknown>;
}

const changeWithUndo =
  (apply: (life: Life) => Required<LifeChange>): AppThunk<SavedChange> =>
  async (dispatch) => {
    const reverse: FactChange = { put: [], drop: [] };
    const raised = await dispatch(
      changeLife((life) => {
        const change = apply(life);
        for (const fact of [...change.facts.put, ...change.facts.drop]) {
          const was = life.facts.find(({ id }) => id === fact.id);
          (was ? reverse.put : reverse.drop).push(was ?? fact);
        }
        return change;
      })
    );
    return { raised, undo: changeLife(({ record }) => ({ record, facts: reverse })) };
  };

/** A finished sheet. */
export const savePain = (sheet: Sheet) =>
  changeWithUndo((life) => applySheet(life, sheet));

/**
 * For a sheet that is still open, or waits at the paywall: its signs are kept if they raise a
 * flag. What it kept before, and is now unticked, is taken back.
 */
export const keepUrgentSigns = (sheet: Sheet) =>
  changeLife((life) => {
    const { record } = applySheet(life, { ...sheet, asked: [], isCorrection: false });
    const isUrgent = record.flags.some(({ id }) => id === sheet.formId);
    return { record: isUrgent ? record : withdrawForm(life.record, sheet.formId) };
  });

/** Scores, or "gone", for pains on the map: now, or for an earlier time. */
export const saveScores = (scores: readonly changes.Scored[], at?: Stamp) =>
  changeWithUndo((life) => ({
    record: life.record,
    facts: changes.scorePains(life, newId(), scores, at),
  }));

export const removePain = (painId: string) =>
  changeWithUndo((life) => ({
    record: life.record,
    facts: changes.removePain(life, newId(), painId),
  }));

/** Puts a fact right under its own date. */
export const correctFact = (fact: PainFact) =>
  changeLife(({ record }) => ({
    record: correctFacts(record, [fact]),
    facts: { put: [fact], drop: [] },
  }));

/** Each must be of a different pain. Any flag that they raised stays. */
export const deleteFacts =
  (facts: readonly PainFact[]): AppThunk<boolean> =>
  async (dispatch, _, { db }) => {
    const raised = await dispatch(
      changeLife(async ({ record }) => {
        const parts = await Promise.all(
          facts.map(async (fact) =>
            changes.deleteFact(await readFactsOfPain(db, fact.painId), fact)
          )
        );
        return {
          record,
          facts: {
            put: parts.flatMap(({ put }) => put),
            drop: parts.flatMap(({ drop }) => drop),
          },
        };
      })
    );
    await forgetDeletedPains(db);
    return raised;
  };

/** Puts right when they were said: at that time, or else now. Each must be of a different pain. */
export const moveFacts =
  (facts: readonly PainFact[], at?: Stamp): AppThunk<boolean> =>
  (dispatch, _, { db }) =>
    dispatch(
      changeLife(async ({ record, now }) => {
        const parts = await Promise.all(
          facts.map(async (fact) =>
            moveFact(await readFactsOfPain(db, fact.painId), fact, at ?? now)
          )
        );
        return { record, facts: { put: parts.flat(), drop: [] } };
      })
    );
