import { QUESTIONS } from '@/config/health/questions';
import { single } from '@/config/health/steps';
import type { Finding, Measure, Urgency } from '@/types/finding';
import type { Life } from '@/types/person';
import type { Step } from '@/types/question';

import { furtherQuestions, withoutOldNoes } from './asking';
import { addedSteps, openFollowUps } from './openQuestions';
import { personNow } from './person';

/** What a check-in goes on to ask. Nothing stands between an emergency and the call. */
export function stepsAfter(life: Life, urgency: Urgency, reported: boolean): Step[] {
  if (urgency === 'emergency') {
    return [];
  }
  const answers = reported ? withoutOldNoes(life) : life.record.answers;
  const further = furtherQuestions({ ...personNow(life), answers }, urgency);
  const ticks: Step = {
    kind: 'ticks',
    id: 'further',
    title: 'Is any of this true for you?',
    why: 'With pain like yours, it can change how soon you should be seen.',
    questions: further.filter((id) => QUESTIONS[id].kind === 'yes-no'),
  };
  return [
    ...openFollowUps(answers).map(single),
    ...addedSteps(answers),
    ...(ticks.questions.length > 0 ? [ticks] : []),
    ...further.filter((id) => !ticks.questions.includes(id)).map(single),
  ];
}

/** The cards that are new, or that rest on a sign. */
export function adviceAfter(before: readonly Measure[], after: readonly Measure[]) {
  const known = before.flatMap(({ findings }) => findings.map(({ code }) => code));
  const isNews = ({ code, signs }: Finding) => signs.length > 0 || !known.includes(code);
  return after.filter(({ findings }) => findings.some(isNews));
}
