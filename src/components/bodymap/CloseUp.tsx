import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DrawingView } from '@/components/common';
import { areasOf } from '@/services/figure/areas';
import { closeUpBox } from '@/services/figure/drawings';
import { bodyShape, fillShape } from '@/services/figure/shapes';
import { makeStyles, RADIUS, useColours } from '@/theme';
import type { Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

import { pickAt, useFigureTap, type OnPick } from './useFigureTap';

interface Props {
  view: BodyView;
  framed: Place;
  /** Unset while the side is still open. */
  place?: Place;
  point?: Point;
  size: number;
  onPick: OnPick;
}

/** The chosen place, enlarged, where a tap moves the mark to a neighbour. */
export function CloseUp({ view, framed, place, point, size, onPick }: Props) {
  const colours = useColours();
  const styles = useStyles();
  const box = closeUpBox(view, framed);
  const unit = box[2] / size;
  const tap = useFigureTap(
    'close-up-tap',
    (touch) => pickAt(view, box, { width: size, height: size }, touch),
    onPick
  );
  const dots = point
    ? [point]
    : place
    ? areasOf(view, place).map((area) => area.anchor)
    : [];
  const shapes = [
    bodyShape(view, colours),
    fillShape(view, place ?? framed, colours.brand, place ? 1 : 0.4),
    ...dots.map(
      ([cx, cy]): Shape => ({
        kind: 'circle',
        cx,
        cy,
        r: 5 * unit,
        fill: colours.card,
        stroke: colours.text,
        strokeWidth: 2 * unit,
      })
    ),
  ];
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View testID="close-up" style={[styles.frame, { width: size, height: size }]}>
        <DrawingView drawing={{ box, shapes }} style={StyleSheet.absoluteFill} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colours.page },
}));
