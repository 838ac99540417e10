import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { GRADIENT } from '@/constants/colours';
import { RADIUS, SPACE, useColours } from '@/theme';

import { useOnGradient } from './ground';
import { Inline, Stack } from './layout';
import { Text } from './Text';

function useTrackColours() {
  const { brand, line } = useColours();
  return useOnGradient()
    ? { ink: GRADIENT.ink, track: GRADIENT.chip }
    : { ink: brand, track: line };
}

/** `step` counts from 1. */
export function ProgressDots({ step, total }: { step: number; total: number }) {
  const { ink, track } = useTrackColours();
  return (
    <Inline
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${total}`}
      aria-valuemin={1}
      aria-valuemax={total}
      aria-valuenow={step}
      gap={total > 12 ? 's' : 'm'}
      wrap
      style={styles.dots}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: index < step ? ink : track }]}
        />
      ))}
    </Inline>
  );
}

interface BarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  height?: number;
  colour?: string;
}

export function ProgressBar({ label, value, height = 8, colour }: BarProps) {
  const { ink, track } = useTrackColours();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={[styles.bar, { backgroundColor: track }]}
    >
      <View
        style={{ height, width: `${value * 100}%`, backgroundColor: colour ?? ink }}
      />
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  const { ink } = useTrackColours();
  return (
    <Stack role="status" style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={ink} />
      <Text tone="secondary" centred aria-live="polite">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', paddingVertical: SPACE.xs },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  loading: { paddingVertical: SPACE.xl },
});
