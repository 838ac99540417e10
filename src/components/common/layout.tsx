import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Stack({ gap = 'm', style, ...props }: Props) {
  return <View {...props} style={[{ gap: SPACE[gap] }, style]} />;
}

/** Side by side. With `wrap`, what does not fit moves to the next line. */
export function Inline({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.inline, wrap && styles.wrap, { gap: SPACE[gap] }, style]}
    />
  );
}

/** Takes the room that is left in an `Inline`. */
export function Fill({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
