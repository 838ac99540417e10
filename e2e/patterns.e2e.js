const fs = require('node:fs');
const path = require('node:path');

const { PATTERN_WORDS } = require('../src/config/patterns/words/index.ts');
const { see, tap } = require('./support');
const { ROOT } = require('./support/browser');
const { forgiveFailedRequests, inspector, LOOKS, openMap } = require('./support/journey');
const { markPain } = require('./support/pain');

const SHOULDER = { regionCode: 'shoulder', duration: '4 months' };

test.each(LOOKS.filter(([look]) => ['dark', 'large-text'].includes(look)))(
  'what it may be, its questions and its pain relief can be read: %s',
  async (look, options) => {
    const page = await openMap({ ...options, answers: { 'blood-thinners': true } });
    const { faults, visit } = inspector(page, look);
    await markPain(page, SHOULDER);
    await visit('pattern-question', 'Analyse', /^Narrow it down/);
    await tap(page, 'Yes');
    await see(page, /goes right up with help/);
    await visit('pattern', 'Skip the questions');
    await see(page, /^Frozen shoulder/);
    await visit('pain-relief', /^Pain relief/);
    await see(page, 'You said that you take blood thinners.');
    await visit('clinician-word', 'Back', 'Add what a clinician said');
    expect(faults).toEqual([]);
  }
);

test('the words are not in the first script, and arrive once the network is back', async () => {
  const web = path.join(ROOT, 'dist/web');
  const main = fs.readdirSync(web).find((name) => /^main\.\w+\.js$/.test(name));
  const script = fs.readFileSync(path.join(web, main), 'utf8');
  const texts = Object.values(PATTERN_WORDS).map((words) => words.expect);
  expect(texts.filter((text) => script.includes(text))).toEqual([]);

  const page = await openMap();
  await markPain(page, SHOULDER);
  await page.route('**/patterns.*.js', (route) => route.abort());
  await page.reload();
  await tap(page, 'Pain Map');
  await tap(page, 'Analyse');
  await see(page, /^Chosen by/);
  expect(await page.getByText('What it may be').count()).toBe(0);
  await page.unrouteAll();
  await see(page, 'Overloaded shoulder tendons');
  forgiveFailedRequests(page);
});
