import type { BodyArea } from '@/config/regions';
import type { Advice, Tip } from '@/types/patternWords';

import { BREAKS, HEAT_OR_COLD, WARNINGS } from './shared';

const plain = (helps: Tip[], sooner: string): Advice => ({
  helps,
  easesNow: [...HEAT_OR_COLD, 'Do less today, but keep moving gently'],
  cause:
    'A doctor or physiotherapist can examine it, and decide whether it needs a test.',
  whenToGo: 'Have it examined if it is no better after 2 weeks, or keeps coming back.',
  sooner,
});

const EASE_OFF = 'Ease off what makes it worse, but keep it moving';

/** For where a pain can come from inside, so no home treatment is offered. */
export const UNEXPLAINED: Advice = {
  helps: ['Note when it comes, and what changes it'],
  easesNow: ['Rest in a comfortable position, and breathe slowly'],
  cause:
    'Pain here can come from inside the body. Only a doctor can tell, by examining you.',
  whenToGo: 'See a doctor if it does not settle within days, or keeps coming back.',
  sooner: WARNINGS.chest,
};

/** For a pain that no pattern fits well. */
// prettier-ignore
export const AREA_ADVICE: Record<BodyArea, Advice> = {
  head: { ...UNEXPLAINED, cause: 'A doctor can examine you, and decide whether it needs a test.', sooner: WARNINGS.head },
  neck: plain(['Keep your neck moving gently', 'Sleep on one firm pillow', BREAKS], WARNINGS.neck),
  shoulder: plain([EASE_OFF, 'Do less above shoulder height for now'], WARNINGS.chest),
  arm: plain([EASE_OFF, 'Take breaks from repeated tasks'], WARNINGS.chest),
  hand: plain([EASE_OFF, 'Take breaks from gripping'], WARNINGS.joint),
  trunk: UNEXPLAINED,
  back: plain(['Stay active, with short walks', 'Change position often'], WARNINGS.back),
  hip: plain([EASE_OFF, 'Take shorter walks, more often'], WARNINGS.hipBone),
  knee: plain([EASE_OFF, 'Take shorter walks, more often'], WARNINGS.joint),
  foot: { ...plain([EASE_OFF, 'Wear roomy, cushioned shoes'], WARNINGS.clot), easesNow: ['Sit down, and raise your foot on a pillow'] },
};
