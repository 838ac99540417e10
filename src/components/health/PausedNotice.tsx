import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked, selectMeasures } from '@/store/slices/health';

import { pauseWords } from './pauseWords';

/** Shows only while a flag stands, and leads to the doctor screen. */
export function PausedNotice() {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Doctor', undefined, { pop: true });
  const { paused } = pauseWords(useAppSelector(selectMeasures));
  return useAppSelector(selectBlocked) ? (
    <Notice action={{ label: 'What to do next', onPress: open }}>{paused}</Notice>
  ) : null;
}
