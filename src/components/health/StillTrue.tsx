import { Card, Text } from '@/components/common';
import { QUESTIONS } from '@/config/health/questions';
import { causeKey } from '@/services/health/record/causes';
import type { Cause } from '@/types/healthRecord';

import { causeWords } from './causeWords';
import { RadioRow } from './RadioRow';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface Props {
  causes: Cause[];
  /** By `causeKey`. */
  answers?: Record<string, boolean>;
  onAnswer(cause: Cause, isTrue: boolean): void;
}

/** Asks again what the person said a while ago. */
export function StillTrue({ causes, answers = {}, onAnswer }: Props) {
  return causes.length === 0 ? null : (
    <Card>
      <Text variant="section" heading={2}>
        Is this still true?
      </Text>
      {causes.map((cause) => (
        <RadioRow
          key={causeKey(cause)}
          label={'answer' in cause ? QUESTIONS[cause.answer].label : causeWords(cause)}
          choices={YES_OR_NO}
          value={answers[causeKey(cause)]}
          onChange={(isTrue) => onAnswer(cause, isTrue)}
        />
      ))}
    </Card>
  );
}
