import { placeKey } from '@/services/pain/places';
import type { Assessment, Finding } from '@/types/finding';
import type { HealthInput } from '@/types/health';

import { toMeasure } from './card';
import { findingsFor } from './findings';
import { blocks, compareUrgency, highestUrgency } from './urgency';

export { findingsFor };

const SAME_VISIT = 'Raise this at the same visit';

/** "Book a dentist" would only confuse someone who is to be seen today about that jaw. */
function coveredByUrgentVisit({ visit, places }: Finding, findings: readonly Finding[]) {
  const examined = findings
    .filter((finding) => finding.visit === 'urgent-care')
    .flatMap((finding) => finding.places.map(placeKey));
  return (
    (visit === 'doctor' || visit === 'dentist') &&
    places.length > 0 &&
    places.every((place) => examined.includes(placeKey(place)))
  );
}

/**
 * Merges findings into cards, one for each visit, most urgent first. Nothing reassuring stays
 * beside something urgent, and beside an emergency nothing stays that can wait.
 */
export function toAssessment(findings: readonly Finding[]): Assessment {
  const urgency = highestUrgency(findings);
  const blocked = blocks(urgency);
  const shown = findings
    .filter((finding) =>
      urgency === 'emergency' ? blocks(finding.urgency) : !(blocked && finding.reassuring)
    )
    .filter((finding) => !coveredByUrgentVisit(finding, findings))
    .sort((a, b) => compareUrgency(a.urgency, b.urgency));

  const cards = new Map<string, [Finding, ...Finding[]]>();
  for (const finding of shown) {
    const key = finding.visit ?? finding.code;
    cards.set(key, [...(cards.get(key) ?? []), finding]);
  }
  const measures = [...cards].map(([key, card]) =>
    toMeasure(card, key === 'doctor' && cards.has('urgent-care') ? SAME_VISIT : undefined)
  );
  return { urgency, blocked, measures };
}

export const assess = (input: HealthInput) => toAssessment(findingsFor(input));
