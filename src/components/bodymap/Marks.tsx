import { createContext, use, useRef } from 'react';

import { drawShapes } from '@/components/common/DrawingView';
import { badgeShapes } from '@/services/figure/badges';
import { fillShape, painShapes, type Mark } from '@/services/figure/shapes';
import { useColours } from '@/theme';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

interface Marked {
  marks: readonly Mark[];
  /** Under the finger or the mouse. */
  lit?: Place;
}

/** The marks go round the rest of the map, so that a new one redraws nothing else. */
export const MarksContext = createContext<Marked>({ marks: [] });

export interface MarksProps {
  view: BodyView;
  facing: boolean;
}

export function Marks({ view, facing, unit }: MarksProps & { unit: number }) {
  // The hidden side keeps what it last showed, and catches up as it turns into view.
  const shown = useRef<readonly Mark[]>([]);
  const { marks, lit }: Marked = facing ? use(MarksContext) : { marks: shown.current };
  shown.current = marks;
  const colours = useColours();
  // Each layer is a list of its own, so that a new mark moves no shape of the others.
  return (
    <>
      {drawShapes(painShapes(view, marks, colours, unit))}
      {drawShapes(badgeShapes(view, marks, unit))}
      {lit && drawShapes([fillShape(view, lit, colours.brand, 0.45)])}
    </>
  );
}
