import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '@/components/common';
import { stripFor } from '@/components/health/strips';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked, selectMeasures, selectPains } from '@/store/slices/health';

/** The top measure and the check-in, in little room, so that they stand above the session. */
export function HealthRows() {
  const navigation = useNavigation();
  const [top] = useAppSelector(selectMeasures);
  const blocked = useAppSelector(selectBlocked);
  const hasPains = useAppSelector(selectPains).length > 0;
  return (
    <Group>
      {top && !blocked && (
        <Row
          icon={stripFor(top.urgency).icon}
          label={top.title}
          value={stripFor(top.urgency).label}
          onPress={() => navigation.navigate('Measures')}
        />
      )}
      <Row
        icon="comment-alert-outline"
        label={hasPains ? 'Bad day, or something new?' : 'Something new or worse?'}
        onPress={() =>
          hasPains
            ? navigation.navigate('QuickScore', { badDay: true })
            : navigation.navigate('CheckIn')
        }
      />
    </Group>
  );
}
