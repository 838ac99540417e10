import { useState } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/common';
import { drawPainMap } from '@/services/figure/drawings';
import { chipLabel } from '@/services/pain/words';
import { useColours } from '@/theme';
import type { DetectedLink } from '@/types/link';
import type { Pain } from '@/types/pain';

/** An entry on the figure, front and back. */
export function PainFigure({
  pains,
  links = [],
}: {
  pains: readonly Pain[];
  links?: DetectedLink[];
}) {
  const [width, setWidth] = useState(318);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      <DrawingView
        drawing={drawPainMap(pains, links, useColours(), width)}
        label={`Body map: ${pains.map(chipLabel).join(', ')}`}
      />
    </View>
  );
}
