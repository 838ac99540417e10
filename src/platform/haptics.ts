import { trigger } from 'react-native-haptic-feedback';

const PATTERNS = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export type Haptic = keyof typeof PATTERNS;

export const playHaptic = (haptic: Haptic) => trigger(PATTERNS[haptic]);
