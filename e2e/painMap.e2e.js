const { areasOn, VIEWS } = require('../src/services/figure/areas.ts');
const { placeTitle } = require('../src/services/pain/places.ts');
const { audit, control, see, shoot, tap } = require('./support');
const { inspector, LOOKS, openMap } = require('./support/journey');
const {
  denySigns,
  describePain,
  markPain,
  onScreen,
  tapBody,
  turnTo,
} = require('./support/pain');

const chips = (page) =>
  control(page, /^Edit /).evaluateAll((all) =>
    all.map((chip) => chip.ariaLabel.slice(5))
  );
const frontBox = (page) =>
  page.getByTestId('body-map').locator('svg').first().getAttribute('viewBox');

test('a new user marks a pain, reads the measure, and finds both after a reload', async () => {
  const page = await openMap();
  await markPain(page, {
    regionCode: 'lower-back',
    side: 'left',
    type: 'Dull',
    intensity: 6,
    duration: '4 months',
  });
  await page.reload();
  await tap(page, /^Measures/);
  await see(page, /physiotherapist/);
  await see(page, /lower back.*(4 months|12 weeks)/);
  await tap(page, 'Back');
  await tap(page, 'Pain Map');
  expect(await chips(page)).toEqual(['Left lower back · 6']);
});

test('check 1: three-region limit', async () => {
  const page = await openMap({ unlocked: true });
  await markPain(page, { regionCode: 'elbow-outer', side: 'left', intensity: 2 });
  await markPain(page, { regionCode: 'shoulder-top', side: 'right', intensity: 9 });
  await markPain(page, { regionCode: 'lower-back', side: 'centre' });
  await tapBody(page, 'knee-front', 'left');
  await see(page, 'Maximum three regions; remove one first');
  await shoot(page, 'map-limit');
  expect(await chips(page)).toHaveLength(3);
});

test('check 3: link detection', async () => {
  const page = await openMap({ unlocked: true });
  await markPain(page, {
    regionCode: 'neck',
    side: 'left',
    type: 'Stiff',
    intensity: 4,
    duration: '3 months',
  });
  await markPain(page, {
    regionCode: 'shoulder',
    side: 'left',
    type: 'Pulling',
    intensity: 7,
  });
  await turnTo(page, 'back');
  await shoot(page, 'map');
  await tap(page, 'Analyse');
  await control(page, 'Neck and shoulder, same side', 'heading').waitFor();
  await control(page, 'Accept').waitFor();
  await shoot(page, 'findings');
  expect(await audit(page)).toEqual([]);
});

test.each([
  ['at full size', 0],
  ['zoomed in', 1],
])('a tap at each of the 109 anchors names its place, %s', async (_, zooms) => {
  const page = await openMap({ reducedMotion: 'reduce' });
  const frame = await page.getByTestId('body-map').boundingBox();
  const middle = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  if (zooms) {
    await tap(page, 'Zoom in');
  }
  const named = [];
  for (const view of VIEWS) {
    await turnTo(page, view);
    for (const { anchor, site } of areasOn(view)) {
      let at = await onScreen(page, view, anchor);
      const isFar = () =>
        Math.abs(at.x - middle.x) > 100 || Math.abs(at.y - middle.y) > 260;
      for (let drags = 0; zooms && drags < 6 && isFar(); drags++) {
        const pull = (gap, most) => Math.max(-most, Math.min(most, gap));
        await page.mouse.move(middle.x, middle.y);
        await page.mouse.down();
        await page.mouse.move(
          middle.x + pull(middle.x - at.x, 150),
          middle.y + pull(middle.y - at.y, 250),
          { steps: 6 }
        );
        await page.mouse.up();
        at = await onScreen(page, view, anchor);
      }
      await page.touchscreen.tap(at.x, at.y);
      const sheet = control(page, 'Describe your pain', 'dialog');
      named.push([
        await sheet.getByRole('heading').first().textContent(),
        placeTitle(site),
      ]);
      await tap(page, 'Close');
      await sheet.waitFor({ state: 'detached' });
    }
  }
  expect(named).toHaveLength(109);
  expect(named.filter(([shown, meant]) => shown !== meant)).toEqual([]);
});

