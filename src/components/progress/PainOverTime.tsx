import { useState } from 'react';

import { Card, Inline, Loading, Notice, Pill, Stack, Text } from '@/components/common';
import { WorthNoticing } from '@/components/diary/WorthNoticing';
import { useInView } from '@/hooks/useInView';
import { usePainTrendQuery } from '@/store/slices/progress';
import type { Trend } from '@/types/trend';
import { countOf } from '@/utils/text';

import { PainChart } from './PainChart';

const RANGES = [
  { label: '7 days', days: 7 },
  { label: '30 days', days: 30 },
  { label: 'All', days: undefined },
];

const Lines = ({ lines, span }: Trend) =>
  lines.length > 0 ? (
    lines.map((line) => <PainChart key={line.pain?.id ?? ''} line={line} span={span} />)
  ) : (
    <Card>
      <Text tone="secondary">
        No pain scores in this time. “How is it now?” on Today adds one.
      </Text>
    </Card>
  );

export function PainOverTime({ today }: { today: string }) {
  const [days, setDays] = useState<number | undefined>(30);
  const { data, error, refetch } = usePainTrendQuery({ today, days }, useInView());
  return (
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
      {data ? <Lines {...data} /> : !error && <Loading label="Reading your scores" />}
      {!!data?.omitted && (
        <Text tone="secondary">{`Pain history has ${countOf(
          data.omitted,
          'earlier pain'
        )}.`}</Text>
      )}
      <WorthNoticing today={today} />
    </Stack>
  );
}
