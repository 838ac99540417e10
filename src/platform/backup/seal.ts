// The backup file's outer layer. docs/backup.md gives its layout.
import { BACKUP_FAULTS } from '@/types/backup';
import { joinBytes } from '@/utils/bytes';
import { PlainError } from '@/utils/errors';

import { getRandomValues, subtle, toBytes, toText } from './crypto';

const SIGNATURE = 'PAINBACKUP';
const VERSION = 1;
const ITERATIONS = 600_000;
/** Where each part starts. */
const AT = { version: 10, checksum: 11, salt: 43, iv: 59, data: 71 };

const startsWith = (bytes: Uint8Array, start: Uint8Array) =>
  start.every((byte, index) => bytes[index] === byte);

const checksumOf = async (bytes: Uint8Array) =>
  new Uint8Array(await subtle.digest('SHA-256', bytes));

async function keyFrom(passphrase: string, salt: Uint8Array) {
  // Keyboards differ in how they write an accent, and some add a space after a word.
  const typed = toBytes(passphrase.normalize('NFKC').trim());
  return subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: ITERATIONS },
    await subtle.importKey('raw', typed, 'PBKDF2', false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt']
  );
}

export async function seal(text: string, passphrase: string) {
  const salt = new Uint8Array(AT.iv - AT.salt);
  const iv = new Uint8Array(AT.data - AT.iv);
  getRandomValues(salt);
  getRandomValues(iv);
  const key = await keyFrom(passphrase, salt);
  const data = await subtle.encrypt({ name: 'AES-GCM', iv }, key, toBytes(text));
  const body = joinBytes([salt, iv, new Uint8Array(data)]);
  return joinBytes([
    toBytes(SIGNATURE),
    Uint8Array.of(VERSION),
    await checksumOf(body),
    body,
  ]);
}

/** It needs no passphrase, so a damaged file is never blamed on one. */
export async function checkSeal(file: Uint8Array) {
  if (!startsWith(file, toBytes(SIGNATURE))) {
    throw new PlainError(BACKUP_FAULTS.foreign);
  }
  if ((file[AT.version] ?? 0) > VERSION) {
    throw new PlainError(BACKUP_FAULTS.newer);
  }
  if (!startsWith(file.subarray(AT.checksum), await checksumOf(file.subarray(AT.salt)))) {
    throw new PlainError(BACKUP_FAULTS.damaged);
  }
}

export async function unseal(file: Uint8Array, passphrase: string) {
  const key = await keyFrom(passphrase, file.subarray(AT.salt, AT.iv));
  const iv = file.subarray(AT.iv, AT.data);
  return subtle
    .decrypt({ name: 'AES-GCM', iv }, key, file.subarray(AT.data))
    .then(toText, () => {
      throw new PlainError(BACKUP_FAULTS.passphrase);
    });
}
