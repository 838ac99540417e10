import type { AnswerId } from '@/types/health';

export interface Unit {
  name: string;
  /** One field each, with its size in the unit that is stored. */
  parts: { label: string; size: number }[];
  /** How it is written after a number. */
  written: RegExp;
  /** Where people use it, and what may be entered in it. The stored unit needs neither. */
  countries?: string[];
  range?: string;
}

/** The stored unit comes first. Of two that are written, the later counts: "11 st 4 lb". */
export const UNITS: Partial<Record<AnswerId, Unit[]>> = {
  'weight-kg': [
    { name: 'kg', parts: [{ label: 'Kilograms', size: 1 }], written: /kg|kilo/ },
    {
      name: 'lb',
      parts: [{ label: 'Pounds', size: 0.45359237 }],
      written: /lb|pound/,
      countries: ['US', 'PR', 'CA', 'LR'],
      range: '56 to 770 pounds',
    },
    {
      name: 'stone',
      parts: [
        { label: 'Stone', size: 6.35029318 },
        { label: 'Pounds', size: 0.45359237 },
      ],
      written: /\d ?st/,
      countries: ['GB', 'IE'],
      range: '4 to 55 stone',
    },
  ],
  'height-cm': [
    { name: 'cm', parts: [{ label: 'Centimetres', size: 1 }], written: /\d ?[cm]/ },
    {
      name: 'feet',
      parts: [
        { label: 'Feet', size: 30.48 },
        { label: 'Inches', size: 2.54 },
      ],
      written: /\d ?(f|in|['’′"”″])/,
      countries: ['US', 'PR', 'CA', 'LR', 'GB', 'IE', 'IN'],
      range: '3 feet 4 inches to 7 feet 6 inches',
    },
  ],
};
