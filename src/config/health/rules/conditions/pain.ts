import { EASERS } from '@/config/painWords';
import { TRIGGERS, type TriggerId } from '@/config/triggers';
import type { Answers, SignedPain } from '@/types/health';
import type { Condition } from '@/types/healthRule';
import type { Quality, TimeOfDay } from '@/types/pain';
import type { RegionCode, Side } from '@/types/region';
import { countOf, listOf, uncapitalise } from '@/utils/text';

import { hasFeeling } from '../../nerve';
import { zone, type Zone } from '../../zones';

export const painTest = (
  text: string,
  holds: (pain: SignedPain, answers: Answers) => boolean | undefined,
  said?: (pain: SignedPain) => string
): Condition => ({
  text,
  test: ({ answers }, pain) =>
    pain && holds(pain, answers) ? [{ pain, said: said?.(pain) }] : null,
});

export function at(...parts: (RegionCode | Zone)[]): Condition {
  const { regions } = zone('', ...parts);
  const names = parts.map((part) => (typeof part === 'string' ? part : part.name));
  return {
    ...painTest(`in [${names.join('; ')}]`, (pain) => regions.has(pain.regionCode)),
    shape: { kind: 'place' },
  };
}

/** As the type, or as a further quality. */
export const feels = (...feelings: readonly Quality[]) =>
  painTest(feelings.join('/'), (pain) => feelings.some((one) => hasFeeling(pain, one)));

export const worstAt = (time: TimeOfDay) =>
  painTest(
    `worst in the ${time}`,
    ({ timesOfDay }) => timesOfDay?.includes(time),
    () => `it is worst in the ${time}`
  );

export const easedBy = (easer: keyof typeof EASERS) =>
  painTest(
    `eased by ${easer}`,
    (pain) => pain.easedBy?.includes(easer),
    () => `it eases with ${uncapitalise(EASERS[easer] ?? easer)}`
  );

export const onSide = (...sides: Side[]) =>
  painTest(`side ${sides.join('/')}`, (pain) => sides.includes(pain.side));

export const scoreFrom = (min: number) =>
  painTest(
    `${min}+/10`,
    (pain) => pain.intensity >= min,
    (pain) => `it scores ${pain.intensity} out of 10`
  );

/** Both ends count. */
export function weeks(min: number, max = Infinity): Condition {
  const upTo = max === 0 ? 'under a week' : `up to ${countOf(max, 'week')}`;
  const from = max === Infinity ? `${min}+ weeks` : `${min} to ${max} weeks`;
  return {
    text: min === 0 ? upTo : from,
    test: (_, pain) =>
      pain && pain.durationWeeks >= min && pain.durationWeeks <= max
        ? [{ pain, duration: true }]
        : null,
  };
}

export const worseWith = (...triggers: TriggerId[]): Condition => ({
  ...painTest(
    `worse with ${triggers.join('/')}`,
    (pain) => triggers.some((trigger) => pain.triggers.includes(trigger)),
    (pain) =>
      `it is worse with ${listOf(
        triggers
          .filter((trigger) => pain.triggers.includes(trigger))
          .map((trigger) => uncapitalise(TRIGGERS[trigger]))
      )}`
  ),
  shape: { kind: 'triggers', triggers },
});
