import { StyleSheet, View } from 'react-native';

import { Inline, Text } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import type { Summary } from '@/services/progress/summary';
import { RADIUS, SPACE, useColours } from '@/theme';

const TINTS = { Better: 'go', Steady: 'neutral', Worse: 'caution' } as const;

function changeOf(change: number) {
  const size = Math.abs(change);
  if (size === 0) {
    return { value: '0', spoken: 'none' };
  }
  return change < 0
    ? { value: `−${size}`, spoken: `down by ${size}` }
    : { value: `+${size}`, spoken: `up by ${size}` };
}

export function TrendStrip({ average, course }: Summary) {
  const { largeText } = useLayoutRoom();
  const { ground, ink } = useColours().tints[TINTS[course?.direction ?? 'Steady']];
  const unknown = { value: '–', spoken: 'not known yet' };
  const figures = [
    { label: 'Average', value: String(average), spoken: `${average} of 10` },
    {
      label: 'Trend',
      ...(course ? { value: course.direction, spoken: course.direction } : unknown),
    },
    { label: 'Change', ...(course ? changeOf(course.change) : unknown) },
  ];
  return (
    <Inline wrap style={[styles.strip, { backgroundColor: ground }]}>
      {figures.map(({ label, value, spoken }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${spoken}`}
          style={largeText ? styles.roomy : styles.equal}
        >
          <Text variant="section" colour={ink} centred>
            {value}
          </Text>
          <Text variant="caption" colour={ink} centred>
            {label}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { padding: SPACE.s, borderRadius: RADIUS.input },
  equal: { flex: 1 },
  roomy: { flexGrow: 1 },
});
