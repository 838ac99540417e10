import type { PainFact } from '@/types/painFact';
import type { Stamp } from '@/types/time';

import { applyChange } from '../pain/facts';

/** The facts to save when one moves in time. The pain's first fact must still describe it. */
export function moveFact(own: readonly PainFact[], fact: PainFact, at: Stamp) {
  const moved = { ...fact, at };
  const facts = applyChange(own, { put: [moved], drop: [] });
  const description = facts.find((one) => one.description)?.description ?? null;
  const [first = moved] = facts;
  return [{ ...first, description }, ...(first === moved ? [] : [moved])];
}
