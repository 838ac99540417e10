import { useState } from 'react';

import { QUESTIONS } from '@/config/health/questions';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { furtherQuestions, withoutOldNoes } from '@/services/health/record/asking';
import {
  saveAnswers,
  saveCorrectedAnswers,
  selectLife,
  selectUrgency,
} from '@/store/slices/health';
import type { Answers, SignedPain } from '@/types/health';
import { keysOf } from '@/utils/collections';
import { PlainError } from '@/utils/errors';

/** The questions that a pain brings, as its signs are ticked. Each answer is saved at once. */
export function useFurtherQuestions(
  pain: SignedPain | undefined,
  others: readonly SignedPain[]
) {
  const dispatch = useAppDispatch();
  const answers = withoutOldNoes(useAppSelector(selectLife));
  const urgency = useAppSelector(selectUrgency);
  const [given, setGiven] = useState<Answers>({});
  const open = pain
    ? furtherQuestions({ answers, pains: [pain, ...others] }, urgency, [pain])
    : [];
  const ids = pain
    ? keysOf(QUESTIONS).filter((id) => open.includes(id) || id in given)
    : [];

  return {
    ids,
    given,
    answer(change: Answers) {
      const isSecondThought = keysOf(change).some((id) => id in given);
      setGiven({ ...given, ...change });
      return dispatch((isSecondThought ? saveCorrectedAnswers : saveAnswers)(change));
    },
    /** A box that was left unticked is a no. A choice has no such default. */
    async finish() {
      if (open.some((id) => QUESTIONS[id].kind === 'choice' && !(id in given))) {
        throw new PlainError('Please answer the last question first.');
      }
      if (open.length > 0) {
        await dispatch(
          saveAnswers(Object.fromEntries(open.map((id) => [id, given[id] ?? false])))
        );
      }
    },
  };
}
