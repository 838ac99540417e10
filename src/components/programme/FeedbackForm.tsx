import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import {
  Button,
  Card,
  CheckRow,
  ChoiceCard,
  Notice,
  ProgressDots,
  Prompt,
  ScorePicker,
  Screen,
  Text,
} from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useDraft } from '@/hooks/useDraft';
import { lateDayOf } from '@/services/programme/explain';
import { selectDraftsError } from '@/store/slices/account';
import { selectUnratedSession } from '@/store/slices/programme';
import {
  feedbackAnswersSchema,
  type FeedbackAnswers,
  type Session,
} from '@/types/programme';
import { toggled } from '@/utils/collections';
import { stampOf } from '@/utils/dates';

const EFFORTS = [
  { effort: 'easy', title: 'Too easy', description: 'I could do more', icon: 'feather' },
  {
    effort: 'right',
    title: 'About right',
    description: 'Some effort, but fine',
    icon: 'thumb-up-outline',
  },
  { effort: 'hard', title: 'Too hard', description: 'It was a struggle', icon: 'weight' },
] as const;

const questionsFor = (lateDay?: string) =>
  [
    lateDay
      ? `How was your pain after the session on ${lateDay}?`
      : 'How is your pain now?',
    'How was the effort?',
    'Did any exercise hurt?',
  ] as const;
type Step = 0 | 1 | 2;

const draftSchema = feedbackAnswersSchema.partial().extend({ sessionId: z.string() });

interface Props {
  session: Session;
  busy: boolean;
  error: string | null;
  onSubmit(answers: FeedbackAnswers): void;
  onDecline(): void;
}

/** Three questions, one to a screen. The answers survive leaving, and a kill. */
export function FeedbackForm({ session, busy, error, onSubmit, onDecline }: Props) {
  const isWaiting = useAppSelector(selectUnratedSession) !== null;
  const draftsError = useAppSelector(selectDraftsError);
  const [stored, setDraft] = useDraft('feedback', draftSchema);
  const [step, setStep] = useState<Step>(0);
  const draft = stored?.sessionId === session.id ? stored : { sessionId: session.id };
  const { painNow, effort, hurtExerciseIds = session.hurtExerciseIds } = draft;
  const questions = questionsFor(lateDayOf(session, stampOf(new Date())));

  // The header's Back, the phone's and the browser's all go one step back.
  usePreventRemove(isWaiting && step > 0, () => setStep(step === 2 ? 1 : 0));

  function answer(change: Partial<FeedbackAnswers>, next: Step) {
    setDraft({ ...draft, ...change });
    setStep(next);
  }

  return (
    <Screen
      look="guided"
      title="How did it go?"
      scrollKey={step}
      footer={
        step === 2 &&
        painNow !== undefined &&
        effort && (
          <>
            <Notice tint="danger">{error ?? draftsError}</Notice>
            <Button
              label={hurtExerciseIds.length > 0 ? 'Save' : 'Nothing hurt, save'}
              busy={busy}
              onPress={() => onSubmit({ painNow, effort, hurtExerciseIds })}
            />
          </>
        )
      }
    >
      <ProgressDots step={step + 1} total={questions.length} />
      <Prompt question={questions[step]} variant="choice" centred />
      {step === 0 && (
        <>
          <Card>
            <ScorePicker
              value={painNow}
              onChange={(score) => answer({ painNow: score }, 1)}
            />
          </Card>
          <Notice tint="danger">{error}</Notice>
          <Button variant="link" label="No feedback this time" onPress={onDecline} />
        </>
      )}
      {step === 1 &&
        EFFORTS.map(({ effort: choice, ...words }) => (
          <ChoiceCard
            key={choice}
            {...words}
            selected={choice === effort}
            onPress={() => answer({ effort: choice }, 2)}
          />
        ))}
      {step === 2 && (
        <Card>
          <Text tone="secondary">
            A mild ache that settles is normal. Tick any that hurt more than that. We
            replace one that hurts twice.
          </Text>
          {session.exercises.map(({ id, title }) => (
            <CheckRow
              key={id}
              label={title}
              checked={hurtExerciseIds.includes(id)}
              onChange={() =>
                answer({ hurtExerciseIds: toggled(hurtExerciseIds, id) }, 2)
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
