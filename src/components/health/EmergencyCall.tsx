import { Linking } from 'react-native';

import { Button, Notice, Stack, Text } from '@/components/common';
import { emergencyNumberIn } from '@/config/emergencyNumbers';
import { useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { deviceCountry, deviceTimeZone } from '@/platform/country';
import { selectUrgency } from '@/store/slices/health';

/** Shows only in an emergency. */
export function EmergencyCall() {
  const { run, error } = useAction('This device cannot make the call. Use any phone.');
  if (useAppSelector(selectUrgency) !== 'emergency') {
    return null;
  }
  const number = emergencyNumberIn(deviceTimeZone(), deviceCountry());
  if (!number) {
    return <Notice tint="danger">Call your local emergency number now.</Notice>;
  }
  return (
    <Stack gap="s">
      <Button
        tone="danger"
        icon="phone"
        label={`Call ${number} now`}
        onPress={() => run(() => Linking.openURL(`tel:${number}`))}
      />
      <Text tone="secondary" centred>
        If that is not the number where you are, call your local emergency number.
      </Text>
      <Notice tint="danger">{error}</Notice>
    </Stack>
  );
}
