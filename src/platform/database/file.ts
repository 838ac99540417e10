import { IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { createQueue } from '@/utils/queue';

import { SECURE_DELETE, type Database } from './types';

export async function openFile(name: string): Promise<Database> {
  const file = open({
    name: `${name}.sqlite`,
    // The app delegate keeps this folder out of backups.
    ...(Platform.OS === 'ios' && { location: `${IOS_LIBRARY_PATH}/Databases` }),
  });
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
    erase: () => inTurn(async () => file.delete()),
  };
}
