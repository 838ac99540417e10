import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Loading, Notice, Screen, Stack } from '@/components/common';
import { EntryRow } from '@/components/pain/EntryRow';
import { RepeatSheet } from '@/components/pain/RepeatSheet';
import { usePainHistory } from '@/components/pain/usePainHistory';
import { SPACE } from '@/theme';
import type { PainEntry } from '@/types/pain';
import { toggled } from '@/utils/collections';

const TITLE = 'Pain history';

export function HistoryScreen() {
  const navigation = useNavigation();
  const { entries, error, reload, loadMore } = usePainHistory();
  const [picked, setPicked] = useState<string[]>();
  const [repeating, setRepeating] = useState(false);
  const latest = entries?.[0];

  function press(entry: PainEntry) {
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
        <Notice tint="danger" action={{ label: 'Try again', onPress: reload }}>
          {error}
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
            picked={picked?.includes(item.id)}
            onPress={() => press(item)}
          />
        )}
        onEndReached={loadMore}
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
                <Button
                  icon="repeat"
                  label="Same places as last time"
                  onPress={() => setRepeating(true)}
                />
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
      {repeating && <RepeatSheet entry={latest} onClose={() => setRepeating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter },
  actions: { paddingVertical: SPACE.l },
});
