const { areasOf, bestView } = require('../../src/services/figure/areas.ts');
const { control, tap } = require('./actions');

/** Where a point of the figure is on screen, by the browser's own reckoning. */
const onScreen = (page, view, [x, y], map = 'body-map') =>
  page
    .getByTestId(map)
    .locator('svg')
    .nth(view === 'back' && map !== 'close-up' ? 1 : 0)
    .evaluate(
      (svg, point) => {
        const at = new DOMPoint(...point).matrixTransform(svg.getScreenCTM());
        return { x: at.x, y: at.y };
      },
      [x, y]
    );

async function turnTo(page, view, map = 'body-map') {
  await control(page, view === 'front' ? 'Front' : 'Back', 'radio')
    .last()
    .click();
  const face = page
    .getByTestId(map)
    .locator('> div')
    .nth(view === 'front' ? 0 : 1);
  await face.and(page.locator('[style*="rotateY(0deg)"]')).waitFor();
}

async function tapBody(page, regionCode, side, map = 'body-map') {
  const view = bestView([{ regionCode, side }]);
  await turnTo(page, view, map);
  await page
    .getByTestId(map)
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const { x, y } = await onScreen(
    page,
    view,
    areasOf(view, { regionCode, side })[0].anchor,
    map
  );
  await page.touchscreen.tap(x, y);
}

/** Answers the sheet as far as its triggers. */
async function describePain(
  page,
  { type = 'Dull', intensity = 5, duration = '3 weeks' } = {}
) {
  await tap(page, new RegExp(`^${type}`));
  await tap(page, new RegExp(`^${intensity} of 10`));
  await tap(page, /^Deep inside/);
  await tap(page, duration);
}

async function denySigns(page) {
  const none = control(page, 'Describe your pain', 'dialog').getByRole('button', {
    name: /^(None of these|No)$/,
  });
  do {
    await none.click();
    await page.waitForTimeout(300);
  } while ((await none.isVisible()) && (await none.getAttribute('aria-busy')) !== 'true');
  await none.waitFor({ state: 'detached' });
}

/** From the map: taps the body and answers the whole sheet, with no warning sign. */
async function markPain(
  page,
  { regionCode = 'lower-back', side = 'left', ...answers } = {}
) {
  await tapBody(page, regionCode, side);
  await describePain(page, answers);
  await tap(page, 'Nothing special');
  await denySigns(page);
}

/** From Today, and back to it. */
async function unlock(page) {
  await tap(page, 'Settings');
  await tap(page, /^Free version/);
  await tap(page, /^Unlock for/);
  await page.getByText('Unlocked', { exact: true }).waitFor();
  await tap(page, 'Back');
}

module.exports = { denySigns, describePain, markPain, onScreen, tapBody, turnTo, unlock };
