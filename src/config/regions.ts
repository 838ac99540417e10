import type { RegionCode, Side } from '@/types/region';

export type BodyArea =
  | 'head'
  | 'neck'
  | 'shoulder'
  | 'arm'
  | 'hand'
  | 'trunk'
  | 'back'
  | 'hip'
  | 'knee'
  | 'foot';

export const BODY_AREAS: Record<BodyArea, string> = {
  head: 'Head and jaw',
  neck: 'Neck',
  shoulder: 'Shoulder',
  arm: 'Arm and elbow',
  hand: 'Wrist and hand',
  trunk: 'Chest and belly',
  back: 'Back',
  hip: 'Hip and thigh',
  knee: 'Knee',
  foot: 'Lower leg and foot',
};

export interface Region {
  name: string;
  area: BodyArea;
  /** The place inside a sentence, for each side that the region has. */
  phrases: Partial<Record<Side, string>>;
  /** Follows "Left" or "Right" on a chip. */
  short: string;
  clinical: string;
  /** The WHO ICD-10 symptom code. */
  icdCode: string;
}

const paired = (one: string, both: string, centre?: string): Region['phrases'] => ({
  left: one.replace('#', 'left'),
  right: one.replace('#', 'right'),
  both,
  ...(centre && { centre }),
});

const acrossMidline = (part: string) =>
  paired(
    `the # side of your ${part}`,
    `both sides of your ${part}`,
    `the middle of your ${part}`
  );

const row = (
  name: string,
  area: BodyArea,
  short: string,
  clinical: string,
  icdCode: string,
  phrases: Region['phrases']
): Region => ({ name, area, short, clinical, icdCode, phrases });

