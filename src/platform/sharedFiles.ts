import {
  CachesDirectoryPath,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { SharedFile } from '@/types/report';
import { unique } from '@/utils/collections';
import { createQueue } from '@/utils/queue';

// Phones print one page at a time, and a sign-out must wait for a file that is being made.
const inTurn = createQueue();

/** Each is made in the temporary folder, where a kill can leave it. */
async function removeAll() {
  for (const folder of unique([CachesDirectoryPath, TemporaryDirectoryPath])) {
    const made = (await readDir(folder)).filter(({ name }) =>
      /\.(pdf|painbackup)$/.test(name)
    );
    await Promise.all(made.map(({ path }) => unlink(path)));
  }
}

export const removeSharedFiles = () => inTurn(removeAll);

/** Keeps only the newest file. Android can share a file from the cache and nowhere else. */
export const keepToShare = (name: string, make: () => Promise<string>) =>
  inTurn(async (): Promise<SharedFile> => {
    await removeAll();
    const path = `${CachesDirectoryPath}/${name}`;
    await moveFile(await make(), path);
    return { name, uri: `file://${path}` };
  });
