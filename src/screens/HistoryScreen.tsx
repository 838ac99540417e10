import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Loading, Notice, Screen, Stack } from '@/components/common';
import { EntryRow } from '@/components/pain/EntryRow';
import { LastSessionScore } from '@/components/pain/LastSessionScore';
import { RepeatSheet } from '@/components/pain/RepeatSheet';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import type { HistoryEntry } from '@/services/pain/history';
import { selectPains } from '@/store/slices/health';
import { painApi } from '@/store/slices/pain';
import { SPACE } from '@/theme';
import { toggled } from '@/utils/collections';

const TITLE = 'Pain history';
const PAGE = 100;

export function HistoryScreen() {
  const navigation = useNavigation();
  const today = useToday().date;
  const hasPains = useAppSelector(selectPains).length > 0;
  // Only as much is read as the person scrolls to.
  const [count, setCount] = useState(PAGE);
  const { data, error, refetch } = painApi.useHistoryQuery(count);
  const entries = data?.entries;
  const [picked, setPicked] = useState<string[]>();
  const [repeating, setRepeating] = useState(false);
  const latest = entries?.[0];

  function press(entry: HistoryEntry) {
    if (!picked) {
      return navigation.navigate('Entry', { entry });
    }
    const ids = toggled(picked, entry.id);
    const [later, earlier] = entries?.filter(({ id }) => ids.includes(id)) ?? [];
    setPicked(earlier ? undefined : ids);
    if (earlier && later) {
      navigation.navigate('Compare', { earlier, later });
    }
  }

  if (!latest) {
    return (
      <Screen title={TITLE}>
        <Notice tint="danger" action={{ label: 'Try again', onPress: refetch }}>
          {error?.message}
        </Notice>
        {!entries && !error && <Loading label="Reading your history" />}
        {entries && (
          <EmptyState
            icon="history"
            title="No pain marked yet"
            message="Each map that you make is kept here."
            action={{
              label: 'Map your pain',
              onPress: () => navigation.navigate('PainMap', undefined, { pop: true }),
            }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} scroll={false}>
      <FlashList
        data={entries}
        extraData={picked}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            today={today}
            picked={picked?.includes(item.id)}
            onPress={() => press(item)}
          />
        )}
        onEndReached={() => data?.isWhole || setCount(count * 2)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack gap="s" style={styles.actions}>
            {picked ? (
              <Notice
                tint="info"
                action={{ label: 'Cancel', onPress: () => setPicked(undefined) }}
              >
                Pick two maps to compare.
              </Notice>
            ) : (
              <>
                {hasPains && (
                  <Button
                    icon="repeat"
                    label="Same places as last time"
                    onPress={() => setRepeating(true)}
                  />
                )}
                <LastSessionScore />
                {entries.length > 1 && (
                  <Button
                    variant="outline"
                    icon="compare-horizontal"
                    label="Compare two maps"
                    onPress={() => setPicked([])}
                  />
                )}
              </>
            )}
          </Stack>
        }
      />
      {repeating && <RepeatSheet onClose={() => setRepeating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter },
  actions: { paddingVertical: SPACE.l },
});
