import { userSchema, type User } from '@/types/user';

import { upsert } from '../sql';
import type { Database } from '../types';

export const USER_TABLES = [
  `CREATE TABLE User (
    id TEXT PRIMARY KEY, authSubject TEXT NOT NULL, createdAt TEXT NOT NULL,
    phase TEXT NOT NULL, unlocked INTEGER NOT NULL, reliefSince TEXT, reliefEntryId TEXT
  )`,
];

export const putUser = (user: User) => upsert('User', user);

export async function readUser(db: Database) {
  const [row] = await db.read('SELECT * FROM User');
  return row && userSchema.parse(row);
}
