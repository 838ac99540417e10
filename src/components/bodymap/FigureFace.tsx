import { memo } from 'react';

import { Canvas } from '@/components/common/DrawingView';
import { scaleOf, visibleBox, type Size } from '@/services/figure/camera';
import { bodyShape } from '@/services/figure/shapes';
import { useColours } from '@/theme';

import { Marks, type MarksProps } from './Marks';

interface Props extends MarksProps, Size {
  zoom: number;
  x: number;
  y: number;
}

// Zooming changes the view box, which keeps the lines sharp where a scaled view would blur.
export const FigureFace = memo(({ view, facing, zoom, x, y, ...frame }: Props) => {
  const colours = useColours();
  const unit = 1 / scaleOf(zoom, frame);
  return (
    <Canvas
      drawing={{
        box: visibleBox({ zoom, centre: [x, y] }, frame),
        shapes: [bodyShape(view, colours)],
      }}
    >
      <Marks view={view} facing={facing} unit={unit} />
    </Canvas>
  );
});
