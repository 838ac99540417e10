import { useController, type Control } from 'react-hook-form';

import {
  Button,
  Notice,
  Prompt,
  SheetPage,
  Stack,
  Text,
  TextField,
} from '@/components/common';
import { EASERS, EXTRA_QUALITIES, TIME_OF_DAY_WORDS } from '@/config/painWords';
import { easersFor } from '@/config/triggers';
import { placeLabel } from '@/services/pain/places';
import { BEGAN_WORDS, COURSE_WORDS } from '@/services/pain/words';
import { timeOfDaySchema, type Pain } from '@/types/pain';
import { PAIN_TYPES } from '@/types/region';
import { unique } from '@/utils/collections';
import { capitalise } from '@/utils/text';

import { PillChoice, PillChoices } from './PillChoices';
import type { StepProps } from './steps';

export function DetailsStep({
  values,
  change,
  go,
  control,
}: StepProps & { control: Control<Pain> }) {
  const { field: note, fieldState } = useController({
    control,
    name: 'note',
    defaultValue: values.note,
  });
  const { travelsTo = [] } = values;
  return (
    <SheetPage
      footer={
        <>
          <Notice tint="danger">{fieldState.error?.message}</Notice>
          <Button label="Next" onPress={() => go()} />
        </>
      }
    >
      <Prompt question="Anything more?" hint="All of this is optional." />
      <Stack gap="gutter">
        <PillChoice
          title="Over time"
          labels={COURSE_WORDS}
          chosen={values.course}
          onChange={(course) => change({ course })}
        />
        <PillChoice
          title="It began"
          labels={BEGAN_WORDS}
          chosen={values.began}
          onChange={(began) => change({ began })}
        />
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
          options={unique([...easersFor(values.regionCode), ...(values.easedBy ?? [])])}
          chosen={values.easedBy}
          labelOf={(id) => EASERS[id] ?? id}
          onChange={(easedBy) => change({ easedBy })}
        />
        <TextField
          multiline
          label="Note"
          value={note.value ?? ''}
          onChangeText={note.onChange}
        />
      </Stack>
    </SheetPage>
  );
}
