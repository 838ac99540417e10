import { URGENCY_WORDS } from '@/config/health/urgency';
import { MESSAGES } from '@/constants/messages';
import { answered, answersCorrected } from '@/services/health/record/answers';
import { checkedIn, type CheckIn } from '@/services/health/record/checkIn';
import { cleared, type Statement } from '@/services/health/record/clearance';
import { raisedFlag, reviewed } from '@/services/health/record/flags';
import { dismissed, restored } from '@/services/health/record/measures';
import { parseRecord, type Present } from '@/services/health/record/record';
import {
  described,
  painCorrected,
  painsOf,
  signsCorrected,
  urgencyOfSigns,
} from '@/services/health/record/signs';
import { blocks, highestUrgency } from '@/services/health/urgency';
import {
  answersSchema,
  type Answers,
  type Measure,
  type PlacedSign,
  type SignId,
} from '@/types/health';
import type { HealthRecord } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';
import type { Place } from '@/types/region';
import { PlainError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';

import type { AppThunk } from '../../types';
import { presentAt, selectRecord } from './selectors';
import { recordChanged } from './state';

const inTurn = createQueue();

export const loadHealth =
  (): AppThunk =>
  async (dispatch, _, { secrets, now }) => {
    const record = parseRecord(await secrets.get('health'));
    dispatch(recordChanged({ record, time: now().getTime() }));
  };

/** A full disk must not keep an urgent message from the person. */
function unsavedWarning({ flags }: HealthRecord) {
  const { action } = URGENCY_WORDS[highestUrgency(flags.map(({ finding }) => finding))];
  return new PlainError(`${action}, and do not exercise. ${MESSAGES.saveFailed}`);
}

/**
 * Every change goes through here: one at a time, each on the last one's result, and shown only
 * once it is on disk. Resolves true when it raised a flag.
 */
const change =
  (apply: (record: HealthRecord, present: Present) => HealthRecord): AppThunk<boolean> =>
  (dispatch, getState, { secrets, now: clock }) =>
    inTurn(async () => {
      const now = clock();
      const before = selectRecord(getState());
      const present = presentAt(getState(), before, now);
      const record = reviewed(apply(before, present), present);
      const raised = raisedFlag(before, record);
      if (record !== before) {
        await secrets.set('health', JSON.stringify(record)).catch((error: unknown) => {
          throw raised ? unsavedWarning(record) : error;
        });
      }
      dispatch(recordChanged({ record, time: now.getTime() }));
      return raised;
    });

/** Makes flags of whatever time, a new entry or a feedback has brought. */
export const reviewHealth = () => change((record) => record);

/** What is true now. Standing flags stay. */
export const saveAnswers = (answers: Answers) =>
  change((record, present) => answered(record, answersSchema.parse(answers), present));

/** The earlier answers were mistakes: flags that rested on them go. */
export const correctAnswers = (answers: Answers) =>
  change((record, present) =>
    answersCorrected(record, answersSchema.parse(answers), present)
  );

/** Call it before saving the pain. Resolves true when the doctor screen should open. */
export const recordSigns =
  (pain: Pain, signs: SignId[], otherPains: readonly Pain[]): AppThunk<boolean> =>
  async (dispatch, getState, extra) => {
    const report = { pain, signs, otherPains };
    const raised = await dispatch(
      change((record, present) =>
        reviewed(described(record, report, present.now), {
          ...present,
          pains: painsOf(report),
        })
      )
    );
    return (
      raised || blocks(urgencyOfSigns(selectRecord(getState()), report, extra.now()))
    );
  };

export const correctSigns = (wrong: PlacedSign[]) =>
  change((record) => signsCorrected(record, wrong));

export const correctPain = (place: Place) =>
  change((record, present) => painCorrected(record, place, present));

export const confirmClearance = (statement: Statement) =>
  change((record, present) => cleared(record, statement, present));

export const checkIn = (report: CheckIn) =>
  change((record, present) => checkedIn(record, report, present));

export const dismissMeasure = (measure: Measure) =>
  change((record) => dismissed(record, measure));

export const restoreMeasure = (measure: Measure) =>
  change((record) => restored(record, measure));
