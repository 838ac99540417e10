import fs from 'node:fs';

import { patternsPage } from '../patternsPage';

test('the page for a clinician is up to date: run `npx tsx scripts/patterns-doc.ts`', () => {
  expect(fs.readFileSync('docs/pattern-table.md', 'utf8')).toBe(patternsPage());
});
