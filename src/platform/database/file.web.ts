import { get } from 'idb-keyval';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createQueue } from '@/utils/queue';

import { browserStore, deleteDurably, putDurably } from '../browserStore.web';
import { notDownloaded } from '../failures';
import { SECURE_DELETE, type Database, type Row } from './types';

const files = browserStore('databases');
let engine: SqlJsStatic | undefined;

/** For a file that is not open. It may be damaged, or gone already. */
export const eraseFile = (name: string) => deleteDurably(files, name);

export async function openFile(name: string): Promise<Database> {
  const [SQL, stored] = await Promise.all([
    engine ?? initSqlJs({ locateFile: () => wasmUrl }).catch(notDownloaded),
    get<Uint8Array>(name, files),
  ]);
  engine = SQL;
  let saved = stored;
  // sql.js writes into the array that it is given, so it gets a copy.
  const load = () => new SQL.Database(saved?.slice());
  let memory = load();
  const inTurn = createQueue();

  return {
    read: (sql, params) =>
      inTurn(async () => {
        const rows: Row[] = [];
        const statement = memory.prepare(sql, params);
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        statement.free();
        return rows;
      }),
    write: (statements) =>
      inTurn(async () => {
        // Exporting reopens the connection, which resets the pragma.
        memory.run(`${SECURE_DELETE}; BEGIN`);
        try {
          statements.forEach(([sql, params]) => memory.run(sql, params));
          memory.run('COMMIT');
          const bytes = memory.export();
          await putDurably(files, name, bytes);
          saved = bytes;
        } catch (error) {
          memory.close();
          memory = load();
          throw error;
        }
      }),
    close: () => inTurn(async () => memory.close()),
  };
}
