import { causesOf } from '@/services/health/record/causes';
import { takeBackTick } from '@/services/health/record/corrections';
import { personNow } from '@/services/health/record/person';
import { applySheet } from '@/services/health/record/sheet';
import { overlaps } from '@/services/pain/places';
import type { SignedPain } from '@/types/health';
import type { Life } from '@/types/person';
import { signIdSchema, type SignId } from '@/types/sign';

import { asInTheApp } from './asAsked';
import type { CaseEvent } from './caseFile';

export function markPain(
  life: Life,
  event: CaseEvent,
  formId: string,
  notAsked: Set<SignId>
) {
  const { pain: given, correction } = event;
  const { answers, pains } = personNow(life);
  const others = pains.filter((other) => given && !overlaps(other, given));
  const shown = asInTheApp(
    [...others.map((other) => ({ ...other, signs: [] })), ...(given ? [given] : [])],
    answers
  );
  shown.notAsked.forEach((sign) => notAsked.add(sign));
  const pain = shown.pains[others.length];
  return pain && sheetFor(life, pain, formId, correction);
}

export function sheetFor(
  life: Life,
  pain: SignedPain,
  formId: string,
  isCorrection?: boolean
) {
  const signs: SignId[] = pain.signs.filter((sign) => sign !== 'new-or-worse');
  const editing = personNow(life).pains.find((other) => overlaps(other, pain));
  const wrong = (
    isCorrection && editing ? editing.signs.map((sign) => ({ ...editing, sign })) : []
  ).filter(({ sign }) => !signs.includes(sign));
  const mended = causesOf({ answers: [], signs: wrong }).reduce(
    (next, cause) => ({ ...next, record: takeBackTick(next, cause) }),
    life
  );
  return applySheet(mended, {
    formId,
    pain,
    isCorrection,
    editing,
    signs,
    newSigns: signs.length < pain.signs.length ? signs : pain.newSigns ?? [],
    asked: signIdSchema.options,
  });
}
