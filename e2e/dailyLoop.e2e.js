const { control, see, tap } = require('./support');
const { inspector, LOOKS, openMap, openToday } = require('./support/journey');
const { markPain } = require('./support/pain');

/** Whether all of it can be seen with no scrolling. */
const isInView = (locator) =>
  locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([seen]) =>
          resolve(seen.intersectionRatio > 0.99)
        ).observe(element)
      )
  );

const SIZES = [
  ['usual', 390, 844],
  ['older', 375, 667],
  ['small', 320, 568],
  ['turned', 844, 390],
  ['small-turned', 568, 320],
];

test('the timer, the controls and the first step are in view at every size', async () => {
  const page = await openToday();
  await tap(page, 'Start session');
  await tap(page, 'Next');
  await see(page, 'Exercise 2 of');
  const parts = {
    timer: page.getByRole('timer'),
    step: page.getByRole('listitem').first(),
    previous: control(page, 'Previous'),
    finish: control(page, 'Finish here'),
  };
  for (const [look, width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    const { faults, visit } = inspector(page, look);
    await visit('player');
    for (const [name, part] of Object.entries(parts)) {
      faults.push(
        ...((await isInView(part)) ? [] : [`${look}: the ${name} is out of view`])
      );
    }
    expect(faults).toEqual([]);
  }

  for (const name of ['Finish here', 'Finish', /^3 of 10/, /^About right/]) {
    await tap(page, name);
  }
  await see(page, 'Did any exercise hurt?');
  await page.goBack();
  await see(page, 'How was the effort?');
});

test.each(LOOKS.filter(([look]) => look === 'dark' || look === 'large-text'))(
  'a regenerated list, a swap and Start are in view: %s',
  async (look, options) => {
    const page = await openMap(options);
    const { faults, visit } = inspector(page, look);
    await markPain(page);
    await tap(page, 'Analyse');
    await see(page, /exercises for you/);
    await visit('regenerated', /^Regenerate \(3\)/);
    const news = await page.getByText('New', { exact: true }).all();
    expect(await Promise.all(news.map(isInView))).toContain(true);

    await visit('today-start', 'Accept');
    expect(await isInView(control(page, 'Start session'))).toBe(true);
    await visit('exercise', /^1\. /);
    await visit('swap', 'Swap');
    await page.getByLabel('Search exercises').fill('seated clam');
    await visit('swapped', /^Seated clam/, 'Use this one');
    await see(page, /\d\. Seated clam/);
    expect(faults).toEqual([]);
  }
);
