import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BodyMap } from '@/components/bodymap/BodyMap';
import type { OnPick } from '@/components/bodymap/useFigureTap';
import { ViewPills } from '@/components/bodymap/ViewPills';
import { Button, Card, Inline, Pill, Text } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { otherView, showsOn } from '@/services/figure/areas';
import { RADIUS, SPACE } from '@/theme';
import type { BodyView } from '@/types/figure';
import type { Pain } from '@/types/pain';
import { countOf } from '@/utils/text';

interface Props {
  pains: readonly Pain[];
  limit: number;
  /** It lies over the figure, which keeps its size. */
  notice: ReactNode;
  view: BodyView;
  onTurn(view: BodyView): void;
  onPick: OnPick;
  onSearch(): void;
}

export function MapCard({ pains, limit, notice, view, onTurn, onPick, onSearch }: Props) {
  const { largeText } = useLayoutRoom();
  const hidden = pains.filter((pain) => !showsOn(view, pain)).length;
  const corner =
    hidden > 0 ? (
      <Button
        variant="link"
        label={`${hidden} on the ${otherView(view)}`}
        onPress={() => onTurn(otherView(view))}
      />
    ) : (
      <Text variant="caption" tone="secondary" aria-live="polite" style={styles.count}>
        {pains.length > 0
          ? `${pains.length} of ${countOf(limit, 'place')}`
          : 'Tap where it hurts'}
      </Text>
    );
  return (
    <Card flush style={styles.card}>
      <Inline wrap gap="xs" style={styles.tools}>
        <ViewPills view={view} onTurn={onTurn} />
        <Pill icon="magnify" label="Search" onPress={onSearch} />
      </Inline>
      <View style={styles.body}>
        <BodyMap view={view} marks={pains} onTurn={onTurn} onPick={onPick} />
        <View style={styles.notice}>{notice}</View>
      </View>
      <View style={largeText ? styles.below : styles.corner}>{corner}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.choice },
  body: { flexGrow: 1, minHeight: 340 },
  notice: { position: 'absolute', top: SPACE.s, left: SPACE.s, right: SPACE.s },
  tools: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.s,
    paddingTop: SPACE.s,
  },
  // The figure leaves this corner free, beside the feet.
  corner: { position: 'absolute', left: SPACE.s, bottom: SPACE.s, maxWidth: '33%' },
  below: { alignItems: 'center', padding: SPACE.s },
  count: { padding: SPACE.xs, fontWeight: '600' },
});
