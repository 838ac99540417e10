const { audit, control, openApp, see, shoot, signIn, tap } = require('./support');
const { completeQuestionnaire } = require('./support/health');
const { describePain, markPain, tapBody } = require('./support/pain');

const DOCTOR = 'See a doctor before starting';
const FEVER = { fever: true, 'fever-back-pain': true };

/** A first run that answers yes to a fever with back pain, as far as the doctor screen. */
async function startWithFever(options) {
  const page = await openApp(options);
  await signIn(page);
  await completeQuestionnaire(page, FEVER, { to: 'fever-very-unwell' });
  await control(page, DOCTOR, 'heading').waitFor();
  return page;
}

async function finishQuestions(page, answers) {
  await tap(page, 'Carry on with the questions');
  await completeQuestionnaire(page, answers, { from: 'numbness' });
}

async function confirmClearance(page) {
  await tap(page, /medical clearance/, 'checkbox');
  await tap(page, 'Confirm clearance');
  await tap(page, 'Continue');
}

test('check 2: red-flag block', async () => {
  const page = await startWithFever();
  await see(page, 'You said that you have a fever');
  await finishQuestions(page, FEVER);
  await markPain(page);
  await tap(page, 'Mark my pain on the map');
  expect(await control(page, 'Analyse').isDisabled()).toBe(true);

  await tap(page, 'See why');
  expect(await control(page, 'Confirm clearance').isDisabled()).toBe(true);
  await confirmClearance(page);
  expect(await control(page, 'Analyse').isEnabled()).toBe(true);
});

test('after a cleared fever a bladder change blocks again, and outlives the entry', async () => {
  const page = await startWithFever();
  await confirmClearance(page);
  await completeQuestionnaire(page, FEVER, { from: 'numbness' });
  await markPain(page);
  expect(await control(page, 'Analyse').isEnabled()).toBe(true);

  await page.reload();
  await tap(page, 'Measures');
  await tap(page, 'Something new or worse?');
  await shoot(page, 'health-check-in-with-pain');
  await tap(page, /pee or poo/, 'checkbox');
  await tap(page, 'Continue');
  await control(page, 'Call 999 now').waitFor();
  await tap(page, 'Mark my pain on the map');
  await tap(page, /^Remove/);
  await control(page, /^Remove/).waitFor({ state: 'detached' });

  await page.reload();
  await tap(page, 'Why exercise is paused');
  await see(page, 'Call the emergency number now');
  expect(await control(page, 'Confirm clearance').isDisabled()).toBe(true);
});

test('a swollen, hot calf in the sheet leads straight to the doctor screen', async () => {
  const page = await openApp();
  await signIn(page);
  await completeQuestionnaire(page);
  await tapBody(page, 'calf', 'right');
  await describePain(page, { duration: 'A few days' });
  await tap(page, 'Nothing special');
  await tap(page, /looks or feels different/, 'checkbox');
  await tap(page, 'It is swollen', 'checkbox');
  await tap(page, /hot to touch/, 'checkbox');
  await shoot(page, 'health-signs');
  expect(await audit(page)).toEqual([]);
  await tap(page, 'Continue');
  await tap(page, 'None of these');
  await control(page, DOCTOR, 'heading').waitFor();
  await see(page, 'right calf');
});

test.each([
  ['light', { colorScheme: 'light' }],
  ['dark', { colorScheme: 'dark' }],
  ['small', { width: 320, height: 568 }],
  [
    'small-dark-large-text',
    { width: 320, height: 568, colorScheme: 'dark', textScale: 2 },
  ],
])('the health screens are whole and accessible: %s', async (look, options) => {
  const page = await openApp(options);
  const faults = [];
  async function inspect(name, text) {
    await see(page, text);
    await shoot(page, `health-${name}-${look}`);
    faults.push(...(await audit(page)).map((fault) => `${name}: ${fault}`));
  }
  const answers = { ...FEVER, sleep: 'poor', 'job-posture': 'sitting', falls: true };

  await signIn(page);
  await inspect('age', 'How old are you?');
  await completeQuestionnaire(page, answers, { to: 'age' });
  await inspect('flag', 'constant pain at night');
  await completeQuestionnaire(page, answers, {
    from: 'night-pain',
    to: 'fever-very-unwell',
  });
  await inspect('doctor', DOCTOR);
  await confirmClearance(page);
  await completeQuestionnaire(page, answers, { from: 'numbness', to: 'weight-loss' });
  await inspect('ticks', 'Diabetes');
  await completeQuestionnaire(page, answers, { from: 'conditions', to: 'activity' });
  await inspect('choices', 'Sitting');
  await completeQuestionnaire(page, answers, { from: 'job-posture' });

  await page.reload();
  await tap(page, 'Measures');
  await tap(page, /^More:.*sleep/i);
  await inspect('measures', 'Based on');
  await tap(page, /^Dismiss:.*sleep/i);
  await control(page, /^Restore/).scrollIntoViewIfNeeded();
  await inspect('history', 'Cleared on');
  await tap(page, 'Review or change my answers');
  await inspect('answers', 'Warning signs');
  await tap(page, 'Back');
  await tap(page, 'Something new or worse?');
  await tap(page, /pee or poo/, 'checkbox');
  await inspect('check-in', 'Quick check');
  await tap(page, 'Continue');
  await tap(page, /^Yes/);
  await inspect('emergency', 'Call 999 now');
  await tap(page, 'I answered wrongly');
  await tap(page, /has examined me/, 'checkbox');
  await control(page, 'Confirm clearance').scrollIntoViewIfNeeded();
  await inspect('clearance', 'How is this now');
  expect(faults).toEqual([]);
});
