import type {
  AnswerId,
  Finding,
  HealthInput,
  SignId,
  SignedPain,
  Urgency,
  Visit,
} from './health';

/** One thing that made a condition hold. */
export interface Evidence {
  answer?: AnswerId;
  sign?: SignId;
  /** The pain that it describes, or that a sign about the person is stored with. */
  pain?: SignedPain;
  /** How long the pain has lasted mattered. */
  duration?: boolean;
  /** Follows "You said that". */
  said?: string;
}

/** What a condition is made of, or what it reads. The questions to ask are worked out from it. */
export type Shape =
  | { kind: 'count'; needed: number; parts: Condition[] }
  | { kind: 'not' | 'another-pain'; part: Condition }
  | { kind: 'asked-if'; part: Condition; situation: Condition }
  | { kind: 'sign' | 'newness'; sign: SignId }
  | { kind: 'answer'; answer: AnswerId }
  | { kind: 'triggers'; triggers: string[] }
  | { kind: 'place' };

export interface Condition {
  shape?: Shape;
  /** For the page on which a clinician reviews the rules. */
  text: string;
  /** The evidence when it holds, else null. A rule is tried on each pain in turn, or on none. */
  test: (input: HealthInput, pain: SignedPain | undefined) => Evidence[] | null;
}

export interface RuleStep {
  text: string;
  /** Left out, it is for everyone. */
  when?: Condition;
}

export interface Rule {
  /** Stored with flags and dismissals, so never renamed. */
  id: string;
  urgency: Urgency;
  visit?: Visit;
  when: Condition;
  title: string;
  /** Ends the reason. It says what needs ruling out or what helps, never what someone has. */
  why: string;
  /** The most useful first: a card shows as many as fit. */
  steps: RuleStep[];
  /** What to tick each day, when a home measure joins the plan. */
  habit?: string;
  /** Follows "Ask about", on a card that several rules share. */
  topic?: string;
  /** A question to take to the visit. */
  ask?: string;
  guideline: string;
  /** Left out, these two come from the region of the pain that fired the rule. */
  icdCode?: string;
  link?: Finding['link'];
  /** Calms or encourages movement, so it is hidden beside anything urgent or worsening. */
  reassuring?: boolean;
  /** Says that no test is needed, so it is hidden when any pain needs a doctor. */
  allClear?: boolean;
}
