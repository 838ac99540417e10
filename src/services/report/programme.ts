import { blocks } from '@/services/health/urgency';
import { placeLabel } from '@/services/pain/places';
import { doseText, minutesOf } from '@/services/programme/dose';
import type { Position } from '@/types/exercise';
import type { Effort } from '@/types/programme';
import { capitalise, countOf } from '@/utils/text';

import type { ReportInput } from './input';
import { INK } from './look';
import { dayWords, line, quiet, section, strong, table } from './parts';

const SESSIONS_LISTED = 7;

const POSITIONS: Record<Position, string> = {
  standing: 'standing',
  seated: 'seated',
  kneeling: 'kneeling',
  'lying-back': 'supine',
  'lying-side': 'side-lying',
  'lying-front': 'prone',
};

const EFFORTS: Record<Effort, string> = {
  easy: 'Too easy',
  right: 'Right',
  hard: 'Too hard',
};

export function programmeSection({ programme, hurts, measures }: ReportInput) {
  if (!programme) {
    return section('Exercise programme', line('No programme has been started.', 4));
  }
  const { createdAt, exercises, intensityLevel, pains, startPain } = programme;
  return section(
    'Exercise programme',
    line(
      [
        measures.some(({ urgency }) => blocks(urgency)) &&
          strong('Paused until medical clearance. ', INK.alarm),
        strong(`Level ${intensityLevel} of 5`),
        `, about ${countOf(minutesOf(exercises), 'minute')} a day, with no equipment. `,
        `Made on ${dayWords(createdAt)}, at pain ${startPain}/10, for: `,
        `${pains.map(placeLabel).join('; ')}.`,
      ],
      4
    ),
    table(
      [44, 22, 34],
      exercises.map((exercise, index) => {
        const times = hurts[exercise.movementId] ?? 0;
        return [
          [
            `${index + 1}. ${exercise.title}`,
            times > 0 && strong(` (hurt ${countOf(times, 'time')})`),
          ],
          `${capitalise(exercise.kind.replace('-', ' '))}, ${
            POSITIONS[exercise.position]
          }`,
          doseText(exercise),
        ];
      }),
      ['Exercise', 'Kind', 'Dose']
    )
  );
}

export const sessionSection = ({ feedback }: ReportInput) =>
  feedback.length > 0 &&
  section(
    'Latest sessions',
    table(
      [22, 20, 20, 14, 24],
      feedback
        .slice(-SESSIONS_LISTED)
        .reverse()
        .map(({ date, painNow, effort, level, hurtExerciseIds }) => [
          quiet(dayWords(date)),
          strong(`${painNow}/10`),
          EFFORTS[effort],
          level,
          hurtExerciseIds.length || 'None',
        ]),
      ['Date', 'Pain afterwards', 'Effort', 'Level', 'Exercises that hurt']
    )
  );
