import { readTrend } from '@/platform/database/trend';
import { NotDownloaded, notDownloaded } from '@/platform/failures';
import { makePdf } from '@/platform/pdf';
import { sharePdf } from '@/platform/share';
import { withSigns } from '@/services/health/record/record';
import { painsAsOf } from '@/services/pain/duration';
import { detectLinks } from '@/services/pain/links';
import type { ChainReportInput } from '@/services/report/chainReport';
import type { Delivery, PdfFile } from '@/types/report';
import { PlainError } from '@/utils/errors';

import type { AppThunk } from '../types';
import {
  selectAnswers,
  selectClearances,
  selectDismissed,
  selectFlagReport,
  selectMeasures,
  selectRecord,
} from './health';
import { fetchPainEntries } from './pain';
import { selectActiveProgramme, selectRecentFeedback } from './programme';

/** The chart covers the rest, so the report does not grow with the years. */
const ENTRIES_LISTED = 7;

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

export const share = (pdf: PdfFile) =>
  sharePdf(pdf).catch(() => {
    throw new PlainError('The PDF was made, but could not be shared. Please try again.');
  });

const buildReport =
  (): AppThunk<PdfFile> =>
  async (dispatch, getState, { catalogue, db, now }) => {
    const [{ painReport }, entries, trend] = await Promise.all([
      loadTemplates(),
      dispatch(fetchPainEntries(ENTRIES_LISTED)),
      readTrend(db),
    ]);
    const state = getState();
    const pains = entries[0] ? painsAsOf(entries[0], now()) : [];
    return makePdf(
      painReport({
        now: now(),
        entries,
        trend,
        pains: withSigns(selectRecord(state), pains),
        links: pains.length > 1 ? detectLinks(pains, (await catalogue()).links) : [],
        answers: selectAnswers(state),
        flags: selectFlagReport(state),
        clearances: selectClearances(state),
        measures: selectMeasures(state),
        dismissed: selectDismissed(state),
        programme: selectActiveProgramme(state),
        hurts: state.programme.hurts,
        feedback: selectRecentFeedback(state),
      })
    );
  };

export const createReport = (): AppThunk<PdfFile> => (dispatch) =>
  dispatch(buildReport()).catch(notMade);

export const shareChainPdf =
  (input: ChainReportInput): AppThunk<Delivery> =>
  (_, __, { now }) =>
    loadTemplates()
      .then(({ chainReport }) => makePdf(chainReport(input, now())))
      .then(share, notMade);
