const light = {
  brand: '#4461E5',
  go: '#367D39',
  info: '#0A70C0',
  danger: '#D5190C',
  caution: '#A05F00',
  /** The label on a button filled with one of the five above. */
  onFill: '#FFFFFF',
  text: '#2D3748',
  secondary: '#616E83',
  page: '#F5F5F5',
  card: '#FFFFFF',
  line: '#DDE1F0',
  figure: '#CCD3F7',
  figureLine: '#7581CC',
  travel: '#B4470B',
  tints: {
    brand: { ground: '#EDF0FD', ink: '#3450CF' },
    go: { ground: '#E8F5E9', ink: '#2A6A2D' },
    info: { ground: '#E3F2FD', ink: '#0962A8' },
    danger: { ground: '#FDECEA', ink: '#B71509' },
    caution: { ground: '#FFF3CD', ink: '#856404' },
    neutral: { ground: '#EEF0F4', ink: '#4A5568' },
  },
};

export type Colours = typeof light;
export type Tint = keyof Colours['tints'];

const dark: Colours = {
  brand: '#7E92ED',
  go: '#4CAF50',
  info: '#2196F3',
  danger: '#F6665C',
  caution: '#FF9800',
  onFill: '#0D0D0D',
  text: '#FFFFFF',
  secondary: '#AAAAAA',
  page: '#0D0D0D',
  card: '#1A1A1A',
  line: '#3A3D4D',
  figure: '#454D7D',
  figureLine: '#98A4E8',
  travel: '#FFD9A8',
  tints: {
    brand: { ground: '#262B45', ink: '#AAB7F5' },
    go: { ground: '#1C2E1D', ink: '#7BCB7E' },
    info: { ground: '#16293A', ink: '#6FBBF8' },
    danger: { ground: '#3A1D1B', ink: '#FA948D' },
    caution: { ground: '#312B18', ink: '#FFC107' },
    neutral: { ground: '#2A2A2E', ink: '#CCCCCC' },
  },
};

export const COLOURS = { light, dark };

/** The same in light and dark. */
export const GRADIENT = {
  from: '#4461E5',
  to: '#764BA2',
  ink: '#FFFFFF',
  chip: 'rgba(0, 0, 0, 0.2)',
  buttonLabel: '#3450CF',
};

export const AMBER = '#FFC107';
export const BACKDROP = 'rgba(13, 13, 13, 0.5)';

/** One for each pain score from 0 to 10. A number always goes with the colour. */
// prettier-ignore
export const PAIN_COLOURS = [
  '#8FCB9B', '#F6D860', '#F6CE52', '#F5BE45', '#F2A63B', '#EF8F36', '#EA7233', '#E25238', '#D33A32', '#BF2430', '#A3122E',
] as const;

export const inkOnPain = (score: number) => (score < 8 ? dark.onFill : light.onFill);
