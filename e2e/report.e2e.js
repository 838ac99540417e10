const fs = require('node:fs');
const path = require('node:path');

const { withDescriptor } = require('../src/services/pain/descriptors.ts');
const {
  feedbackRows,
  LONG_NOTE,
  readPdf,
  sidesOfScore,
  withoutSpaces,
} = require('../test/pdf');
const { painRows } = require('../test/progress');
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

const pain = (regionCode, intensity, more) =>
  withDescriptor({
    regionCode,
    side: 'right',
    painType: 'dull',
    depth: 'deep',
    intensity,
    durationWeeks: 16,
    triggers: ['sitting'],
    ...more,
  });

const THREE_PAINS = [
  pain('shoulder', 7, {
    painType: 'burning',
    qualities: ['tingling'],
    travelsTo: [{ regionCode: 'upper-arm', side: 'right' }],
    note: LONG_NOTE,
  }),
  pain('neck', 4, { painType: 'stiff' }),
  pain('shoulder-blade', 3),
];

/** Ends on Today. */
async function personWith(pains, { feedbacks = 0, answers, ...options } = {}) {
  const page = await openApp(options);
  await signIn(page);
  await completeQuestionnaire(page, answers);
  await editDatabase(page, (db) => {
    for (const statement of [
      ...painRows(new Date(), pains),
      ...feedbackRows(feedbacks, 'earlier'),
    ]) {
      db.run(...statement);
    }
  });
  return page;
}

/** Also saves e2e/screenshots/<name>.pdf. */
async function createPdf(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Create PDF'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Pain-report-\d{4}-\d\d-\d\d\.pdf$/);
  const file = path.join(__dirname, `screenshots/${name}.pdf`);
  await download.saveAs(file);
  return readPdf(fs.readFileSync(file));
}

test('check 8: PDF export', async () => {
  const answers = { age: 58, diabetes: true, 'job-posture': 'sitting', sleep: 'poor' };
  const page = await personWith(THREE_PAINS, { feedbacks: 400, answers });
  const fetchedAhead = page.waitForResponse(/\/pdf\.\w+\.js/);
  await unlock(page);
  await tap(page, 'Pain Map');
  await tap(page, 'Analyse');
  await tap(page, /^Accept/);
  await control(page, 'Report').waitFor();
  await fetchedAhead;
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await tap(page, 'Report');
  const { pages, text } = await createPdf(page, 'report');
  await see(page, 'Saved to your downloads');

  expect(pages[0].size).toEqual([595, 842]);
  for (const words of [
    'not a diagnosis',
    'No red flags reported',
    'Right shoulder pain, burning',
    'Also feels: Tingling',
    'Travels to: Right upper arm',
    'ICD-10 M54.2',
    'Neck and shoulder, same side',
    'Measures that the app suggested',
  ]) {
    expect(pages[0].text).toContain(words);
  }
  expect(sidesOfScore(pages[0], 7)).toEqual({
    front: 'left of the page',
    back: 'right of the page',
  });
  expect(withoutSpaces(pages[1].text)).toContain(withoutSpaces(LONG_NOTE));
  expect(text).toMatch(/Health answers.*Level 1 of 5.*Pain over time.*Latest sessions/);
  expect(text).not.toMatch(/NaN|undefined|U\+/);
  expect(pages.length).toBeLessThanOrEqual(4);
});

test('prints what was typed, and fetches only the fonts that it needs', async () => {
  const words = ['Болит', 'ปวดหลัง', '腰很痛', '痛い', 'ਦਰਦ', '→', '✓', '😀'];
  const note = `${words.join(' ')}\nوجع ركبة`;
  const page = await personWith([pain('knee-front', 5, { note })], { feedbacks: 1 });
  const fonts = new Set();
  page.on(
    'request',
    (request) => /\/font\./.test(request.url()) && fonts.add(request.url())
  );
  await page.route('**/font.*', (route) => route.fulfill({ body: 'Not a font' }));
  await tap(page, 'Report');
  const without = await createPdf(page, 'report-codes');
  expect(without.text).toMatch(
    /Болит.*\[U\+8170\].*→.*✓.*a character with no font at hand/
  );

  await page.unrouteAll();
  const { text, pages } = await createPdf(page, 'report-characters');
  expect(withoutSpaces(text)).toContain(words.join(''));
  expect(text).not.toContain('U+');
  expect(fonts.size).toBe(5);
  // The reader turns what is drawn from the left back into reading order.
  const arabic = pages
    .flatMap(({ pieces }) => pieces)
    .filter((piece) => /[وة]/.test(piece.text));
  expect(
    arabic
      .sort((a, b) => b.x - a.x)
      .map((piece) => piece.text)
      .join('')
  ).toMatch(/و.*ة/);
});

test('opens the share sheet where the browser has one, straight from the doctor screen', async () => {
  const page = await openApp();
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      window.shared = new Uint8Array(await file.arrayBuffer()).toBase64();
    };
  });
  await signIn(page);
  await completeQuestionnaire(
    page,
    { fever: true, 'fever-back-pain': true },
    { to: 'fever-very-unwell' }
  );
  await tap(page, /Make a PDF/);
  await tap(page, 'Create PDF');
  await see(page, 'Your PDF is ready');

  const bytes = Buffer.from(await page.evaluate(() => window.shared), 'base64');
  fs.writeFileSync(path.join(__dirname, 'screenshots/report-urgent.pdf'), bytes);
  const { pages } = readPdf(bytes);
  expect(pages[0].text).toContain('Red flags present: Fever or rigors');
  expect(pages[0].text).toContain('The health questions are not finished');
});

test('the screen reads well at each size, and says when the PDF fails', async () => {
  const page = await personWith(THREE_PAINS);
  await tap(page, 'Report');
  await control(page, 'Create PDF').waitFor();
  async function look(state) {
    for (const [colorScheme, width, height] of [
      ['light', 390, 844],
      ['dark', 320, 568],
    ]) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      expect(await audit(page)).toEqual([]);
      await shoot(page, `report-${state}-${colorScheme}`);
    }
  }
  await look('before');

  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('Out of memory');
    };
  });
  await tap(page, 'Create PDF');
  await see(page, 'The PDF could not be made');
  await look('failed');

  await createPdf(page, 'report-no-feedback');
  await look('made');
});
