import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Inline, Text } from '@/components/common';
import { safetyNetOf, sequelsOf } from '@/services/health/card';
import { blocks } from '@/services/health/urgency';
import { SPACE } from '@/theme';
import type { Measure } from '@/types/finding';

import { Bullets } from './Bullets';
import { MeasureDetails } from './MeasureDetails';
import { stripOf } from './strips';

/** Any larger, and "physiotherapist" would not fit a small phone. */
const TITLE_GROWTH = 1.6;

interface Props {
  measure: Measure;
  /** In place of the urgency, across the top. */
  status?: string;
  /** The card's own buttons. */
  children?: ReactNode;
}

export function MeasureCard({ measure, status, children }: Props) {
  const { title, urgency, reason, steps } = measure;
  const [unfolded, setUnfolded] = useState(false);
  const urgent = blocks(urgency);
  const toggle = unfolded ? 'Less' : 'More';
  return (
    <>
      <Card strip={{ ...stripOf(measure), ...(status && { label: status }) }}>
        <Text variant="section" heading={2} maxFontSizeMultiplier={TITLE_GROWTH}>
          {title}
        </Text>
        <Text tone={urgent ? 'text' : 'secondary'}>{reason}</Text>
        <Bullets lines={steps} warning={safetyNetOf(steps.slice(1))} />
        <Inline wrap style={styles.actions}>
          {children}
          <Button
            variant="link"
            label={toggle}
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            style={styles.toggle}
            spokenLabel={`${toggle}: ${title}`}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Inline>
        {unfolded && <MeasureDetails measure={measure} />}
      </Card>
      {sequelsOf(measure).map((sequel) => (
        <Card key={sequel.title}>
          <Text variant="label" heading={2}>
            {sequel.title}
          </Text>
          <Bullets lines={sequel.steps} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACE.xs },
  toggle: { marginLeft: 'auto', gap: 0 },
});
