const fs = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');

const {
  audit,
  control,
  openApp,
  readStore,
  see,
  shoot,
  signIn,
  tap,
} = require('./support');

test('signs in with a test account, and keeps the token encrypted', async () => {
  const page = await openApp();
  await see(page, 'This is a local run');
  await shoot(page, 'welcome');
  expect(await audit(page)).toEqual([]);
  await signIn(page);

  const { credentials } = await readStore(page, 'secrets');
  expect(credentials.length).toBeGreaterThan(100);
  expect(credentials.includes('token')).toBe(false);
});

test('the first screen needs at most 550 KB of gzipped script', () => {
  const read = (file) => fs.readFileSync(path.join(__dirname, '../dist/web', file));
  const scripts = String(read('index.html')).match(/[\w.]+\.js/g);
  const bytes = scripts.reduce((sum, file) => sum + gzipSync(read(file)).length, 0);
  expect(bytes).toBeLessThanOrEqual(550_000);
});

test('a second tab waits for the first to close', async () => {
  const first = await openApp();
  await signIn(first);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await see(second, 'open in another tab');
  await shoot(second, 'second-tab');

  await first.close();
  await tap(second, 'Try again');
  await second
    .getByRole('heading', { name: /^(?!Pain Exercise|The app)/ })
    .first()
    .waitFor();
  expect(await control(second, 'Continue with Google').count()).toBe(0);
});
