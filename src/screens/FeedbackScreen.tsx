// After a session. Today then tells what changed; a clear rise in pain checks in first.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FeedbackForm } from '@/components/programme/FeedbackForm';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useHoldSession } from '@/hooks/useSession';
import { painRose } from '@/services/programme/intensity';
import { submitFeedback } from '@/store/slices/feedback';
import { selectActiveProgramme, selectUnratedSession } from '@/store/slices/programme';
import type { FeedbackAnswers } from '@/types/programme';

export function FeedbackScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const haptic = useHaptics();
  const programme = useAppSelector(selectActiveProgramme);
  // Kept from the start, so that the form stays while the screen closes.
  const [session] = useState(useAppSelector(selectUnratedSession));
  const { run, busy, error } = useAction();
  useHoldSession();

  // Today and the player open this screen only for a session that waits for feedback.
  if (!session || !programme) {
    throw new Error('No session waits for feedback');
  }

  const submit = (answers: FeedbackAnswers) =>
    run(async () => {
      await dispatch(submitFeedback(answers));
      if (painRose(answers.painNow, programme.startPain)) {
        navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'CheckIn' }] });
      } else {
        haptic('success');
        navigation.goBack();
      }
    });

  return <FeedbackForm session={session} busy={busy} error={error} onSubmit={submit} />;
}
