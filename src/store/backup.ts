import { keepBackup, pickFile } from '@/platform/backup/file';
import { checkSeal, seal, unseal } from '@/platform/backup/seal';
import { dumpOf, putDump } from '@/platform/database/dump';
import { ACCOUNT_MIGRATIONS } from '@/platform/database/migrations';
import { openDatabase } from '@/platform/database/open';
import type { SqlValue } from '@/platform/database/types';
import { accountSecrets } from '@/platform/secrets/account';
import { fileOf } from '@/platform/slots';
import {
  BACKUP_FAULTS,
  backupSchema,
  checkBackupSize,
  type Backup,
  type Dump,
} from '@/types/backup';
import type { SharedFile } from '@/types/report';
import { keysOf } from '@/utils/collections';
import { dayOf, stampOf } from '@/utils/dates';
import { PlainError } from '@/utils/errors';

import type { AppThunk } from './types';

const mapCells = (
  dump: Dump,
  change: (cell: SqlValue, field: string) => SqlValue
): Dump => ({
  ...dump,
  tables: dump.tables.map((table) => {
    const fields = table.columns.map((column) => `${table.name}.${column}`);
    return {
      ...table,
      rows: table.rows.map((row) =>
        fields.map((field, at) => change(row[at] ?? null, field))
      ),
    };
  }),
});

export const createBackup =
  (passphrase: string): AppThunk<SharedFile> =>
  async (_, __, { db, secrets, userId, now }) => {
    const backup: Backup = {
      savedAt: stampOf(now()),
      userId,
      database: mapCells(await dumpOf(db), (cell, field) =>
        field === 'User.unlocked' ? 0 : cell
      ),
      // Read after the database, so that no pain is saved without its flag.
      secrets: {
        health: await secrets.get('health'),
        drafts: await secrets.get('drafts'),
      },
    };
    const file = await seal(JSON.stringify(backup), passphrase);
    checkBackupSize(file.length);
    return keepBackup(`Backup-${dayOf(backup.savedAt)}.painbackup`, file);
  };

/** Null when the person closes the picker. */
export async function chooseBackup() {
  const file = await pickFile();
  if (file) {
    await checkSeal(file);
  }
  return file;
}

export async function readBackup(file: Uint8Array, passphrase: string) {
  const backup = backupSchema.parse(JSON.parse(await unseal(file, passphrase)));
  if (backup.database.version > ACCOUNT_MIGRATIONS.length) {
    throw new PlainError(BACKUP_FAULTS.newer);
  }
  return backup;
}

/** Fills an empty slot as the backup's release would have. Opening it then brings it up to date. */
export const layBackup =
  (backup: Backup, slot: string): AppThunk =>
  async (_, __, { secrets, userId }) => {
    const dump = mapCells(backup.database, (cell) =>
      cell === backup.userId ? userId : cell
    );
    const db = await openDatabase(
      fileOf(slot),
      ACCOUNT_MIGRATIONS.slice(0, dump.version)
    );
    await db.write(putDump(dump)).finally(() => db.close());
    const values = {
      ...backup.secrets,
      'test-receipt': await secrets.get('test-receipt'),
    };
    for (const key of keysOf(values)) {
      if (values[key] !== null) {
        await accountSecrets(slot).set(key, values[key]);
      }
    }
  };
