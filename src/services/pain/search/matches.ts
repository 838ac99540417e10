import type { RegionCode } from '@/types/region';
import type { PlaceMatch } from '@/types/search';

import { jointOf, sidesOf } from '../places';
import { combined } from './details';
import type { Mention } from './mentions';

const MAX_MATCHES = 12;

type Candidate = Pick<PlaceMatch, 'regionCode' | 'side'> & Pick<Mention, 'said'>;

const candidatesOf = ({ term, side, said }: Mention): Candidate[] =>
  (term.place?.regions ?? []).map((regionCode) => ({
    regionCode,
    side: side && sidesOf(regionCode).includes(side) ? side : undefined,
    said,
  }));

const travelSide = ({ said }: Candidate) =>
  said.find(({ travelsTo }) => travelsTo)?.travelsTo?.[0]?.side;

const agree = <T>(a?: T, b?: T) => !a || !b || a === b;

/** "The fingers of my left hand" names one place twice. */
function distinct(candidates: Candidate[]) {
  const kept: Candidate[] = [];
  for (const next of candidates) {
    const same = kept.find(
      (other) =>
        other.regionCode === next.regionCode &&
        agree(other.side, next.side) &&
        agree(travelSide(other), travelSide(next))
    );
    if (same) {
      same.side ??= next.side;
      same.said = [...same.said, ...next.said];
    } else {
      kept.push(next);
    }
  }
  return kept;
}

/** "A trapped nerve in my neck": a place that several of the words point to is the likeliest. */
function supportFrom(mentions: Mention[]) {
  const support = new Map<RegionCode, number>();
  for (const { term } of mentions) {
    term.place?.regions.forEach((code, rank) =>
      support.set(code, (support.get(code) ?? 0) + 1 / (rank + 1))
    );
  }
  return ({ regionCode }: Candidate) => support.get(regionCode) ?? 0;
}

/** "All over my knee" is one pain, which goes by the joint's first region. */
function toMatches(
  { regionCode, side, said }: Candidate,
  _: number,
  all: Candidate[]
): PlaceMatch[] {
  const { allOver, ...details } = combined(said);
  const match = { regionCode, ...(side && { side }), ...details };
  const [first] = jointOf(regionCode)?.regions ?? [];
  if (!allOver || !all.some((other) => other.regionCode === first)) {
    return [match];
  }
  return first === regionCode ? [{ ...match, allOver }] : [];
}

/** Each region that was named, the likeliest first. */
export function matchesFor(mentions: Mention[]): PlaceMatch[] {
  const named = mentions.filter(({ term }) => !term.vague);
  const support = supportFrom(mentions);
  return distinct((named.length > 0 ? named : mentions).flatMap(candidatesOf))
    .sort((a, b) => support(b) - support(a))
    .flatMap(toMatches)
    .slice(0, MAX_MATCHES);
}
