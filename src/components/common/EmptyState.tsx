import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { useChipColours } from './useChipColours';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** For when there is nothing to show, or it could not be loaded: says what to do next. */
export function EmptyState({ icon, title, message, action, children }: Props) {
  const { ground, ink } = useChipColours();
  return (
    <Stack gap="l" style={styles.state}>
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Icon name={icon} colour={ink} size={56} />
      </View>
      <Text variant="section" heading={2} centred>
        {title}
      </Text>
      {message && (
        <Text variant="large" tone="secondary" centred>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACE.l },
  disc: { alignSelf: 'center', padding: SPACE.gutter, borderRadius: RADIUS.pill },
});
