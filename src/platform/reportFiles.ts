import {
  CachesDirectoryPath,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PdfFile } from '@/types/report';
import { unique } from '@/utils/collections';
import { createQueue } from '@/utils/queue';

// Phones print one page at a time, and a sign-out must wait for a PDF that is being made.
const inTurn = createQueue();

/** The printer writes to the temporary folder, where a kill can leave its file. */
async function removePdfs() {
  for (const folder of unique([CachesDirectoryPath, TemporaryDirectoryPath])) {
    const pdfs = (await readDir(folder)).filter(({ name }) => name.endsWith('.pdf'));
    await Promise.all(pdfs.map(({ path }) => unlink(path)));
  }
}

export const removeReports = () => inTurn(removePdfs);

/** Keeps only the newest PDF. Android can share a file from the cache and nowhere else. */
export const keepReport = (name: string, print: () => Promise<string>) =>
  inTurn(async (): Promise<PdfFile> => {
    await removePdfs();
    const path = `${CachesDirectoryPath}/${name}`;
    await moveFile(await print(), path);
    return { name, uri: `file://${path}` };
  });
