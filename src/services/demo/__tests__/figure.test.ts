import fc from 'fast-check';

import { SEATED, STANDING } from '@/config/catalogue/demos/base';
import { LIMB_JOINTS } from '@/types/demo';

import { pressedPoints } from '../arrows';
import { PICTURE } from '../camera';
import { checkDemo } from '../check';
import { drawAt, drawThumbnail } from '../draw';
import { PALETTE } from '../palette';
import { loopSeconds, momentAt } from '../poses';
import { ARM, LEG, ballOf, soleHeight } from '../skeleton';
import { solve } from '../solve';
import { distance, point } from '../space';
import { surfaceAt } from '../spots';
import { stageOf } from '../stage';
import { doublesBack } from '../trail';
import { EXAMPLE_DEMOS } from './examples';

function bodiesOf(demo) {
  const { passages, setting } = stageOf(demo);
  return [0, 0.2, 0.3, 0.4, 0.55, 0.8].map((share) =>
    solve(demo, momentAt(passages, share * loopSeconds(passages)), setting)
  );
}

test('the worked examples are sound', () => {
  expect(Object.values(EXAMPLE_DEMOS).flatMap(checkDemo)).toEqual([]);
});

test('any pose keeps its limb lengths and can be drawn', () => {
  const joints = Object.entries(LIMB_JOINTS).map(([joint, [min, max]]) => [
    `${joint}R`,
    fc.integer({ min, max }),
  ]);
  const poses = fc.record({
    ...Object.fromEntries(joints),
    handL: fc.constantFrom('free', 'floor', 'kneeR', 'headBack', 'palmR'),
  });
  fc.assert(
    fc.property(poses, (pose) => {
      const demo = { ...STANDING, poses: [{}, pose] };
      for (const { arms, legs } of bodiesOf(demo)) {
        for (const [limb, build] of [
          [arms.R, ARM],
          [arms.L, ARM],
          [legs.R, LEG],
        ]) {
          expect(distance(limb.upper.at, limb.lower.at)).toBeCloseTo(build.upper);
          expect(distance(limb.lower.at, limb.end.at)).toBeCloseTo(build.lower);
        }
      }
      expect(JSON.stringify(drawThumbnail(demo))).not.toContain('NaN');
    }),
    { numRuns: 20 }
  );
});

test.each(['squat', 'heel-raise', 'bridge', 'lunge'])(
  'planted feet stay put in %s',
  (id) => {
    const [first, ...later] = bodiesOf(EXAMPLE_DEMOS[id]).map(({ legs }) => legs.L.end);
    for (const foot of later) {
      expect(distance(ballOf(foot), ballOf(first))).toBeLessThan(1.5);
      expect(Math.abs(soleHeight(foot))).toBeLessThan(1.5);
    }
  }
);

test('a hand stays on the part of the body that it was put on', () => {
  for (const body of bodiesOf(EXAMPLE_DEMOS['hands-behind-head'])) {
    const palm = point(body.arms.R.end, 0, -7);
    expect(distance(palm, surfaceAt(body, 'headBack', 'R').at)).toBeLessThan(3);
  }
});

test('only the part that moves is amber, and its path stays in the picture', () => {
  const {
    working,
    trails: [trail],
  } = stageOf(EXAMPLE_DEMOS['leg-raise']);
  expect([...working].sort()).toEqual(['footR', 'shinR', 'thighR']);
  expect(trail.length).toBeGreaterThan(2);
  for (const { x, y } of trail) {
    expect(Math.min(x, y, PICTURE.width - x, PICTURE.height - y)).toBeGreaterThan(0);
  }
});

test('a path that would double back is drawn one passage at a time', () => {
  const { trails } = stageOf({ ...STANDING, poses: [{}, { hipR: 60 }, { hipR: -30 }] });
  expect(trails.map((trail) => trail.length > 2 && !doublesBack(trail))).toEqual([
    true,
    true,
  ]);
});

test('a push has no arrow on a hand that the body hides', () => {
  const arrowsFrom = (view) => {
    const demo = { ...STANDING, view, poses: [{ press: { wrist: 'down' } }] };
    return pressedPoints(bodiesOf(demo)[0], 'wrist', /./, stageOf(demo).camera).length;
  };
  expect(['front', 'side'].map(arrowsFrom)).toEqual([2, 1]);
});

test('the neck or the jaw muscle is amber, and never the face', () => {
  const amber = (pose) =>
    drawThumbnail({ ...SEATED, zoom: 'head', poses: [{}, pose] })
      .map(({ fill }) => fill)
      .filter((fill) => [PALETTE.working, PALETTE.workingTrunk].includes(fill));
  expect([{ neck: 40 }, { jaw: 1 }].map(amber)).toEqual([
    [PALETTE.workingTrunk],
    [PALETTE.working],
  ]);
});

test('the loop moves, and ends where it began', () => {
  const stage = stageOf(EXAMPLE_DEMOS.squat);
  expect(drawAt(stage, 1)).not.toEqual(drawAt(stage, 0));
  expect(drawAt(stage, loopSeconds(stage.passages))).toEqual(drawAt(stage, 0));
});

test.each([
  [{ ...STANDING, poses: [{ kneeR: -20 }] }, 'pose 1: kneeR is -20, outside 0 to 160'],
  [
    { ...STANDING, poses: [{ lean: 90, hip: 90 }] },
    'pose 1: hipR is 180, outside -40 to 145',
  ],
  [{ ...STANDING, rest: ['hips'], poses: [{}] }, 'pose 1: footR is below the floor'],
  [{ ...SEATED, poses: [{}, { handR: 'wall' }] }, 'pose 2: handR has no wall to reach'],
  [
    { ...STANDING, poses: [{ handR: 'toes' }] },
    expect.stringMatching(/cm short of toes/),
  ],
])('a fault is named (%#)', (demo, fault) => {
  expect(checkDemo(demo)).toContainEqual(fault);
});
