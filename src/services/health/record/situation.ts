import { withoutOwnWords } from '@/services/pain/entry';
import { samePlace } from '@/services/pain/places';
import type { Finding } from '@/types/finding';
import type { HealthInput } from '@/types/health';
import { situationSchema, type Situation } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import type { Place } from '@/types/region';
import type { Stamp } from '@/types/time';
import { pickBy } from '@/utils/collections';

import { warningOf } from './causes';
import { personNow, signsOf } from './person';

const painSchema = situationSchema.shape.pains.element;

/** The person with these pains. No rule reads their own words, so those stay out. */
export const situationWith = (
  { answers, answeredAt, reports }: Omit<Situation, 'at' | 'pains'>,
  pains: Situation['pains'],
  at: Stamp
): Situation => ({
  at,
  answers,
  answeredAt: pickBy(answeredAt, (id) => warningOf(id) === id && answers[id] !== false),
  reports: reports.filter(
    ({ painId }) => painId === undefined || pains.some(({ id }) => id === painId)
  ),
  pains: pains.map((pain) => painSchema.parse(withoutOwnWords(pain))),
});

export const situationNow = (life: Life) =>
  situationWith(life.record, personNow(life).pains, life.now);

export const inputOf = ({ at, answers, reports, pains }: Situation): HealthInput => ({
  answers,
  pains: pains.map((pain) => ({ ...pain, ...signsOf(reports, pain.id, at) })),
  signs: signsOf(reports, undefined, at).signs,
});

/** The pains that a finding is about. */
export const painsBehind = <T extends Place>({ places }: Finding, pains: readonly T[]) =>
  pains.filter((pain) => places.some((place) => samePlace(place, pain)));
