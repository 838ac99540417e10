// A clearance covers what had been reported by then, and nothing that came later.
import { samePlace } from '@/services/pain/places';
import { painRose } from '@/services/pain/rise';
import type { Finding } from '@/types/finding';
import type { Cause, HealthRecord, Situation } from '@/types/healthRecord';
import { dayOf } from '@/utils/dates';

import { findingsFor } from '../findings';
import { withAnswers } from '../questionnaire';
import { blocks, compareUrgency } from '../urgency';
import { causeKey, causesOf, tellsOf, warningOf } from './causes';
import { inputOf, painsBehind } from './situation';

type SeenPain = Situation['pains'][number];

/** By pain: its lowest score since the clearance. */
export type LowestScores = Record<string, number>;

interface Comparison {
  record: HealthRecord;
  now: Situation;
  seen: NonNullable<HealthRecord['seen']>;
  /** What fired then, and has not since eased enough to stop. */
  cleared: Finding[];
}

const isToldSince = (cause: Cause, { record, now }: Comparison) =>
  'answer' in cause
    ? record.tellings.some(({ warning }) => warning === warningOf(cause.answer))
    : now.reports.filter(tellsOf(cause, now.pains)).some(({ seen }) => !seen);

/** A pain that is getting worse puts in doubt what was cleared of it, and of the person. */
function hasWorsenedSince(finding: Finding, { now, seen }: Comparison) {
  const pains =
    finding.places.length > 0
      ? painsBehind(finding, now.pains)
      : now.pains.filter(({ onset }) => onset <= dayOf(seen.at));
  return now.reports.some(
    (report) =>
      !report.seen &&
      report.signs.includes('getting-worse') &&
      pains.some(({ id }) => id === report.painId)
  );
}

const traitsOf = ({ painType, qualities = [], depth, travelsTo = [] }: SeenPain) => [
  painType,
  ...qualities,
  depth,
  ...travelsTo.map((place) => JSON.stringify(place)),
];

/** Where the description is itself the warning, it must be no worse than it was. */
function isAsSeen(pain: SeenPain, finding: Finding, { seen }: Comparison) {
  const then = seen.pains.find(({ id }) => id === pain.id);
  const beganSince = pain.onset !== then?.onset && pain.onset >= dayOf(seen.at);
  if (!then || !samePlace(then, pain) || beganSince) {
    return false;
  }
  const isAlike = traitsOf(pain).every((trait) => traitsOf(then).includes(trait));
  if (finding.urgency === 'emergency') {
    return isAlike && pain.intensity <= then.intensity;
  }
  return (
    causesOf(finding).length > 0 || (isAlike && !painRose(pain.intensity, then.intensity))
  );
}

function wasCleared(finding: Finding, comparison: Comparison) {
  const then = comparison.cleared.find(({ code }) => code === finding.code);
  return (
    then !== undefined &&
    painsBehind(finding, comparison.now.pains).every(
      (pain) =>
        then.places.some((place) => samePlace(place, pain)) &&
        isAsSeen(pain, finding, comparison)
    )
  );
}

/** The back pain that a cleared "fever with back pain" was about is marked only afterwards. */
function followsFromCleared(finding: Finding, comparison: Comparison) {
  const { now, seen, cleared } = comparison;
  const causes = causesOf(finding);
  const asUrgent = cleared
    .filter(({ urgency }) => compareUrgency(urgency, finding.urgency) <= 0)
    .flatMap(causesOf)
    .map(causeKey);
  const wasThere = (pain: SeenPain) => {
    const then = seen.pains.find(({ id }) => id === pain.id);
    return then
      ? then.describedAt === pain.describedAt &&
          pain.intensity <= then.intensity &&
          isAsSeen(pain, finding, comparison)
      : pain.onset < dayOf(seen.at);
  };
  const firesWithoutThem = () => {
    const denied = finding.answers.flatMap((id) => warningOf(id) ?? []);
    const answers = withAnswers(
      now.answers,
      Object.fromEntries(denied.map((id) => [id, undefined]))
    );
    const reports = now.reports.filter((report) => !report.seen);
    return findingsFor(inputOf({ ...now, answers, reports })).some(
      ({ code }) => code === finding.code
    );
  };
  return (
    finding.urgency !== 'emergency' &&
    causes.length > 0 &&
    causes.every((cause) => asUrgent.includes(causeKey(cause))) &&
    painsBehind(finding, now.pains).every(wasThere) &&
    !firesWithoutThem()
  );
}

/** The findings that stop exercise, and that the last clearance does not cover. */
export function unclearedFindings(
  record: HealthRecord,
  now: Situation,
  findings: readonly Finding[],
  lowest: LowestScores = {}
) {
  const urgent = findings.filter(({ urgency }) => blocks(urgency));
  const { seen } = record;
  if (!seen || urgent.length === 0) {
    return urgent;
  }
  const pains = seen.pains.map((pain) => ({
    ...pain,
    intensity: Math.min(pain.intensity, lowest[pain.id] ?? Infinity),
  }));
  const reports = record.reports.filter((report) => report.seen);
  const comparison = {
    record,
    now,
    seen,
    cleared: findingsFor(inputOf({ ...seen, pains, reports })),
  };
  return urgent.filter(
    (finding) =>
      causesOf(finding).some((cause) => isToldSince(cause, comparison)) ||
      hasWorsenedSince(finding, comparison) ||
      !(wasCleared(finding, comparison) || followsFromCleared(finding, comparison))
  );
}
