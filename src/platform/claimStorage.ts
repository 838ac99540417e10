import EncryptedStorage from 'react-native-encrypted-storage';

import { openDatabase } from './database/open';

/** The iOS keychain outlives the app. A new install has no marker, and wipes what is left. */
export async function claimStorage() {
  const db = await openDatabase('install', [['CREATE TABLE Install (marked INTEGER)']]);
  try {
    if ((await db.read('SELECT marked FROM Install')).length === 0) {
      await EncryptedStorage.clear();
      await db.write([['INSERT INTO Install VALUES (1)']]);
    }
  } finally {
    await db.close();
  }
}
