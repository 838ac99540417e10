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

const HOLDS: Outlook = { certain: true, unknowns: [] };

// A clearance covers only the signs that were told, so one more sign always matters.
const isSign = ({ shape }: Unknown) => shape?.kind === 'sign';

function counted<T>(
  needed: number,
  parts: readonly T[],
  outlookOf: (part: T) => Outlook
): Outlook {
  let spare = parts.length - needed;
  let held = 0;
  let unknowns: Unknown[] = [];
  for (const part of parts) {
    const outlook = outlookOf(part);
    if (outlook) {
      held += Number(outlook.certain);
      unknowns = unknowns.concat(outlook.unknowns);
    } else if (--spare < 0) {
      break;
    }
  }
  if (spare < 0) {
    return null;
  }
  const certain = held >= needed;
  return { certain, unknowns: certain ? unknowns.filter(isSign) : unknowns };
}

/** The unknowns that could help one of these conditions to hold, tried on each of `focuses`. */
export function unknownsOf(
  conditions: readonly Condition[],
  input: HealthInput,
  isUnknown: IsUnknown,
  focuses: readonly Focus[] = input.pains.length > 0 ? input.pains : [undefined]
) {
  function outlookOf({ shape, test }: Condition, pain: Focus): Outlook {
    switch (shape?.kind) {
      case 'count':
        return counted(shape.needed, shape.parts, (part) => outlookOf(part, pain));
      case 'another-pain':
        return counted(1, input.pains, (other) =>
          other === pain ? null : outlookOf(shape.part, other)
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
