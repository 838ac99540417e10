import type { SignedPain } from '@/types/health';
import type { Flag, HealthRecord, SignReport } from '@/types/healthRecord';
import type { PainFact, TrackedPain } from '@/types/painFact';
import type { Life } from '@/types/person';
import type { Stamp } from '@/types/time';
import { groupBy, keysOf, pickBy, unique } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';

import { findingsFor } from '../health/findings';
import { isYes } from '../health/record/answers';
import { causeKey, causesOf, warningOf } from '../health/record/causes';
import { dismissFindings } from '../health/record/dismissals';
import { personNow } from '../health/record/person';
import { situationWith } from '../health/record/situation';
import { EMPTY_RECORD, toStored } from '../health/record/stored';
import { onsetOf } from '../pain/duration';
import { mapAt, mappedPains, trackPains } from '../pain/facts';
import { placeKey, samePlace } from '../pain/places';
import type { Record1 } from './format1';

/** Release 1.0 had one tick that made all of a pain's signs new. */
function reportOf(pain: SignedPain, painId: string, at: Stamp, signs = pain.signs) {
  const told = signs.filter((sign) => sign !== 'new-or-worse');
  const newSigns = pain.signs.includes('new-or-worse') ? told : [];
  return { formId: painId, at, painId, signs: told, newSigns };
}

/** A sign counts as seen only if it was cleared, and its pain was there to be seen. */
function reportsOf(old: Record1, seenPains: TrackedPain[]) {
  return (pain: SignedPain, painId: string, at: Stamp): SignReport[] =>
    [true, false]
      .map((seen) => {
        const signs = pain.signs.filter(
          (sign) =>
            seen ===
            (seenPains.some(({ id }) => id === painId) &&
              causesOf({ answers: [], signs: [{ ...pain, sign }] }).every(
                (cause) => causeKey(cause) in old.cleared || !isFlagged(old, cause)
              ))
        );
        return { ...reportOf(pain, painId, at, signs), ...(seen && { seen }) };
      })
      .filter(({ signs }) => signs.length > 0);
}

const isFlagged = ({ flags }: Record1, cause: Parameters<typeof causeKey>[0]) =>
  flags.some(({ finding }) => causesOf(finding).map(causeKey).includes(causeKey(cause)));

/** A card stays dismissed if it still rests on the places and signs that it did. */
function keepDismissals(life: Life, { dismissals }: Record1) {
  const dismissed = findingsFor(personNow(life)).filter(({ code, places, signs }) =>
    ['', ...places.map(placeKey), ...signs.map(({ sign }) => sign)].every((part) =>
      dismissals[code]?.fingerprint.includes(part)
    )
  );
  return dismissFindings(life, dismissed);
}

export function upgradeRecord(old: Record1, facts: PainFact[], now: Stamp): HealthRecord {
  const { answers, answeredAt, completedAt, lastCheckIn } = old;
  const pains = mappedPains(trackPains(facts, now));
  const clearedAt = old.clearances[0]?.clearedAt;
  const seenPains = clearedAt ? mapAt(facts, clearedAt) : [];
  const toReports = reportsOf(old, seenPains);
  const answeredBy = (time: Stamp) =>
    pickBy(answeredAt, (_, at = time) => compareStamps(at, time) <= 0);

  const reports = pains.flatMap((pain) => {
    const noted = old.signs.find((other) => samePlace(other, pain));
    return noted ? toReports(noted, pain.id, noted.notedAt) : [];
  });

  const flags = groupBy(old.flags, ({ raisedAt, input }) =>
    JSON.stringify([raisedAt, input])
  ).map((alike, index): Flag => {
    const [{ raisedAt: at, input }] = alike;
    const then = input.pains.map((pain) => ({
      ...pain,
      id: pains.find((other) => samePlace(other, pain))?.id ?? placeKey(pain),
      onset: onsetOf(pain, at),
      describedAt: at,
      scoredAt: at,
    }));
    const told = then.flatMap((pain) => toReports(pain, pain.id, at));
    return {
      id: `${at} ${index}`,
      rules: Object.fromEntries(
        alike.map(({ finding }) => [finding.code, finding.urgency])
      ),
      situation: situationWith(
        { answers: input.answers, answeredAt: answeredBy(at), reports: told },
        then,
        at
      ),
    };
  });

  const uncleared = keysOf(answers).filter(
    (id) => isYes(answers[id]) && isFlagged(old, { answer: id })
  );
  const record: HealthRecord = {
    ...EMPTY_RECORD,
    answers,
    answeredAt,
    completedAt,
    lastCheckIn,
    checkInOwed: old.checkInAsked,
    reports,
    flags,
    tellings: unique(uncleared.flatMap((id) => warningOf(id) ?? [])).map((warning) => ({
      warning,
      at: answeredAt[warning] ?? now,
      before: { answers: {}, answeredAt: {} },
    })),
    seen: clearedAt
      ? situationWith({ answers, answeredAt, reports }, seenPains, clearedAt)
      : null,
    clearances: old.clearances.map(({ findings, ...clearance }) => ({
      ...clearance,
      cards: findings.map((finding) => ({ ...finding, causes: causesOf(finding) })),
    })),
  };
  const life = { record, facts, feedback: [], now };
  return toStored({ ...life, record: keepDismissals(life, old) });
}
