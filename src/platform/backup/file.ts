import {
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Buffer } from 'react-native-quick-crypto';

import { checkBackupSize } from '@/types/backup';

import { keepToShare } from '../sharedFiles';

export const keepBackup = (name: string, bytes: Uint8Array) =>
  keepToShare(name, async () => {
    const path = `${TemporaryDirectoryPath}/new-${name}`;
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    return path;
  });

const unlessClosed = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
    ? []
    : Promise.reject(error);

/** Null when the person closes the picker. */
export async function pickFile(): Promise<Uint8Array | null> {
  const [picked] = await pick().catch(unlessClosed);
  if (!picked) {
    return null;
  }
  checkBackupSize(picked.size ?? 0);
  // A cloud drive's file has no path, and perhaps no size, until it is copied.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    checkBackupSize((await stat(path)).size);
    return Buffer.from(await readFile(path, 'base64'), 'base64');
  } finally {
    await unlink(path);
  }
}
