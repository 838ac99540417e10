// An account's file and secrets share no transaction, so they are never replaced where they
// lie. There are two slots for them: a backup fills the spare one, and one write changes over.
import { z } from 'zod';

import { eraseFile } from './database/file';
import { secrets } from './secrets';
import { eraseSecrets } from './secrets/account';

/** `leftover` says that the spare slot may hold something. */
const pointerSchema = z.object({ second: z.boolean(), leftover: z.boolean() });
type Pointer = z.infer<typeof pointerSchema>;

const pointerKey = (userId: string) => `${userId}.slot`;
const slotName = (userId: string, second: boolean) => (second ? `${userId}.2` : userId);
export const fileOf = (slot: string) => `account-${slot}`;

const point = (userId: string, pointer: Pointer) =>
  secrets.set(pointerKey(userId), JSON.stringify(pointer));

async function readPointer(userId: string): Promise<Pointer> {
  const stored = await secrets.get(pointerKey(userId));
  return stored
    ? pointerSchema.parse(JSON.parse(stored))
    : { second: false, leftover: false };
}

async function erase(slot: string) {
  await eraseFile(fileOf(slot));
  await eraseSecrets(slot);
}

/** If it fails, the next start tries again. */
const tidy = (userId: string, second: boolean) =>
  erase(slotName(userId, !second))
    .then(() => point(userId, { second, leftover: false }))
    .catch(() => undefined);

export async function slotInUse(userId: string) {
  const { second, leftover } = await readPointer(userId);
  if (leftover) {
    await tidy(userId, second);
  }
  return slotName(userId, second);
}

/** Unless all of it works, the account stays as it was. */
export async function changeSlot(userId: string, fill: (slot: string) => Promise<void>) {
  const { second } = await readPointer(userId);
  const spare = slotName(userId, !second);
  await point(userId, { second, leftover: true });
  try {
    await erase(spare);
    await fill(spare);
    await point(userId, { second: !second, leftover: true });
  } catch (error) {
    await tidy(userId, second);
    throw error;
  }
}

/** It reads nothing, and each step can be run again. */
export async function eraseSlots(userId: string) {
  await erase(slotName(userId, false));
  await erase(slotName(userId, true));
  await secrets.remove(pointerKey(userId));
}
