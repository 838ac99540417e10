import { StyleSheet } from 'react-native';

import type { Tint } from '@/constants/colours';
import { RADIUS, SPACE, useColours } from '@/theme';

import { Text } from './Text';

export function Badge({ label, tint = 'brand' }: { label: string; tint?: Tint }) {
  const { ground, ink } = useColours().tints[tint];
  return (
    <Text
      variant="caption"
      colour={ink}
      style={[styles.badge, { backgroundColor: ground }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    fontWeight: '600',
  },
});
