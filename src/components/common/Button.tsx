import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { GRADIENT } from '@/constants/colours';
import { RADIUS, SIZE, SPACE, useColours } from '@/theme';

import { useOnGradient } from './ground';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** `link` is a small text button, for the foot of a card. */
  variant?: 'filled' | 'outline' | 'link';
  tone?: 'brand' | 'go' | 'danger';
  icon?: IconName;
  /** For a screen reader, when several buttons share a label. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  icon,
  spokenLabel,
  disabled,
  busy,
  style,
}: Props) {
  const colours = useColours();
  const [fill, onFill] = useOnGradient()
    ? [GRADIENT.ink, GRADIENT.buttonLabel]
    : [colours[tone], colours.onFill];
  const ink = variant === 'filled' ? onFill : fill;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.row,
        variant !== 'link' && [styles.pill, { borderColor: fill }],
        variant === 'filled' && { backgroundColor: fill },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} colour={ink} size={22} />
      )}
      <Text
        variant={variant === 'link' ? 'strong' : 'label'}
        colour={ink}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
  },
  pill: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.choice + SPACE.s,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});
