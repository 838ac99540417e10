import { generatePDF } from 'react-native-html-to-pdf';

import { device } from '../../../test/device';
import { makePdf } from '../pdf';

const print = (fileName) =>
  makePdf({ fileName, html: '<head></head><body>Words</body>' });

beforeEach(device.reset);

test('two PDFs asked for at once are printed in turn, and only the newer is kept', async () => {
  await Promise.all([print('First'), print('Second')]);
  expect([...device.disk.keys()]).toEqual(['/caches/Second.pdf']);
});

test('a printer that never answers, as on iOS, does not hold up the next PDF', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const stuck = print('Stuck').catch(String);
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(await stuck).toMatch(/No answer/);
  expect(await print('Next')).toMatchObject({ uri: 'file:///caches/Next.pdf' });
});
