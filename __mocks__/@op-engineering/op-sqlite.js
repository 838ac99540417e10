// The phone's SQLite binding, on real SQLite. `disk` holds each file's bytes.
const initSqlJs = require('sql.js');

const { device } = require('../../test/device');

const engine = initSqlJs();

function open({ name }) {
  let closed = false;
  async function withFile(work) {
    const SQL = await engine;
    if (closed) {
      throw new Error('The database is closed');
    }
    const db = new SQL.Database(device.disk.get(name)?.slice());
    try {
      return work(db);
    } finally {
      db.close();
    }
  }
  // Pragmas belong to a connection, and each call here opens a new one.
  const pragmas = [];
  return {
    execute: (sql, params) =>
      withFile((db) => {
        if (/^PRAGMA .*=/.test(sql)) {
          pragmas.push(sql);
        }
        const [{ columns, values } = { values: [] }] = db.exec(sql, params);
        return {
          rows: values.map((row) =>
            Object.fromEntries(columns.map((column, i) => [column, row[i]]))
          ),
        };
      }),
    executeBatch: (statements) =>
      withFile((db) => {
        device.beforeWrite(name);
        db.run([...pragmas, 'BEGIN'].join(';'));
        statements.forEach(([sql, params]) => db.run(sql, params));
        db.run('COMMIT');
        device.disk.set(name, db.export());
      }),
    close() {
      closed = true;
    },
    delete() {
      device.beforeWrite(name);
      closed = true;
      device.disk.delete(name);
    },
  };
}

module.exports = { open, IOS_LIBRARY_PATH: '/Library' };
