import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Screen, Text } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { PainFigure } from '@/components/pain/PainFigure';
import { PainWords } from '@/components/pain/PainWords';
import { useAppDispatch } from '@/hooks/store';
import { deletePainEntry } from '@/store/slices/pain';
import type { PainEntry } from '@/types/pain';
import { dayAndTime } from '@/utils/dates';

export function EntryScreen({ route }: StaticScreenProps<{ entry: PainEntry }>) {
  const { id, createdAt, entries } = route.params.entry;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title="Pain map">
      <Card>
        <Text variant="section" heading={2}>
          {dayAndTime(createdAt)}
        </Text>
        <PainFigure pains={entries} />
        <PainWords pains={entries} full />
      </Card>
      <Button
        variant="outline"
        tone="danger"
        icon="delete-outline"
        label="Delete this map"
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <ConfirmDelete
          title="Delete this map?"
          message="It leaves your history for good. Any advice to see a doctor stays."
          label="Delete"
          onDelete={() => dispatch(deletePainEntry(id)).then(navigation.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
