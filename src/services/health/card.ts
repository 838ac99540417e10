import { SHARED_VISIT_TITLES } from '@/config/health/urgency';
import type { Finding, Measure, Urgency } from '@/types/finding';
import { unique } from '@/utils/collections';
import { countWords, listOf } from '@/utils/text';

import { briefReasons, everythingTold } from './reason';
import { blocks } from './urgency';

/** A card shows 60 words at most. These are what its label and buttons leave. */
const ROOM: Record<Urgency, number> = {
  emergency: 58,
  today: 58,
  'this-week': 57,
  routine: 48,
  'self-care': 52,
};
const MAX_TOPICS = 3;

/** The step that says when to stop waiting; the gravest, if there are several. */
export const safetyNetOf = (steps: readonly string[]) =>
  steps.find((step) => /emergency (number|department)/.test(step)) ??
  steps.find((step) => /same day/.test(step));

/** A card that says what not to do. It is never folded away. */
export const isWarning = ({ findings }: Measure) => findings[0]?.warning === true;

/** Every finding's first step, then every second step, and so on. */
const inTurn = (findings: Finding[]) =>
  unique(
    findings
      .flatMap(({ steps }) => steps.map((step, turn) => ({ step, turn })))
      .sort((a, b) => a.turn - b.turn)
      .map(({ step }) => step)
  );

/** Gives each text the room that it needs, in the order of asking, for as long as there is any. */
function roomFor(words: number) {
  let left = words;
  return (text: string) => {
    const fits = countWords(text) <= left;
    left -= fits ? countWords(text) : 0;
    return fits;
  };
}

/** A visit with several causes names them in one line, so that none is folded out of sight. */
function withAgenda(findings: Finding[], steps: string[]) {
  const topics = unique(findings.flatMap(({ topic }) => topic ?? []));
  const agenda = `Ask about ${listOf(topics.slice(0, MAX_TOPICS))}.`;
  return topics.length < 2
    ? steps
    : [agenda, ...steps.filter((step) => !step.startsWith('Ask '))];
}

/** What shows before the card is unfolded. */
function faceOf(title: string, { urgency, visit, clues, why }: Finding, steps: string[]) {
  const fits = roomFor(ROOM[urgency] - countWords(title));
  const shown = new Set<string>();
  const show = (...texts: (string | undefined)[]) =>
    texts.forEach((text) => text && !shown.has(text) && fits(text) && shown.add(text));
  const reasons = briefReasons(clues);
  const withWhy = reasons.slice(0, 2).map((reason) => `${reason} ${why}`);

  // An urgent card has its first aid next. The rest of its steps follow on a card of their own.
  show(steps[0], blocks(urgency) ? steps[1] : safetyNetOf(steps));
  // The why gets someone to a visit. At home, a second step is worth more.
  const reason = [...(visit ? withWhy : []), ...reasons].find(fits) ?? '';
  show(steps[1], visit ? undefined : why, steps[2]);
  return {
    reason: shown.has(why) ? `${reason} ${why}` : reason,
    steps: steps.filter((step) => shown.has(step)),
  };
}

/** One card for findings that ask for the same thing, most urgent first. */
export function toMeasure(findings: [Finding, ...Finding[]], retitled?: string): Measure {
  const [lead] = findings;
  const { code, urgency, visit } = lead;
  // Only the most urgent give advice: "ring if it gets worse" must not soften "call now".
  const leading = findings.filter((finding) => finding.urgency === urgency);
  const shared = visit && findings.some((finding) => finding.title !== lead.title);
  const title = retitled ?? ((shared && SHARED_VISIT_TITLES[visit]) || lead.title);
  // Someone who must act now needs one or two reasons, not a list of what it might be.
  const advising = leading.slice(0, blocks(urgency) ? 2 : undefined);
  const steps = inTurn(advising);
  const face = faceOf(title, lead, withAgenda(advising, steps));
  return {
    code,
    urgency,
    visit,
    title,
    ...face,
    more: {
      told: everythingTold(findings.flatMap(({ clues }) => clues)),
      whys: unique(advising.map(({ why }) => why)).filter(
        (why) => !face.reason.includes(why)
      ),
      steps: steps.filter((step) => !face.steps.includes(step)),
    },
    guideline: unique(advising.flatMap(({ guideline }) => guideline.split('; '))).join(
      '; '
    ),
    icdCode: advising.find(({ icdCode }) => icdCode)?.icdCode,
    link: advising.find(({ link }) => link)?.link,
    findings,
  };
}

/** Nothing urgent is folded away: the steps that did not fit follow on cards of their own. */
export function sequelsOf({ urgency, more: { steps } }: Measure) {
  const nets = steps.filter((step) => safetyNetOf([step]));
  return [
    { title: 'Also', steps: steps.filter((step) => !nets.includes(step)) },
    { title: 'Do not wait', steps: nets },
  ].filter((sequel) => blocks(urgency) && sequel.steps.length > 0);
}
