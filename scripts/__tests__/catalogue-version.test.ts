import { buildCatalogue } from '@/services/catalogue/build';
import { isNewerVersion } from '@/services/catalogue/version';

import { versionFor } from '../catalogue-version';

const catalogue = buildCatalogue();

test('the version is stamped for this content (else run `npm run catalogue -- FILE`)', () => {
  expect(catalogue.version).toBe(versionFor(catalogue));
});

test('any change of content gives a newer version', () => {
  const stamped = { ...catalogue, version: versionFor(catalogue) };
  const next = versionFor({ ...stamped, links: stamped.links.slice(1) });

  expect(isNewerVersion(next, stamped.version)).toBe(true);
  expect(isNewerVersion(stamped.version, next)).toBe(false);
});

test('editions are ordered as numbers', () => {
  expect(isNewerVersion('10-00000000', '9-ffffffff')).toBe(true);
  expect(isNewerVersion('1-00000000', 'nonsense')).toBe(true);
});
