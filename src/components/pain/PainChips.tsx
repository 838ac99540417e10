import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { TapShield } from '@/components/common/TapShield';
import { GRADIENT } from '@/constants/colours';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { placeLabel } from '@/services/pain/places';
import { chipLabel } from '@/services/pain/words';
import { RADIUS, SPACE, TEXT_SCALE } from '@/theme';
import { MAX_PAINS } from '@/types/pain';
import type { TrackedPain } from '@/types/painFact';

import type { Slot } from './usePainSlots';

interface ChipProps extends Slot {
  onEdit(pain: TrackedPain): void;
  onRemove(pain: TrackedPain): void;
}

function Chip({ pain, undo, onEdit, onRemove }: ChipProps) {
  const place = placeLabel(pain);
  return undo ? (
    <>
      <Touchable
        aria-label={`${place} removed. Undo`}
        onPress={undo}
        style={[styles.chip, styles.vacant]}
      >
        <Text variant="caption" aria-live="polite">
          Removed
        </Text>
        <Text variant="strong" style={styles.link}>
          Undo
        </Text>
      </Touchable>
      <TapShield />
    </>
  ) : (
    <>
      <Touchable
        aria-label={`Edit ${chipLabel(pain)}`}
        onPress={() => onEdit(pain)}
        style={[styles.chip, styles.filled]}
      >
        <Text variant="caption" centred style={styles.words}>
          {chipLabel(pain).replace(' · ', '\u00a0·\u00a0')}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Remove ${place}`}
        haptic="light"
        onPress={() => onRemove(pain)}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={16} colour={GRADIENT.buttonLabel} />
        </View>
      </Touchable>
    </>
  );
}

interface Props extends Pick<ChipProps, 'onEdit' | 'onRemove'> {
  slots: readonly Slot[];
  /** How many pains this person may mark. */
  limit: number;
}

/** One row with room for every place from the start, so the body above it keeps its size. */
export function PainChips({ slots, limit, ...actions }: Props) {
  const navigation = useNavigation();
  const { largeText } = useLayoutRoom();
  const wide = (places: number) => [styles.slot, !largeText && { flex: places }];
  const vacant = Array.from(
    { length: limit - slots.length },
    (_, at) => slots.length + at + 1
  );
  const locked = MAX_PAINS - slots.length - vacant.length;
  return (
    <View style={!largeText && styles.row}>
      {slots.map((slot) => (
        <View key={slot.pain.id} style={wide(1)}>
          <Chip {...slot} {...actions} />
        </View>
      ))}
      {vacant.map((number) => (
        <View key={number} aria-hidden style={wide(1)}>
          <View style={[styles.chip, styles.vacant]}>
            <Text variant="caption">{`Place ${number}`}</Text>
          </View>
        </View>
      ))}
      {locked > 0 && (
        <View style={wide(locked)}>
          <Touchable
            onPress={() => navigation.navigate('Unlock', { reason: 'region' })}
            style={[styles.chip, styles.vacant]}
          >
            <Text variant="caption" centred>
              One place is free
            </Text>
            <Text variant="strong" centred style={styles.link}>
              Get three
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  // The cross stands out of the chip's corner, into this room.
  slot: { paddingTop: SPACE.m },
  chip: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  filled: { backgroundColor: GRADIENT.chip },
  vacant: { borderWidth: 1, borderStyle: 'dashed', borderColor: GRADIENT.ink },
  words: { fontWeight: '600', lineHeight: 18 * TEXT_SCALE },
  link: { textDecorationLine: 'underline' },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end' },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: GRADIENT.ink },
});
