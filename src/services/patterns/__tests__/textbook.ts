import { pain } from '@/services/health/__tests__/people';

// One person for each pattern, written with the table: age, place, type, weeks, triggers,
// further details, answers. They show that it can be reached, not how often it is right.
// prettier-ignore
const ROWS = {
  'tension-headache': [35, 'forehead both', 'dull', 9, 'stress screen'],
  'neck-headache': [45, 'head-back left', 'dull', 9, 'turning-head screen'],
  migraine: [30, 'forehead left', 'throbbing', 104, 'stress light-or-noise'],
  'jaw-joint': [30, 'jaw left', 'dull', 4, 'chewing'],
  'neck-simple': [45, 'neck centre', 'stiff', 3, 'turning-head screen'],
  'wry-neck': [25, 'neck left', 'stiff', 0, 'turning-head', { began: 'on-waking' }],
  'neck-nerve': [52, 'neck left', 'radiating', 3, 'looking-up', { travelsTo: [{ regionCode: 'forearm', side: 'left' }] }],
  whiplash: [35, 'neck centre', 'stiff', 3, 'turning-head', { signs: ['after-injury'] }],
  'shoulder-tension': [38, 'shoulder-top both', 'pulling', 9, 'screen stress'],
  'rotator-cuff': [55, 'shoulder right', 'dull', 9, 'reaching lying'],
  'frozen-shoulder': [54, 'shoulder left', 'stiff', 17, 'reaching dressing'],
  'collarbone-joint': [40, 'shoulder-top right', 'sharp', 6, 'reaching-across lifting'],
  'shoulder-instability': [21, 'shoulder right', 'sharp', 26, 'reaching sport', { followUps: { 'shoulder-slips': true } }],
  'tennis-elbow': [45, 'elbow-outer right', 'sharp', 9, 'gripping'],
  'golfers-elbow': [50, 'elbow-inner right', 'dull', 9, 'gripping'],
  'ulnar-nerve': [45, 'elbow-inner left', 'tingling', 9, 'leaning elbow-bent'],
  'forearm-overuse': [32, 'forearm right', 'dull', 6, 'typing'],
  'carpal-tunnel': [50, 'hand right', 'tingling', 9, 'gripping', { timesOfDay: ['night'], easedBy: ['shaking'] }],
  'de-quervain': [33, 'thumb right', 'sharp', 4, 'gripping lifting'],
  'thumb-arthritis': [66, 'thumb right', 'dull', 52, 'pinching'],
  'hand-arthritis': [70, 'hand both', 'stiff', 104, 'gripping cold'],
  'trigger-finger': [55, 'hand right', 'stiff', 9, 'gripping', { followUps: { 'finger-catches': true } }],
  'wrist-sprain': [30, 'wrist left', 'sharp', 1, 'leaning', { began: 'suddenly' }],
  'rib-strain': [35, 'ribs left', 'sharp', 3, 'twisting coughing'],
  'upper-back-simple': [35, 'upper-back centre', 'dull', 3, 'sitting screen'],
  'back-acute': [40, 'lower-back centre', 'sharp', 1, 'bending lifting'],
  'back-persistent': [50, 'lower-back centre', 'dull', 104, 'sitting bending'],
  sciatica: [42, 'lower-back left', 'radiating', 3, 'sitting coughing', { travelsTo: [{ regionCode: 'calf', side: 'left' }] }],
  'spinal-stenosis': [74, 'buttock both', 'dull', 52, 'walking standing', { easedBy: ['sitting'] }],
  sacroiliac: [38, 'sacrum left', 'sharp', 6, 'getting-up stairs'],
  'pregnancy-pelvic': [31, 'sacrum both', 'sharp', 4, 'walking turning-in-bed', {}, { pregnant: true }],
  tailbone: [40, 'tailbone centre', 'dull', 6, 'sitting'],
  'inflammatory-back': [25, 'lower-back centre', 'stiff', 104, 'sitting', { timesOfDay: ['morning', 'night'], easedBy: ['movement'] }],
  'hip-arthritis': [68, 'groin left', 'dull', 52, 'walking socks'],
  'outer-hip-tendon': [54, 'hip left', 'dull', 13, 'lying stairs'],
  'deep-buttock': [40, 'buttock left', 'dull', 6, 'sitting'],
  'hip-impingement': [26, 'groin right', 'sharp', 17, 'sitting kneeling'],
  'groin-strain': [24, 'groin right', 'pulling', 1, 'sport'],
  'hamstring-strain': [24, 'thigh-back right', 'pulling', 1, 'running'],
  'hamstring-tendon': [42, 'buttock left', 'dull', 17, 'sitting running'],
  'thigh-strain': [24, 'thigh-front right', 'pulling', 1, 'running stairs'],
  'thigh-nerve': [50, 'thigh-front left', 'burning', 13, 'standing tight-clothes'],
  'knee-arthritis': [68, 'knee-inner both', 'dull', 104, 'walking stairs'],
  'kneecap-pain': [24, 'knee-front left', 'dull', 9, 'stairs sitting'],
  'patellar-tendon': [22, 'knee-front right', 'sharp', 13, 'jumping'],
  'it-band': [32, 'knee-outer right', 'sharp', 4, 'running'],
  meniscus: [45, 'knee-inner right', 'sharp', 6, 'twisting kneeling'],
  'knee-sprain': [25, 'knee-inner right', 'sharp', 1, 'sport', { began: 'suddenly', followUps: { 'forced-sideways': true } }],
  'bakers-cyst': [58, 'knee-back left', 'pulling', 13, 'kneeling'],
  'shin-splints': [23, 'shin both', 'dull', 4, 'running'],
  'calf-strain': [46, 'calf right', 'stabbing', 1, 'walking stairs', { began: 'suddenly' }],
  'achilles-tendon': [44, 'achilles left', 'stiff', 13, 'first-steps running'],
  'ankle-sprain': [28, 'ankle right', 'sharp', 1, 'walking', { began: 'suddenly' }],
  'ankle-instability': [28, 'ankle right', 'dull', 52, 'uneven-ground'],
  'inner-ankle-tendon': [56, 'ankle left', 'dull', 17, 'walking standing'],
  'plantar-heel': [50, 'heel left', 'stabbing', 13, 'first-steps standing', {}, { 'job-posture': 'standing' }],
  forefoot: [50, 'foot left', 'burning', 9, 'walking shoes'],
  'big-toe': [62, 'foot right', 'stiff', 104, 'walking'],
  'muscle-soreness': [30, 'thigh-front both', 'stiff', 0, 'stairs', { began: 'after-activity' }],
  'widespread-pain': [44, 'shoulder-top both', 'dull', 104, 'stress', {}, { 'other-areas': true, sleep: 'poor' }, [pain({ regionCode: 'hip', side: 'both', durationWeeks: 104 })]],
};

export const TEXTBOOK = Object.fromEntries(
  Object.entries(ROWS).map(([id, row]) => {
    const [age, place, feeling, durationWeeks, triggers, more, answers, others = []] =
      row;
    const [regionCode, side] = place.split(' ');
    const first = pain({
      regionCode,
      side,
      ...(feeling === 'throbbing' ? { qualities: [feeling] } : { painType: feeling }),
      durationWeeks,
      triggers: triggers.split(' '),
      ...more,
    });
    return [id, { answers: { age, ...answers }, pains: [first, ...others] }];
  })
);
