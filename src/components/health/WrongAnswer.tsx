import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Dialog, Group, Notice, Row } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useAppStore } from '@/hooks/useAppStore';
import { causeKey, causesOf, distinctCauses } from '@/services/health/record/causes';
import { placeKey, placePhrase } from '@/services/pain/places';
import {
  correctPain,
  correctSigns,
  selectFlags,
  selectSignedPains,
} from '@/store/slices/health';
import type { PlacedSign } from '@/types/health';
import type { Flag } from '@/types/healthRecord';
import type { Place } from '@/types/region';
import { PlainError } from '@/utils/errors';

import { causeWords } from './causeWords';

/** The places whose pain raised a flag by itself, with no answer or sign. */
const placesBehind = (flags: Flag[]) =>
  new Map(
    flags
      .filter(({ finding }) => causesOf(finding).length === 0)
      .flatMap(({ finding }) => finding.places.map((place) => [placeKey(place), place]))
  );

/** Leads to each answer, sign or pain that a flag rests on, so that a mistake can be put right. */
export function WrongAnswer({ flags }: { flags: Flag[] }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const mapped = useAppSelector(selectSignedPains).map(placeKey);
  const [open, setOpen] = useState(false);
  const [doubted, setDoubted] = useState<PlacedSign | Place>();
  const { run, busy, error } = useAction();

  if (!open) {
    return (
      <Button
        variant="outline"
        label="I answered wrongly"
        onPress={() => setOpen(true)}
      />
    );
  }
  const causes = distinctCauses(
    flags.flatMap(({ finding: { answers, signs } }) => [
      ...answers.map((answer) => ({ answer })),
      ...signs.filter((sign) => 'side' in sign),
    ])
  );
  const places = placesBehind(flags);
  const close = () => setDoubted(undefined);
  const stillMapped =
    doubted && !('sign' in doubted) && mapped.includes(placeKey(doubted));

  async function correct(wrong: PlacedSign | Place) {
    if ('sign' in wrong) {
      await dispatch(correctSigns([wrong]));
    } else {
      await dispatch(correctPain(wrong));
      if (placesBehind(selectFlags(store.getState())).has(placeKey(wrong))) {
        throw new PlainError(
          'As it is marked on the map, this pain still needs checking.'
        );
      }
    }
    close();
  }

  return (
    <>
      <Group title="Which answer was wrong?">
        {causes.map((cause) => (
          <Row
            key={causeKey(cause)}
            label={causeWords(cause)}
            onPress={() =>
              'answer' in cause
                ? navigation.navigate('Question', { ids: [cause.answer] })
                : setDoubted(cause)
            }
          />
        ))}
        {[...places].map(([key, place]) => (
          <Row
            key={key}
            label={`The pain in ${placePhrase(place)}`}
            onPress={() => setDoubted(place)}
          />
        ))}
      </Group>
      {doubted && (
        <Dialog
          title="Was this a mistake?"
          message={
            stillMapped
              ? 'Put this pain right on the map first, or remove it. Then come back and confirm here.'
              : 'If it was true at the time, you should still be seen, even if it has passed.'
          }
          onClose={close}
        >
          <Notice tint="danger">{error}</Notice>
          <Button
            label="Yes, it was a mistake"
            busy={busy}
            onPress={() => run(() => correct(doubted))}
          />
          {stillMapped && (
            <Button
              variant="outline"
              label="Open the map"
              onPress={() => {
                close();
                navigation.navigate('PainMap', undefined, { pop: true });
              }}
            />
          )}
          <Button variant="outline" label="No, keep it" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
