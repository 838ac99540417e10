import type { PainEntry } from '@/types/pain';
import type { User } from '@/types/user';
import { mean } from '@/utils/collections';

const RELAPSE_AVERAGE = 4;

/** An entry is saved pain by pain, so its average can cross the line and come back. */
export function phaseAfterEntry(user: User, entry: PainEntry): User {
  const relapse = mean(entry.entries.map((pain) => pain.intensity)) >= RELAPSE_AVERAGE;
  if (relapse && user.phase === 'prevention') {
    return {
      ...user,
      phase: 'relief',
      reliefSince: entry.createdAt,
      reliefEntryId: entry.id,
    };
  }
  if (!relapse && user.reliefEntryId === entry.id) {
    return { ...user, phase: 'prevention', reliefEntryId: null };
  }
  return user;
}
