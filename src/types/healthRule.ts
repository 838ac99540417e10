import type { Advice } from './finding';
import type { AnswerId, HealthInput, SignedPain } from './health';
import type { SignId } from './sign';

/** One thing that made a condition hold. */
export interface Evidence {
  answer?: AnswerId;
  sign?: SignId;
  /** The pain that it describes, or that a sign about the person is stored with. */
  pain?: SignedPain;
  /** How long the pain has lasted mattered. */
  duration?: boolean;
  /** Its scores are climbing. */
  rising?: boolean;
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

export interface Rule extends Omit<Advice, 'steps'> {
  /** Stored with flags and dismissals, so never renamed. */
  id: string;
  when: Condition;
  steps: RuleStep[];
}
