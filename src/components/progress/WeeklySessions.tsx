import { StyleSheet, View } from 'react-native';

import { Card, Inline, Notice, ProgressBar, Stack, Text } from '@/components/common';
import { useInView } from '@/hooks/useInView';
import { useWeeksQuery } from '@/store/slices/progress';
import { countOf } from '@/utils/text';

const DAILY = 7;

export function WeeklySessions({ today }: { today: string }) {
  const { data: weeks = [], error, refetch } = useWeeksQuery(today, useInView());
  const full = Math.max(DAILY, ...weeks.map(({ sessions }) => sessions));
  return (
    <Card>
      <Stack>
        <Text variant="section" heading={2}>
          Sessions per week
        </Text>
        <Notice tint="danger" action={{ label: 'Try again', onPress: refetch }}>
          {error?.message}
        </Notice>
        {weeks.map(({ label, sessions }) => (
          <Stack
            key={label}
            gap="xs"
            accessible
            role="img"
            aria-label={`${label}: ${countOf(sessions, 'session')}`}
          >
            <Inline wrap style={styles.apart}>
              <Text>{label}</Text>
              <Text variant="strong">{countOf(sessions, 'session')}</Text>
            </Inline>
            <View aria-hidden>
              <ProgressBar label={label} value={sessions / full} height={12} />
            </View>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
