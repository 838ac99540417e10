import { promisifyRequest } from 'idb-keyval';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { joinBytes } from '@/utils/bytes';
import { createQueue } from '@/utils/queue';

import { browserStore, durably } from '../browserStore.web';
import { notDownloaded } from '../failures';
import { blocksOf, sameBlock } from './blocks';
import { SECURE_DELETE, type Database, type Row } from './types';

const files = browserStore('databases');
let engine: SqlJsStatic | undefined;

const blockKey = (name: string, index: number) =>
  index === 0 ? name : `${name} ${String(index).padStart(6, '0')}`;

const blocksFrom = (name: string, index: number) =>
  IDBKeyRange.bound(blockKey(name, index), `${name} ~`);

/** One transaction, so the file is stored whole or not at all. */
const storeChanges = (name: string, blocks: Uint8Array[], saved: Uint8Array[]) =>
  durably(files, (table) => {
    table.delete(blocksFrom(name, blocks.length));
    blocks.forEach((block, index) => {
      if (!sameBlock(block, saved[index])) {
        // A view would be stored with the whole file that lies behind it.
        table.put(block.slice(), blockKey(name, index));
      }
    });
  });

/** For a file that is not open. It may be damaged, or gone already. */
export const eraseFile = (name: string) =>
  durably(files, (table) => table.delete(blocksFrom(name, 0)));

export async function openFile(name: string): Promise<Database> {
  const [SQL, stored] = await Promise.all([
    engine ?? initSqlJs({ locateFile: () => wasmUrl }).catch(notDownloaded),
    files('readonly', (table) =>
      promisifyRequest<Uint8Array[]>(table.getAll(blocksFrom(name, 0)))
    ),
  ]);
  engine = SQL;
  let saved = stored;
  // Blocks may have any length: release 1.0 stored the whole file as the first.
  const load = () => new SQL.Database(joinBytes(saved));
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
          const blocks = blocksOf(memory.export());
          await storeChanges(name, blocks, saved);
          saved = blocks;
        } catch (error) {
          memory.close();
          memory = load();
          throw error;
        }
      }),
    close: () => inTurn(async () => memory.close()),
  };
}