// prettier-ignore
export const REGIONS: Record<RegionCode, Region> = {
  'head-top': row('Top of head', 'head', 'top of head', 'vertex', 'R51', { centre: 'the top of your head' }),
  forehead: row('Forehead and temples', 'head', 'forehead', 'frontotemporal', 'R51', paired('your # temple and forehead', 'both temples', 'the middle of your forehead')),
  'head-back': row('Back of head', 'head', 'back of head', 'occipital', 'R51', paired('the back of your head on the #', 'the back of your head on both sides', 'the back of your head')),
  jaw: row('Jaw and face', 'head', 'jaw', 'jaw and facial', 'K07.6', paired('the # side of your jaw', 'both sides of your jaw')),
  'neck-front': row('Front of neck', 'neck', 'front of neck', 'anterior neck', 'M54.2', { centre: 'the front of your neck' }),
  neck: row('Neck', 'neck', 'neck', 'cervical', 'M54.2', acrossMidline('neck')),
  'shoulder-top': row('Between neck and shoulder', 'shoulder', 'top of shoulder', 'upper trapezius', 'M79.1', paired('the top of your # shoulder', 'the tops of both shoulders')),
  shoulder: row('Shoulder', 'shoulder', 'shoulder', 'shoulder', 'M25.5', paired('your # shoulder', 'both shoulders')),
  'shoulder-blade': row('Shoulder blade', 'shoulder', 'shoulder blade', 'scapular', 'M79.1', paired('your # shoulder blade', 'both shoulder blades')),
  'upper-arm': row('Upper arm', 'arm', 'upper arm', 'upper arm', 'M79.6', paired('your # upper arm', 'both upper arms')),
  'elbow-outer': row('Outer elbow', 'arm', 'outer elbow', 'lateral elbow', 'M25.5', paired('the outer side of your # elbow', 'the outer side of both elbows')),
  'elbow-inner': row('Inner elbow', 'arm', 'inner elbow', 'medial elbow', 'M25.5', paired('the inner side of your # elbow', 'the inner side of both elbows')),
  forearm: row('Forearm', 'arm', 'forearm', 'forearm', 'M79.6', paired('your # forearm', 'both forearms')),
  wrist: row('Wrist', 'hand', 'wrist', 'wrist', 'M25.5', paired('your # wrist', 'both wrists')),
  thumb: row('Thumb', 'hand', 'thumb', 'thumb', 'M79.6', paired('your # thumb', 'both thumbs')),
  hand: row('Hand and fingers', 'hand', 'hand', 'hand and finger', 'M79.6', paired('your # hand', 'both hands')),
  chest: row('Chest', 'trunk', 'chest', 'anterior chest', 'R07.3', acrossMidline('chest')),
  ribs: row('Ribs and flank', 'trunk', 'ribs', 'rib and flank', 'R07.3', paired('your # ribs and flank', 'your ribs on both sides')),
  abdomen: row('Belly', 'trunk', 'belly', 'abdominal', 'R10.4', acrossMidline('belly')),
  'upper-back': row('Upper back', 'back', 'upper back', 'upper thoracic', 'M54.6', acrossMidline('upper back')),
  'mid-back': row('Middle back', 'back', 'middle back', 'lower thoracic', 'M54.6', paired('the # side of your middle back', 'both sides of your middle back', 'the centre of your middle back')),
  'lower-back': row('Lower back', 'back', 'lower back', 'lumbar', 'M54.5', acrossMidline('lower back')),
  sacrum: row('Back of pelvis', 'back', 'back of pelvis', 'sacral', 'M53.3', paired('the back of your pelvis on the #', 'the back of your pelvis on both sides', 'the back of your pelvis')),
  tailbone: row('Tailbone', 'back', 'tailbone', 'coccygeal', 'M53.3', { centre: 'your tailbone' }),
  buttock: row('Buttock', 'hip', 'buttock', 'gluteal', 'M79.1', paired('your # buttock', 'both buttocks')),
  hip: row('Hip', 'hip', 'hip', 'hip', 'M25.5', paired('your # hip', 'both hips')),
  groin: row('Groin and inner thigh', 'hip', 'groin', 'groin and adductor', 'R10.3', paired('your # groin', 'both sides of your groin')),
  'thigh-front': row('Front of thigh', 'hip', 'front of thigh', 'anterior thigh', 'M79.6', paired('the front of your # thigh', 'the front of both thighs')),
  'thigh-back': row('Back of thigh', 'hip', 'back of thigh', 'posterior thigh', 'M79.6', paired('the back of your # thigh', 'the back of both thighs')),
  'knee-front': row('Kneecap', 'knee', 'kneecap', 'anterior knee', 'M25.5', paired('your # kneecap', 'both kneecaps')),
  'knee-inner': row('Inner knee', 'knee', 'inner knee', 'medial knee', 'M25.5', paired('the inner side of your # knee', 'the inner side of both knees')),
  'knee-outer': row('Outer knee', 'knee', 'outer knee', 'lateral knee', 'M25.5', paired('the outer side of your # knee', 'the outer side of both knees')),
  'knee-back': row('Back of knee', 'knee', 'back of knee', 'popliteal', 'M25.5', paired('the back of your # knee', 'the back of both knees')),
  shin: row('Shin', 'foot', 'shin', 'anterior lower leg', 'M79.6', paired('your # shin', 'both shins')),
  calf: row('Calf', 'foot', 'calf', 'calf', 'M79.6', paired('your # calf', 'both calves')),
  ankle: row('Ankle', 'foot', 'ankle', 'ankle', 'M25.5', paired('your # ankle', 'both ankles')),
  achilles: row('Achilles tendon', 'foot', 'Achilles tendon', 'Achilles tendon', 'M79.6', paired('your # Achilles tendon', 'both Achilles tendons')),
  heel: row('Heel and sole', 'foot', 'heel', 'plantar heel', 'M79.6', paired('your # heel', 'both heels')),
  foot: row('Foot and toes', 'foot', 'foot', 'foot and toe', 'M79.6', paired('your # foot', 'both feet')),
};
