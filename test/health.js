import { QUESTIONNAIRE } from '../src/config/health/steps';
import { saveAnswers } from '../src/store/slices/health';

const HEALTHY = {
  ...Object.fromEntries(
    QUESTIONNAIRE.flatMap(({ questions }) => questions).map((id) => [id, false])
  ),
  age: 45,
  activity: 'medium',
  'job-posture': 'mixed',
  sleep: 'good',
};

/** Completes the questionnaire as a healthy person would, then gives the `overrides`. */
async function answerQuestionnaire(store, overrides = {}) {
  await store.dispatch(saveAnswers(HEALTHY));
  await store.dispatch(saveAnswers(overrides));
}

export { answerQuestionnaire };
