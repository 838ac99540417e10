import { readDiaryDays, readPainDays } from '@/platform/database/tables/diary';
import { readPlan } from '@/platform/database/tables/plan';
import { readTrend } from '@/platform/database/trend';
import { NotDownloaded, notDownloaded } from '@/platform/failures';
import { makePdf } from '@/platform/pdf';
import { shareFile } from '@/platform/share';
import { entriesIn } from '@/services/pain/history';
import { detectLinks } from '@/services/pain/links';
import type { ChainReportInput } from '@/services/report/chainReport';
import type { Delivery, SharedFile } from '@/types/report';
import { DAY_MS, dayOf, isAhead, stampOf } from '@/utils/dates';
import { PlainError } from '@/utils/errors';

import type { AppThunk } from '../types';
import { recentFrom } from './diary';
import {
  reviewHealth,
  selectBlocked,
  selectLife,
  selectPains,
  selectPerson,
  selectQuestionnaireDone,
} from './health';
import { selectActiveProgramme, selectRecentFeedback } from './programme';

/** The chart covers the rest, so the report does not grow with the years. */
const LISTED_MS = 56 * DAY_MS;
const POINTS_ON_PAPER = 60;

const loadTemplates = () =>
  import(/* webpackChunkName: "pdf" */ '@/services/report').catch(notDownloaded);

function notMade(cause: unknown): never {
  if (cause instanceof NotDownloaded) {
    throw cause;
  }
  throw new PlainError(
    'The PDF could not be made. Your records are safe. Check that this device has some free space, then try again.'
  );
}

export const share = (pdf: SharedFile) =>
  shareFile(pdf, 'application/pdf').catch(() => {
    throw new PlainError('The PDF was made, but could not be shared. Please try again.');
  });

const buildReport =
  (withMood: boolean): AppThunk<SharedFile> =>
  async (dispatch, getState, { catalogue, db, now }) => {
    const today = dayOf(stampOf(now()));
    const [{ painReport }, { selectSharedHealth }, trend, plan] = await Promise.all([
      loadTemplates(),
      import(/* webpackChunkName: "pdf" */ './health/shared').catch(notDownloaded),
      readTrend(db, { to: today }, POINTS_ON_PAPER),
      readPlan(db),
      // Every date in it is worked out for today, even if the disk is full.
      dispatch(reviewHealth()).catch(() => undefined),
    ]);
    const state = getState();
    const pains = selectPains(state);
    const facts = selectLife(state).facts.filter(
      ({ at }) => !isAhead(at, stampOf(now()))
    );
    const entries = entriesIn(facts);
    const listedFrom = now().getTime() - LISTED_MS;
    return makePdf(
      painReport({
        now: now(),
        entries: entries.filter(({ at }) => Date.parse(at) >= listedFrom),
        notes: entries.flatMap(({ told }) => told.filter(({ fact }) => fact.note)),
        trend,
        diary: {
          scored: await readPainDays(db, recentFrom(today), today),
          tagged: await readDiaryDays(db, recentFrom(today), today),
        },
        pains,
        links: pains.length > 1 ? detectLinks(pains, (await catalogue()).links) : [],
        person: selectPerson(state),
        plan,
        ...selectSharedHealth(state, withMood, plan),
        withMood,
        unfinished: !selectQuestionnaireDone(state),
        paused: selectBlocked(state),
        programme: selectActiveProgramme(state),
        hurts: state.programme.hurts,
        feedback: selectRecentFeedback(state),
      })
    );
  };

export const createReport =
  ({ withMood = false } = {}): AppThunk<SharedFile> =>
  (dispatch) =>
    dispatch(buildReport(withMood)).catch(notMade);

export const shareChainPdf =
  (input: ChainReportInput): AppThunk<Delivery> =>
  (_, __, { now }) =>
    loadTemplates()
      .then(({ chainReport }) => makePdf(chainReport(input, now())))
      .then(share, notMade);
