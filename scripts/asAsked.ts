import { QUESTIONS } from '@/config/health/questions';
import { SIGNS } from '@/config/health/signs';
import { signLists, signsIn } from '@/services/health/signLists';
import { RED_FLAG_IDS, type Answers, type SignedPain } from '@/types/health';
import { isPersonSign, type SignId } from '@/types/sign';
import { keysOf, unique } from '@/utils/collections';

/** Not asked of a fresh pain, since they then go without saying. */
const IMPLIED: SignId[] = ['new-or-worse', 'worse-over-days'];

/** A yes to a follow-up can only have been reached through a yes to its red flag. */
export function withParentAnswers(answers: Answers): Answers {
  const parents = RED_FLAG_IDS.filter((flag) =>
    keysOf(answers).some((id) => answers[id] && QUESTIONS[id].followUp?.of === flag)
  );
  return { ...answers, ...Object.fromEntries(parents.map((flag) => [flag, true])) };
}

/** A sign, after the one that had to be ticked to reach it. */
export const withParentSign = (sign: SignId) => [SIGNS[sign].detailOf ?? sign, sign];

/** Keeps the signs that the app would show, with any that had to be ticked to reach them. */
export function asInTheApp<T extends SignedPain>(pains: readonly T[], answers: Answers) {
  const shown = pains.map((pain, index) =>
    signLists(pain, answers, pains.slice(0, index)).flatMap(({ items }) => signsIn(items))
  );
  const notAsked = new Set<SignId>();
  const counted = pains.map((pain, index) => {
    const isShown = (sign: SignId) =>
      IMPLIED.includes(sign) ||
      (isPersonSign(sign) ? shown.flat() : shown[index])?.includes(sign);
    pain.signs.filter((sign) => !isShown(sign)).forEach((sign) => notAsked.add(sign));
    const signs = pain.signs.filter(isShown).flatMap(withParentSign);
    return { ...pain, signs: unique(signs) };
  });
  return { pains: counted, notAsked: [...notAsked] };
}
