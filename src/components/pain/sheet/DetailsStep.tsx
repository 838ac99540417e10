import { useController, type Control } from 'react-hook-form';

import { Button, Prompt, SheetPage, Stack, Text, TextField } from '@/components/common';
import { EASERS, EXTRA_QUALITIES, TIME_OF_DAY_WORDS } from '@/config/painWords';
import { placeLabel } from '@/services/pain/places';
import { timeOfDaySchema, type Pain } from '@/types/pain';
import { PAIN_TYPES } from '@/types/region';
import { capitalise } from '@/utils/text';

import { PillChoices } from './PillChoices';
import type { StepProps } from './steps';

export function DetailsStep({
  values,
  change,
  go,
  control,
}: StepProps & { control: Control<Pain> }) {
  const { field: note, fieldState } = useController({ control, name: 'note' });
  const { travelsTo = [] } = values;
  return (
    <SheetPage footer={<Button label="Next" onPress={() => go()} />}>
      <Prompt question="Anything more?" hint="All of this is optional." />
      <Stack gap="gutter">
        <PillChoices
          title="It also feels"
          options={[
            ...EXTRA_QUALITIES,
            ...PAIN_TYPES.filter((type) => type !== values.painType),
          ]}
          chosen={values.qualities}
          labelOf={(quality) => capitalise(quality)}
          onChange={(qualities) => change({ qualities })}
        />
        <Stack gap="s">
          <Text variant="label" heading={3}>
            It travels to
          </Text>
          {travelsTo.length > 0 && <Text>{travelsTo.map(placeLabel).join('; ')}</Text>}
          <Button
            variant="outline"
            icon="human"
            label="Show where it travels"
            onPress={() => go('travel')}
          />
        </Stack>
        <PillChoices
          title="It is worst in the"
          options={timeOfDaySchema.options}
          chosen={values.timesOfDay}
          labelOf={(time) => TIME_OF_DAY_WORDS[time]}
          onChange={(timesOfDay) => change({ timesOfDay })}
        />
        <PillChoices
          title="It eases with"
          options={Object.keys(EASERS)}
          chosen={values.easedBy}
          labelOf={(id) => EASERS[id] ?? id}
          onChange={(easedBy) => change({ easedBy })}
        />
        <TextField
          multiline
          label="Note"
          value={note.value ?? ''}
          error={fieldState.error?.message}
          onChangeText={note.onChange}
        />
      </Stack>
    </SheetPage>
  );
}
