import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen } from '@/components/common';
import { ExercisePlayer } from '@/components/player/ExercisePlayer';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useHoldSession } from '@/hooks/useSession';
import { keepAwake } from '@/platform/keepAwake';
import { selectBlocked } from '@/store/slices/health';
import {
  recordExercise,
  selectCurrentExercise,
  selectSessionExercises,
} from '@/store/slices/session';

/** The session's exercises, one after another. */
export function PlayerScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const blocked = useAppSelector(selectBlocked);
  const exercises = useAppSelector(selectSessionExercises);
  const exercise = useAppSelector(selectCurrentExercise);

  useHoldSession();
  useEffect(() => (focused ? keepAwake() : undefined), [focused]);

  useEffect(() => {
    if (focused && (blocked || !exercise)) {
      navigation.dispatch(StackActions.replace(blocked ? 'Doctor' : 'Feedback'));
    }
  }, [focused, blocked, exercise, navigation]);

  if (!exercise || blocked) {
    return <Screen look="exercising">{null}</Screen>;
  }
  return (
    <ExercisePlayer
      key={exercise.id}
      exercise={exercise}
      place={`Exercise ${exercises.indexOf(exercise) + 1} of ${exercises.length}`}
      onOutcome={(outcome) =>
        dispatch(recordExercise({ exerciseId: exercise.id, outcome }))
      }
      // The check-in may stop the programme, so it returns to Today.
      onSomethingNew={() =>
        navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'CheckIn' }] })
      }
    />
  );
}
