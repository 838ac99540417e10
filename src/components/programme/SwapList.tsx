import { useState } from 'react';

import { Group, Prompt, Row, SheetPage, Text, TextField } from '@/components/common';
import { doseText } from '@/services/programme/dose';
import { searchExercises } from '@/services/programme/edit';
import type { Exercise } from '@/types/exercise';

const SHOWN = 8;

interface Props {
  /** Best first. */
  exercises: Exercise[];
  onPick(exercise: Exercise): void;
}

export function SwapList({ exercises, onPick }: Props) {
  const [query, setQuery] = useState('');
  const found = searchExercises(exercises, query);
  return (
    <SheetPage>
      <Prompt
        question="Swap it for which?"
        hint="These suit your pain and your answers."
      />
      <TextField
        label="Search exercises"
        value={query}
        onChangeText={setQuery}
        maxLength={60}
      />
      {found.length > 0 && (
        <Group>
          {found.slice(0, SHOWN).map((exercise) => (
            <Row
              key={exercise.id}
              label={exercise.title}
              value={doseText(exercise)}
              onPress={() => onPick(exercise)}
            />
          ))}
        </Group>
      )}
      <Text tone="secondary" aria-live="polite">
        {found.length === 0
          ? 'We have none like that which suits you just now. Try another word, or go back.'
          : found.length > SHOWN && `Search to see ${found.length - SHOWN} more.`}
      </Text>
    </SheetPage>
  );
}
