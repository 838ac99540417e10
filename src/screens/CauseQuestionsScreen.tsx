import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button, Loading, Notice, ProgressDots, Screen } from '@/components/common';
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
  const [leaving, setLeaving] = useState<'saved' | 'paused'>();
  const draftsError = useAppSelector(selectDraftsError);
  const { run, error: saveError } = useAction();
  const error = saveError ?? draftsError;

  const answers = draft?.answers ?? NO_ANSWERS;
  // The draft keeps the furthest question, so looking back does not lose the place.
  const reached = draft?.position ?? 0;
  const [shown, setShown] = useState(reached);
  // A new health answer can take checks away from under a draft.
  const position = Math.min(shown, questions.length - 1);
  const question = questions[position];

  usePreventRemove(position > 0 && !leaving, () => setShown(position - 1));
  useEffect(() => leaving && navigation.goBack(), [leaving, navigation]);

  if (leaving === 'saved' || !question) {
    return (
      <Screen look="guided" title={TITLE} onBack={null}>
        <Loading label="Updating your muscle chains" />
      </Screen>
    );
  }

  const withAnswer = (values: string[]) => ({ ...answers, [question.id]: values });

  async function answer(values: string[]) {
    const last = position === questions.length - 1;
    const next = last ? position : position + 1;
    setShown(next);
    setDraft({ position: Math.max(reached, next), answers: withAnswer(values) });
    if (last) {
      await dispatch(saveCauseAnswers(withAnswer(values)));
      setLeaving('saved');
      setDraft(undefined);
    }
  }

  return (
    <Screen
      look="guided"
      title={TITLE}
      help="Your answers and your recorded pains point to possible causes, and to the muscle chains to train. They stay on this device. You can stop and carry on later."
      banner={<ProgressDots step={position + 1} total={questions.length} />}
      scrollKey={question.id}
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Button
            variant="link"
            label="Close and finish later"
            onPress={() => setLeaving('paused')}
          />
        </>
      }
    >
      <CauseStep
        key={question.id}
        question={question}
        chosen={answers[question.id] ?? []}
        onChange={(values) =>
          setDraft({ position: reached, answers: withAnswer(values) })
        }
        onAnswer={(values) => run(() => answer(values))}
      />
    </Screen>
  );
}
