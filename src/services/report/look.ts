import { A4 } from '@/types/report';

// Sizes are in points. Nothing rests on colour or on a filled ground, which printers drop.
export const INK = {
  text: '#111111',
  quiet: '#4A5568',
  line: '#B8BECC',
  brand: '#3450CF',
  alarm: '#B71509',
} as const;

export const TYPE = {
  title: 20,
  heading: 11.5,
  lead: 10.5,
  body: 9.5,
  small: 8,
} as const;

export const CELL = { padding: 2.5, boxed: 6, gap: 8 } as const;

export const TEXT_WIDTH = A4.width - 2 * A4.margin;
