import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { painRose } from '@/services/programme/intensity';
import { highestIntensity } from '@/services/programme/needs';
import { selectLatestEntry } from '@/store/slices/pain';
import {
  selectActiveProgramme,
  selectFeedbackSinceEntry,
  selectRecentFeedback,
} from '@/store/slices/programme';
import type { RootState } from '@/store/types';

import { News } from './News';

/** Whether a map made since the last session shows a clear rise, or a place that is new. */
function selectOutgrown(state: RootState) {
  const programme = selectActiveProgramme(state);
  const entry = selectLatestEntry(state);
  if (!programme || !entry || selectFeedbackSinceEntry(state)) {
    return false;
  }
  const [last] = selectRecentFeedback(state).slice(-1);
  const before = last?.programmeId === programme.id ? last.painNow : programme.startPain;
  const treated = programme.pains.map(({ regionCode }) => regionCode);
  return (
    painRose(highestIntensity(entry.entries), before) ||
    entry.entries.some(({ regionCode }) => !treated.includes(regionCode))
  );
}

/** The programme's news, unless a newer map has overtaken it. */
export function MapNews() {
  const navigation = useNavigation();
  const analyse = () => navigation.navigate('Preview');
  return useAppSelector(selectOutgrown) ? (
    <Notice action={{ label: 'See new exercises', onPress: analyse }}>
      Your newest map shows more pain, or a new place. Your programme was made before it.
    </Notice>
  ) : (
    <News />
  );
}
