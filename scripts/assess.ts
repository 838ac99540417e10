// Runs the app's own rules on a case file. See docs/assess.md.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { assessCases } from './assessCases';

const USAGE = 'Usage: npm run -s assess -- cases.json (or - for standard input)';

async function main([file, ...extra]: string[]) {
  if (file === '--help' || file === '-h') {
    return USAGE;
  }
  if (!file || extra.length > 0) {
    throw new Error(USAGE);
  }
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const bytes = await (file === '-'
    ? buffer(process.stdin)
    : readFile(path.resolve(process.env.INIT_CWD ?? '', file)));
  return JSON.stringify(
    assessCases(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))),
    null,
    2
  );
}

main(process.argv.slice(2)).then(console.log, (error: NodeJS.ErrnoException) => {
  console.error(
    error instanceof SyntaxError || error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? `The case file is not valid UTF-8 JSON: ${error.message}`
      : error.message
  );
  process.exitCode = 1;
});
