const UNRATED = 'Session.id NOT IN (SELECT sessionId FROM SessionFeedback)';

/** The programme's part of the second migration. */
export const PROGRAMME_UPGRADE = [
  `ALTER TABLE Programme ADD COLUMN leftOut TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE Programme ADD COLUMN refused TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE Programme ADD COLUMN shapedBy TEXT NOT NULL DEFAULT ''`,
  `ALTER TABLE Session ADD COLUMN kind TEXT NOT NULL DEFAULT 'daily'`,
  'ALTER TABLE Session ADD COLUMN playedAt TEXT',
  `ALTER TABLE Session ADD COLUMN exercises TEXT NOT NULL DEFAULT '[]'`,
  'ALTER TABLE Session ADD COLUMN feedbackDeclined INTEGER NOT NULL DEFAULT 0',
  `UPDATE Session SET exercises = ifnull(
    (SELECT exercises FROM Programme WHERE id = programmeId), '[]'
  ) WHERE seq = (SELECT max(seq) FROM Session) OR (hurtExerciseIds != '[]' AND ${UNRATED})`,
  // Release 1.0 counted a hurt only with the feedback.
  `INSERT INTO HurtMovement
    SELECT copy.value ->> 'movementId', 1 FROM Session, json_each(exercises) AS copy
    WHERE ${UNRATED}
      AND copy.value ->> 'id' IN (SELECT value FROM json_each(hurtExerciseIds))
    ON CONFLICT (id) DO UPDATE SET times = times + 1`,
];
