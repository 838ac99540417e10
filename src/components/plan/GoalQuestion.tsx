import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card, Notice, Text } from '@/components/common';
import { TapShield } from '@/components/common/TapShield';
import { scoreGoal } from '@/store/slices/plan/goals';
import type { Goal } from '@/types/plan';

import { AbilityScale } from './AbilityScale';
import { usePlanAction } from './usePlanAction';

/** Asks for the score of a goal that is due, and then says how it compares. */
export function GoalQuestion({ goal }: { goal?: Goal }) {
  const navigation = useNavigation();
  const { save, error } = usePlanAction();
  const [saved, setSaved] = useState<string>();
  return (
    <>
      <Notice
        tint="info"
        action={{ label: 'Change', onPress: () => navigation.navigate('Plan') }}
      >
        {saved}
      </Notice>
      {goal && (
        <Card
          key={goal.id}
          strip={{ tint: 'info', icon: 'flag-outline', label: 'Your goal' }}
        >
          <Text variant="section" heading={2}>
            {goal.activity}
          </Text>
          <AbilityScale
            onChange={(score) =>
              save(scoreGoal(goal.id, score), () =>
                setSaved(
                  `${goal.activity}: ${score} of 10. It began at ${goal.scores[0]?.score}.`
                )
              )
            }
          />
          <Notice tint="danger">{error}</Notice>
          <TapShield />
        </Card>
      )}
    </>
  );
}
