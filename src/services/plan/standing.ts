import { MAY_LOAD } from '@/config/health/rules/home/person';
import { WORSENING } from '@/config/health/rules/trends';
import { AFTER_VISIT } from '@/config/plan/nextSteps';
import { asksForADoctor } from '@/services/health/agreement';
import { toAssessment } from '@/services/health/assess';
import { blocks } from '@/services/health/urgency';
import type { Finding, Measure } from '@/types/finding';
import type { Person } from '@/types/person';
import type { Habit, Offer, Plan } from '@/types/plan';

import { activeHabits, habitFor, offerOf } from './habits';
import { nextSteps } from './nextSteps';
import {
  WORSENING_DAYS,
  answersFinding,
  pastVisits,
  scoreAt,
  type PastVisit,
} from './visits';

export type Hold = 'paused' | 'rest' | 'worsening' | 'healing';

/** A habit on hold is not ticked, urged or reviewed. */
export type PlannedHabit = Habit & { hold?: Hold };

export interface PlanStanding {
  person: Person;
  plan: Plan;
  paused: boolean;
  /** A clinician has lately said to rest it. */
  resting: boolean;
  /** The cards, less what visits have answered, plus what time and visits have brought. */
  measures: Measure[];
  /** Of the cards that the plan itself adds. */
  dismissed: Measure[];
  habits: PlannedHabit[];
  /** The best measure that has not been tried. */
  next?: Offer;
}

function isWorseningUnseen({ painId }: Habit, person: Person, visits: PastVisit[]) {
  const lately = visits.filter(({ daysAgo }) => daysAgo < WORSENING_DAYS);
  return person.pains.some(
    (pain) =>
      (!painId || pain.id === painId) &&
      WORSENING.test(person, pain) &&
      !lately.some((visit) => scoreAt(visit, pain) !== undefined)
  );
}

/** Where the plan stands, from the rules' cards. It never adds, removes or softens an urgent one. */
export function planStanding(
  person: Person,
  fromRules: readonly Measure[],
  isDismissed: (finding: Finding) => boolean,
  plan: Plan
): PlanStanding {
  const paused = fromRules.some(({ urgency }) => blocks(urgency));
  const visits = pastVisits(plan, person.now);
  const own = paused ? [] : nextSteps(person, visits);
  const advised = fromRules
    .flatMap(({ findings }) => findings)
    .filter((finding) => !visits.some((visit) => answersFinding(visit, finding, person)));
  const all = [...own.filter((finding) => !isDismissed(finding)), ...advised];

  const resting = all.some(({ code }) => code === AFTER_VISIT.rest?.advice.id);
  const beingTested =
    own.some(asksForADoctor) ||
    own.some(({ code }) =>
      [AFTER_VISIT.tests, AFTER_VISIT.referral].some((after) => after?.advice.id === code)
    );
  const rank = (finding: Finding) =>
    finding.worsening ? -1 : Number(Boolean(habitFor(plan, finding)?.endedAt));
  const { measures } = toAssessment(
    all
      .filter((finding) => !(beingTested && finding.allClear))
      .filter((finding) => !(resting && finding.reassuring && !own.includes(finding)))
      .sort((a, b) => (paused ? 0 : rank(a) - rank(b)))
  );

  function holdOf(habit: Habit): Hold | undefined {
    if (paused) return 'paused';
    if (habit.restful) return undefined;
    if (isWorseningUnseen(habit, person, visits)) return 'worsening';
    if (measures.some(({ code }) => code === habit.code)) return undefined;
    if (resting) return 'rest';
    return MAY_LOAD.test(person, undefined) ? undefined : 'healing';
  }

  return {
    person,
    plan,
    paused,
    resting,
    measures,
    dismissed: toAssessment(own.filter(isDismissed)).measures,
    habits: activeHabits(plan).map((habit) => ({ ...habit, hold: holdOf(habit) })),
    next: measures
      .flatMap((measure) => offerOf(measure, person) ?? [])
      .find((offer) => !paused && !habitFor(plan, offer)),
  };
}
