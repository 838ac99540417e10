import { useState } from 'react';

import { panned, turned, WHOLE_BODY, zoomed, type Size } from '@/services/figure/camera';
import type { Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

/** The camera is kept as seen from the front, so turning keeps the same part in view. */
export function useCamera(view: BodyView, frame: Size) {
  const [front, setFront] = useState(WHOLE_BODY);
  const facing = (camera: typeof front) => (view === 'front' ? camera : turned(camera));
  const move = (change: (camera: typeof front) => typeof front) =>
    setFront((current) => facing(change(facing(current))));
  return {
    cameras: { front, back: turned(front) },
    zoomBy: (factor: number, focus: Point = [frame.width / 2, frame.height / 2]) =>
      move((camera) => zoomed(camera, factor, focus, frame)),
    panBy: (shift: Point) => move((camera) => panned(camera, shift, frame)),
  };
}
