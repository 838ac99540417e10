import { useState } from 'react';

import { EmptyState, Group, Row } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import { isWarning } from '@/services/health/card';
import { blocks } from '@/services/health/urgency';
import type { PlanStanding } from '@/services/plan/standing';
import type { Measure } from '@/types/finding';

import { PlannedMeasure } from './PlannedMeasure';
import { PlanQuestion } from './PlanQuestion';

const LEADING = 3;

/** Three cards lead, and the rest fold away. Urgent ones and warnings always show. */
export function MeasureList({ standing }: { standing: PlanStanding }) {
  const { date } = useToday();
  const [unfolded, setUnfolded] = useState(false);
  const { measures } = standing;
  const rest = measures
    .filter((measure) => !isWarning(measure))
    .filter(({ urgency }, index) => index >= LEADING && !blocks(urgency));
  const leading = measures.filter((measure) => !rest.includes(measure));
  const card = (measure: Measure) => (
    <PlannedMeasure
      key={measure.visit ?? measure.code}
      measure={measure}
      standing={standing}
    />
  );
  return (
    <>
      {leading.map(card)}
      {measures.length === 0 && (
        <EmptyState
          icon="shield-check-outline"
          title="Nothing extra to do just now"
          message="If your pain or your health changes, update your answers and look again."
        />
      )}
      <PlanQuestion standing={standing} today={date} />
      {rest.length > 0 && (
        <Group>
          <Row
            icon={unfolded ? 'minus' : 'plus'}
            label={unfolded ? 'Show fewer' : `${rest.length} more that may help`}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Group>
      )}
      {unfolded && rest.map(card)}
    </>
  );
}
