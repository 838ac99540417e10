import { PASSING } from '@/config/health/passing';
import type { Finding } from '@/types/finding';
import type { Life } from '@/types/person';

import { toAssessment } from '../assess';
import { blocks } from '../urgency';
import { causesOf, distinctCauses, warningOf } from './causes';
import { unclearedFindings } from './coverage';
import { isDismissed } from './dismissals';
import { findingsOfFlags } from './flagFindings';
import { lowestScores, withoutFlagged } from './flags';
import { findingsIn, pastWords } from './passing';
import { personNow } from './person';
import { situationWith } from './situation';

/** Where a person stands: the cards to show, those dismissed, and what must be asked again. */
export function standingOf(life: Life, person = personNow(life)) {
  const { record, now } = life;
  const situation = situationWith(record, person.pains, now);
  const { findings, unsure } = findingsIn(person, situation);

  const unflagged = withoutFlagged(
    record.flags,
    unclearedFindings(record, situation, findings, lowestScores(life)),
    situation
  );
  const urgent = [...findingsOfFlags(record.flags, now), ...unflagged];
  const others = findings.filter(({ urgency }) => !blocks(urgency));
  const hides = (finding: Finding) => isDismissed(record, situation, finding);

  // A yes to a red flag or a lasting sign stops exercise again: no mere tip is worth that.
  const inDoubt = unsure
    .flatMap((finding) =>
      unflagged.includes(finding)
        ? causesOf(finding)
        : others.includes(finding)
        ? causesOf(finding).filter((cause) => 'sign' in cause && cause.sign in PASSING)
        : []
    )
    .filter((cause) => pastWords(cause, situation, now))
    .map((cause) =>
      'answer' in cause ? { answer: warningOf(cause.answer) ?? cause.answer } : cause
    );

  return {
    ...toAssessment([...urgent, ...others.filter((finding) => !hides(finding))]),
    dismissed: toAssessment([...urgent, ...others.filter(hides)]).measures.filter(
      ({ urgency }) => !blocks(urgency)
    ),
    isDismissed: hides,
    /** The facts that have run out, and on which a card rests until they are asked again. */
    inDoubt: distinctCauses(inDoubt),
  };
}
