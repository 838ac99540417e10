import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '@/components/common';
import { stripFor } from '@/components/health/strips';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked, selectMeasures } from '@/store/slices/health';

/** The top measure and the check-in, in little room, so that they stand above the session. */
export function HealthRows() {
  const navigation = useNavigation();
  const [top] = useAppSelector(selectMeasures);
  const blocked = useAppSelector(selectBlocked);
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
        label="Something new or worse?"
        onPress={() => navigation.navigate('CheckIn')}
      />
    </Group>
  );
}
