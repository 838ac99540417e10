import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { deeperGroupsFor, nextStep } from '@/services/health/questionnaire';
import { selectAnswers, selectPains } from '@/store/slices/health';

/** The optional groups that are not yet answered, each with what it may add. */
export function DeeperQuestions() {
  const navigation = useNavigation();
  const answers = useAppSelector(selectAnswers);
  const groups = deeperGroupsFor(answers, useAppSelector(selectPains)).filter(
    ({ steps }) => nextStep(answers, steps)
  );
  return groups.length === 0 ? null : (
    <Group title="Tell us more, if you like">
      {groups.map(({ id, title, mayAdd, steps }) => (
        <Row
          key={id}
          label={title}
          value={mayAdd}
          onPress={() => navigation.navigate('Question', { steps })}
        />
      ))}
    </Group>
  );
}
