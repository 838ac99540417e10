import { useState } from 'react';
import { View } from 'react-native';

import { CloseUp } from '@/components/bodymap/CloseUp';
import { Fill, Inline, Pill, Stack, Text } from '@/components/common';
import { REGIONS } from '@/config/regions';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { bestView } from '@/services/figure/areas';
import { shownPlace } from '@/services/pain/draft';
import { placeTitle, sidesOf } from '@/services/pain/places';
import type { PainDraft } from '@/types/painDraft';
import type { Place, Side } from '@/types/region';

const SIDE_LABELS: Record<Side, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both',
  centre: 'Middle',
};

export type Framing = Pick<PainDraft, 'view' | 'point'>;

interface Props extends Framing {
  values: PainDraft['values'];
  onMove(place: Place, framing: Framing): void;
}

/** Names the place, and lets the person correct it or say which side. */
export function PlaceChooser({ values, view, point, onMove }: Props) {
  const { narrow, largeText } = useLayoutRoom();
  const { regionCode, side } = values;
  // The close-up stays put after a tap in it, so a second try aims at the same picture.
  const [framed, setFramed] = useState(shownPlace(values));
  const sides = sidesOf(regionCode);
  const [Head, Words] = largeText ? [Stack, View] : [Inline, Fill];

  function chooseSide(chosen: Side) {
    const place = { regionCode, side: chosen };
    setFramed(place);
    onMove(place, { view: bestView([place], view) });
  }

  return (
    <Stack>
      <Head gap="m">
        <CloseUp
          view={view}
          framed={framed}
          place={side && { regionCode, side }}
          point={point}
          size={narrow && !largeText ? 132 : 168}
          onPick={({ site }, at) => {
            const staysBoth = side === 'both' && site.side !== 'centre';
            onMove(staysBoth ? { ...site, side } : site, {
              view,
              point: staysBoth ? undefined : at,
            });
          }}
        />
        <Words>
          <Text variant={narrow ? 'section' : 'title'} heading={2} aria-live="polite">
            {side ? placeTitle({ regionCode, side }) : REGIONS[regionCode].name}
          </Text>
          <Text variant="caption" tone="secondary">
            {side
              ? 'Not quite there? Tap the close-up to move the mark.'
              : 'Which side is it on?'}
          </Text>
        </Words>
      </Head>
      {sides.length > 1 && (
        <Inline role="radiogroup" aria-label="Side" gap="xs" wrap>
          {sides.map((each) => (
            <Pill
              key={each}
              role="radio"
              label={SIDE_LABELS[each]}
              selected={each === side}
              onPress={() => chooseSide(each)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
