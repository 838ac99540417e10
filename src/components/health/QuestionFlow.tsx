import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Button, Dialog, Notice, ProgressDots, Screen } from '@/components/common';
import { QUESTIONS } from '@/config/health/questions';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useAppStore } from '@/hooks/useAppStore';
import { nextStep, stepsFor } from '@/services/health/questionnaire';
import { contradictsFlag } from '@/services/health/record/corrections';
import {
  saveCorrectedAnswers,
  saveAnswers,
  selectAnswers,
  selectBlocked,
  selectFlags,
  selectUrgency,
} from '@/store/slices/health';
import type { Answers } from '@/types/health';
import type { Step } from '@/types/question';

import { PausedNotice } from './PausedNotice';
import { StepForm } from './StepForm';

interface Props {
  title: string;
  steps: Step[];
  /** Starts at the first question without an answer. */
  resume?: boolean;
  /** `flagged`: the last answers raised a flag that has not been shown yet. */
  onDone(flagged: boolean): void;
}

const isFollowUp = (step?: Step) =>
  step?.kind === 'single' && QUESTIONS[step.id].followUp !== undefined;

/** One question at a time. Each answer is saved before the next question shows. */
export function QuestionFlow({ title, steps, resume, onDone }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const answers = useAppSelector(selectAnswers);
  const flags = useAppSelector(selectFlags);
  const { run, error } = useAction();
  const [doubted, setDoubted] = useState<Answers>();

  const all = stepsFor(answers, steps);
  const [position, setPosition] = useState(() => {
    const waiting = resume ? nextStep(answers, steps) : undefined;
    return Math.max(
      0,
      all.findIndex(({ id }) => id === waiting?.id)
    );
  });
  // A correction elsewhere can close follow-ups, so a step is never looked for past a gap.
  const gap = all.findIndex(({ questions }) => questions.some((id) => !(id in answers)));
  const index = Math.min(position, gap < 0 ? all.length - 1 : gap);
  const step = all[index];
  const unshownFlag = useRef(flags.length > 0 && isFollowUp(step));

  async function save(changes: Answers, thunk = saveAnswers) {
    setDoubted(undefined);
    const raised = await dispatch(thunk(changes));
    const state = store.getState();
    const following = stepsFor(selectAnswers(state), steps)[index + 1];
    unshownFlag.current = (unshownFlag.current || raised) && selectBlocked(state);
    if (!following) {
      return onDone(unshownFlag.current);
    }
    setPosition(index + 1);
    const emergency = selectUrgency(state) === 'emergency';
    if (unshownFlag.current && (emergency || !isFollowUp(following))) {
      unshownFlag.current = false;
      navigation.navigate('Doctor');
    }
  }

  if (!step) {
    return null;
  }
  const why = step.kind === 'ticks' ? step.why : QUESTIONS[step.id].why;
  const reached = all
    .slice(0, index + 1)
    .filter(({ id }) => steps.some((main) => main.id === id));
  return (
    <Screen
      look="guided"
      title={title}
      help={`${why} Your answers stay on this device, and you can change them later.`}
      onBack={index > 0 ? () => setPosition(index - 1) : undefined}
      banner={
        steps.length > 1 && <ProgressDots step={reached.length} total={steps.length} />
      }
      scrollKey={step.id}
      footer={error && <Notice tint="danger">{error}</Notice>}
    >
      <StepForm
        key={step.id}
        step={step}
        why={why}
        answers={answers}
        onAnswer={(changes) =>
          contradictsFlag(flags, changes) ? setDoubted(changes) : run(() => save(changes))
        }
      />
      {resume && !unshownFlag.current && <PausedNotice />}
      {resume && index === 0 && (
        <>
          <Button
            variant="link"
            icon="folder-open-outline"
            label="Open a backup"
            onPress={() => navigation.navigate('OpenBackup')}
          />
          <Button
            variant="link"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
      {doubted && (
        <Dialog
          title="Was your earlier answer a mistake?"
          message="Exercise was paused because of it. If it was true at the time, you should still be seen."
          onClose={() => setDoubted(undefined)}
        >
          <Button
            label="Yes, it was a mistake"
            onPress={() => run(() => save(doubted, saveCorrectedAnswers))}
          />
          <Button
            variant="outline"
            label="No, things have changed"
            onPress={() => run(() => save(doubted))}
          />
          <Button variant="link" label="Cancel" onPress={() => setDoubted(undefined)} />
        </Dialog>
      )}
    </Screen>
  );
}
