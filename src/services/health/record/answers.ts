import { RED_FLAG_IDS, type AnswerId, type Answers } from '@/types/health';
import type { Flag, HealthRecord } from '@/types/healthRecord';
import { keysOf } from '@/utils/collections';

import { followUpsOf, nextStep, withAnswers } from '../questionnaire';
import { bringsNewSigns } from '../signLists';
import { withCorrectedFlags } from './flags';
import type { Present } from './record';

/** Records what is true now. Flags that earlier answers raised stay. */
export function answered(
  record: HealthRecord,
  changes: Answers,
  { pains, now }: Present
): HealthRecord {
  const at = now.toISOString();
  const answers = withAnswers(record.answers, changes);
  const justCompleted = !record.completedAt && !nextStep(answers);
  const changed = keysOf(changes).filter((id) => changes[id] !== record.answers[id]);
  return {
    ...record,
    answers,
    dismissals: Object.fromEntries(
      Object.entries(record.dismissals).filter(
        ([, dismissal]) => !dismissal.answers.some((id) => changed.includes(id))
      )
    ),
    answeredAt: Object.fromEntries(
      keysOf(answers).map((id) => [id, id in changes ? at : record.answeredAt[id] ?? at])
    ),
    ...(justCompleted && { completedAt: at, lastCheckIn: at }),
    checkInAsked: record.checkInAsked || bringsNewSigns(record.answers, answers, pains),
  };
}

const differs = (changes: Answers, { input }: Flag, id: AnswerId) =>
  id in changes && input.answers[id] !== undefined && changes[id] !== input.answers[id];

/** Whether these answers go against one that a standing flag rests on. */
export const contradictsFlag = (flags: Flag[], changes: Answers) =>
  flags.some((flag) => flag.finding.answers.some((id) => differs(changes, flag, id)));

/** The earlier answers were mistakes, so the flags are worked out again without them. */
export const answersCorrected = (
  record: HealthRecord,
  changes: Answers,
  present: Present
) =>
  withCorrectedFlags(
    answered(record, changes, present),
    (flag) => keysOf(changes).some((id) => differs(changes, flag, id)),
    (input) => ({ ...input, answers: withAnswers(input.answers, changes) })
  );

/** The follow-ups to red flags that still wait for an answer. */
export const openFollowUps = (answers: Answers) =>
  RED_FLAG_IDS.flatMap((id) => followUpsOf(id, answers)).filter(
    (id) => answers[id] === undefined
  );
