import { Card, Text } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { correctFeedback } from '@/store/slices/feedback';
import { selectLastFeedback } from '@/store/slices/programme';

import { CorrectScore } from './CorrectScore';

export function LastSessionScore() {
  const dispatch = useAppDispatch();
  const feedback = useAppSelector(selectLastFeedback);
  return (
    feedback && (
      <Card>
        <Text variant="label">{`After your last session: ${feedback.painNow} of 10`}</Text>
        <CorrectScore
          of="your pain after that session"
          score={feedback.painNow}
          onCorrect={(score) => dispatch(correctFeedback(feedback.id, score))}
        />
      </Card>
    )
  );
}
