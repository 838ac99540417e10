import initSqlJs from 'sql.js';

import { joinBytes } from '@/utils/bytes';

import { blocksOf, sameBlock } from '../blocks';
import { SECURE_DELETE } from '../types';

test('a save changes a few blocks of a large file, and they hold all of the change', async () => {
  const db = new (await initSqlJs()).Database();
  db.run(`CREATE TABLE Score (id TEXT PRIMARY KEY, note TEXT);
    WITH RECURSIVE day (n) AS (SELECT 1 UNION SELECT n + 1 FROM day WHERE n < 11000)
    INSERT INTO Score SELECT n, printf('note %d of the diary %300s', n, '') FROM day`);
  const stored = [db.export()];
  function save(sql) {
    db.run(`${SECURE_DELETE}; ${sql}`);
    const changed = [...blocksOf(db.export()).entries()].filter(
      ([index, block]) => !sameBlock(block, stored[index])
    );
    changed.forEach(([index, block]) => (stored[index] = block));
    expect(Buffer.compare(joinBytes(stored), db.export())).toBe(0);
    return changed.length;
  }
  const holds = (text) => Buffer.from(joinBytes(stored)).includes(text);

  expect(save("INSERT INTO Score VALUES ('first', '')")).toBeGreaterThan(100);
  expect(save("INSERT INTO Score VALUES ('second', '')")).toBeLessThanOrEqual(3);
  expect(holds('note 5000 of')).toBe(true);
  expect(save("DELETE FROM Score WHERE id = '5000'")).toBeLessThanOrEqual(3);
  expect(holds('note 5000 of')).toBe(false);
});
