import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  DrawingView,
  Inline,
  Pill,
  Stack,
  Text,
  Touchable,
} from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useToday } from '@/hooks/useToday';
import { agoWords, directionOf } from '@/services/diary/direction';
import { reachOf } from '@/services/diary/reach';
import { drawPains } from '@/services/diary/smallBody';
import { chipLabel } from '@/services/pain/words';
import { SIZE, useColours } from '@/theme';
import type { TrackedPain } from '@/types/painFact';
import { daysBetween } from '@/utils/dates';

import { TONES } from './tones';

function PainLines({ pain, today }: { pain: TrackedPain; today: string }) {
  const heading = directionOf(pain);
  const reach = reachOf(pain).name;
  const age = Math.max(0, daysBetween(pain.scoredAt, today));
  const notes = [
    reach && `Travels to your ${reach}`,
    (age > 0 || !heading) && `Scored ${agoWords(age)}`,
  ];
  return (
    <View accessible>
      <Text variant="strong">{chipLabel(pain)}</Text>
      {heading && (
        <Text variant="caption" tone="secondary">
          <Text variant="caption" tone={TONES[heading.direction]} style={styles.bold}>
            {heading.change}
          </Text>
          {` ${heading.over}`}
        </Text>
      )}
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption" tone="secondary">
              {note}
            </Text>
          )
      )}
    </View>
  );
}

/** The body, with each pain's newest score and where it is heading. */
export function PainsNow({ pains }: { pains: readonly TrackedPain[] }) {
  const navigation = useNavigation();
  const colours = useColours();
  const { narrow } = useLayoutRoom();
  const height = narrow ? 150 : 230;
  const { date } = useToday();
  const width = Math.min(useWindowDimensions().width, SIZE.column) * (narrow ? 0.7 : 0.4);
  const { drawing, size } = useMemo(
    () => drawPains(pains, colours, { width, height }),
    [pains, colours, width, height]
  );
  return (
    <Card>
      <Inline wrap gap="m" style={styles.centred}>
        <Touchable
          aria-label="Change your pains on the body"
          onPress={() => navigation.navigate('PainMap')}
        >
          <DrawingView drawing={drawing} style={size} />
        </Touchable>
        <Stack gap="s" style={narrow ? styles.below : styles.beside}>
          {pains.map((pain) => (
            <PainLines key={pain.id} pain={pain} today={date} />
          ))}
        </Stack>
      </Inline>
      <Pill label="How is it now?" onPress={() => navigation.navigate('QuickScore')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  centred: { justifyContent: 'center' },
  beside: { flex: 1 },
  below: { width: '100%' },
});
