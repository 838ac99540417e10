import { buildCatalogue } from '@/services/catalogue/build';
import { keyPose, still } from '@/services/demo/poses';
import { soleHeight } from '@/services/demo/skeleton';
import { solve } from '@/services/demo/solve';
import { degrees, dot } from '@/services/demo/space';
import { settingOf } from '@/services/demo/stage';
import { SIDES } from '@/types/demo';

import { DEMOS } from '..';

const variations = [
  ...new Map(buildCatalogue().exercises.map((one) => [one.videoId, one])).values(),
];

const hipBend = ({ legs, hips }, side) =>
  degrees(Math.atan2(-dot(legs[side].upper.y, hips.x), dot(legs[side].upper.y, hips.y)));

const hipOut = ({ legs, hips }, side) =>
  degrees(Math.asin(dot(legs[side].upper.y, hips.z))) * (side === 'R' ? -1 : 1);

/** What a pose shows when its exercise needs the tag. Degrees, and centimetres above the floor. */
const SHOWS = {
  floor: ({ legs }) => SIDES.some((side) => legs[side].lower.at.y < 15),
  'lying-front': ({ hips }) => hips.at.y < 20 && hips.x.y < -0.7,
  'long-lying-back': ({ hips }) => hips.x.y > 0.75,
  'deep-hip-bend': (body) =>
    SIDES.some(
      (side) =>
        hipBend(body, side) > 100 ||
        hipOut(body, side) < -10 ||
        body.angles[side].hipTurn < -15
    ),
  'pelvic-strain': (body) => hipOut(body, 'R') + hipOut(body, 'L') > 45,
  'deep-spinal-bend': ({ angles: { body } }) =>
    body.lowBack + body.upperBack > 35 || Math.abs(body.twist) > 45,
  'unsupported-balance': ({ hips, legs }, { goals }) =>
    hips.at.y > 70 &&
    SIDES.some((side) => soleHeight(legs[side].end) > 3) &&
    !SIDES.some((side) => ['wall', 'chairBack', 'kept'].includes(goals.hand[side])),
};

test('an exercise has every tag that its poses call for', () => {
  const missing = variations.flatMap(({ videoId, tags }) => {
    const demo = DEMOS[videoId];
    const keys = demo.poses.map((_, index) => keyPose(demo, index));
    const setting = settingOf(demo, keys);
    const poses = keys.map((key) => [solve(demo, still(key), setting), key]);
    return Object.entries(SHOWS)
      .filter(
        ([tag, shows]) => !tags.includes(tag) && poses.some((pose) => shows(...pose))
      )
      .map(([tag]) => `${videoId}: ${tag}`);
  });
  expect(missing).toEqual([]);
});

test('a warning names no seat or wall that its steps do not use', () => {
  const strays = variations.filter(({ avoid, steps }) =>
    [/\b(seat|chair)\b/, /\bwall\b/].some(
      (prop) => prop.test(avoid) && !prop.test(steps.join(' '))
    )
  );
  expect(strays.map(({ videoId }) => videoId)).toEqual([]);
});
