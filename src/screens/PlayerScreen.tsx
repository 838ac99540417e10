import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Screen } from '@/components/common';
import { ExercisePlayer } from '@/components/player/ExercisePlayer';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useStaySignedIn } from '@/hooks/useAccount';
import { keepAwake } from '@/platform/keepAwake';
import { outcomeOf } from '@/services/programme/session';
import { selectBlocked } from '@/store/slices/health';
import { selectUnratedSession } from '@/store/slices/programme';
import {
  finishSession,
  recordExercise,
  selectCurrentExercise,
  selectSession,
  selectSessionExercises,
} from '@/store/slices/session';

/** The session's exercises, one after another. */
export function PlayerScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const blocked = useAppSelector(selectBlocked);
  const session = useAppSelector(selectSession);
  const exercises = useAppSelector(selectSessionExercises);
  const current = useAppSelector(selectCurrentExercise);
  const wantsFeedback = useAppSelector(selectUnratedSession)?.id === session?.id;
  /** The place of an exercise that the person has gone back to. */
  const [revisited, setRevisited] = useState(Infinity);

  useStaySignedIn();
  useEffect(() => (focused ? keepAwake() : undefined), [focused]);

  useEffect(() => {
    if (focused && blocked) {
      navigation.dispatch(StackActions.replace('Doctor'));
    } else if (focused && !current) {
      navigation.dispatch(
        wantsFeedback ? StackActions.replace('Feedback') : StackActions.popToTop()
      );
    }
  }, [focused, blocked, current, wantsFeedback, navigation]);

  const index = current ? Math.min(revisited, exercises.indexOf(current)) : -1;
  const exercise = exercises[index];
  if (!session || !exercise || blocked) {
    return <Screen look="exercising">{null}</Screen>;
  }
  return (
    <ExercisePlayer
      key={exercise.id}
      exercise={exercise}
      next={exercises[index + 1]}
      place={`Exercise ${index + 1} of ${exercises.length}`}
      outcome={outcomeOf(session, exercise.id)}
      onOutcome={async (outcome) => {
        await dispatch(recordExercise({ exerciseId: exercise.id, outcome }));
        setRevisited(revisited + 1);
      }}
      onPrevious={index > 0 ? () => setRevisited(index - 1) : undefined}
      onFinish={() => dispatch(finishSession())}
      // The check-in may stop the programme, so it returns to Today.
      onSomethingNew={() =>
        navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'CheckIn' }] })
      }
    />
  );
}
