import { StyleSheet } from 'react-native';

import { Card, CheckRow, Row } from '@/components/common';
import { toldLabel, type HistoryEntry } from '@/services/pain/history';
import { SPACE } from '@/theme';
import { dayAndTime } from '@/utils/dates';

interface Props {
  entry: HistoryEntry;
  today: string;
  /** Set while two entries are being picked. */
  picked?: boolean;
  onPress(): void;
}

export function EntryRow({ entry, today, picked, onPress }: Props) {
  const [when, what] = [
    dayAndTime(entry.at, today),
    entry.told.map(toldLabel).join('\n'),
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
