import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import { lateDayOf } from '@/services/programme/explain';
import { canResume, sessionOfTheDay } from '@/services/programme/session';
import {
  selectActiveProgramme,
  selectEarlierSession,
  selectUnratedSession,
} from '@/store/slices/programme';
import { selectSession } from '@/store/slices/session';
import { stampOf } from '@/utils/dates';

/** The sessions that Today speaks of. */
export function useDaySessions() {
  useToday();
  const now = stampOf(new Date());
  const programme = useAppSelector(selectActiveProgramme);
  const newest = useAppSelector(selectSession);
  const unrated = useAppSelector(selectUnratedSession);
  const own = [newest, useAppSelector(selectEarlierSession)].flatMap((session) =>
    session && session.programmeId === programme?.id ? session : []
  );
  return {
    shown: sessionOfTheDay(own, now),
    open: own.find((session) => canResume(session, now)),
    unrated,
    /** The day of `unrated`, once that is in the past. */
    lateDay: unrated ? lateDayOf(unrated, now) : undefined,
  };
}
