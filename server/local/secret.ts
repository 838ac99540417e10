import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const SECRET_BYTES = 32;

/** Kept in a file, so that a restart signs nobody out. */
export function localSecret(dataDir: string) {
  const file = path.join(dataDir, 'session-secret');
  const kept = fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '';
  if (kept.length >= SECRET_BYTES) {
    return kept;
  }
  const secret = randomBytes(SECRET_BYTES).toString('hex');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  fs.writeFileSync(file, secret, { mode: 0o600 });
  return secret;
}
