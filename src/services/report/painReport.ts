import { answerSection } from './answers';
import { flagSection, summaryBox } from './flags';
import type { ReportInput } from './input';
import { clearanceSection, measureSection, reasonSection } from './measures';
import {
  earlierSection,
  linkReasonSection,
  linkSection,
  noteSection,
  painSection,
} from './pains';
import { documentOf, newPage } from './parts';
import { hasPlan, planDetails, planSection } from './plan';
import { programmeSection, sessionSection } from './programme';
import { trendSection } from './trend';

/** Page one has room for one of the two. What was tried says more, unless something is urgent. */
const leadsWithPlan = (input: ReportInput) => hasPlan(input) && !input.paused;
const inFront = (input: ReportInput) =>
  (leadsWithPlan(input) ? planSection : measureSection)(input);
const overleaf = (input: ReportInput) =>
  (leadsWithPlan(input) ? measureSection : planSection)(input);

/** What a clinician reads in a minute. */
const FIRST_PAGE = [summaryBox, painSection, linkSection, flagSection, inFront];

const DETAILS = [
  overleaf,
  noteSection,
  answerSection,
  clearanceSection,
  planDetails,
  programmeSection,
  trendSection,
  sessionSection,
  earlierSection,
  linkReasonSection,
  reasonSection,
];

export const painReport = (input: ReportInput) =>
  documentOf(
    'Pain report',
    input.now,
    FIRST_PAGE.map((part) => part(input)),
    // With no pain map, the rest fits on the first page too.
    input.pains.length > 0
      ? newPage(DETAILS.map((part) => part(input)))
      : DETAILS.map((part) => part(input))
  );
