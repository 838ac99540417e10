import { useNavigation } from '@react-navigation/native';

import { Button, Card, Inline, Text } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import { selectUser } from '@/store/slices/account';
import { selectBlocked } from '@/store/slices/health';
import { backupOffered } from '@/store/slices/preferences';
import { daysBetween } from '@/utils/dates';

const AFTER_DAYS = 30;

/** It waits while a warning needs the person's attention. */
export function BackupOffer() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { date } = useToday();
  const due = useAppSelector(
    (state) =>
      !state.preferences.backupOffered &&
      !selectBlocked(state) &&
      daysBetween(selectUser(state).createdAt, date) >= AFTER_DAYS
  );
  return (
    due && (
      <Card>
        <Text variant="label" heading={2}>
          Keep your records safe
        </Text>
        <Text tone="secondary">
          They are only on this device. A backup takes them to a new one. You can save one
          in Settings at any time.
        </Text>
        <Inline gap="xl" wrap>
          <Button
            variant="link"
            label="Save a backup"
            onPress={() => navigation.navigate('SaveBackup')}
          />
          <Button
            variant="link"
            label="No, thanks"
            onPress={() => dispatch(backupOffered())}
          />
        </Inline>
      </Card>
    )
  );
}
