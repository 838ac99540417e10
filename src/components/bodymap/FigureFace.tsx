import { createContext, memo, use, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingView } from '@/components/common';
import { Shapes } from '@/components/common/DrawingView';
import { scaleOf, visibleBox, type Size } from '@/services/figure/camera';
import {
  bodyShape,
  fillShapes,
  painShapes,
  scoreShapes,
  type Mark,
} from '@/services/figure/shapes';
import { useColours } from '@/theme';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

interface Props extends Size {
  view: BodyView;
  facing: boolean;
  lit?: Place;
  zoom: number;
  x: number;
  y: number;
}

/** The marks go round the rest of the map, so that a new one redraws nothing else. */
export const MarksContext = createContext<readonly Mark[]>([]);

type MarksProps = Pick<Props, 'view' | 'facing' | 'lit'> & { unit: number };

function Marks({ view, facing, lit, unit }: MarksProps) {
  // The hidden side keeps what it last showed, and catches up as it turns into view.
  const shown = useRef<readonly Mark[]>([]);
  const marks = facing ? (shown.current = use(MarksContext)) : shown.current;
  const colours = useColours();
  return (
    <>
      <Shapes shapes={painShapes(view, marks, colours, unit)} />
      {lit && <Shapes shapes={fillShapes(view, lit, colours.brand, 0.45)} />}
      <Shapes shapes={scoreShapes(view, marks, colours, unit)} />
    </>
  );
}

// Zooming changes the view box, which keeps the lines sharp where a scaled view would blur.
export const FigureFace = memo(({ view, facing, lit, zoom, x, y, ...frame }: Props) => {
  const colours = useColours();
  return (
    <DrawingView
      drawing={{
        box: visibleBox({ zoom, centre: [x, y] }, frame),
        shapes: [bodyShape(view, colours)],
      }}
      style={StyleSheet.absoluteFill}
    >
      <Marks view={view} facing={facing} lit={lit} unit={1 / scaleOf(zoom, frame)} />
    </DrawingView>
  );
});
