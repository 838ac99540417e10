const moment = require('moment');

const { putPainEntry } = require('../src/platform/database/tables/pain.ts');
const {
  putFeedback,
  putSession,
} = require('../src/platform/database/tables/programme.ts');
const { withDescriptor } = require('../src/services/pain/descriptors.ts');

const ACHE = {
  side: 'left',
  painType: 'dull',
  depth: 'deep',
  durationWeeks: 3,
  triggers: [],
};

const daysAgo = (days) => moment().subtract(days, 'days');

/** One session as SQL statements. With no `painNow` it has no feedback. */
function sessionRows(id, time, painNow, status = 'done') {
  const shared = { id, date: moment(time).format('YYYY-MM-DD'), hurtExerciseIds: [] };
  const session = putSession({
    ...shared,
    programmeId: 'earlier',
    status,
    exerciseIds: [1],
    completedExerciseIds: status === 'done' ? [1] : [],
    skippedExerciseIds: status === 'skipped' ? [1] : [],
  });
  const feedback = { sessionId: id, painNow, effort: 'right', startPain: 7, level: 2 };
  return painNow === undefined
    ? [session]
    : [
        session,
        putFeedback({ ...shared, ...feedback, createdAt: moment(time).toISOString() }),
      ];
}

/** A session a day up to yesterday, with these pain scores. */
const dailyRows = (scores) =>
  scores.flatMap((score, day) =>
    sessionRows(`day-${day}`, daysAgo(scores.length - day), score)
  );

/** A map with one pain for each intensity. */
const mapRow = (time, ...intensities) =>
  putPainEntry({
    id: `map-${moment(time).valueOf()}`,
    userId: 'me',
    createdAt: moment(time).toISOString(),
    entries: intensities.map((intensity, index) =>
      withDescriptor({
        ...ACHE,
        regionCode: ['lower-back', 'hip', 'neck'][index],
        intensity,
      })
    ),
  });

/** Ten sessions, of which the last seven are at 2 or less. */
const EASED = [6, 5, 4, 2, 2, 2, 2, 1, 1, 1];

module.exports = { dailyRows, daysAgo, EASED, mapRow, sessionRows };
