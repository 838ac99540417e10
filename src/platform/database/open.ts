import { MESSAGES } from '@/constants/messages';
import { PlainError } from '@/utils/errors';

import { noRoom } from '../failures';
import { openFile } from './file';
import type { Database, Migrations, Statement } from './types';

/** Opens a file and brings it up to date in one transaction. */
export async function openDatabase(
  name: string,
  migrations: Migrations
): Promise<Database> {
  const db = await openFile(name);
  try {
    const [row] = await db.read('PRAGMA user_version');
    const version = Number(row?.user_version);
    if (version > migrations.length) {
      throw new PlainError(MESSAGES.newerData);
    }
    if (version < migrations.length) {
      await db
        .write([
          ...migrations
            .slice(version)
            .flat()
            .map((sql): Statement => [sql]),
          [`PRAGMA user_version = ${migrations.length}`],
        ])
        .catch(noRoom);
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
