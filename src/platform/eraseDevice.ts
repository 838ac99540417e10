import { readDir } from '@dr.pogodin/react-native-fs';
import EncryptedStorage from 'react-native-encrypted-storage';

import { DATABASE_FOLDER, eraseFile } from './database/file';

/** Every account's file, then all secrets. It needs no working keystore. */
export async function eraseDevice() {
  for (const { name } of await readDir(DATABASE_FOLDER)) {
    if (/^account-.*\.sqlite$/.test(name)) {
      await eraseFile(name.replace(/\.sqlite$/, ''));
    }
  }
  await EncryptedStorage.clear();
}
