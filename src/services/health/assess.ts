import { SHARED_VISIT_TITLES } from '@/config/health/urgency';
import { placeKey } from '@/services/pain/places';
import type { Assessment, Finding, HealthInput, Measure } from '@/types/health';
import { unique } from '@/utils/collections';

import { findingsFor } from './findings';
import { reasonFrom } from './reason';
import { blocks, compareUrgency, highestUrgency } from './urgency';

export { findingsFor };

const MAX_STEPS = 4;
const MAX_URGENT_WHYS = 2;

/** Every finding's first step, then every second step, until the card is full. */
function sharedSteps(findings: Finding[]) {
  const turns = Array.from({ length: MAX_STEPS }, (_, turn) =>
    findings.flatMap(({ steps }) => steps[turn] ?? [])
  );
  return unique(turns.flat()).slice(0, MAX_STEPS);
}

function toMeasure(findings: [Finding, ...Finding[]]): Measure {
  const [lead] = findings;
  const { code, urgency, visit } = lead;
  // Only the most urgent give advice: "ring if it gets worse" must not soften "call now".
  const leading = findings
    .filter((finding) => finding.urgency === urgency)
    .slice(0, blocks(urgency) ? MAX_URGENT_WHYS : undefined);
  const shared = visit && findings.some((finding) => finding.title !== lead.title);
  return {
    code,
    urgency,
    visit,
    title: (shared && SHARED_VISIT_TITLES[visit]) || lead.title,
    reason: reasonFrom(
      findings.flatMap(({ clues }) => clues),
      // Someone who must call now needs one reason, not a list of what it might be.
      unique(leading.map(({ why }) => why)).slice(
        0,
        urgency === 'emergency' ? 1 : undefined
      )
    ),
    steps: sharedSteps(leading),
    guideline: unique(leading.flatMap(({ guideline }) => guideline.split('; '))).join(
      '; '
    ),
    icdCode: leading.find(({ icdCode }) => icdCode)?.icdCode,
    link: leading.find(({ link }) => link)?.link,
    findings,
  };
}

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
  const measures = [...cards.values()]
    .map(toMeasure)
    .map((measure) =>
      measure.visit === 'doctor' && cards.has('urgent-care')
        ? { ...measure, title: 'Raise this at the same visit' }
        : measure
    );
  return { urgency, blocked, measures };
}

export const assess = (input: HealthInput) => toAssessment(findingsFor(input));
