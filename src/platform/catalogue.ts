import { z } from 'zod';

import { BUNDLED_VERSION, isNewerVersion } from '@/services/catalogue/version';
import {
  catalogueMetaSchema,
  type Catalogue,
  type CatalogueMeta,
} from '@/types/catalogue';
import { createQueue } from '@/utils/queue';

import { publicBackend } from './backend';
import { eraseFile } from './database/file';
import { openDatabase } from './database/open';
import { upsert } from './database/sql';
import type { Database } from './database/types';
import { notDownloaded } from './failures';

const FILE = 'catalogue';
const DOWNLOAD_TIMEOUT_MS = 60_000;
const BUNDLED: CatalogueMeta = { version: BUNDLED_VERSION, downloadedAt: null };

const MIGRATIONS = [
  [
    `CREATE TABLE CatalogueMeta (
      id TEXT PRIMARY KEY, version TEXT NOT NULL, downloadedAt TEXT NOT NULL,
      checkedBy TEXT NOT NULL, content TEXT NOT NULL
    )`,
  ],
];

const inTurn = createQueue();

/** The file is only a cache, so one that will not open is started afresh. */
const withFile = <T>(work: (db: Database) => Promise<T>) =>
  inTurn(async () => {
    const db = await openDatabase(FILE, MIGRATIONS).catch(async () => {
      await eraseFile(FILE);
      return openDatabase(FILE, MIGRATIONS);
    });
    return work(db).finally(db.close);
  });

// A download counts only for the release that checked it. It was newer than that
// release's own copy, and needs no second check; a later release starts on its own copy.
const readDownload = (columns: string) =>
  withFile(async (db) => {
    const sql = `SELECT ${columns} FROM CatalogueMeta WHERE checkedBy = ?`;
    return (await db.read(sql, [BUNDLED_VERSION]))[0];
  });

const catalogueMeta = () =>
  readDownload('version, downloadedAt')
    .then(catalogueMetaSchema.parse)
    .catch(() => BUNDLED);

const readCatalogue = () =>
  readDownload('content')
    .then((row): Catalogue => JSON.parse(z.string().parse(row?.content)))
    .catch(async () =>
      (
        await import(
          /* webpackChunkName: "catalogue" */ '@/services/catalogue/build'
        ).catch(notDownloaded)
      ).buildCatalogue()
    );

/** Nothing is read or built until it is first asked for. */
export function createCatalogueCache() {
  let current: Promise<Catalogue> | undefined;

  const catalogue = () =>
    (current ??= readCatalogue().catch((error: unknown) => {
      current = undefined;
      throw error;
    }));

  /** Rejects, and keeps what it has, when the download fails or is not sound. */
  async function updateCatalogue(now: Date) {
    const { version } = await catalogueMeta();
    const { status, data } = await publicBackend().get<unknown>('/catalogue', {
      params: { since: version },
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    if (status === 204) {
      return;
    }
    const { acceptUpdate } = await import('@/services/catalogue/update');
    const next = acceptUpdate(data, await catalogue());
    if (isNewerVersion(next.version, version)) {
      const row = {
        id: 'download',
        version: next.version,
        downloadedAt: now.toISOString(),
        checkedBy: BUNDLED_VERSION,
        content: next,
      };
      await withFile((db) => db.write([upsert('CatalogueMeta', row)]));
      current = Promise.resolve(next);
    }
  }

  return { catalogue, catalogueMeta, updateCatalogue };
}

export type CatalogueCache = ReturnType<typeof createCatalogueCache>;
