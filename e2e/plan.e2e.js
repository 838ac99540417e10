const fs = require('node:fs');
const path = require('node:path');

const { readPdf } = require('../test/pdf');
const { control, see, tap } = require('./support');
const { inspector, openMap } = require('./support/journey');
const { markPain } = require('./support/pain');

const dayAt = (day) => new Date(2027, 0, 4 + day, 10);
const WALK = 'A steady walk';
const SLEEP = 'My sleep routine';

test.each([
  ['light', {}],
  [
    'small-dark-large-text',
    { width: 320, height: 568, colorScheme: 'dark', textScale: 2 },
  ],
])('one plan through six weeks: %s', async (look, options) => {
  const page = await openMap({
    ...options,
    clock: dayAt(0),
    answers: { age: 58, sleep: 'poor' },
  });
  const { faults, visit } = inspector(page, look);
  async function openOn(day) {
    await page.waitForTimeout(200);
    await page.context().clock.setSystemTime(dayAt(day));
    await page.reload();
  }
  async function inspect(name, text) {
    const found = page.getByText(text).filter({ visible: true }).first();
    await found.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await visit(`plan-${name}`);
  }

  await markPain(page, { intensity: 6, duration: '4 months' });
  await openOn(0);
  await visit('plan-measures', 'All measures');
  await tap(page, `Add to my plan: ${WALK}`);
  await tap(page, `Add to my plan: ${SLEEP}`);
  await visit('plan-day', /^I have booked/);
  await visit('plan-visit', [/^7 January/, 'radio'], /^Choose/);
  await tap(page, 'Done');
  await visit('plan-goal', 'Your plan and goals', 'Set a goal');
  await visit('plan-goal-score', 'Work in the garden');
  await tap(page, '3', 'radio');
  await see(page, '3 of 10 on 4 Jan 2027');

  await openOn(1);
  await tap(page, new RegExp(WALK), 'checkbox');
  await inspect('today', 'Physio on Thursday');

  await openOn(4);
  await visit('plan-visit-done', /Physio yesterday/, 'I have been');
  await tap(page, /what they called it/);
  await tap(page, /^Persistent low back pain/);
  await tap(page, 'Exercises to do', 'checkbox');
  await tap(page, 'Save');
  await control(page, 'All measures').waitFor();

  await openOn(14);
  await inspect('review', `Did “${WALK}” help?`);
  await tap(page, 'Not yet');
  await tap(page, /^5 of 10/, 'radio');
  await tap(page, 'Nothing new. Save');
  await tap(page, 'None of these');
  await inspect('keep', 'Left lower back: from 6 to 5.');
  await tap(page, 'Swap for: The exercises I was given');
  await see(page, `Did “${SLEEP}” help?`);
  await tap(page, 'Yes');
  await tap(page, /^So-so/);
  await tap(page, 'Keep it');
  await inspect('goal-due', 'How well can you do it now?');
  await tap(page, '4', 'radio');
  await see(page, 'It began at 3.');

  await openOn(45);
  await inspect('step-up', 'Ask your doctor what comes next');
  await visit('plan-measures-later', 'All measures');
  await tap(page, /^I have booked/);
  await tap(page, 'I do not know yet');
  await page.getByRole('textbox').fill('Can I fly in March?');
  await tap(page, 'Add the question');
  await tap(page, /^Take your report/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Create PDF'),
  ]);
  const file = path.join(__dirname, 'screenshots/plan.pdf');
  await download.saveAs(file);
  expect(readPdf(fs.readFileSync(file)).pages[0].text).toMatch(
    /clinician called it: Persistent.*Work in the garden.*Had not helped.*Can I fly in March/s
  );
  await openOn(45);
  await visit('plan-whole', /the whole plan/);
  expect(faults).toEqual([]);
});
