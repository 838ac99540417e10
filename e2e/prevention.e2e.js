const fs = require('node:fs');
const path = require('node:path');

const { withDescriptor } = require('../src/services/pain/descriptors.ts');
const { readPdf } = require('../test/pdf');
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

const PAINS = [
  { regionCode: 'lower-back', intensity: 5, triggers: ['sitting'] },
  { regionCode: 'knee-front', intensity: 4, triggers: ['stairs'] },
].map((pain) =>
  withDescriptor({
    side: 'left',
    painType: 'dull',
    depth: 'deep',
    durationWeeks: 3,
    ...pain,
  })
);

async function inPrevention(options) {
  const page = await openApp(options);
  await signIn(page);
  await completeQuestionnaire(page);
  await editDatabase(page, (db) => {
    painRows(new Date(), PAINS).forEach((row) => db.run(...row));
    db.run("UPDATE User SET phase = 'prevention'");
  });
  await unlock(page);
  await tap(page, /Prevention/, 'tab');
  return page;
}

test.each([
  ['light', { width: 390, height: 844 }],
  ['dark', { width: 320, height: 568, colorScheme: 'dark' }],
  ['large', { width: 320, height: 568, textScale: 2 }],
])('finds causes and shares the diagram: %s', async (look, options) => {
  const page = await inPrevention(options);
  async function check(name) {
    await shoot(page, `prevention-${name}-${look}`);
    expect(await audit(page)).toEqual([]);
  }
  await control(page, /^Muscle chains/, 'img').waitFor();
  await check('diagram');

  await tap(page, 'Answer the questions');
  await tap(page, 'Sitting for hours', 'checkbox');
  await check('ticks');
  await tap(page, 'Continue');
  await tap(page, 'None of these');
  await tap(page, 'I moved less than usual');
  await tap(page, 'Hip or knee', 'checkbox');
  await tap(page, 'Continue');
  await tap(page, 'On my side');
  await tap(page, 'Skip this check');
  await tap(page, 'Yes, easily');
  await tap(page, 'Skip this check');
  await see(page, 'Can you stand up without your hands?');
  await check('self-check');
  await tap(page, 'It is hard, or I need my hands');
  await tap(page, 'I wobble, or have to hold tight');

  await see(page, 'An old leg injury');
  await control(page, 'Possible causes', 'heading').evaluate((node) =>
    node.scrollIntoView()
  );
  await check('causes');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Share diagram as PDF'),
  ]);
  const file = path.join(__dirname, 'screenshots/chains.pdf');
  await download.saveAs(file);
  expect(readPdf(fs.readFileSync(file)).text).toMatch(
    /not a diagnosis.*Front.*Gluteus maximus.*Long spells of sitting.*Sitting for hours.*Skipped/
  );
  await see(page, 'Saved to your downloads');
  await check('shared');
});
