import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Loading, Notice, ProgressDots, Screen } from '@/components/common';
import { CauseStep } from '@/components/prevention/CauseStep';
import { useCauseDraft } from '@/components/prevention/useCauseDraft';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { questionsFor } from '@/services/prevention/answers';
import { selectDraftsError } from '@/store/slices/account';
import { selectBlocked, selectExcludedTags } from '@/store/slices/health';
import { saveCauseAnswers } from '@/store/slices/prevention';
import type { CauseAnswers } from '@/types/prevention';

const TITLE = 'Possible causes';
const NO_ANSWERS: CauseAnswers = {};

export function CauseQuestionsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const questions = questionsFor(
    useAppSelector(selectBlocked),
    useAppSelector(selectExcludedTags)
  );
  const [draft, setDraft] = useCauseDraft();
  const [saved, setSaved] = useState(false);
  const draftsError = useAppSelector(selectDraftsError);
  const { run, error: saveError } = useAction();
  const error = saveError ?? draftsError;

  const answers = draft?.answers ?? NO_ANSWERS;
  // A new health answer can take checks away from under a draft.
  const position = Math.min(draft?.position ?? 0, questions.length - 1);
  const question = questions[position];

  if (saved || !question) {
    return (
      <Screen look="guided" title={TITLE} onBack={null}>
        <Loading label="Updating your muscle chains" />
      </Screen>
    );
  }

  const withAnswer = (values: string[]) => ({ ...answers, [question.id]: values });

  async function answer(values: string[]) {
    const last = position === questions.length - 1;
    setDraft({ position: last ? position : position + 1, answers: withAnswer(values) });
    if (last) {
      await dispatch(saveCauseAnswers(withAnswer(values)));
      setSaved(true);
      setDraft(undefined);
      navigation.goBack();
    }
  }

  return (
    <Screen
      look="guided"
      title={TITLE}
      help="Your answers and your recorded pains point to possible causes, and to the muscle chains to train. They stay on this device. You can stop and carry on later."
      onBack={
        position > 0 ? () => setDraft({ position: position - 1, answers }) : undefined
      }
      banner={<ProgressDots step={position + 1} total={questions.length} />}
      scrollKey={question.id}
      footer={error && <Notice tint="danger">{error}</Notice>}
    >
      <CauseStep
        key={question.id}
        question={question}
        chosen={answers[question.id] ?? []}
        onChange={(values) => setDraft({ position, answers: withAnswer(values) })}
        onAnswer={(values) => run(() => answer(values))}
      />
    </Screen>
  );
}
