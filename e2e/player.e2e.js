const { audit, control, see, shoot, startServer, tap } = require('./support');
const { forgiveFailedRequests, openToday } = require('./support/journey');

const OFFLINE = 'Video needs internet';

async function clipAdvances(page) {
  await page.getByTestId('picture').waitFor({ state: 'detached' });
  const frame = () => page.locator('video').screenshot();
  const first = await frame();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 1.2);
  expect((await frame()).equals(first)).toBe(false);
}

test('check 7: offline video', async () => {
  const page = await openToday();
  await page.context().setOffline(true);
  await tap(page, 'Start session');
  await see(page, OFFLINE);
  expect(
    await page.getByRole('list', { name: 'Steps' }).getByRole('listitem').count()
  ).toBeGreaterThan(2);
  await page
    .getByTestId('picture')
    .locator('path')
    .first()
    .waitFor({ state: 'attached' });
  await tap(page, 'Start');
  await control(page, '3 sec', 'timer').waitFor();
  await shoot(page, 'player-offline');
  expect(await audit(page)).toEqual([]);

  await page.context().setOffline(false);
  await page.getByText(OFFLINE).waitFor({ state: 'detached' });
  await clipAdvances(page);
  await shoot(page, 'player');
  forgiveFailedRequests(page);
});

test('a double tap on Next finishes one exercise', async () => {
  const page = await openToday();
  await tap(page, 'Start session');
  await control(page, 'Next').dblclick({ delay: 60 });
  await see(page, 'Exercise 2 of');
  await clipAdvances(page);
  await see(page, 'Exercise 2 of');
});

test('a 503 offers a retry, and the player fits a small phone', async () => {
  const server = await startServer({ VIDEOS: 'off' });
  try {
    const page = await openToday({ url: server.url, width: 320, height: 568 });
    await tap(page, 'Start session');
    await control(page, 'Retry').waitFor();
    await tap(page, 'Start');
    await shoot(page, 'player-small');
    expect(await audit(page)).toEqual([]);
    await tap(page, 'This hurts');
    await shoot(page, 'player-hurts');
    expect(await audit(page)).toEqual([]);
    forgiveFailedRequests(page);
  } finally {
    await server.stop();
  }
});

test('the player can be used with text twice the size', async () => {
  const page = await openToday({ textScale: 2 });
  await tap(page, 'Start session');
  await tap(page, 'Start');
  await shoot(page, 'player-large-text');
  expect(await audit(page)).toEqual([]);
});
