import { useState } from 'react';

import { Card, Inline, Loading, Notice, Pill, Stack, Text } from '@/components/common';
import { useInView } from '@/hooks/useInView';
import { inWords, summarise } from '@/services/progress/summary';
import type { PainTrend } from '@/services/progress/trend';
import { usePainTrendQuery } from '@/store/slices/progress';

import { PainChart } from './PainChart';
import { TrendStrip } from './TrendStrip';

const RANGES = [
  { label: '7 days', days: 7 },
  { label: '30 days', days: 30 },
  { label: 'All', days: undefined },
];

function Scores(trend: PainTrend) {
  const summaries = summarise(trend.points);
  const [main] = summaries;
  if (!main) {
    return (
      <Text tone="secondary">
        No pain scores in this time. Finish a session or map your pain to add one.
      </Text>
    );
  }
  return (
    <>
      <TrendStrip {...main} />
      <Text aria-live="polite">
        {summaries.map(inWords).join(' ')}
        {!main.course && ' There is not enough here to show a trend.'}
      </Text>
      <PainChart {...trend} />
    </>
  );
}

export function PainOverTime({ today }: { today: string }) {
  const [days, setDays] = useState<number | undefined>(30);
  const { data, error, refetch } = usePainTrendQuery({ today, days }, useInView());
  return (
    <Card>
      <Stack>
        <Text variant="section" heading={2}>
          Pain over time
        </Text>
        <Inline wrap gap="xs" role="radiogroup" aria-label="Time shown">
          {RANGES.map((range) => (
            <Pill
              key={range.label}
              role="radio"
              label={range.label}
              selected={range.days === days}
              onPress={() => setDays(range.days)}
            />
          ))}
        </Inline>
        <Notice tint="danger" action={{ label: 'Try again', onPress: refetch }}>
          {error?.message}
        </Notice>
        {data ? <Scores {...data} /> : !error && <Loading label="Reading your scores" />}
      </Stack>
    </Card>
  );
}
