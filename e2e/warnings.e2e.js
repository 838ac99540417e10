const { control, see, tap } = require('./support');
const { inspector, openMap } = require('./support/journey');
const { describePain, markPain, tapBody } = require('./support/pain');

const box = (name) => [name, 'checkbox'];

test('three pains have a check-in of 14 boxes, whose advice comes before any exercise', async () => {
  const page = await openMap({ unlocked: true, clock: '2027-02-01T09:00' });
  const { faults, visit } = inspector(page, 'light');
  for (const regionCode of ['lower-back', 'neck', 'knee-front']) {
    await markPain(page, { regionCode, intensity: 4, duration: '4 months' });
  }
  await tap(page, 'Analyse');
  await tap(page, 'Accept');
  await control(page, 'Start session').waitFor();
  await page.clock.setSystemTime(new Date('2027-02-09T09:00'));
  await page.reload();

  await visit('warnings-check-in', 'Start session');
  expect(await page.getByRole('checkbox').count()).toBe(14);
  await visit('warnings-where', box(/injured it/), box(/lower back/));
  await visit('warnings-advice', 'Continue');
  await see(page, 'Before you exercise');
  await tap(page, 'I have read this');
  await control(page, 'Start session').waitFor();
  expect(faults).toEqual([]);
});

test('a British phone in Germany rings 112 once the pill is ticked beside a pain on breathing', async () => {
  const page = await openMap({
    timezoneId: 'Europe/Berlin',
    answers: { age: 20 },
    colorScheme: 'dark',
    width: 320,
    height: 568,
    textScale: 2,
  });
  const { faults, visit } = inspector(page, 'small-dark-large-text');
  await tapBody(page, 'shoulder-blade', 'left');
  await describePain(page, { duration: '1 week' });
  await visit('warnings-signs', box('A deep breath'), box('Twisting'), 'Next');
  await visit('warnings-pill', 'None of these', box(/the pill/));
  await control(page, 'Call 112 now').waitFor();
  await visit('warnings-emergency', 'Continue');
  await see(page, 'Get help now');
  expect(faults).toEqual([]);
});
