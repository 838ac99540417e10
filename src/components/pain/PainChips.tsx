import { StyleSheet } from 'react-native';

import { Icon, Inline, Text, Touchable } from '@/components/common';
import { GRADIENT } from '@/constants/colours';
import { placeKey, placeLabel } from '@/services/pain/places';
import { chipLabel } from '@/services/pain/words';
import { RADIUS, SPACE } from '@/theme';
import type { TrackedPain } from '@/types/painFact';

interface Props {
  pains: readonly TrackedPain[];
  onEdit(pain: TrackedPain): void;
  onRemove(pain: TrackedPain): void;
}

export function PainChips({ pains, onEdit, onRemove }: Props) {
  return (
    <Inline wrap>
      {pains.map((pain) => (
        <Inline key={placeKey(pain)} style={styles.chip}>
          <Touchable
            aria-label={`Edit ${chipLabel(pain)}`}
            onPress={() => onEdit(pain)}
            style={styles.label}
          >
            <Text variant="strong">{chipLabel(pain)}</Text>
          </Touchable>
          <Touchable
            aria-label={`Remove ${placeLabel(pain)}`}
            haptic="light"
            onPress={() => onRemove(pain)}
            style={styles.remove}
          >
            <Icon name="close" size={20} />
          </Touchable>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    columnGap: 0,
    maxWidth: '100%',
    borderRadius: RADIUS.choice,
    backgroundColor: GRADIENT.chip,
  },
  label: { flexShrink: 1, justifyContent: 'center', paddingLeft: SPACE.m },
  remove: { alignItems: 'center', justifyContent: 'center' },
});
