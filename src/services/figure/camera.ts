import type { Box, Point } from '@/types/drawing';
import { clamp } from '@/utils/collections';

import { FIGURE_BOX } from './areas';
import { boxAround, centreOf } from './geometry';

export const MAX_ZOOM = 4;

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  zoom: number;
  /** The point of the figure that is in the middle of the frame. */
  centre: Point;
}

export const WHOLE_BODY: Camera = { zoom: 1, centre: centreOf(FIGURE_BOX) };

/** Screen points for one unit of the figure. */
export const scaleOf = (zoom: number, { width, height }: Size) =>
  zoom * Math.min(width / FIGURE_BOX[2], height / FIGURE_BOX[3]);

export function visibleBox({ zoom, centre }: Camera, frame: Size) {
  const scale = scaleOf(zoom, frame);
  return boxAround(centre, frame.width / scale, frame.height / scale);
}

/** From a point in a frame that shows exactly `box`, to the figure. */
export const toFigure = ([x, y]: Point, box: Box, frame: Size): Point => [
  box[0] + (x * box[2]) / frame.width,
  box[1] + (y * box[3]) / frame.height,
];

/** Keeps the body in the frame, yet lets a hand or foot come out from under the buttons. */
function settled(zoom: number, [x, y]: Point): Camera {
  const play = Math.min(0.5, 0.6 * (1 - 1 / zoom));
  const [midX, midY] = WHOLE_BODY.centre;
  const [playX, playY] = [FIGURE_BOX[2] * play, FIGURE_BOX[3] * play];
  return {
    zoom,
    centre: [clamp(x, midX - playX, midX + playX), clamp(y, midY - playY, midY + playY)],
  };
}

/** Zooms so that what is under `focus` stays there. */
export function zoomed(camera: Camera, factor: number, focus: Point, frame: Size) {
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const [x, y] = toFigure(focus, visibleBox(camera, frame), frame);
  const kept = camera.zoom / zoom;
  return settled(zoom, [
    x + (camera.centre[0] - x) * kept,
    y + (camera.centre[1] - y) * kept,
  ]);
}

export function panned({ zoom, centre: [x, y] }: Camera, [dx, dy]: Point, frame: Size) {
  const scale = scaleOf(zoom, frame);
  return settled(zoom, [x - dx / scale, y - dy / scale]);
}

/** The same part of the body, seen from the other side. */
export const turned = ({ zoom, centre: [x, y] }: Camera): Camera => ({
  zoom,
  centre: [-x, y],
});
