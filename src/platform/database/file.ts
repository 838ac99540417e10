import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { createQueue } from '@/utils/queue';

import { SECURE_DELETE, type Database } from './types';

// On iOS, the app delegate keeps this folder out of backups.
export const DATABASE_FOLDER: string =
  Platform.OS === 'ios' ? `${IOS_LIBRARY_PATH}/Databases` : ANDROID_DATABASE_PATH;

const connect = (name: string) =>
  open({
    name: `${name}.sqlite`,
    ...(Platform.OS === 'ios' && { location: DATABASE_FOLDER }),
  });

/** For a file that is not open. It may be damaged, or gone already. */
export const eraseFile = async (name: string) => connect(name).delete();

export async function openFile(name: string): Promise<Database> {
  const file = connect(name);
  await file.execute(SECURE_DELETE);
  // Closing under a running statement would crash the native side.
  const inTurn = createQueue();
  return {
    read: (sql, params) => inTurn(async () => (await file.execute(sql, params)).rows),
    write: (statements) =>
      inTurn(async () => {
        if (statements.length > 0) {
          await file.executeBatch(
            statements.map(([sql, params]) => (params?.length ? [sql, params] : [sql]))
          );
        }
      }),
    close: () => inTurn(async () => file.close()),
  };
}