test('fingers swipe, pinch and drift; a mouse hovers; none of it redraws the areas', async () => {
  const page = await openMap();
  const devtools = await page.context().newCDPSession(page);
  async function touch(...fingers) {
    for (let step = 0; step <= 6; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / 6,
        y: from.y + ((to.y - from.y) * step) / 6,
      }));
      await devtools.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
  // A new screen ignores the pointer for a moment; a trial click waits that out.
  await page.getByTestId('body-map').click({ trial: true });
  const knee = await onScreen(page, 'front', [47, 617]);
  await page.mouse.move(knee.x, knee.y);
  await see(page, 'Your left kneecap');
  await page.mouse.move(0, 0);
  await touch([knee, { x: knee.x + 3, y: knee.y + 3 }]);
  await control(page, 'Your left kneecap', 'heading').waitFor();
  await tap(page, 'Close');

  const bodies = page.getByTestId('body-map').locator('svg > g');
  expect(await bodies.count()).toBe(2);
  await bodies.evaluateAll((all) => {
    window.redrawn = 0;
    const observer = new MutationObserver(
      (changes) => (window.redrawn += changes.length)
    );
    all.forEach((areas) =>
      observer.observe(areas, { subtree: true, childList: true, attributes: true })
    );
  });
  const whole = await frontBox(page);
  await touch([
    { x: 120, y: 400 },
    { x: 260, y: 405 },
  ]);
  await page.getByRole('radio', { name: 'Back', checked: true }).waitFor();
  await touch(
    [
      { x: 170, y: 400 },
      { x: 90, y: 400 },
    ],
    [
      { x: 220, y: 400 },
      { x: 300, y: 400 },
    ]
  );
  const width = (box) => Number(box.split(' ')[2]);
  expect(width(await frontBox(page))).toBeLessThan(width(whole) / 1.5);
  expect(await control(page, 'Describe your pain', 'dialog').count()).toBe(0);
  expect(await page.evaluate(() => window.redrawn)).toBe(0);
});

test('a whole entry can be made with the keyboard alone', async () => {
  const page = await openMap();
  async function reach(name, key = 'Enter') {
    await page.waitForTimeout(300);
    for (let tabs = 0; tabs < 60; tabs++) {
      const label = await page.evaluate(() => {
        const node = document.activeElement;
        return node.matches('button, [role=radio], [role=checkbox]')
          ? node.ariaLabel ?? node.textContent
          : '';
      });
      if (name.test(label)) {
        return page.keyboard.press(key);
      }
      await page.keyboard.press('Tab');
    }
    throw new Error(`The keyboard cannot reach ${name}`);
  }
  await reach(/^Search/);
  await reach(/^Achilles/);
  await reach(/^Right/, 'Space');
  for (const name of [/^Stiff/, /^4 of 10/, /^Deep/, /^2 months/]) {
    await reach(name);
  }
  await reach(/^Stairs/, 'Space');
  await reach(/^Next/);
  while (await control(page, 'Describe your pain', 'dialog').count()) {
    await reach(/^None of these/);
    await page.waitForTimeout(500);
  }
  expect(await chips(page)).toEqual(['Right Achilles tendon · 4']);
});

test.each(LOOKS)(
  'the map and its sheet can be used by all: %s',
  async (look, options) => {
    const page = await openMap({ ...options, unlocked: true });
    const { faults, visit } = inspector(page, look);
    await visit('map-empty');
    await visit('list', 'Search');
    await page.getByRole('textbox').fill('left knee sharp');
    await visit('search');
    await visit('sheet-type', /^Left inner knee/);
    await visit('sheet-intensity', 'Next');
    await visit('sheet-depth', /^7 of 10/);
    await visit('sheet-duration', /^Deep/);
    await visit('sheet-triggers', '6 weeks', ['Stairs', 'checkbox']);
    await visit('sheet-details', 'Add more detail');
    await tap(page, 'Show where it travels');
    await tapBody(page, 'shin', 'left', 'travel-map');
    await visit('sheet-travel');
    await visit('sheet-signs', 'Done', 'Next');
    await denySigns(page);
    await markPain(page, { regionCode: 'hip', side: 'left', intensity: 3 });
    await tapBody(page, 'lower-back', 'left');
    await describePain(page);
    await tap(page, 'Nothing special');
    await denySigns(page);
    await visit('map-full');
    await visit('sheet-review', /^Edit Left hip/);
    await visit('findings', 'Close', 'Analyse');
    await visit('settings', 'Back', 'Back', 'Settings');
    await visit('privacy', 'What leaves this device');
    expect(faults).toEqual([]);
  }
);

test("the browser's Back steps through the sheet and the screens", async () => {
  const page = await openMap();
  await tapBody(page, 'hip', 'left');
  await tap(page, /^Dull/);
  await control(page, 'How strong is it?', 'heading').waitFor();
  for (const text of ['What does it feel like?', 'Where does it hurt?']) {
    await page.goBack();
    await control(page, text, 'heading').waitFor();
  }
  await control(page, 'Describe your pain', 'dialog').waitFor({ state: 'detached' });
  await page.goBack();
  await see(page, 'No programme yet');
  expect(await control(page, 'Analyse').count()).toBe(0);
});
