import { readRecentFacts } from '@/platform/database/tables/painFacts';
import { readPatternEntries } from '@/platform/database/tables/patternEntries';
import { recordAnswers } from '@/services/health/record/answers';
import { applyCheckIn, type CheckIn } from '@/services/health/record/checkIn';
import { applyClearance, type ClearanceClaim } from '@/services/health/record/clearance';
import {
  correctAnswers,
  disownPain,
  takeBackTick,
} from '@/services/health/record/corrections';
import { dismissFindings, restoreFindings } from '@/services/health/record/dismissals';
import type { Measure } from '@/types/finding';
import type { Answers } from '@/types/health';
import type { Cause, HealthRecord } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import { stampOf } from '@/utils/dates';

import { newId } from '../../newId';
import type { AppThunk } from '../../types';
import { changeLife } from './changeLife';
import { lifeChanged } from './state';

export const loadLife =
  (record: HealthRecord): AppThunk =>
  async (dispatch, _, { db, now }) => {
    const facts = await readRecentFacts(db, now());
    const patternEntries = await readPatternEntries(db);
    dispatch(lifeChanged({ record, facts, patternEntries, now: stampOf(now()) }));
  };

const changeRecord = (apply: (life: Life) => HealthRecord) =>
  changeLife((life) => ({ record: apply(life) }));

/** Makes flags of whatever time has brought. */
export const reviewHealth = () => changeRecord(({ record }) => record);

/** What is true now. Standing flags stay. */
export const saveAnswers = (answers: Answers) =>
  changeRecord((life) => recordAnswers(life, answers));

/** The earlier answers were mistakes: flags that rested on them go. */
export const saveCorrectedAnswers = (answers: Answers) =>
  changeRecord((life) => correctAnswers(life, answers));

export const takeBack = (cause: Cause) =>
  changeRecord((life) => takeBackTick(life, cause));

export const takeBackPain = (painId: string) =>
  changeRecord((life) => disownPain(life, painId));

export const confirmClearance = (claim: ClearanceClaim) =>
  changeRecord((life) => applyClearance(life, claim));

/** Something is new, so no session starts until a check-in has been answered. */
export const askForCheckIn = () =>
  changeRecord(({ record }) => ({ ...record, checkInOwed: true }));

export const checkIn = (form: Partial<CheckIn> = {}) =>
  changeRecord((life) => applyCheckIn(life, { formId: newId(), ...form }));

export const dismissMeasure = ({ findings }: Measure) =>
  changeRecord((life) => dismissFindings(life, findings));

export const restoreMeasure = ({ findings }: Measure) =>
  changeRecord((life) => restoreFindings(life, findings));
