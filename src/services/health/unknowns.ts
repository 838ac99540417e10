import type { HealthInput, SignedPain } from '@/types/health';
import type { Condition, Shape } from '@/types/healthRule';

// Conditions in three values: holds, cannot hold, or depends on what is not known yet.

type Focus = SignedPain | undefined;

/** Something not yet known that a condition reads, and the pain that it would be about. */
interface Unknown {
  shape?: Shape;
  pain: Focus;
}

/** Null when the condition cannot hold. */
type Outlook = { certain: boolean; unknowns: Unknown[] } | null;

export type IsUnknown = (shape: Shape | undefined, pain: Focus) => boolean;

const NONE: Unknown[] = [];
const HOLDS: Outlook = { certain: true, unknowns: NONE };

// A clearance covers only the signs that were told, so one more sign always matters.
const isSign = ({ shape }: Unknown) => shape?.kind === 'sign';

/** The unknowns that could help one of these conditions to hold, tried on each of `focuses`. */
export function unknownsOf(
  conditions: readonly Condition[],
  input: HealthInput,
  isUnknown: IsUnknown,
  focuses: readonly Focus[] = input.pains.length > 0 ? input.pains : [undefined]
) {
  /** Several parts on one pain, or one part on several. `needed` of them must hold. */
  function counted(needed: number, parts: Condition[], pains: readonly Focus[]): Outlook {
    const tries = parts.length * pains.length;
    let spare = tries - needed;
    let held = 0;
    let unknowns = NONE;
    for (let at = 0; at < tries && spare >= 0; at++) {
      const part = parts[at % parts.length];
      const outlook = part && outlookOf(part, pains[at % pains.length]);
      if (!outlook) {
        spare--;
        continue;
      }
      held += outlook.certain ? 1 : 0;
      unknowns = outlook.unknowns === NONE ? unknowns : unknowns.concat(outlook.unknowns);
    }
    if (spare < 0) {
      return null;
    }
    const certain = held >= needed;
    return {
      certain,
      unknowns: certain && unknowns !== NONE ? unknowns.filter(isSign) : unknowns,
    };
  }

  function outlookOf({ shape, test }: Condition, pain: Focus): Outlook {
    switch (shape?.kind) {
      case 'count':
        return counted(shape.needed, shape.parts, [pain]);
      case 'another-pain':
        return counted(
          1,
          [shape.part],
          input.pains.filter((other) => other !== pain)
        );
      case 'not': {
        const outlook = outlookOf(shape.part, pain);
        if (!outlook) {
          return HOLDS;
        }
        return outlook.certain
          ? null
          : { certain: false, unknowns: outlook.unknowns.filter(isSign) };
      }
      case 'asked-if':
        if (outlookOf(shape.situation, pain)) {
          return outlookOf(shape.part, pain);
        }
        break;
      default:
        if (isUnknown(shape, pain)) {
          return { certain: false, unknowns: [{ shape, pain }] };
        }
    }
    return test(input, pain) && HOLDS;
  }
  return focuses.flatMap((pain) =>
    conditions.flatMap((condition) => outlookOf(condition, pain)?.unknowns ?? [])
  );
}
