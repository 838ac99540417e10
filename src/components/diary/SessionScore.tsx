import { useState } from 'react';

import { ScorePicker, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks/store';
import { correctFeedback, deleteFeedback } from '@/store/slices/feedback';

import { Correctable } from './Correctable';

export function SessionScore({ id, painNow }: { id: string; painNow: number }) {
  const dispatch = useAppDispatch();
  const [score, setScore] = useState(painNow);
  const name = `After exercise · ${painNow}`;
  return (
    <Correctable
      name={name}
      form={<ScorePicker value={score} onChange={setScore} />}
      consequence="The session still counts as done."
      onSave={() => dispatch(correctFeedback(id, score))}
      onDelete={() => dispatch(deleteFeedback(id))}
    >
      <Text variant="large">{name}</Text>
    </Correctable>
  );
}
