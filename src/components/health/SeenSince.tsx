import { Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { concernsOf } from '@/services/health/record/clearance';
import { selectPerson } from '@/store/slices/health';
import type { Flag } from '@/types/healthRecord';
import { lastOf } from '@/utils/collections';
import { dateWords, daysBetween } from '@/utils/dates';

/** Someone who is home from the doctor must not take an old warning for a new one. */
export function SeenSince({ flags }: { flags: Flag[] }) {
  const { now } = useAppSelector(selectPerson);
  const at = lastOf(flags)?.situation.at;
  return at && daysBetween(at, now) > 0 && concernsOf(flags).body ? (
    <Text>
      This advice is from {dateWords(at)}. If you have been seen since, tell us below. If
      not, it still stands.
    </Text>
  ) : null;
}
