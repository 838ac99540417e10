import {
  causeKey,
  causesOf,
  distinctCauses,
  warningOf,
} from '@/services/health/record/causes';
import { applyCheckIn } from '@/services/health/record/checkIn';
import {
  applyClearance,
  concernsOf,
  freshQuestions,
  stillNeedsHelp,
} from '@/services/health/record/clearance';
import { findingsOfFlags } from '@/services/health/record/flagFindings';
import { advanceLife } from '@/services/health/record/life';
import { standingOf } from '@/services/health/record/standing';
import type { Cause } from '@/types/healthRecord';
import type { Life } from '@/types/person';

/** The red flags and signs that the standing flags rest on. */
const flaggedCauses = ({ record }: Life) =>
  distinctCauses(
    findingsOfFlags(record.flags)
      .filter(({ visit }) => visit !== 'crisis')
      .flatMap(({ answers, signs }) =>
        causesOf({ answers: answers.flatMap((id) => warningOf(id) ?? []), signs })
      )
  );

/** A clearance that the app would refuse leaves the person as they were. */
export function recordAfterClearance(life: Life, how: 'gone' | 'same', formId: string) {
  const say = (before: Life, causes: Cause[], id: string) =>
    applyCheckIn(before, {
      formId: id,
      reconfirmed: causes.map((cause) => ({ cause, isTrue: how === 'same' })),
      isUnfinished: true,
    });
  const asked = advanceLife(life, {
    record: say(life, standingOf(life).inDoubt, formId),
  });
  const { flags, answers } = asked.record;
  const claim = {
    flagIds: flags.map(({ id }) => id),
    examined: true,
    fresh: Object.fromEntries(freshQuestions(flags).map((one) => [causeKey(one), how])),
    ...(concernsOf(flags).mind && {
      selfHarm: (how === 'same' && answers['self-harm']) || 'no',
    }),
  };
  if (stillNeedsHelp(flags, claim)) {
    return asked.record;
  }
  const record = applyClearance(asked, claim);
  // The form asks only about an emergency. The rest, a person unticks afterwards.
  return how === 'gone'
    ? say({ ...asked, record }, flaggedCauses(asked), `${formId}-gone`)
    : record;
}
