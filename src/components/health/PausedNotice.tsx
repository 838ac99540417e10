import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked } from '@/store/slices/health';

/** Shows only while a flag stands, and leads to the doctor screen. */
export function PausedNotice() {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Doctor', undefined, { pop: true });
  return useAppSelector(selectBlocked) ? (
    <Notice action={{ label: 'What to do next', onPress: open }}>
      Exercise is paused until you have been seen.
    </Notice>
  ) : null;
}
