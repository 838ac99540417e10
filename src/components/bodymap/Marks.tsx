import { createContext, memo, use, useRef } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { drawShapes } from '@/components/common/DrawingView';
import { inkOnPain, PAIN_COLOURS } from '@/constants/colours';
import { pathOf } from '@/services/figure/areas';
import { badgePaths } from '@/services/figure/badges';
import { fillShape, travelShapes, type Mark } from '@/services/figure/shapes';
import { useColours } from '@/theme';
import type { BodyView } from '@/types/figure';
import { MAX_PAINS } from '@/types/pain';
import type { Place } from '@/types/region';

/** The marks go round the rest of the map, so that a new one redraws nothing else. */
export const MarksContext = createContext<readonly Mark[]>([]);

const Slot = memo((props: PathProps) => <Path {...props} />);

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
  const paths = badgePaths(view, marks, unit);
  const between = travelShapes(view, marks, colours, unit);
  if (lit) {
    between.push(fillShape(view, lit, colours.brand, 0.45));
  }
  // Every slot is there from the start: filling an empty path costs less than adding one.
  const areas = [];
  const badges = [];
  for (let slot = 0; slot < MAX_PAINS; slot++) {
    const mark = marks[slot];
    const score = mark?.intensity ?? 0;
    const fill = PAIN_COLOURS[score];
    areas.push(
      <Slot key={`area${slot}`} d={mark ? pathOf(view, mark) : ''} fill={fill} />
    );
    badges.push(
      <Slot
        key={`badge${slot}`}
        d={paths[slot] ?? ''}
        fill={fill}
        stroke={inkOnPain(score)}
      />
    );
  }
  return areas.concat(drawShapes(between), badges);
}
