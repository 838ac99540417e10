import { createContext, memo, use, useRef, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { drawShapes } from '@/components/common/DrawingView';
import { inkOnPain, PAIN_COLOURS } from '@/constants/colours';
import { markPaths } from '@/services/figure/badges';
import { fillShape, travelShapes, type Mark } from '@/services/figure/shapes';
import { useColours } from '@/theme';
import type { BodyView } from '@/types/figure';
import { MAX_PAINS } from '@/types/pain';
import type { Place } from '@/types/region';

/** The marks go round the rest of the map, so that a new one redraws nothing else. */
export const MarksContext = createContext<readonly Mark[]>([]);

const Slot = memo(Path);

export interface MarksProps {
  view: BodyView;
  facing: boolean;
  lit?: Place;
}

export function Marks({ view, facing, lit, unit }: MarksProps & { unit: number }) {
  // The hidden side keeps what it last showed, and catches up as it turns into view.
  const shown = useRef<readonly Mark[]>([]);
  const marks = facing ? (shown.current = use(MarksContext)) : shown.current;
  const colours = useColours();
  const paths = markPaths(view, marks, unit);
  const drawn: ReactNode[] = drawShapes(travelShapes(view, marks, colours, unit));
  // Every slot is there from the start: filling an empty path costs less than adding one.
  for (const layer of ['areas', 'discs'] as const) {
    for (let slot = 0; slot < MAX_PAINS; slot++) {
      const d = paths[slot]?.[layer] ?? '';
      const score = d ? marks[slot]?.intensity ?? 0 : 0;
      drawn.push(
        <Slot
          key={layer + slot}
          d={d}
          fill={PAIN_COLOURS[score]}
          stroke={inkOnPain(score)}
        />
      );
    }
  }
  if (lit) {
    drawn.push(drawShapes([fillShape(view, lit, colours.brand, 0.45)]));
  }
  return drawn;
}
