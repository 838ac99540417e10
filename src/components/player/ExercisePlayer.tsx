import { useState } from 'react';

import { Notice, Text } from '@/components/common';
import { useAction } from '@/hooks/useAction';
import type { Outcome } from '@/services/programme/session';
import type { Exercise } from '@/types/exercise';

import { Controls } from './Controls';
import { Demonstration } from './Demonstration';
import { PlayerLayout } from './PlayerLayout';
import { Steps } from './Steps';
import { FinishDialog, HurtDialog } from './StopDialogs';
import { TimerFace } from './TimerFace';
import { useIsCramped } from './useIsCramped';
import { useTimer } from './useTimer';

const REMINDERS: Record<Outcome, string> = {
  completed: 'You have done this one.',
  skipped: 'You skipped this one.',
  hurt: 'This one hurt. Leave it for today.',
};

interface Props {
  exercise: Exercise;
  next?: Exercise;
  /** "Exercise 2 of 8". */
  place: string;
  /** How it went, when the person has come back to it. */
  outcome?: Outcome;
  onOutcome(outcome: Outcome): Promise<unknown>;
  onPrevious?(): void;
  onFinish(): Promise<unknown>;
  onSomethingNew(): void;
}

export function ExercisePlayer({ exercise, next, place, outcome, ...on }: Props) {
  const timer = useTimer(exercise);
  const small = useIsCramped();
  const { run, error } = useAction();
  const [asking, setAsking] = useState<'hurt' | 'finish'>();

  function ask(question?: typeof asking) {
    timer.pause();
    setAsking(question);
  }

  function leave(task: () => Promise<unknown>) {
    ask();
    void run(task);
  }
  const end = (how: Outcome, then?: () => void) =>
    leave(() => on.onOutcome(how).then(then));

  return (
    <PlayerLayout
      place={place}
      name={
        <>
          <Text variant={small ? 'label' : 'title'} heading={2} centred>
            {exercise.title}
          </Text>
          <Notice tint={outcome === 'hurt' ? 'caution' : 'info'}>
            {outcome && REMINDERS[outcome]}
          </Notice>
        </>
      }
      picture={
        <Demonstration
          exercise={exercise}
          next={next}
          mirrored={timer.phase?.side === 2}
        />
      }
      timer={<TimerFace exercise={exercise} timer={timer} />}
      steps={<Steps exercise={exercise} />}
      controls={
        <>
          <Notice tint="danger">{error}</Notice>
          <Controls
            timer={timer}
            onPrevious={on.onPrevious}
            onNext={() => end('completed')}
            onSkip={() => end('skipped')}
            onHurts={() => ask('hurt')}
            onFinish={() => ask('finish')}
          />
          {asking === 'hurt' && (
            <HurtDialog
              onStop={() => end('hurt')}
              onSomethingNew={() => end('hurt', on.onSomethingNew)}
              onClose={() => ask()}
            />
          )}
          {asking === 'finish' && (
            <FinishDialog onStop={() => leave(on.onFinish)} onClose={() => ask()} />
          )}
        </>
      }
    />
  );
}
