import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import {
  Button,
  Card,
  Inline,
  Notice,
  Pill,
  Prompt,
  Screen,
  TextField,
} from '@/components/common';
import { AbilityScale } from '@/components/plan/AbilityScale';
import { usePlanAction } from '@/components/plan/usePlanAction';
import { withPlan, type PlanProps } from '@/components/plan/withPlan';
import { useDraft } from '@/hooks/useDraft';
import { goalIdeas } from '@/services/plan/goals';
import { addGoal } from '@/store/slices/plan/goals';
import { activitySchema } from '@/types/plan';

const TITLE = 'Your goal';
const textSchema = z.string();

function NewGoal({ standing: { person, plan } }: PlanProps) {
  const navigation = useNavigation();
  const { save, error } = usePlanAction();
  const [text = '', setText] = useDraft('goal', textSchema);
  const [activity, setActivity] = useState<string>();
  const [fault, setFault] = useState<string>();

  function takeOwn() {
    const parsed = activitySchema.safeParse(text);
    setFault(parsed.error?.issues[0]?.message);
    setActivity(parsed.data);
  }

  function finish() {
    setText(undefined);
    navigation.goBack();
  }

  return (
    <Screen
      look="guided"
      title={TITLE}
      scrollKey={activity ?? ''}
      onBack={activity ? () => setActivity(undefined) : undefined}
      footer={error && <Notice tint="danger">{error}</Notice>}
    >
      <Prompt question={activity ?? 'What would you like to be able to do again?'} />
      {activity ? (
        <Card>
          <AbilityScale onChange={(score) => save(addGoal(activity, score), finish)} />
        </Card>
      ) : (
        <>
          <Card>
            <Inline wrap>
              {goalIdeas(person.pains, plan).map((idea) => (
                <Pill key={idea} label={idea} onPress={() => setActivity(idea)} />
              ))}
            </Inline>
          </Card>
          <Card>
            <TextField
              label="Or in your own words"
              value={text}
              error={fault}
              returnKeyType="next"
              onChangeText={(typed) => setText(typed || undefined)}
              onSubmitEditing={takeOwn}
            />
            <Button label="Continue" onPress={takeOwn} />
          </Card>
        </>
      )}
    </Screen>
  );
}

export const GoalScreen = withPlan<{}>(TITLE, NewGoal);
