import { PATTERN_WORDS } from '@/config/patterns/words';
import { USUAL_QUESTIONS } from '@/config/plan/words';
import { painsBehind } from '@/services/health/record/situation';
import { leadingPattern } from '@/services/patterns/rank';
import type { Finding } from '@/types/finding';
import type { Person } from '@/types/person';
import type { Clinician } from '@/types/plan';
import { unique } from '@/utils/collections';

/** Three to start from: why they were sent, then what their pattern raises. */
export function questionsFor(
  clinician: Clinician,
  findings: readonly Finding[],
  person: Person
) {
  const ofPatterns = findings
    .flatMap((finding) => painsBehind(finding, person.pains))
    .flatMap((pain) => leadingPattern(pain, person) ?? [])
    .flatMap((id) => PATTERN_WORDS[id].ask);
  return unique([
    ...findings.flatMap(({ ask }) => ask ?? []),
    ...ofPatterns,
    ...USUAL_QUESTIONS[clinician],
  ]).slice(0, 3);
}
