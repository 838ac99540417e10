import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 12, card: 16, panel: 20, choice: 24, pill: 999 } as const;

export const SIZE = { target: 44, button: 56, column: 480 } as const;

export const TYPE = {
  caption: { fontSize: 14, lineHeight: 20 },
  overline: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '700',
    textTransform: 'uppercase',
  },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  large: { fontSize: 18, lineHeight: 26 },
  label: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  choice: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  question: { fontSize: 32, lineHeight: 42, fontWeight: '700' },
  hero: { fontSize: 96, lineHeight: 108, fontWeight: '800' },
} as const satisfies Record<string, TextStyle>;

export const SHADOW = {
  quiet: '0 2px 8px rgba(0, 0, 0, 0.1)',
  sheet: '0 -4px 20px rgba(0, 0, 0, 0.2)',
  button: '0 4px 8px rgba(0, 0, 0, 0.3)',
  choice: '0 8px 16px rgba(0, 0, 0, 0.2)',
} as const;

export const MOTION_MS = { quick: 200, turn: 400 } as const;
