export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

/** SVG's own names, so that a screen and a PDF take them as they are. */
interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

export type Shape =
  | ({ kind: 'path'; d: string } & Paint)
  | ({ kind: 'circle'; cx: number; cy: number; r: number } & Paint)
  | {
      kind: 'text';
      text: string;
      x: number;
      /** The baseline. */
      y: number;
      fill: string;
      fontSize: number;
      fontWeight?: 'bold';
      textAnchor?: 'start' | 'middle' | 'end';
    }
  | { kind: 'group'; dx: number; shapes: readonly Shape[] };

/** A picture as plain data. Lines have round ends, and a shape with no fill is hollow. */
export interface Drawing {
  box: Box;
  shapes: readonly Shape[];
}
