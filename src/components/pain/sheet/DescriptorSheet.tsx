import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Dialog,
  Notice,
  ProgressDots,
  Sheet,
  SheetBar,
  Text,
} from '@/components/common';
import { PainSigns } from '@/components/health/PainSigns';
import { MAIN_STEPS, shownPlace, stepBefore } from '@/services/pain/draft';
import { displacedBy, withPain } from '@/services/pain/entry';
import { placeLabel, samePlace } from '@/services/pain/places';
import { chipLabel } from '@/services/pain/words';
import { SPACE } from '@/theme';
import { painSchema, type Pain } from '@/types/pain';
import type { PainDraft } from '@/types/painDraft';
import { listOf } from '@/utils/text';

import { DepthStep, DurationStep, IntensityStep, TypeStep } from './basicSteps';
import { DetailsStep } from './DetailsStep';
import { LockedStep } from './LockedStep';
import { PlaceChooser } from './PlaceChooser';
import { ReviewStep } from './ReviewStep';
import { TravelStep } from './TravelStep';
import { TriggersStep } from './TriggersStep';
import { useSavePain } from './useSavePain';
import { useSheetForm } from './useSheetForm';

interface Props {
  start: PainDraft;
  /** What is on the map already. */
  pains: readonly Pain[];
  onDraft(draft: PainDraft): void;
  onClose(): void;
}

/** One pain, one question at a time. */
export function DescriptorSheet({ start, pains, onDraft, onClose }: Props) {
  const { control, values, position, move, change, go } = useSheetForm(start, onDraft);
  const { step, editing, view } = position;
  const [leaving, setLeaving] = useState(false);
  const { error, unlocked, othersThan, saveAs, finish } = useSavePain({
    pains,
    editing,
    onSaved: onClose,
    onLocked() {
      move({ step: 'locked' });
      // A flag opens the doctor screen at once, which closes the sheet before its next effect.
      onDraft({ ...position, step: 'locked', values });
    },
  });
  const pain = painSchema.safeParse(values).data;
  const place = shownPlace(values);
  const replaced = values.side
    ? displacedBy(pains, place).filter((other) => !editing || !samePlace(other, editing))
    : [];

  const saveWaiting = useEffectEvent(
    () => pain && step === 'locked' && saveAs(withPain(pains, pain, editing))
  );
  useEffect(() => void (unlocked && saveWaiting()), [unlocked]);

  const before = stepBefore(position);
  const back = before && (() => go(before));
  const untouched = editing
    ? pains.some(
        (saved) => JSON.stringify(painSchema.parse(saved)) === JSON.stringify(pain)
      )
    : values.intensity === undefined;
  const close = () =>
    untouched && !position.typedTrigger ? onClose() : setLeaving(true);

  function page() {
    const props = { values, change, go };
    switch (step) {
      case 'type':
        return (
          <TypeStep {...props}>
            <PlaceChooser
              values={values}
              view={view}
              point={position.point}
              onMove={(moved, framing) => {
                change(moved);
                move({ point: undefined, ...framing });
              }}
            />
            <Notice tint="info">
              {replaced.length > 0 &&
                `This will replace ${listOf(replaced.map(chipLabel))}.`}
            </Notice>
          </TypeStep>
        );
      case 'intensity':
        return <IntensityStep {...props} />;
      case 'depth':
        return <DepthStep {...props} />;
      case 'duration':
        return <DurationStep {...props} />;
      case 'triggers':
        return (
          <TriggersStep
            {...props}
            typed={position.typedTrigger}
            onType={(typedTrigger) => move({ typedTrigger })}
          />
        );
      case 'details':
        return <DetailsStep {...props} control={control} />;
      case 'travel':
        return <TravelStep {...props} startView={view} />;
      case 'review':
        return pain && <ReviewStep pain={pain} go={go} />;
      case 'signs':
        return (
          pain && (
            <PainSigns
              pain={pain}
              otherPains={othersThan(pain)}
              onDone={(signs) => finish(pain, signs)}
            />
          )
        );
      case 'locked':
        return (
          pain && (
            <LockedStep
              pain={pain}
              onReplace={() => saveAs([pain])}
              onDiscard={onClose}
            />
          )
        );
    }
  }

  return (
    <Sheet label="Describe your pain" onBack={back ?? close}>
      <SheetBar onBack={back} onClose={close}>
        {step !== 'type' && step !== 'review' && (
          <Text variant="strong" centred>
            {placeLabel(place)}
          </Text>
        )}
        {!editing && MAIN_STEPS.includes(step) && (
          <ProgressDots step={MAIN_STEPS.indexOf(step) + 1} total={MAIN_STEPS.length} />
        )}
      </SheetBar>
      <View style={styles.error}>
        <Notice tint="danger">{error}</Notice>
      </View>
      {page()}
      {leaving && (
        <Dialog
          title={editing ? 'Leave without saving?' : 'Leave this pain out?'}
          message="What you just entered will not be saved."
          onClose={() => setLeaving(false)}
        >
          <Button label="Carry on" onPress={() => setLeaving(false)} />
          <Button variant="outline" tone="danger" label="Discard" onPress={onClose} />
        </Dialog>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: SPACE.gutter } });
