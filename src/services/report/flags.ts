import { QUESTIONS } from '@/config/health/questions';
import { BACKGROUND_QUESTIONS } from '@/config/health/questions/background';
import { WHEN_NEEDED_QUESTIONS } from '@/config/health/questions/whenNeeded';
import { URGENCY_WORDS } from '@/config/health/urgency';
import type { FlagStatus } from '@/services/health/record/report';
import { blocks } from '@/services/health/urgency';
import { keysOf, unique } from '@/utils/collections';

import type { ReportInput } from './input';
import { INK } from './look';
import { box, dayWords, lead, line, quiet, section, small, strong, table } from './parts';

const STATUSES: Record<FlagStatus['status'], { label: string; dated: string }> = {
  present: { label: 'PRESENT', dated: 'reported' },
  cleared: { label: 'Cleared', dated: 'the person stated medical clearance on' },
  denied: { label: 'Denied', dated: 'asked' },
  unanswered: { label: 'Not answered', dated: '' },
};

const withStatus = (flags: ReportInput['flags'], status: FlagStatus['status']) =>
  flags.filter((flag) => flag.status === status);

const labelsOf = (flags: FlagStatus[]) => flags.map(({ label }) => label).join('; ');

/** A screening that is unfinished must never read as a clear one. */
function verdict({ flags, paused, measures: [first] }: ReportInput) {
  const present = withStatus(flags, 'present');
  const urgent = first && blocks(first.urgency) ? first : undefined;
  if (present.length > 0 || paused) {
    const finding =
      present.length > 0
        ? `Red flags present: ${labelsOf(present)}`
        : 'Needs medical review';
    return [
      line(lead(finding, INK.alarm)),
      paused &&
        line([
          urgent && [
            strong(`Advice given: ${URGENCY_WORDS[urgent.urgency].action}.`),
            ' ',
          ],
          'Exercise is paused in the app.',
        ]),
    ];
  }
  if (withStatus(flags, 'unanswered').length > 0) {
    return line(lead('Red-flag screening is not finished'));
  }
  const cleared = withStatus(flags, 'cleared');
  return line(
    lead(
      cleared.length > 0
        ? `Red flags reported, then cleared: ${labelsOf(cleared)}`
        : 'No red flags reported'
    )
  );
}

function history({ answers, unfinished }: ReportInput) {
  const reported = keysOf({ ...BACKGROUND_QUESTIONS, ...WHEN_NEEDED_QUESTIONS }).filter(
    (id) => answers[id] === true
  );
  return [
    answers.age !== undefined && `Age ${answers.age}. `,
    reported.length > 0
      ? [
          quiet('History: '),
          `${reported.map((id) => QUESTIONS[id].clinical).join('; ')}. `,
        ]
      : !unfinished && 'None of the conditions or medicines that the app asked about. ',
    unfinished && 'The health questions are not finished.',
  ];
}

export const summaryBox = (input: ReportInput) => [
  box(verdict(input), line(history(input), 1)),
  small(
    [
      'Everything here is self-reported. No clinician has checked it, and it is not a diagnosis. Codes name symptoms only.',
      // It is there whatever was answered, so it gives nothing away.
      !input.withMood && ' Wellbeing questions are left out by default.',
    ],
    3
  ),
];

function flagRow(flags: FlagStatus[], status: FlagStatus['status']) {
  const { label, dated } = STATUSES[status];
  const ink = status === 'present' ? INK.alarm : INK.text;
  const day = ({ at }: FlagStatus) => at && dayWords(at);
  return [
    strong(label, ink),
    unique(flags.map(day)).map((date) => {
      const labels = labelsOf(flags.filter((flag) => day(flag) === date));
      return line([
        status === 'present' ? strong(labels, ink) : labels,
        date && quiet(` (${dated} ${date})`),
      ]);
    }),
  ];
}

export const flagSection = ({ flags }: ReportInput) =>
  section(
    'Red flags',
    table(
      [16, 84],
      keysOf(STATUSES)
        .filter((status) => withStatus(flags, status).length > 0)
        .map((status) => flagRow(withStatus(flags, status), status))
    )
  );
