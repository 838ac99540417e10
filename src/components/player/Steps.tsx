import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Fill, Inline, Stack, Text } from '@/components/common';
import type { Exercise } from '@/types/exercise';

import { useIsCramped } from './useIsCramped';

export const Steps = memo(
  ({ exercise: { steps, feel, avoid } }: { exercise: Exercise }) => {
    const small = useIsCramped();
    return (
      <>
        <Stack role="list" aria-label="Steps" gap="s">
          {steps.map((step, index) => (
            <Inline key={step} role="listitem" accessible gap="m" style={styles.step}>
              <Text variant={small ? 'label' : 'section'} tone="caution">
                {index + 1}
              </Text>
              <Fill>
                <Text variant={small ? 'body' : 'large'}>{step}</Text>
              </Fill>
            </Inline>
          ))}
        </Stack>
        <Card>
          <Stack gap="xs">
            <Text variant="overline" tone="go" heading={3}>
              What to feel
            </Text>
            <Text>{feel}</Text>
          </Stack>
          <Stack gap="xs">
            <Text variant="overline" tone="caution" heading={3}>
              Take care
            </Text>
            <Text>{avoid}</Text>
          </Stack>
        </Card>
      </>
    );
  }
);

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
