import type { Measure } from '@/types/finding';

const CHECK = {
  title: 'Get this checked first',
  help: 'Some of your answers should be checked before you exercise. This is a precaution, not a diagnosis. You can still mark your pain and make a PDF to take with you.',
  paused: 'Exercise is paused until you have been seen.',
};
const FIRST_RUN = { ...CHECK, title: 'See a doctor before starting' };
const EMERGENCY = {
  ...CHECK,
  title: 'Get help now',
  help: 'What you told us can be a sign of something that needs treating at once. Call first. Everything here is saved for later.',
};
const CRISIS = {
  title: 'You are not alone',
  help: 'Many people in pain have these thoughts, and talking helps. Your answers stay on this device.',
  paused: 'Your exercises will wait for you.',
};

/** How to speak of a pause, from its cards, most urgent first. */
export function pauseWords(urgent: readonly Measure[], isFirstRun = false) {
  const [lead] = urgent;
  if (lead?.visit === 'crisis') {
    return CRISIS;
  }
  if (lead?.urgency === 'emergency') {
    return EMERGENCY;
  }
  return isFirstRun && !urgent.some(({ visit }) => visit === 'crisis')
    ? FIRST_RUN
    : CHECK;
}
