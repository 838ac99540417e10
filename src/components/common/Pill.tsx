import { StyleSheet } from 'react-native';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { RADIUS, SPACE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useChipColours } from './useChipColours';

interface Props {
  label: string;
  onPress(): void;
  /** A `radio` is one of a set and a `checkbox` is any of them. Both take `selected`. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  /** For a screen reader, when several pills share a label. */
  spokenLabel?: string;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  spokenLabel = label,
}: Props) {
  const { ground, ink } = useChipColours(selected);
  const { narrow } = useLayoutRoom();
  const shown = selected && role === 'checkbox' ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      haptic="light"
      onPress={onPress}
      style={[styles.pill, narrow && styles.narrow, { backgroundColor: ground }]}
    >
      {shown && <Icon name={shown} colour={ink} size={20} />}
      <Text variant="strong" colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.choice,
  },
  narrow: { paddingHorizontal: SPACE.m },
  label: { flexShrink: 1 },
});
