const { dailyRows, daysAgo, EASED, mapRows } = require('../test/progress');
const {
  audit,
  control,
  editDatabase,
  openApp,
  see,
  shoot,
  signIn,
  tap,
} = require('./support');
const { completeQuestionnaire } = require('./support/health');
const { unlock } = require('./support/pain');

const MOVE = 'Move to prevention';
const diagram = (page) => control(page, /^Muscle chains/, 'img').first();

/** Ends on Today, with a session a day at these pain scores and a map each month. */
async function personWith(scores, options) {
  const page = await openApp(options);
  await signIn(page);
  await completeQuestionnaire(page);
  const maps = scores.flatMap((score, day) =>
    day % 30 === 0 ? [...mapRows(daysAgo(scores.length - day + 1), score + 1)] : []
  );
  await editDatabase(page, (db) =>
    [...maps, ...dailyRows(scores)].forEach((statement) => db.run(...statement))
  );
  return page;
}

/** Audits the whole screen, and takes its picture in a window tall enough for it. */
async function inspect(page, name) {
  expect(await audit(page)).toEqual([]);
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('[role=main] > [tabindex]')]
        .filter((node) => !node.closest('[aria-hidden=true]'))
        .map((node) => node.scrollHeight - node.clientHeight)
    )
  );
  await page.setViewportSize({ ...size, height: size.height + hidden });
  await shoot(page, name);
  await page.setViewportSize(size);
}

test('check 9: prevention switch', async () => {
  const page = await personWith(EASED);
  await unlock(page);
  await tap(page, 'Progress', 'tab');
  await see(page, 'Your pain has eased');
  await inspect(page, 'progress-10-sessions');
  await tap(page, MOVE);
  await diagram(page).waitFor();

  await page.reload();
  await tap(page, 'Prevention', 'tab');
  await diagram(page).waitFor();
  expect(await control(page, MOVE).count()).toBe(0);
});

test('prevention is closed to a free user, and opens with the unlock', async () => {
  const page = await personWith(EASED, { width: 320, height: 568, textScale: 2 });
  await tap(page, 'Progress', 'tab');
  await see(page, 'Your pain has eased');
  await inspect(page, 'progress-ready-large-text');
  await tap(page, 'Prevention', 'tab');
  await tap(page, MOVE);
  await see(page, 'Move on to prevention');
  expect(await diagram(page).count()).toBe(0);
  await tap(page, /^Unlock for/);
  await tap(page, MOVE);
  await diagram(page).waitFor();
});

const LONG = Array.from({ length: 400 }, (_, day) =>
  Math.round(6.5 - day / 100 + Math.sin(day / 9) + (day % 3) / 2)
);

test.each([
  ['light', {}],
  ['small-dark', { width: 320, height: 568, colorScheme: 'dark' }],
  ['large-text', { textScale: 2 }],
])('reads 400 sessions in each range: %s', async (name, options) => {
  const page = await personWith(LONG, options);
  await tap(page, 'Progress', 'tab');
  await see(page, 'From 29 sessions');
  await inspect(page, `progress-30-days-${name}`);
  await tap(page, '7 days', 'radio');
  await see(page, 'From 6 sessions');
  await tap(page, 'All', 'radio');
  await see(page, 'From 400 sessions');
  await inspect(page, `progress-all-${name}`);
  const dots = control(page, /^Chart of your pain.*After exercise/, 'img').locator(
    'circle'
  );
  expect(await dots.count()).toBe(36);
});

test.each([
  ['0-sessions', [], 'Nothing to show yet'],
  ['1-session', [5], '1 done, 9 to go.'],
])('has something to say with %s', async (name, scores, words) => {
  const page = await personWith(scores);
  await tap(page, 'Progress', 'tab');
  await see(page, words);
  await inspect(page, `progress-${name}`);
});
