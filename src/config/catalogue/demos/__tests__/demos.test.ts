import { buildCatalogue } from '@/services/catalogue/build';
import { checkDemo } from '@/services/demo/check';
import { viewFaults } from '@/services/demo/clarity';
import { keyPose } from '@/services/demo/poses';
import { stageOf } from '@/services/demo/stage';
import { demoSchema } from '@/types/demo';

import { DEMOS } from '..';

const { exercises } = buildCatalogue();
const movementOf = new Map(exercises.map((one) => [one.videoId, one.movementId]));

test('every exercise has a demonstration, and every demonstration an exercise', () => {
  expect(Object.keys(DEMOS).sort()).toEqual([...movementOf.keys()].sort());
});

test('they travel as JSON with nothing lost', () => {
  for (const demo of Object.values(DEMOS)) {
    expect(demoSchema.parse(JSON.parse(JSON.stringify(demo)))).toEqual(demo);
  }
});

test('no pose is below the floor, beyond a joint’s range or out of reach', () => {
  const faults = Object.entries(DEMOS).flatMap(([id, demo]) =>
    checkDemo(demo).map((fault) => `${id}: ${fault}`)
  );
  expect(faults).toEqual([]);
});

test('every movement and push can be seen from its view', () => {
  const faults = Object.entries(DEMOS).flatMap(([id, demo]) =>
    viewFaults(stageOf(demo, true)).map((fault) => `${id}: ${fault}`)
  );
  expect(faults).toEqual([]);
});

test('no two movements have the same poses', () => {
  const seen = new Map();
  const shared = Object.entries(DEMOS).flatMap(([id, demo]) => {
    const poses = JSON.stringify(demo.poses.map((_, index) => keyPose(demo, index)));
    const other = seen.get(poses) ?? id;
    seen.set(poses, other);
    return movementOf.get(other) === movementOf.get(id) ? [] : [`${other} and ${id}`];
  });
  expect(shared).toEqual([]);
});
