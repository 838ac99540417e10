import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Screen, Text } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { CorrectScore } from '@/components/pain/CorrectScore';
import { PainFigure } from '@/components/pain/PainFigure';
import { PainWords } from '@/components/pain/PainWords';
import { useAppDispatch } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import { toldLabel, type HistoryEntry } from '@/services/pain/history';
import { placePhrase } from '@/services/pain/places';
import { correctFact, deleteFacts } from '@/store/slices/pain';
import { dayAndTime } from '@/utils/dates';

export function EntryScreen({ route }: StaticScreenProps<{ entry: HistoryEntry }>) {
  const { at, told } = route.params.entry;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useToday().date;
  const [deleting, setDeleting] = useState(false);
  const scored = told.filter(({ fact }) => fact.score !== null).map(({ pain }) => pain);
  return (
    <Screen title="Pain map">
      <Card>
        <Text variant="section" heading={2}>
          {dayAndTime(at, today)}
        </Text>
        {scored.length > 0 && <PainFigure pains={scored} />}
      </Card>
      {told.map(({ fact, pain }) => (
        <Card key={fact.id}>
          {fact.score === null ? (
            <>
              <Text variant="label">{toldLabel({ fact, pain })}</Text>
              {!!fact.note && <Text tone="secondary">{fact.note}</Text>}
            </>
          ) : (
            <>
              <PainWords pains={[{ ...pain, note: fact.note ?? undefined }]} full />
              <CorrectScore
                of={`the pain in ${placePhrase(pain)}`}
                score={fact.score}
                onCorrect={(score) =>
                  dispatch(correctFact({ ...fact, score })).then(navigation.goBack)
                }
              />
            </>
          )}
        </Card>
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
          onDelete={() =>
            dispatch(deleteFacts(told.map(({ fact }) => fact))).then(navigation.goBack)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
