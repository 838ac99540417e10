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
