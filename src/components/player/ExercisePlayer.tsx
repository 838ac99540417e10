import { useState } from 'react';

import { Button, Dialog, Notice, Screen, Text } from '@/components/common';
import { useAction } from '@/hooks/useAction';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import type { Outcome } from '@/services/programme/session';
import type { Exercise } from '@/types/exercise';

import { Controls } from './Controls';
import { Demonstration } from './Demonstration';
import { Steps } from './Steps';
import { TimerFace } from './TimerFace';
import { useTimer } from './useTimer';

interface Props {
  exercise: Exercise;
  /** "Exercise 2 of 8". */
  place: string;
  onOutcome(outcome: Outcome): Promise<unknown>;
  onSomethingNew(): void;
}

export function ExercisePlayer({ exercise, place, onOutcome, onSomethingNew }: Props) {
  const timer = useTimer(exercise);
  const { short, largeText } = useLayoutRoom();
  const { run, error } = useAction();
  const [hurting, setHurting] = useState(false);

  function end(outcome: Outcome, then?: () => void) {
    timer.pause();
    setHurting(false);
    void run(() => onOutcome(outcome).then(then));
  }

  function askAboutPain() {
    timer.pause();
    setHurting(true);
  }

  const controls = (
    <>
      <Notice tint="danger">{error}</Notice>
      <Controls
        timer={timer}
        onNext={() => end('completed')}
        onSkip={() => end('skipped')}
        onHurts={askAboutPain}
      />
    </>
  );

  return (
    <Screen
      look="exercising"
      title={place}
      // This also keeps a double tap on Next from finishing two exercises.
      scrollKey={exercise.id}
      footer={!largeText && controls}
    >
      <Text variant={short ? 'label' : 'title'} heading={2} centred>
        {exercise.title}
      </Text>
      <Demonstration exercise={exercise} mirrored={timer.phase?.side === 2} />
      <TimerFace exercise={exercise} timer={timer} />
      {/* With large text the footer scrolls, and would be far from the timer. */}
      {largeText && controls}
      <Steps exercise={exercise} />
      {hurting && (
        <Dialog
          title="Stop and rest"
          message="A mild ache or pull is fine. Sharp, rising or spreading pain is a reason to stop. We will remember that this one hurt."
          onClose={() => setHurting(false)}
        >
          <Button label="Stop this exercise" tone="danger" onPress={() => end('hurt')} />
          <Button
            label="Something new or worse?"
            variant="outline"
            onPress={() => end('hurt', onSomethingNew)}
          />
          <Button
            label="It is fine, go back"
            variant="link"
            onPress={() => setHurting(false)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
