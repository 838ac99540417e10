import type { RegionLink } from '@/types/link';
import type { Depth, Quality, TimeOfDay } from '@/types/pain';
import type { PainType } from '@/types/region';

/** `everyday` goes before "in your left knee"; `clinical` ends a clinical label. */
export const PAIN_TYPE_WORDS: Record<
  PainType,
  { hint: string; everyday: string; clinical: string }
> = {
  sharp: { hint: 'like a cut', everyday: 'Sharp pain in', clinical: 'sharp' },
  dull: { hint: 'a steady ache', everyday: 'Dull ache in', clinical: 'dull' },
  burning: { hint: 'hot, raw', everyday: 'Burning pain in', clinical: 'burning' },
  pulling: { hint: 'tight, tugging', everyday: 'Pulling pain in', clinical: 'pulling' },
  radiating: {
    hint: 'travels along',
    everyday: 'Pain spreading from',
    clinical: 'radiating',
  },
  stabbing: { hint: 'sudden jabs', everyday: 'Stabbing pain in', clinical: 'stabbing' },
  stiff: {
    hint: 'hard to move',
    everyday: 'Painful stiffness in',
    clinical: 'with stiffness',
  },
  tingling: {
    hint: 'pins and needles',
    everyday: 'Tingling or numbness in',
    clinical: 'with paraesthesia',
  },
};

export const DEPTH_WORDS: Record<
  Depth,
  { label: string; hint: string; short: string; clinical: string }
> = {
  surface: {
    label: 'Near the surface',
    hint: 'In or just under the skin',
    short: 'near the surface',
    clinical: 'superficial',
  },
  deep: {
    label: 'Deep inside',
    hint: 'In a muscle, joint or bone',
    short: 'deep',
    clinical: 'deep',
  },
};

export const EXTRA_QUALITIES: Quality[] = [
  'throbbing',
  'cramping',
  'shooting',
  'tender',
  'numb',
];

/** The words for each score run from its `from` up to the next band. */
export const INTENSITY_BANDS = [
  { from: 0, label: 'No pain', hint: 'Nothing right now' },
  { from: 1, label: 'Mild', hint: 'I can ignore it' },
  { from: 4, label: 'Moderate', hint: 'It gets in my way' },
  { from: 7, label: 'Severe', hint: 'It stops me doing things' },
  { from: 10, label: 'Worst', hint: 'The worst I can imagine' },
] as const;

/** Close together around two, six and twelve weeks, where the advice changes. */
export const DURATION_CHOICES: { label: string; weeks: number; days?: number }[] = [
  { label: 'Since today', weeks: 0, days: 0 },
  { label: 'A few days', weeks: 0, days: 3 },
  { label: '1 week', weeks: 1 },
  { label: '2 weeks', weeks: 2 },
  { label: '3 weeks', weeks: 3 },
  { label: '1 month', weeks: 4 },
  { label: '6 weeks', weeks: 6 },
  { label: '2 months', weeks: 9 },
  { label: '3 months', weeks: 13 },
  { label: '4 months', weeks: 17 },
  { label: '6 months', weeks: 26 },
  { label: '1 year', weeks: 52 },
  { label: '2 years', weeks: 104 },
  { label: '5 years or more', weeks: 260 },
];

export const TIME_OF_DAY_WORDS: Record<TimeOfDay, string> = {
  morning: 'Morning',
  daytime: 'Daytime',
  evening: 'Evening',
  night: 'Night',
};

export const EASERS: Record<string, string> = {
  rest: 'Rest',
  movement: 'Gentle movement',
  heat: 'Heat',
  cold: 'Cold',
  painkillers: 'Painkillers',
  position: 'Changing position',
  massage: 'Massage',
  sitting: 'Sitting down',
  shaking: 'Shaking the hand',
  'dark-room': 'A dark, quiet room',
  'shoes-off': 'Taking shoes off',
};

export const EVIDENCE_WORDS: Record<RegionLink['evidence'], string> = {
  good: 'Good evidence',
  moderate: 'Some evidence',
  mixed: 'Mixed evidence',
  weak: 'Weak evidence',
  anatomical: 'Known from anatomy',
};
