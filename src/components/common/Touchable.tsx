import { startTransition, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import type { Haptic } from '@/platform/haptics';
import { SIZE } from '@/theme';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress(): void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
}

/** Every control's base: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({
  onPress,
  haptic,
  style,
  role = 'button',
  ...props
}: TouchableProps) {
  const playHaptic = useHaptics();
  // With a style function, a browser would also draw it again for each hover and focus.
  const [pressed, setPressed] = useState(false);

  function press() {
    if (haptic) {
      playHaptic(haptic);
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      onPressIn={() => setPressed(true)}
      // What the press does is drawn first.
      onPressOut={() => startTransition(() => setPressed(false))}
      {...props}
      style={[
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
