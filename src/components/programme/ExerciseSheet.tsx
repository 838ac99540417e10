import { useState } from 'react';

import { Button, Notice, Prompt, Sheet, SheetBar, SheetPage } from '@/components/common';
import { Demonstration } from '@/components/player/Demonstration';
import { Steps } from '@/components/player/Steps';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { doseText } from '@/services/programme/dose';
import {
  fetchAlternatives,
  leaveOutExercise,
  swapExercise,
  type Slot,
} from '@/store/slices/programmeEdits';
import type { AppThunk } from '@/store/types';
import type { Exercise } from '@/types/exercise';

import { SwapList } from './SwapList';

interface Props {
  of: Slot['of'];
  exercise: Exercise;
  onClose(): void;
}

/** Shows an exercise, and lets the person leave it out or swap it. */
export function ExerciseSheet({ of, exercise, onClose }: Props) {
  const dispatch = useAppDispatch();
  const slot = { of, movementId: exercise.movementId };
  const isInProgramme = useAppSelector(({ programme }) =>
    programme[of]?.exercises.some(({ movementId }) => movementId === slot.movementId)
  );
  const [alternatives, setAlternatives] = useState<Exercise[]>();
  const [picked, setPicked] = useState<Exercise>();
  const { run, error } = useAction();

  const change = (thunk: AppThunk) => run(() => dispatch(thunk).then(onClose));
  const back = alternatives && (() => (picked ? setPicked : setAlternatives)(undefined));
  const shown = picked ?? exercise;

  const actions = picked ? (
    <Button label="Use this one" onPress={() => change(swapExercise(slot, picked.id))} />
  ) : (
    <>
      <Button
        label="Swap"
        variant="outline"
        onPress={() => run(() => dispatch(fetchAlternatives(slot)).then(setAlternatives))}
      />
      <Button
        label="Leave this out"
        variant="link"
        onPress={() => change(leaveOutExercise(slot))}
      />
    </>
  );

  return (
    <Sheet label={exercise.title} onBack={back ?? onClose}>
      <SheetBar onBack={back} onClose={onClose} />
      {alternatives && !picked ? (
        <SwapList exercises={alternatives} onPick={setPicked} />
      ) : (
        <SheetPage
          footer={
            isInProgramme && (
              <>
                <Notice tint="danger">{error}</Notice>
                {actions}
              </>
            )
          }
        >
          <Prompt question={shown.title} hint={doseText(shown)} />
          <Demonstration exercise={shown} mirrored={false} />
          <Steps exercise={shown} />
        </SheetPage>
      )}
    </Sheet>
  );
}
