import { Divider } from 'react-native-paper';

import { Card, DrawingView, Fill, Inline, Stack, Text } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { drawCropped } from '@/services/figure/drawings';
import { headlineOf } from '@/services/patterns/headline';
import { whyItFits } from '@/services/patterns/reasons';
import { useColours } from '@/theme';
import type { PatternId } from '@/types/pattern';

import type { AboutPain } from './ForPain';
import { Section } from './Section';

const CROP = { width: 72, height: 104 };

/** The pattern's name beside the pain on the figure, and why it fits. */
export function Headline({
  id,
  leads,
  pain,
  person,
}: AboutPain & { id?: PatternId; leads: boolean }) {
  const colours = useColours();
  const { largeText, narrow } = useLayoutRoom();
  const { lead, name, clinical, note } = headlineOf(id, pain, leads);
  const figure =
    !largeText && !narrow && drawCropped([pain], [], colours, CROP.width, CROP.height);
  return (
    <Card>
      <Inline gap="m">
        {figure && <DrawingView drawing={figure} style={CROP} />}
        <Fill>
          <Stack gap="xs">
            <Text variant="overline" tone="info">
              {lead}
            </Text>
            <Text variant="section" heading={2}>
              {name}
            </Text>
            {clinical && (
              <Text variant="caption" tone="secondary">
                {clinical}
              </Text>
            )}
          </Stack>
        </Fill>
      </Inline>
      <Divider />
      {id && id !== pain.told && (
        <Section title="Why it fits" lines={whyItFits(id, pain, person)} />
      )}
      <Text tone="secondary">{note}</Text>
    </Card>
  );
}
