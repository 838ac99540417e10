import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  Card,
  CheckRow,
  ChoiceCard,
  Prompt,
  Stack,
  Text,
  TextField,
} from '@/components/common';
import { QUESTIONS } from '@/config/health/questions';
import { UNITS } from '@/config/units';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { numberIn } from '@/services/units/quantity';
import { answersSchema, type Answers, type AnswerValue } from '@/types/health';
import type { Step } from '@/types/question';
import { capitalise } from '@/utils/text';

import { QuantityField } from './QuantityField';

interface Props {
  step: Step;
  why: string;
  answers: Answers;
  onAnswer(changes: Answers): void;
}

const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
] as const;

/** One screen's question, checked by the schema that the record uses. */
export function StepForm({ step, why, answers, onAnswer }: Props) {
  const { short } = useLayoutRoom();
  const { control, handleSubmit, setValue, watch } = useForm<Answers>({
    resolver: zodResolver(answersSchema),
    defaultValues: Object.fromEntries(
      step.questions.map((id) => [
        id,
        answers[id] ?? (step.kind === 'ticks' ? false : NaN),
      ])
    ),
  });
  const submit = handleSubmit((changes) => onAnswer(changes));
  const values = watch();
  const question = step.kind === 'single' ? QUESTIONS[step.id] : undefined;
  const heading = step.kind === 'single' ? QUESTIONS[step.id].label : step.title;

  function fields() {
    if (step.kind === 'ticks') {
      const any = step.questions.some((id) => values[id]);
      return (
        <>
          <Card>
            {step.questions.map((id) => (
              <CheckRow
                key={id}
                label={QUESTIONS[id].label}
                description={QUESTIONS[id].hint}
                checked={values[id] === true}
                onChange={(checked) => setValue(id, checked)}
              />
            ))}
          </Card>
          <Button label={any ? 'Continue' : 'None of these'} onPress={submit} />
        </>
      );
    }
    const { id } = step;
    if (question?.kind === 'number') {
      const units = UNITS[id];
      return (
        <>
          <Card>
            <Controller
              control={control}
              name={id}
              render={({ field, fieldState }) =>
                units ? (
                  <QuantityField
                    units={units}
                    value={Number(field.value)}
                    error={fieldState.error?.message}
                    onChange={field.onChange}
                    onSubmit={() => submit()}
                  />
                ) : (
                  <TextField
                    label={id === 'age' ? 'Age in years' : capitalise(question.unit)}
                    defaultValue={answers[id]?.toString()}
                    inputMode="numeric"
                    maxLength={12}
                    onChangeText={(text) => field.onChange(numberIn(text))}
                    onSubmitEditing={() => submit()}
                    error={fieldState.error?.message}
                  />
                )
              }
            />
          </Card>
          <Button label="Continue" onPress={submit} />
        </>
      );
    }
    return (question?.kind === 'choice' ? question.choices : YES_NO).map((choice) => (
      <ChoiceCard
        key={choice.label}
        title={choice.label}
        description={'hint' in choice ? choice.hint : undefined}
        selected={answers[id] === choice.value}
        onPress={() => {
          setValue(id, choice.value as AnswerValue);
          void submit();
        }}
      />
    ));
  }

  return (
    <Stack gap={short ? 'm' : 'gutter'}>
      <Prompt
        question={heading}
        hint={question?.hint}
        variant={short || heading.length > 70 ? 'title' : 'choice'}
        centred
      />
      <Stack>{fields()}</Stack>
      <Text centred>Why we ask: {why}</Text>
    </Stack>
  );
}
