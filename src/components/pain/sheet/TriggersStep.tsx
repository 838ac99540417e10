import {
  Button,
  Notice,
  Pill,
  Inline,
  Prompt,
  SheetPage,
  TextField,
} from '@/components/common';
import { triggersFor } from '@/config/triggers';
import { triggerFromWords, triggerLabel } from '@/services/pain/words';
import { MAX_TRIGGER_LENGTH } from '@/types/pain';
import type { SheetStep } from '@/types/painDraft';
import { unique } from '@/utils/collections';

import { PillChoices } from './PillChoices';
import type { StepProps } from './steps';

interface Props extends StepProps {
  /** Undefined until the person opens the box. */
  typed?: string;
  onType(typed: string | undefined): void;
}

export function TriggersStep({
  values: { regionCode, triggers, painType, travelsTo },
  change,
  go,
  typed,
  onType,
}: Props) {
  const own = triggerFromWords(typed ?? '');
  const tooLong = own.length > MAX_TRIGGER_LENGTH;
  const mustTravel = painType === 'radiating' && !travelsTo?.length;

  function addOwn() {
    if (typed !== undefined && !tooLong) {
      change({ triggers: own ? unique([...triggers, own]) : triggers });
      onType(undefined);
    }
    return !tooLong;
  }
  // Words that were typed count, whether or not "Add" was pressed.
  const leave = (step?: SheetStep) => addOwn() && go(step);

  return (
    <SheetPage
      footer={
        <>
          <Notice tint="danger">
            {tooLong &&
              `Please keep it to ${MAX_TRIGGER_LENGTH} letters. There is room for more in the note.`}
          </Notice>
          {mustTravel && (
            <Button
              variant="link"
              icon="map-marker-multiple-outline"
              label="Show where it travels"
              onPress={() => leave('travel')}
            />
          )}
          <Button
            variant="link"
            icon="playlist-plus"
            label="Add more detail"
            onPress={() => leave('details')}
          />
          <Button
            label={triggers.length > 0 || own ? 'Next' : 'Nothing special'}
            onPress={() => leave()}
          />
        </>
      }
    >
      <Prompt question="What makes it worse?" hint="Pick any that fit." />
      <PillChoices
        options={unique([...triggersFor(regionCode), ...triggers])}
        chosen={triggers}
        labelOf={triggerLabel}
        onChange={(chosen) => change({ triggers: chosen })}
      />
      {typed === undefined ? (
        <Inline>
          <Pill icon="plus" label="Something else" onPress={() => onType('')} />
        </Inline>
      ) : (
        <>
          <TextField
            autoFocus
            label="In your own words"
            value={typed}
            onChangeText={onType}
            onSubmitEditing={addOwn}
          />
          <Button variant="outline" label="Add" onPress={addOwn} />
        </>
      )}
    </SheetPage>
  );
}
