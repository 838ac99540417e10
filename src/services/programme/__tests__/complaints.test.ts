import { keyPose } from '@/services/demo/poses';
import { excludedTags } from '@/services/health/exclusions';
import { REGION_CODES } from '@/types/region';

import { shortlistFor } from '../shortlist';
import { catalogue, fallbackFor, needsOf, pain } from './support';

const LEVELS = [1, 2, 3, 4, 5];

/** Everything that a model or a regeneration could put before this person. */
const offered = (pains, answers = {}, levels = LEVELS) =>
  levels.flatMap((level) =>
    shortlistFor(
      catalogue,
      needsOf(pains, { level, excludedTags: excludedTags(answers, pains) })
    )
  );
const titles = (exercises) => exercises.map(({ title }) => title).join('\n');

function deepestHipBend({ videoId }) {
  const demo = catalogue.demos[videoId];
  return Math.max(
    ...demo.poses.map((_, index) => {
      const { body, R, L } = keyPose(demo, index).angles;
      return body.lean + Math.max(R.hip, L.hip);
    })
  );
}

test('after an operation, nothing bends the hip deeply or crosses the legs', () => {
  const answers = { 'recent-surgery': true };
  const all = REGION_CODES.flatMap((region) => offered([pain(region)], answers));
  expect(titles(all.filter((e) => deepestHipBend(e) >= 110))).toBe('');
  expect(titles(offered([pain('hip'), pain('groin')], answers))).not.toMatch(
    /cross|figure-four|opposite shoulder|hip turns/i
  );
});

test('someone of 80 always has a wall or chair when standing', () => {
  const unsupported = REGION_CODES.flatMap((region) =>
    offered([pain(region)], { age: 80 })
  ).filter((e) => e.position === 'standing' && !/wall|chair/.test(e.steps.join()));
  expect(titles(unsupported)).toBe('');
});

test('only a fit person starts with unsupported standing', () => {
  const first = REGION_CODES.flatMap((region) => offered([pain(region, 2)], {}, [1, 2]));
  expect(titles(first.filter((e) => e.tags.includes('unsupported-balance')))).toBe('');
});

test('pelvic pain in pregnancy gets the pelvic floor, and no wide or one-legged work', () => {
  const pains = [pain('sacrum'), pain('groin')];
  const all = offered(pains, { pregnant: true });
  expect(all.map((e) => e.movementId)).toContain('pelvic-floor-lift');
  expect(titles(all)).not.toMatch(/wide-knee|lunge|one leg|sweep across/i);
});

test('sciatica is never given a hamstring stretch, though a tight thigh is', () => {
  const stretches = (type) =>
    offered([pain('thigh-back', 4, type)]).some(
      (e) => e.movementId === 'hamstring-stretch'
    );
  expect(['radiating', 'stiff'].map(stretches)).toEqual([false, true]);
});

test.each(['neck', 'jaw', 'elbow-outer', 'thumb', 'heel'])(
  'an aching %s starts with no floor work and no nerve glide',
  (region) => {
    const odd = fallbackFor(needsOf([pain(region)])).filter(
      (e) => e.tags.includes('floor') || e.kind === 'nerve-glide'
    );
    expect(titles(odd)).toBe('');
  }
);
