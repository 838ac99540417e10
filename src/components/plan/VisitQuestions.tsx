import { useState } from 'react';
import { z } from 'zod';

import {
  Button,
  Card,
  Fill,
  IconButton,
  Inline,
  Notice,
  Text,
  TextField,
} from '@/components/common';
import { useDraft } from '@/hooks/useDraft';
import { changeVisit } from '@/store/slices/plan/visits';
import { MAX_QUESTIONS, questionSchema, type Appointment } from '@/types/plan';
import { toggled, unique } from '@/utils/collections';

import { usePlanAction } from './usePlanAction';

const textSchema = z.string();

export function VisitQuestions({ booking: { id, questions } }: { booking: Appointment }) {
  const { save, error } = usePlanAction();
  const [text = '', setText] = useDraft('visit-question', textSchema);
  const [fault, setFault] = useState<string>();

  function add() {
    const parsed = questionSchema.safeParse(text);
    setFault(parsed.error?.issues[0]?.message);
    if (parsed.success) {
      save(changeVisit(id, { questions: unique([...questions, parsed.data]) }), () =>
        setText(undefined)
      );
    }
  }

  return (
    <Card>
      <Text variant="label" heading={2}>
        Questions to ask
      </Text>
      {questions.map((question) => (
        <Inline key={question}>
          <Fill>
            <Text variant="large">{question}</Text>
          </Fill>
          <IconButton
            small
            icon="close"
            label={`Remove: ${question}`}
            onPress={() =>
              save(changeVisit(id, { questions: toggled(questions, question) }))
            }
          />
        </Inline>
      ))}
      {questions.length < MAX_QUESTIONS ? (
        <>
          <TextField
            label="A question of your own"
            value={text}
            error={fault}
            returnKeyType="done"
            onChangeText={(typed) => setText(typed || undefined)}
            onSubmitEditing={add}
          />
          <Button variant="outline" label="Add the question" onPress={add} />
        </>
      ) : (
        <Text tone="secondary">
          Five is plenty for one visit. Remove one to add another.
        </Text>
      )}
      <Notice tint="danger">{error}</Notice>
    </Card>
  );
}
