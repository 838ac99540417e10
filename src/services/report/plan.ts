import { MOOD_RULES } from '@/config/health/rules/visits/mood';
import { activeGoals } from '@/services/plan/goals';
import { wasTried } from '@/services/plan/habits';
import { bookedVisits, pastVisits } from '@/services/plan/visits';
import { goalRecord, habitRecord, resultWords } from '@/services/plan/words';
import { unique } from '@/utils/collections';
import { dateWords } from '@/utils/dates';
import { capitalise } from '@/utils/text';

import type { Content } from './html';
import type { ReportInput } from './input';
import { heading, line, quiet, section, strong, table, typed } from './parts';

/** The first page holds the newest few. The rest are in the details. */
const ON_FIRST_PAGE = { habits: 3, visits: 1, questions: 5 };
const LISTED = 12;

const withoutMood = (questions: string[]) =>
  questions.filter((question) => MOOD_RULES.every(({ ask }) => ask !== question));

/** Those of the soonest visit come first. */
function questionsOf({ plan, withMood }: ReportInput) {
  const questions = bookedVisits(plan)
    .sort((a, b) => (a.day ?? '9').localeCompare(b.day ?? '9'))
    .flatMap((booking) => booking.questions);
  return unique(withMood ? questions : withoutMood(questions));
}

/** What has been judged tells a clinician more than what has just begun. */
const triedIn = ({ plan }: ReportInput) =>
  plan.habits
    .filter(wasTried)
    .reverse()
    .sort((a, b) => Math.sign(b.reviews.length) - Math.sign(a.reviews.length));

function planRows(input: ReportInput): [string, Content[]][] {
  const { plan, person } = input;
  const rows: [string, Content[]][] = [
    [
      'Goals',
      activeGoals(plan).map((goal) =>
        line([strong(goal.activity), `: ability ${goalRecord(goal)}`])
      ),
    ],
    [
      'Tried',
      triedIn(input)
        .slice(0, ON_FIRST_PAGE.habits)
        .map((habit) =>
          line([strong(habit.label), `: ${habitRecord(habit, person.now)}`])
        ),
    ],
    [
      'Last seen',
      pastVisits(plan, person.now)
        .slice(0, ON_FIRST_PAGE.visits)
        .map((visit) => [
          `${capitalise(visit.clinician)}, ${dateWords(visit.day)}. `,
          resultWords(visit),
        ]),
    ],
    [
      'Questions',
      questionsOf(input)
        .slice(0, ON_FIRST_PAGE.questions)
        .map((question, index) => [quiet(`${index + 1}.\u00a0`), question, ' ']),
    ],
  ];
  return rows.filter(([, items]) => items.length > 0);
}

export const hasPlan = (input: ReportInput) => planRows(input).length > 0;

export const planSection = (input: ReportInput) =>
  hasPlan(input) &&
  section(
    'Their plan',
    table(
      [16, 84],
      planRows(input).map(([label, items]) => [strong(label), items])
    )
  );

export function planDetails(input: ReportInput) {
  const { plan, person } = input;
  const rows = [
    ...pastVisits(plan, person.now)
      .slice(0, LISTED)
      .map((visit) => [
        quiet(dateWords(visit.day)),
        strong(capitalise(visit.clinician)),
        [resultWords(visit), visit.note && typed(visit.note)],
      ]),
    ...triedIn(input)
      .slice(0, LISTED)
      .map((habit) => [
        quiet(dateWords(habit.startedAt)),
        strong(habit.label),
        [
          habitRecord(habit, person.now),
          habit.endedAt && `. Stopped on ${dateWords(habit.endedAt)}`,
        ],
      ]),
  ];
  return (
    rows.length > 0 && [
      heading('Visits and home measures so far'),
      table([16, 32, 52], rows),
    ]
  );
}
