import { useState } from 'react';

import { Button, Card, Inline, Notice, Text } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { useAppDispatch } from '@/hooks/store';
import { goalRecord } from '@/services/plan/words';
import { finishGoal, scoreGoal } from '@/store/slices/plan/goals';
import type { Goal } from '@/types/plan';

import { AbilityScale } from './AbilityScale';
import { usePlanAction } from './usePlanAction';

export function GoalCard({ goal, paused }: { goal: Goal; paused: boolean }) {
  const dispatch = useAppDispatch();
  const { save, error } = usePlanAction();
  const [doing, setDoing] = useState<'Score it' | 'Finish'>();
  const close = () => setDoing(undefined);
  return (
    <Card>
      <Text variant="section" heading={3}>
        {goal.activity}
      </Text>
      <Text tone="secondary" aria-live="polite">
        {goalRecord(goal)}
      </Text>
      <Inline wrap gap="xl">
        {(['Score it', 'Finish'] as const).map((label) => (
          <Button
            key={label}
            variant="link"
            label={label}
            disabled={paused && label === 'Score it'}
            spokenLabel={`${label}: ${goal.activity}`}
            onPress={() => setDoing(doing === label ? undefined : label)}
          />
        ))}
      </Inline>
      {doing === 'Score it' && (
        <AbilityScale onChange={(score) => save(scoreGoal(goal.id, score), close)} />
      )}
      <Notice tint="danger">{error}</Notice>
      {doing === 'Finish' && (
        <ConfirmDelete
          title="Finish this goal?"
          message="We stop asking about it, and you can choose another."
          label="Finish it"
          onDelete={() => dispatch(finishGoal(goal.id))}
          onClose={close}
        />
      )}
    </Card>
  );
}
