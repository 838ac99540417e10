// After a session. Today then tells what changed; a worrying answer checks in first.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { FeedbackForm } from '@/components/programme/FeedbackForm';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useStaySignedIn } from '@/hooks/useAccount';
import { declineFeedback, submitFeedback } from '@/store/slices/feedback';
import { selectProgrammeNews, selectUnratedSession } from '@/store/slices/programme';

export function FeedbackScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(selectUnratedSession);
  const { concern } = useAppSelector(selectProgrammeNews);
  // Kept from the start, so that the form stays while the screen closes.
  const [session] = useState(waiting);
  const { run, busy, error } = useAction();
  useStaySignedIn();

  const isOver = !waiting && !busy;
  useEffect(() => {
    if (isOver) {
      navigation.dispatch(concern ? StackActions.replace('CheckIn') : StackActions.pop());
    }
  }, [isOver, concern, navigation]);

  return (
    session && (
      <FeedbackForm
        session={session}
        busy={busy}
        error={error}
        onSubmit={(answers) => run(() => dispatch(submitFeedback(answers)))}
        onDecline={() => run(() => dispatch(declineFeedback()))}
      />
    )
  );
}
