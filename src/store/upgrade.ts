import { DROP_UNUSED_ENTRIES, UNUSED_ENTRIES } from '@/platform/database/tables/pain';
import { factStatements, readFactsAround } from '@/platform/database/tables/painFacts';
import type { Database } from '@/platform/database/types';
import type { AccountSecrets } from '@/platform/secrets/account';
import { factsFromEntries } from '@/services/upgrade/entries';
import { drafts1Schema, entry1Schema, record1Schema } from '@/services/upgrade/format1';
import { upgradeRecord } from '@/services/upgrade/record';
import { lastOf } from '@/utils/collections';
import { stampOf } from '@/utils/dates';

async function convertEntries(db: Database, wiped: string | undefined, now: Date) {
  const entries = entry1Schema
    .array()
    .parse(await db.read(`SELECT * ${UNUSED_ENTRIES} ORDER BY seq`));
  const newest = lastOf(entries)?.createdAt;
  await db.write([
    ...factStatements({ put: factsFromEntries(entries, wiped), drop: [] }),
    DROP_UNUSED_ENTRIES,
    // The day of the move to prevention was not kept. No map up to the newest ended it.
    [
      `UPDATE User SET preventionSince = CASE
        WHEN phase = 'prevention' THEN ? WHEN reliefEntryId NOT NULL THEN reliefSince END`,
      [stampOf(newest ? new Date(Date.parse(newest) + 1) : now)],
    ],
  ]);
}

/**
 * Converts what release 1.0 stored. The health record is written last and the drafts change
 * only after it, so after a kill the next start finds all that it needs to finish.
 */
export async function upgradeAccount(
  db: Database,
  secrets: AccountSecrets,
  stored: unknown,
  now: Date
) {
  const old = record1Schema.parse(stored);
  const drafts = drafts1Schema.nullable().parse(await secrets.get('drafts'))?.drafts;
  if ((await db.read('SELECT 1 FROM PainFact LIMIT 1')).length === 0) {
    await convertEntries(db, drafts?.['map-wiped-entry'], now);
  }
  const checkInAsked = old.checkInAsked || drafts?.['map-check-in-owed'] === true;
  const facts = await readFactsAround(db, 0);
  const record = upgradeRecord({ ...old, checkInAsked }, facts, stampOf(now));
  await secrets.set('health', JSON.stringify(record));
  return record;
}
