import { useRef } from 'react';
import { useTapGesture } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/useHaptics';
import { toFigure, type Size } from '@/services/figure/camera';
import type { Area } from '@/services/figure/areas';
import { badgeAt } from '@/services/figure/badges';
import { areaAt } from '@/services/figure/hitTest';
import type { Mark } from '@/services/figure/shapes';
import type { Box, Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

/** In screen points: how far a finger may slide, and how far from the body it may land. */
export const TAP_DRIFT = 16;
const TAP_REACH = 44;

export type OnPick = (area: Area, point: Point) => void;

export function pickAt(
  view: BodyView,
  box: Box,
  frame: Size,
  touch: Point,
  marks: readonly Mark[] = []
) {
  const point = toFigure(touch, box, frame);
  const unit = box[2] / frame.width;
  return {
    point,
    area: badgeAt(view, marks, unit, point) ?? areaAt(view, point, TAP_REACH * unit),
  };
}

/**
 * One tap over the whole picture, patient with a slow or unsteady hand. `onPress` hears of the
 * area as the finger lands on it, and of none when the finger lifts or slides off.
 */
export function useFigureTap(
  testID: string,
  pick: (touch: Point) => ReturnType<typeof pickAt> | undefined,
  onPick: OnPick,
  onPress?: (area?: Area) => void
) {
  const playHaptic = useHaptics();
  // The place that lit up is the one that is picked, wherever the finger drifts.
  const landed = useRef<ReturnType<typeof pick>>(undefined);
  return useTapGesture({
    testID,
    maxDuration: 3000,
    maxDistance: TAP_DRIFT,
    onBegin({ x, y }) {
      landed.current = pick([x, y]);
      onPress?.(landed.current?.area);
    },
    onActivate() {
      if (landed.current?.area) {
        playHaptic('medium');
        onPick(landed.current.area, landed.current.point);
      }
    },
    onFinalize: () => onPress?.(),
  });
}
