import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Button, Card, Fill, Inline, Notice, Stack, Text } from '@/components/common';
import { useAction } from '@/hooks/useAction';
import { SPACE } from '@/theme';
import type { Measure } from '@/types/health';

import { stripFor } from './strips';

interface Props {
  measure: Measure;
  /** Always shows the steps. An emergency does so anyway. */
  open?: boolean;
  /** Further buttons for the foot of the card. */
  children?: ReactNode;
}

export function MeasureCard({ measure, open, children }: Props) {
  const { title, urgency, reason, steps, guideline, icdCode, link, visit } = measure;
  const [unfolded, setUnfolded] = useState(false);
  const { run, error } = useAction('The page could not be opened on this device.');
  const fixed = open || urgency === 'emergency';
  const toggle = unfolded ? 'Show less' : visit ? 'What to do' : 'Things to try';
  return (
    <Card strip={stripFor(urgency)}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      <Text>{reason}</Text>
      {(fixed || unfolded) && (
        <Stack gap="s">
          {steps.map((step, index) => (
            <Inline key={step} style={styles.step}>
              <Text variant="strong" tone="brand">
                {index + 1}.
              </Text>
              <Fill>
                <Text>{step}</Text>
              </Fill>
            </Inline>
          ))}
          <Text variant="caption" tone="secondary">
            Based on: {guideline}
            {icdCode && `. ICD-10 code for your clinician: ${icdCode}`}
          </Text>
        </Stack>
      )}
      <Inline wrap gap="l" style={styles.actions}>
        {!fixed && (
          <Button
            variant="link"
            label={toggle}
            spokenLabel={`${toggle}: ${title}`}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {link && (
          <Button
            variant="link"
            label="Read more"
            spokenLabel={`Read more: ${link.label}`}
            onPress={() => run(() => Linking.openURL(link.url))}
          />
        )}
        {children}
      </Inline>
      <Notice tint="danger">{error}</Notice>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  actions: { marginBottom: -SPACE.s },
});
