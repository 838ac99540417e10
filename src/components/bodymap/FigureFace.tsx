import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingView } from '@/components/common';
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
  marks: readonly Mark[];
  hovered?: Place;
  zoom: number;
  x: number;
  y: number;
}

// Zooming changes the view box, which keeps the lines sharp where a scaled view would blur.
export const FigureFace = memo(
  ({ view, marks, hovered, zoom, x, y, ...frame }: Props) => {
    const colours = useColours();
    const unit = 1 / scaleOf(zoom, frame);
    const shapes = [
      bodyShape(view, colours),
      ...painShapes(view, marks, colours, unit),
      ...(hovered ? fillShapes(view, hovered, colours.brand, 0.45) : []),
      ...scoreShapes(view, marks, colours, unit),
    ];
    return (
      <DrawingView
        drawing={{ box: visibleBox({ zoom, centre: [x, y] }, frame), shapes }}
        style={StyleSheet.absoluteFill}
      />
    );
  }
);
