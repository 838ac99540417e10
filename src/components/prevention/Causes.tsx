import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import { Button, Card, Notice, Stack, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { checkAdvice } from '@/services/prevention/answers';
import { selectUnlocked } from '@/store/slices/account';
import type { CauseAnswers, PossibleCause } from '@/types/prevention';

import { useCauseDraft } from './useCauseDraft';

interface Props {
  causes: PossibleCause[];
  /** Missing until the questions have been answered. */
  answers?: CauseAnswers;
  /** False in relief, where an old result can only be read. */
  askable: boolean;
}

export function Causes({ causes, answers, askable }: Props) {
  const navigation = useNavigation();
  const unlocked = useAppSelector(selectUnlocked);
  const [draft] = useCauseDraft();
  const answered = answers !== undefined;
  const afterChecks = checkAdvice(answers ?? {});
  const start = answered ? 'Answer again' : 'Answer the questions';
  const ask = () =>
    unlocked
      ? navigation.navigate('CauseQuestions')
      : navigation.navigate('Unlock', { reason: 'prevention' });

  return (
    <Card>
      <Text variant="section" heading={2}>
        Possible causes
      </Text>
      {causes.map(({ id, title, reason, advice }) => (
        <Stack key={id} gap="s">
          <Divider />
          <Text variant="strong" heading={3}>
            {title}
          </Text>
          <Text tone="secondary">{reason}</Text>
          <Text>{advice}</Text>
        </Stack>
      ))}
      <Notice tint="info">{afterChecks.join('\n\n')}</Notice>
      {answered && causes.length + afterChecks.length === 0 && (
        <Text>Nothing in your answers stands out. Pain often has no single cause.</Text>
      )}
      {!answered && (
        <Text>
          A few questions about your day, your sleep and how you move can show what may
          play a part. They also fine-tune your chains.
        </Text>
      )}
      {askable && (
        <Button
          variant={answered ? 'outline' : 'filled'}
          label={draft ? 'Carry on with the questions' : start}
          onPress={ask}
        />
      )}
    </Card>
  );
}
