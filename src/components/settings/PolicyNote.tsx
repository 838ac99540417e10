import { Linking } from 'react-native';

import { Button, Notice, Stack, Text } from '@/components/common';
import { useAction } from '@/hooks/useAction';

interface Props {
  /** The operator's policy. */
  address?: string;
  /** Shows the app's own summary, when there is no address. */
  onSummary(): void;
}

export function PolicyNote({ address, onSummary }: Props) {
  const { run, error } = useAction(
    `That could not be opened. The policy is at ${address}`
  );
  return (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary" centred>
        A language model (AI) may rank your exercises. It is told where and how it hurts,
        and never who you are.
      </Text>
      <Button
        variant="link"
        icon="shield-lock-outline"
        label="Privacy policy"
        onPress={address ? () => run(() => Linking.openURL(address)) : onSummary}
      />
      <Notice tint="danger">{error}</Notice>
    </Stack>
  );
}
