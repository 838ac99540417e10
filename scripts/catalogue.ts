// Checks the content, stamps a new version if it has changed, and writes the JSON file.
import fs from 'node:fs';
import path from 'node:path';

import { buildCatalogue } from '@/services/catalogue/build';
import { contentProblems } from '@/services/catalogue/checks';

import { versionFor } from './catalogue-version';

const STAMP = path.join(__dirname, '../src/config/catalogue/version.json');

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const [file, ...extra] = process.argv.slice(2);
if (!file || file.startsWith('-') || extra.length > 0) {
  fail('Usage: npm run -s catalogue -- FILE');
}

const catalogue = buildCatalogue();
const problems = contentProblems(catalogue);
if (problems.length > 0) {
  fail(problems.join('\n'));
}

const version = versionFor(catalogue);
// npm runs scripts in the project's root, and says here where it was called from.
const target = path.resolve(process.env.INIT_CWD ?? '.', file);
try {
  fs.writeFileSync(target, JSON.stringify({ ...catalogue, version }));
} catch (error) {
  fail(`Could not write ${target}: ${error instanceof Error ? error.message : error}`);
}
if (version !== catalogue.version) {
  fs.writeFileSync(STAMP, `${JSON.stringify({ version }, null, 2)}\n`);
  console.error('The content has changed. Commit src/config/catalogue/version.json.');
}
console.error(`Wrote version ${version}, with ${catalogue.exercises.length} exercises.`);
