import type { RegionCode } from '@/types/region';

import { REGIONS, type BodyArea } from './regions';

/** Ids are stored on people's phones. Each label follows "Worse with". */
export const TRIGGERS = {
  sitting: 'Sitting',
  standing: 'Standing',
  walking: 'Walking',
  running: 'Running',
  stairs: 'Stairs',
  kneeling: 'Kneeling or squatting',
  'getting-up': 'Getting up from a seat',
  'first-steps': 'First steps of the day',
  'uneven-ground': 'Uneven ground',
  bending: 'Bending',
  twisting: 'Twisting',
  lifting: 'Lifting or carrying',
  coughing: 'Coughing or sneezing',
  'deep-breath': 'A deep breath',
  lying: 'Lying on it',
  reaching: 'Reaching up',
  dressing: 'Getting dressed',
  gripping: 'Gripping',
  typing: 'Typing or writing',
  leaning: 'Leaning on it',
  screen: 'Screen work',
  'turning-head': 'Turning the head',
  'looking-up': 'Looking up or down',
  driving: 'Driving',
  chewing: 'Chewing',
  yawning: 'Talking or yawning',
  stress: 'Stress',
  cold: 'Cold',
  sport: 'Sport',
} as const;

export type TriggerId = keyof typeof TRIGGERS;

const AREA_TRIGGERS: Record<BodyArea, TriggerId[]> = {
  head: ['stress', 'screen', 'turning-head', 'bending', 'chewing', 'coughing'],
  neck: ['turning-head', 'looking-up', 'screen', 'driving', 'lying', 'stress'],
  shoulder: ['reaching', 'lifting', 'lying', 'dressing', 'screen', 'sport'],
  arm: ['gripping', 'lifting', 'typing', 'reaching', 'leaning', 'sport'],
  hand: ['gripping', 'typing', 'lifting', 'leaning', 'cold', 'sport'],
  trunk: ['twisting', 'deep-breath', 'coughing', 'lifting', 'lying', 'sport'],
  back: ['sitting', 'standing', 'bending', 'lifting', 'walking', 'twisting', 'coughing'],
  hip: ['walking', 'sitting', 'stairs', 'lying', 'getting-up', 'sport'],
  knee: ['stairs', 'kneeling', 'walking', 'getting-up', 'running', 'twisting'],
  foot: ['walking', 'first-steps', 'standing', 'running', 'stairs', 'uneven-ground'],
};

/** Regions that are strained in other ways than the rest of their area. */
// prettier-ignore
const REGION_TRIGGERS: Partial<Record<RegionCode, TriggerId[]>> = {
  jaw: ['chewing', 'yawning', 'stress', 'lying', 'cold'],
  'shoulder-top': ['screen', 'turning-head', 'lifting', 'reaching', 'driving', 'stress', 'sport'],
  'shoulder-blade': ['reaching', 'lifting', 'screen', 'turning-head', 'deep-breath', 'lying', 'sport'],
  'upper-arm': ['reaching', 'lifting', 'lying', 'dressing', 'typing', 'sport'],
  abdomen: ['twisting', 'bending', 'getting-up', 'coughing', 'lifting', 'sport'],
  'upper-back': ['sitting', 'screen', 'reaching', 'lifting', 'twisting', 'deep-breath', 'coughing'],
  'mid-back': ['sitting', 'standing', 'bending', 'lifting', 'twisting', 'deep-breath', 'coughing'],
  sacrum: ['sitting', 'standing', 'getting-up', 'stairs', 'walking', 'bending', 'lifting'],
  tailbone: ['sitting', 'getting-up', 'driving', 'bending', 'lying'],
  'thigh-front': ['stairs', 'walking', 'standing', 'getting-up', 'kneeling', 'running', 'sport'],
  'thigh-back': ['sitting', 'bending', 'walking', 'stairs', 'running', 'sport'],
};

/** What the sheet offers. It must hold every trigger that a warning rule reads there. */
export const triggersFor = (regionCode: RegionCode) =>
  REGION_TRIGGERS[regionCode] ?? AREA_TRIGGERS[REGIONS[regionCode].area];
