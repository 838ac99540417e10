import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectPains } from '@/store/slices/health';

/** The way to the check-in, above the session. */
export function HealthRows() {
  const navigation = useNavigation();
  const hasPains = useAppSelector(selectPains).length > 0;
  return (
    <Group>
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
