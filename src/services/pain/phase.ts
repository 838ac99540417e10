import { painIsBack } from '@/services/programme/intensity';
import type { PainFact } from '@/types/painFact';
import type { User } from '@/types/user';
import { groupBy, mean } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';

/** A pain that has healed to 0 must not hide a new one behind the average. */
const isRelapse = (entry: PainFact[]) =>
  painIsBack(mean(entry.flatMap(({ score }) => score || [])));

/** The phase that these facts, which hold whole entries, leave someone in who reached prevention. */
export function phaseAfter(user: User, facts: readonly PainFact[]): User {
  const since = user.preventionSince;
  if (!since) {
    return user;
  }
  const [relapse] =
    groupBy(
      facts.filter(({ at }) => compareStamps(at, since) >= 0),
      ({ entryId }) => entryId
    ).find(isRelapse) ?? [];
  return {
    ...user,
    phase: relapse ? 'relief' : 'prevention',
    reliefSince: relapse?.at ?? null,
    reliefEntryId: relapse?.entryId ?? null,
  };
}
