import type { RegionCode } from '@/types/region';

import { EASERS } from './painWords';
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
  jumping: 'Jumping',
  arching: 'Leaning back',
  'turning-in-bed': 'Turning in bed',
  socks: 'Putting on socks',
  shoes: 'Tight or high shoes',
  'tight-clothes': 'A tight belt or clothes',
  'reaching-across': 'Reaching across the chest',
  'elbow-bent': 'Keeping the elbow bent',
  pinching: 'Pinching',
  'light-or-noise': 'Light or noise',
} as const;

export type TriggerId = keyof typeof TRIGGERS;

// prettier-ignore
const AREA_TRIGGERS: Record<BodyArea, TriggerId[]> = {
  head: ['stress', 'screen', 'light-or-noise', 'turning-head', 'looking-up', 'bending', 'sport', 'driving', 'chewing', 'coughing'],
  neck: ['turning-head', 'looking-up', 'screen', 'driving', 'lying', 'stress'],
  shoulder: ['reaching', 'reaching-across', 'lifting', 'lying', 'dressing', 'sport', 'screen', 'turning-head', 'deep-breath'],
  arm: ['gripping', 'lifting', 'twisting', 'typing', 'leaning', 'elbow-bent', 'sport', 'turning-head', 'looking-up'],
  hand: ['gripping', 'pinching', 'twisting', 'typing', 'lifting', 'leaning', 'driving', 'cold', 'sport'],
  trunk: ['twisting', 'deep-breath', 'coughing', 'lifting', 'lying', 'sport'],
  back: ['sitting', 'standing', 'walking', 'bending', 'arching', 'lifting', 'twisting', 'getting-up', 'stairs', 'turning-in-bed', 'coughing'],
  hip: ['walking', 'standing', 'sitting', 'stairs', 'lying', 'getting-up', 'socks', 'kneeling', 'twisting', 'running', 'sport'],
  knee: ['stairs', 'kneeling', 'walking', 'standing', 'getting-up', 'sitting', 'twisting', 'running', 'jumping', 'sport'],
  foot: ['walking', 'first-steps', 'standing', 'stairs', 'uneven-ground', 'running', 'jumping', 'sport'],
};

/** Regions that are strained in other ways than the rest of their area. */
// prettier-ignore
const REGION_TRIGGERS: Partial<Record<RegionCode, TriggerId[]>> = {
  jaw: ['chewing', 'yawning', 'stress', 'lying', 'cold'],
  'shoulder-top': ['screen', 'stress', 'turning-head', 'looking-up', 'driving', 'lifting', 'reaching', 'reaching-across', 'lying', 'sport', 'deep-breath'],
  'shoulder-blade': ['sitting', 'screen', 'stress', 'turning-head', 'looking-up', 'twisting', 'reaching', 'lifting', 'deep-breath', 'lying', 'sport'],
  'upper-arm': ['reaching', 'lifting', 'lying', 'dressing', 'typing', 'sport', 'turning-head', 'looking-up'],
  hand: ['gripping', 'pinching', 'typing', 'lifting', 'leaning', 'elbow-bent', 'driving', 'cold', 'sport', 'turning-head'],
  abdomen: ['twisting', 'bending', 'getting-up', 'coughing', 'lifting', 'sport'],
  'upper-back': ['sitting', 'screen', 'stress', 'turning-head', 'reaching', 'lifting', 'twisting', 'deep-breath', 'coughing'],
  'mid-back': ['sitting', 'screen', 'standing', 'bending', 'lifting', 'twisting', 'deep-breath', 'coughing'],
  sacrum: ['sitting', 'standing', 'getting-up', 'stairs', 'walking', 'turning-in-bed', 'bending', 'lifting', 'twisting'],
  tailbone: ['sitting', 'getting-up', 'driving', 'bending', 'lying'],
  buttock: ['sitting', 'standing', 'walking', 'stairs', 'getting-up', 'bending', 'lying', 'turning-in-bed', 'coughing', 'running', 'sport'],
  groin: ['walking', 'standing', 'sitting', 'stairs', 'getting-up', 'socks', 'kneeling', 'twisting', 'turning-in-bed', 'running', 'sport'],
  'thigh-front': ['stairs', 'walking', 'standing', 'getting-up', 'kneeling', 'socks', 'tight-clothes', 'running', 'sport'],
  'thigh-back': ['sitting', 'bending', 'walking', 'standing', 'stairs', 'coughing', 'running', 'sport'],
  shin: ['walking', 'standing', 'stairs', 'running', 'jumping', 'sport', 'sitting', 'bending', 'coughing'],
  calf: ['walking', 'first-steps', 'standing', 'stairs', 'running', 'jumping', 'sport', 'sitting', 'bending', 'coughing'],
  foot: ['walking', 'first-steps', 'standing', 'shoes', 'stairs', 'uneven-ground', 'running', 'sport'],
};

/** What the sheet offers. It must hold every trigger that a rule or a pattern reads there. */
export const triggersFor = (regionCode: RegionCode) =>
  REGION_TRIGGERS[regionCode] ?? AREA_TRIGGERS[REGIONS[regionCode].area];

/** Easers that only make sense in some areas. The others are offered everywhere. */
const LOCAL_EASERS: Record<string, BodyArea[]> = {
  'dark-room': ['head'],
  shaking: ['arm', 'hand'],
  sitting: ['back', 'hip', 'foot'],
  'shoes-off': ['foot'],
};

export const easersFor = (regionCode: RegionCode) =>
  Object.keys(EASERS).filter(
    (id) => LOCAL_EASERS[id]?.includes(REGIONS[regionCode].area) ?? true
  );
