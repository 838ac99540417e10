import { useState } from 'react';

import { Text, TextField } from '@/components/common';
import { PainWords } from '@/components/pain/PainWords';
import { useAppDispatch } from '@/hooks/store';
import { toldLabel, type Told } from '@/services/pain/history';
import { placeLabel, sidesOf } from '@/services/pain/places';
import { revisePain } from '@/services/pain/revise';
import { correctFact, deleteFacts } from '@/store/slices/pain';
import type { Pain } from '@/types/pain';
import { painDescriptionSchema, painFactSchema } from '@/types/painFact';
import { PAIN_TYPES } from '@/types/region';
import { checked } from '@/utils/checked';

import { Correctable } from './Correctable';
import { OneOf } from './OneOf';
import { ReachChoice } from './ReachChoice';
import { ScoreKeys } from './ScoreKeys';

/** What was said of one pain at one time. `onDone` learns whether the change raised a flag. */
export function ToldCard({
  told,
  onDone,
}: {
  told: Told;
  onDone(raised: boolean): void;
}) {
  const dispatch = useAppDispatch();
  const [fact, setFact] = useState(told.fact);
  const { description } = fact;
  const { note, description: described } = told.fact;
  const describe = (answers: Partial<Pain>) =>
    setFact({
      ...fact,
      description: painDescriptionSchema.parse(
        revisePain({ ...told.pain, ...description }, answers)
      ),
    });

  const form = (
    <>
      <ScoreKeys
        label={placeLabel(told.pain)}
        value={fact.ended ? 'gone' : fact.score ?? undefined}
        onChange={(key) =>
          setFact({ ...fact, ended: key === 'gone', score: key === 'gone' ? null : key })
        }
      />
      {description && (
        <>
          <OneOf
            title="Side"
            options={sidesOf(description.regionCode)}
            chosen={description.side}
            onChoose={(side) => describe({ side })}
          />
          <OneOf
            title="Feeling"
            options={PAIN_TYPES}
            chosen={description.painType}
            onChoose={(painType) => describe({ painType })}
          />
          {!!described?.travelsTo?.length && (
            <ReachChoice
              pain={description}
              route={described.travelsTo}
              onChange={(travelsTo) => describe({ travelsTo })}
            />
          )}
        </>
      )}
      <TextField
        multiline
        label="Note"
        value={fact.note ?? ''}
        onChangeText={(text) => setFact({ ...fact, note: text || null })}
      />
    </>
  );
  return (
    <Correctable
      name={toldLabel(told)}
      form={form}
      consequence="It leaves your history for good. Any advice to see a doctor stays."
      onSave={async () =>
        onDone(await dispatch(correctFact(checked(painFactSchema, fact))))
      }
      onDelete={() => dispatch(deleteFacts([told.fact])).then(onDone)}
    >
      {told.fact.score === null ? (
        <>
          <Text variant="label">{toldLabel(told)}</Text>
          {!!note && <Text tone="secondary">{note}</Text>}
        </>
      ) : (
        <PainWords pains={[{ ...told.pain, note: note ?? undefined }]} full />
      )}
    </Correctable>
  );
}
