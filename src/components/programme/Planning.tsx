import { useEffect, useState } from 'react';

import { Card, ProgressBar, Text } from '@/components/common';
import { RANK_TIMEOUT_MS } from '@/types/rank';

const TICK_MS = 250;
const SLOW_MS = 4000;

/** The bar runs to the time limit, when the device makes the choice itself. */
export function Planning() {
  const [waited, setWaited] = useState(0);
  useEffect(() => {
    const ticker = setInterval(() => setWaited((ms) => ms + TICK_MS), TICK_MS);
    return () => clearInterval(ticker);
  }, []);

  return (
    <Card>
      <Text variant="label" heading={2}>
        Choosing your exercises
      </Text>
      <ProgressBar
        label="Choosing your exercises"
        value={Math.min(1, (waited + TICK_MS) / RANK_TIMEOUT_MS)}
      />
      <Text tone="secondary" aria-live="polite">
        {waited < SLOW_MS
          ? 'This usually takes a moment.'
          : 'Still working. You will have a programme within 15 seconds.'}
      </Text>
    </Card>
  );
}
