import EncryptedStorage from 'react-native-encrypted-storage';

import { openFile } from './database/file';
import { noRoom } from './failures';

/** The iOS keychain outlives the app. A new install has no marker, and wipes what is left. */
export async function claimStorage() {
  const db = await openFile('install');
  try {
    // A marker too damaged to read still shows that this is no new install.
    const [row] = await db.read('PRAGMA user_version').catch(() => []);
    if (row?.user_version === 0) {
      await EncryptedStorage.clear();
      await db.write([['PRAGMA user_version = 1']]).catch(noRoom);
    }
  } finally {
    await db.close();
  }
}
