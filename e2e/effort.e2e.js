const { areasOf } = require('../src/services/figure/areas.ts');
const { control, openApp, signIn, tap } = require('./support');
const { completeQuestionnaire } = require('./support/health');
const { denySigns, onScreen } = require('./support/pain');

test('three pains take at most 40 taps from launch to the first exercise, on a body that keeps its size', async () => {
  const page = await openApp();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerup', () => window.taps++, true);
  });
  const body = page.getByTestId('body-map');
  const sizes = [];
  async function mark(regionCode, ...answers) {
    await body.hover();
    sizes.push(await body.boundingBox());
    const [{ anchor }] = areasOf('front', { regionCode, side: 'left' });
    const { x, y } = await onScreen(page, 'front', anchor);
    await page.touchscreen.tap(x, y);
    for (const name of [...answers, 'Nothing special']) {
      await tap(page, name);
    }
    await denySigns(page);
  }

  await signIn(page);
  await completeQuestionnaire(page);
  await mark('neck', /^Stiff/, /^4 of 10/, /^Deep inside/, '3 weeks');
  await mark(
    'shoulder',
    'Unlock three places',
    /^Unlock for/,
    /^Dull/,
    /^5 of 10/,
    /^Like /
  );
  await mark('knee-front', /^Sharp/, /^3 of 10/, /^Like /);
  expect(sizes).toEqual(Array(3).fill(await body.boundingBox()));

  for (const name of ['Analyse', 'Accept', 'Start session']) {
    await tap(page, name);
  }
  await control(page, /^Exercise 1 of/, 'heading').waitFor();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(40);
});
