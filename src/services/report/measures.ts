import { QUESTIONS } from '@/config/health/questions';
import { SIGNS } from '@/config/health/signs';
import { URGENCY_WORDS } from '@/config/health/urgency';
import { blocks } from '@/services/health/urgency';
import { placeLabel } from '@/services/pain/places';
import type { Measure } from '@/types/finding';
import type { AnswerId, Answers } from '@/types/health';
import { unique } from '@/utils/collections';
import { countOf } from '@/utils/text';

import { clinicalAnswer } from './answers';
import type { ReportInput } from './input';
import { INK } from './look';
import {
  dayWords,
  heading,
  line,
  quiet,
  section,
  small,
  strong,
  table,
  together,
} from './parts';

const ON_FIRST_PAGE = 4;
const CLEARANCES_LISTED = 5;

function answerPhrase(id: AnswerId, answers: Answers) {
  const value = answers[id];
  const { clinical } = QUESTIONS[id];
  // A flag outlives the yes that raised it.
  return value === undefined || typeof value === 'boolean'
    ? clinical
    : `${clinical}: ${clinicalAnswer(id, value)}`;
}

const basisOf = ({ findings }: Measure, answers: Answers) =>
  unique([
    ...findings
      .flatMap((finding) => finding.answers)
      .map((id) => answerPhrase(id, answers)),
    ...findings.flatMap(({ signs }) => signs).map(({ sign }) => SIGNS[sign].clinical),
    ...findings.flatMap(({ places }) => places).map(placeLabel),
  ]).join('; ') || 'Pain scores over time';

const when = ({ urgency }: Measure) =>
  blocks(urgency)
    ? strong(URGENCY_WORDS[urgency].label.toUpperCase(), INK.alarm)
    : URGENCY_WORDS[urgency].label;

export function measureSection({ measures, dismissed, answers }: ReportInput) {
  const shown = measures.filter(({ visit }, index) => visit || index < ON_FIRST_PAGE);
  const more = measures.length + dismissed.length - shown.length;
  return section(
    'Measures that the app suggested',
    table(
      [18, 38, 44],
      shown.map((measure) => [
        when(measure),
        strong(measure.title),
        basisOf(measure, answers),
      ]),
      ['When', 'Measure', 'Based on']
    ),
    shown.length + more === 0 && line('None so far.', 4),
    more > 0 &&
      small(`${countOf(more, 'more measure')} under “Why each measure was suggested”.`, 3)
  );
}

export const reasonSection = ({ measures, dismissed }: ReportInput) =>
  [...measures, ...dismissed].map((measure, index) =>
    together(
      index === 0 && heading('Why each measure was suggested'),
      line(
        [
          strong(measure.title),
          dismissed.includes(measure) && quiet(' (dismissed by the person)'),
        ],
        5
      ),
      line([
        quiet('They were told: '),
        [...measure.more.told, ...unique(measure.findings.map(({ why }) => why))].join(
          ' '
        ),
      ]),
      small(
        unique(
          measure.findings.flatMap(({ guideline, icdCode }) =>
            icdCode ? [guideline, `ICD-10 ${icdCode}`] : [guideline]
          )
        ).join(' · ')
      )
    )
  );

export const clearanceSection = ({ clearances }: ReportInput) =>
  clearances.length > 0 &&
  section(
    'Medical clearance, as the person stated it',
    table(
      [18, 30, 52],
      clearances
        .slice(0, CLEARANCES_LISTED)
        .map((clearance) => [
          quiet(dayWords(clearance.clearedAt)),
          clearance.examined ? 'Examined by a clinician' : 'Cleared to exercise',
          unique(
            clearance.cards.flatMap(({ causes, places }) => [
              ...causes.map((cause) =>
                'sign' in cause
                  ? SIGNS[cause.sign].clinical
                  : QUESTIONS[cause.answer].clinical
              ),
              ...places.map(placeLabel),
            ])
          ).join('; '),
        ])
    )
  );
