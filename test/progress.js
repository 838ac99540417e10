const moment = require('moment');

const { factStatements } = require('../src/platform/database/tables/painFacts.ts');
const {
  putFeedback,
  putSession,
} = require('../src/platform/database/tables/programme.ts');
const { descriptionOf } = require('../src/services/pain/changes.ts');
const { stampOf } = require('../src/utils/dates.ts');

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

/** One entry that scores and describes these pains. */
function painRows(time, pains) {
  const at = stampOf(moment(time).toDate());
  const put = pains.map((pain) => ({
    id: `${at} ${pain.regionCode}`,
    painId: pain.regionCode,
    entryId: at,
    at,
    score: pain.intensity,
    description: descriptionOf(pain, at),
    note: pain.note ?? null,
    ended: false,
  }));
  return factStatements({ put, drop: [] });
}

/** A map with one pain for each intensity. */
const mapRows = (time, ...intensities) =>
  painRows(
    time,
    intensities.map((intensity, index) => ({
      ...ACHE,
      regionCode: ['lower-back', 'hip', 'neck'][index],
      intensity,
    }))
  );

/** Ten sessions, of which the last seven are at 2 or less. */
const EASED = [6, 5, 4, 2, 2, 2, 2, 1, 1, 1];

module.exports = { dailyRows, daysAgo, EASED, mapRows, painRows, sessionRows };
