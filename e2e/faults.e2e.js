const {
  audit,
  control,
  editDatabase,
  openApp,
  readStore,
  see,
  shoot,
  signIn,
  tap,
} = require('./support');
const { completeQuestionnaire } = require('./support/health');
const { forgiveFailedRequests, openMap, openToday } = require('./support/journey');
const { describePain, markPain, tapBody } = require('./support/pain');

/** Makes each write to one of the app's stores fail as it does on a full disk: late. */
const fillStore = (page, name) =>
  page.evaluate((full) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...parts) {
      const request = window.realPut.apply(this, parts);
      if (this.name === full) {
        request.onsuccess = () => this.transaction.abort();
      }
      return request;
    };
  }, name);

async function lastButtonOfSheet(page) {
  await tap(page, 'Nothing special');
  while (!(await page.getByText(/could not be saved/).isVisible())) {
    await tap(page, 'None of these');
    await page.waitForTimeout(400);
  }
}

test('full storage says so, keeps what was entered, and stores only what it reported', async () => {
  const page = await openMap({ unlocked: true });
  await fillStore(page, 'secrets');
  await tapBody(page, 'lower-back', 'left');
  await describePain(page, { intensity: 4 });
  await see(page, 'will be lost if the app closes');

  await fillStore(page, 'databases');
  await lastButtonOfSheet(page);
  await shoot(page, 'faults-full-storage');

  await fillStore(page, null);
  await tap(page, 'None of these');
  await control(page, 'Edit Left lower back · 4').waitFor();

  await fillStore(page, 'databases');
  await tapBody(page, 'wrist', 'left');
  await describePain(page);
  await lastButtonOfSheet(page);
  await page.reload();
  await tap(page, 'Pain Map');
  await control(page, 'Describe your pain', 'dialog').waitFor();
  const chips = page.locator('[aria-label^="Edit "]');
  expect(await chips.evaluateAll((all) => all.map((chip) => chip.ariaLabel))).toEqual([
    'Edit Left lower back · 4',
  ]);
});

test('a damaged database leads on to a fresh start', async () => {
  const page = await openToday({ width: 320, height: 568 });
  await editDatabase(page, (db) => db.run("UPDATE PainFact SET description = '{}'"));
  await see(page, 'Nothing was deleted');
  await control(page, 'Sign out').scrollIntoViewIfNeeded();
  await shoot(page, 'faults-cannot-open');
  expect(await audit(page)).toEqual([]);

  await tap(page, 'Delete all data and start again');
  await tap(page, 'Delete everything');
  await control(page, 'Continue with Google').waitFor();
  expect(await readStore(page, 'secrets')).toEqual({});
  expect(Object.keys(await readStore(page, 'databases'))).toEqual(['catalogue']);
  await signIn(page);
  await see(page, 'How old are you');
});

test('the second half of a double tap does nothing on the next screen', async () => {
  const page = await openToday();
  async function doubleTap(name) {
    await control(page, name).click({ trial: true });
    const { x, y, width, height } = await control(page, name).boundingBox();
    const once = () => page.touchscreen.tap(x + width / 2, y + height / 2);
    await Promise.all([once(), page.waitForTimeout(80).then(once)]);
    await page.waitForTimeout(500);
  }
  await tap(page, 'Settings');
  await tap(page, 'Pain history');
  await doubleTap('Back');
  expect(await control(page, 'Settings', 'heading').isVisible()).toBe(true);

  await tap(page, 'Back');
  await doubleTap('Start session');
  expect(await control(page, /^Exercise 1 of/, 'heading').isVisible()).toBe(true);
});

describe('when the network drops after the start', () => {
  const makePdf = (page) =>
    Promise.all([page.waitForEvent('download'), tap(page, 'Create PDF')]);

  test('a first programme and a PDF are made without it', async () => {
    const page = await openMap();
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => /\/pdf\./.test(name))
    );
    await page.context().setOffline(true);
    await markPain(page);
    await tap(page, 'Analyse');
    await tap(page, 'Accept');
    await tap(page, 'Report');
    const [download] = await makePdf(page);
    expect(download.suggestedFilename()).toMatch(/\.pdf$/);
    forgiveFailedRequests(page);
  });

  test('code that had not come yet is named, and works once the network is back', async () => {
    const page = await openApp();
    let dropped = true;
    await page.route(
      ({ pathname }) => /^\/(catalogue|pdf)\./.test(pathname),
      (route) => (dropped ? route.abort() : route.continue())
    );
    await page.reload();
    await signIn(page);
    await completeQuestionnaire(page);
    await markPain(page);
    await tap(page, 'Analyse');
    await see(page, 'has not been downloaded yet');
    await shoot(page, 'faults-not-downloaded');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await tap(page, 'Report');
    await tap(page, 'Create PDF');
    await see(page, 'has not been downloaded yet');

    dropped = false;
    await makePdf(page);
    await tap(page, 'Back');
    await tap(page, 'Pain Map');
    await tap(page, 'Analyse');
    await tap(page, 'Accept');
    await control(page, 'Start session').waitFor();
    forgiveFailedRequests(page);
  });
});
