import type { Dump } from '@/types/backup';
import { unique } from '@/utils/collections';

import type { Database, SqlValue, Statement } from './types';

const listOf = (columns: string[]) => columns.map((column) => `"${column}"`).join(', ');

/** Every table that the file has, so that a new one needs no word here. */
export async function dumpOf(db: Database): Promise<Dump> {
  const [file] = await db.read('PRAGMA user_version');
  const schema = await db.read(
    `SELECT t.name AS name, c.name AS field FROM sqlite_master t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%' ORDER BY t.name, c.cid`
  );
  // Asked for together, so that no write comes between two tables.
  const tables = unique(schema.map(({ name }) => String(name))).map(async (name) => {
    const columns = schema
      .filter((row) => row.name === name)
      .map(({ field }) => String(field));
    const rows = await db.read(`SELECT ${listOf(columns)} FROM "${name}" NOT INDEXED`);
    return {
      name,
      columns,
      rows: rows.map((row) => columns.map((column) => row[column] as SqlValue)),
    };
  });
  return { version: Number(file?.user_version), tables: await Promise.all(tables) };
}

/** For a file at the dump's own version. */
export const putDump = ({ tables }: Dump) =>
  tables.flatMap(({ name, columns, rows }): Statement[] => {
    const insert = `INSERT INTO "${name}" (${listOf(columns)}) VALUES (${columns.map(
      () => '?'
    )})`;
    return [[`DELETE FROM "${name}"`], ...rows.map((row): Statement => [insert, row])];
  });
