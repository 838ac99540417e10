import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { painRose } from '@/services/pain/rise';
import { highestIntensity } from '@/services/programme/needs';
import { selectPains } from '@/store/slices/health';
import {
  selectActiveProgramme,
  selectFeedbackSinceEntry,
  selectRecentFeedback,
} from '@/store/slices/programme';
import type { RootState } from '@/store/types';

import { News } from './News';

/** Whether the map shows a place that is new, or a clear rise since the last session. */
function selectOutgrown(state: RootState) {
  const programme = selectActiveProgramme(state);
  const pains = selectPains(state);
  if (!programme || pains.length === 0) {
    return false;
  }
  const [last] = selectRecentFeedback(state).slice(-1);
  const before = last?.programmeId === programme.id ? last.painNow : programme.startPain;
  const treated = programme.pains.map(({ regionCode }) => regionCode);
  return (
    (!selectFeedbackSinceEntry(state) && painRose(highestIntensity(pains), before)) ||
    pains.some(({ regionCode }) => !treated.includes(regionCode))
  );
}

/** The programme's news, and the offer of another once the map has moved on. */
export function MapNews() {
  const navigation = useNavigation();
  const analyse = () => navigation.navigate('Preview');
  const isOutgrown = useAppSelector(selectOutgrown);
  const isFeedbackNewest = useAppSelector(selectFeedbackSinceEntry) !== undefined;
  return (
    <>
      <News isOvertaken={isOutgrown && !isFeedbackNewest} />
      <Notice action={{ label: 'See new exercises', onPress: analyse }}>
        {isOutgrown &&
          'Your pain is worse, or in a new place. Your programme was made before that.'}
      </Notice>
    </>
  );
}
