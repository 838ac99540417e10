const { QUESTIONS } = require('../../src/config/health/questions/index.ts');
const { stepsFor } = require('../../src/services/health/questionnaire.ts');
const { control, tap } = require('./actions');

const HEALTHY = { age: 45, activity: 'medium', 'job-posture': 'mixed', sleep: 'good' };

async function answerStep(page, step, answers) {
  const question = QUESTIONS[step.id];
  await control(page, step.title ?? question.label, 'heading').waitFor();
  if (step.kind === 'ticks') {
    const ticked = step.questions.filter((id) => answers[id]);
    for (const id of ticked) {
      await page.getByRole('checkbox', { name: QUESTIONS[id].label }).click();
    }
    return tap(page, ticked.length > 0 ? 'Continue' : 'None of these');
  }
  const value = answers[step.id];
  if (question.kind === 'number') {
    await page.getByRole('textbox').fill(String(value));
    return tap(page, 'Continue');
  }
  const label = question.choices?.find((choice) => choice.value === value).label;
  return tap(page, new RegExp(`^${label ?? (value ? 'Yes' : 'No')}`));
}

/**
 * Answers as a healthy person, but for `overrides`, and ends on the map. `from` and `to` are
 * question ids, for a walk that the doctor screen interrupts.
 */
async function completeQuestionnaire(page, overrides = {}, { from, to } = {}) {
  const answers = { ...HEALTHY, ...overrides };
  const steps = stepsFor(answers);
  const ids = steps.map(({ id }) => id);
  const walk = steps.slice(
    from ? ids.indexOf(from) : 0,
    to ? ids.indexOf(to) + 1 : undefined
  );
  for (const step of walk) {
    await answerStep(page, step, answers);
  }
  if (!to) {
    await control(page, 'Your health', 'heading').waitFor({ state: 'detached' });
  }
}

module.exports = { completeQuestionnaire };
