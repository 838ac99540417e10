import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceCard, Inline } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { SPACE } from '@/theme';

/** Two columns of answers, or one when the text is large. */
export function ChoiceGrid({
  choices,
}: {
  choices: ComponentProps<typeof ChoiceCard>[];
}) {
  const { largeText, narrow } = useLayoutRoom();
  return (
    <Inline wrap style={styles.grid}>
      {choices.map((choice) => (
        <ChoiceCard
          key={choice.title}
          {...choice}
          style={largeText ? styles.whole : [styles.half, narrow && styles.tight]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  half: { flexBasis: '40%', flexGrow: 1, minHeight: 48 },
  tight: { gap: SPACE.xs, paddingHorizontal: SPACE.s },
  whole: { flexBasis: '100%' },
});
