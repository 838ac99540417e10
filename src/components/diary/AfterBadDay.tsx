import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useInView } from '@/hooks/useInView';
import { useToday } from '@/hooks/useToday';
import { followUp } from '@/services/diary/followUp';
import { useRecentDaysQuery } from '@/store/slices/diary';
import { selectPains } from '@/store/slices/health';

/** Follows a bad day up, until it has eased. */
export function AfterBadDay() {
  const navigation = useNavigation();
  const today = useToday().date;
  const { data: days = [] } = useRecentDaysQuery(today, useInView());
  const next = followUp(days, useAppSelector(selectPains), today);
  const helps = { label: 'What eases it', onPress: () => navigation.navigate('BadDay') };
  const actions = {
    today: helps,
    lasting: helps,
    ask: { label: 'Score it now', onPress: () => navigation.navigate('QuickScore') },
    eased: undefined,
  };
  return (
    next && (
      <Notice tint={next.kind === 'eased' ? 'go' : 'info'} action={actions[next.kind]}>
        {next.words}
      </Notice>
    )
  );
}
