import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Notice, Screen } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { ToldCard } from '@/components/diary/ToldCard';
import { WhenRow } from '@/components/diary/WhenRow';
import { PainFigure } from '@/components/pain/PainFigure';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import type { HistoryEntry } from '@/services/pain/history';
import { deleteFacts, moveFacts } from '@/store/slices/pain';

export function EntryScreen({ route }: StaticScreenProps<{ entry: HistoryEntry }>) {
  const { at, told } = route.params.entry;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run, error } = useAction();
  const [deleting, setDeleting] = useState(false);
  const scored = told.filter(({ fact }) => fact.score !== null).map(({ pain }) => pain);
  const facts = told.map(({ fact }) => fact);
  const done = (raised: boolean) =>
    navigation.dispatch(raised ? StackActions.replace('Doctor') : StackActions.pop());
  return (
    <Screen title="Pain map">
      <WhenRow
        at={at}
        onChange={(to) => run(() => dispatch(moveFacts(facts, to)).then(done))}
      />
      <Notice tint="danger">{error}</Notice>
      {scored.length > 0 && (
        <Card>
          <PainFigure pains={scored} />
        </Card>
      )}
      {told.map((one) => (
        <ToldCard key={one.fact.id} told={one} onDone={done} />
      ))}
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
          onDelete={() => dispatch(deleteFacts(facts)).then(done)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
