import { emergencyNumberIn } from '../emergencyNumbers';

test.each([
  ['Europe/Berlin', 'GB', '112'],
  ['Europe/London', 'US', '999'],
  ['America/Indiana/Knox', 'DE', '911'],
  ['Australia/Perth', undefined, '000'],
  ['Asia/Calcutta', 'US', '112'],
  ['Africa/Lagos', 'GB', undefined],
  ['UTC', 'GB', '999'],
  ['Etc/GMT+5', undefined, undefined],
])('in %s, a phone that is set to %s rings %s', (timeZone, country, number) => {
  expect(emergencyNumberIn(timeZone, country)).toBe(number);
});
