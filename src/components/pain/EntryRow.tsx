import { StyleSheet } from 'react-native';

import { Card, CheckRow, Row } from '@/components/common';
import { chipLabel } from '@/services/pain/words';
import { SPACE } from '@/theme';
import type { PainEntry } from '@/types/pain';
import { dayAndTime } from '@/utils/dates';

interface Props {
  entry: PainEntry;
  /** Set while two entries are being picked. */
  picked?: boolean;
  onPress(): void;
}

export function EntryRow({ entry, picked, onPress }: Props) {
  const [when, what] = [
    dayAndTime(entry.createdAt),
    entry.entries.map(chipLabel).join('\n'),
  ];
  return (
    <Card flush style={[styles.card, picked !== undefined && styles.picking]}>
      {picked === undefined ? (
        <Row label={when} value={what} onPress={onPress} />
      ) : (
        <CheckRow label={when} description={what} checked={picked} onChange={onPress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.m },
  picking: { paddingHorizontal: SPACE.l },
});
