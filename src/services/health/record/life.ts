import { MESSAGES } from '@/constants/messages';
import { applyChange, mappedPains, trackPains } from '@/services/pain/facts';
import type { Life, LifeChange } from '@/types/person';
import { PlainError } from '@/utils/errors';

import { reviewLife } from './flags';
import { toStored } from './stored';

/** How many pains that have not ended find no room on the map. */
function crowdedOut({ facts, now }: Life) {
  const pains = trackPains(facts, now).filter(({ ended }) => !ended);
  return pains.length - mappedPains(pains).length;
}

/** The life after a change, with a flag for whatever then stops exercise. */
export function advanceLife(before: Life, change: LifeChange): Life {
  const life = {
    ...before,
    record: change.record,
    facts: change.facts ? applyChange(before.facts, change.facts) : before.facts,
  };
  if (change.facts && crowdedOut(life) > 0 && crowdedOut(life) > crowdedOut(before)) {
    throw new PlainError(MESSAGES.noRoomOnMap);
  }
  const record = reviewLife(life);
  return record === before.record
    ? life
    : { ...life, record: toStored({ ...life, record }) };
}
