import { View } from 'react-native';

import { CheckRow, Text } from '@/components/common';
import { QUESTIONS } from '@/config/health/questions';
import type { AnswerId, Answers, AnswerValue } from '@/types/health';

import { RadioRow } from './RadioRow';

interface Props {
  ids: AnswerId[];
  answers: Answers;
  onAnswer(change: Answers): void;
}

/** Questions that matter for this pain only. They share the page, and its "None of these". */
export function FurtherQuestions({ ids, answers, onAnswer }: Props) {
  if (ids.length === 0) {
    return null;
  }
  return (
    <View>
      <Text variant="label" heading={3}>
        With this pain, these matter too
      </Text>
      {ids.map((id) => {
        const question = QUESTIONS[id];
        return question.kind === 'choice' ? (
          <RadioRow<string | AnswerValue>
            key={id}
            label={question.label}
            choices={question.choices}
            value={answers[id]}
            onChange={(value) => onAnswer({ [id]: value })}
          />
        ) : (
          <CheckRow
            key={id}
            label={question.label}
            description={question.hint}
            checked={answers[id] === true}
            onChange={(checked) => onAnswer({ [id]: checked })}
          />
        );
      })}
    </View>
  );
}
