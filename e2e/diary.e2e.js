const { painRows } = require('../test/progress');
const { control, editDatabase, see, tap } = require('./support');
const { forgiveFailedRequests, inspector, LOOKS, openMap } = require('./support/journey');

const SAVE = 'Nothing new. Save';
const ACHE = {
  side: 'left',
  painType: 'dull',
  depth: 'deep',
  durationWeeks: 3,
  triggers: [],
};
const LEG = ['thigh-back', 'calf'].map((regionCode) => ({ regionCode, side: 'left' }));

/** Today, after 19 days of an easing back and of a knee that is worse in the morning. */
async function openDiary(options) {
  const page = await openMap({ clock: '2027-03-20T19:00', ...options });
  await tap(page, 'Later');
  await editDatabase(page, (db) => {
    for (let day = 1; day < 20; day++) {
      const early = day % 2;
      painRows(new Date(2027, 2, day, early ? 8 : 18), [
        {
          ...ACHE,
          regionCode: 'lower-back',
          travelsTo: LEG,
          intensity: Math.round(7 - day / 6),
        },
        { ...ACHE, regionCode: 'knee-front', side: 'right', intensity: early ? 4 : 2 },
      ]).forEach((statement) => db.run(...statement));
    }
  });
  await see(page, 'Travels to your calf');
  return page;
}

test.each(LOOKS)('every screen of the diary is clean: %s', async (look, options) => {
  const page = await openDiary(options);
  const { faults, visit } = inspector(page, look);
  await visit('diary-today');
  await visit('diary-score', 'How is it now?');
  await visit('diary-when', 'Change the day or time', [/^19 March/, 'radio']);
  await visit('diary-travel', 'Bedtime', /^Travels to your calf/, ['Thigh', 'radio']);
  await visit('diary-tags', ['Slept badly', 'checkbox'], 'Note');
  await tap(page, SAVE);
  await tap(page, 'Bad day, or something new?');
  await visit('diary-bad-day', [/^5 of 10.*back/, 'radio'], SAVE);
  await visit('diary-progress', 'Back', ['Progress', 'tab']);
  await see(page, 'It reached your calf. Now it stops at your thigh.');
  await visit('diary-noticed', 'Loosen up before you start');
  await visit('diary-calendar', /^Pain history/, [/^18 March/, 'radio']);
  await visit('diary-correct', /18 Mar 2027/, /^Correct it: Left lower back/);
  await tap(page, 'Back');
  await visit(
    'diary-compare',
    'Compare two maps',
    /18 Mar 2027/,
    [/^1 March/, 'radio'],
    /1 Mar 2027/
  );
  expect(faults).toEqual([]);
});

test('a score is given and read back offline, by keyboard', async () => {
  const page = await openDiary();
  // The screens that load on demand are fetched ahead.
  await Promise.all([page.waitForResponse(/\/later\./), page.reload()]);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  async function reach(name, role) {
    const target = control(page, name, role);
    await target.click({ trial: true });
    for (
      let tabs = 0;
      !(await target.evaluate((node) => node === document.activeElement));
      tabs++
    ) {
      expect(tabs).toBeLessThan(100);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
  }
  await reach('How is it now?');
  await reach(/^1 of 10.*back/, 'radio');
  await reach('Stress', 'checkbox');
  await reach(SAVE);
  await see(page, 'Down 3 since yesterday');
  await reach('Progress', 'tab');
  await reach(/^Pain history/);
  await see(page, 'Stress');
  expect(await control(page, /^20 March.*back · 1/, 'radio').isChecked()).toBe(true);
  forgiveFailedRequests(page);
});
