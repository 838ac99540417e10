import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Dialog, Group, Notice, Row } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { causeKey, causesOf, distinctCauses } from '@/services/health/record/causes';
import { placeKey, placePhrase } from '@/services/pain/places';
import { correctPain, correctSigns, selectSignedPains } from '@/store/slices/health';
import type { PlacedSign } from '@/types/health';
import type { Flag } from '@/types/healthRecord';
import type { Place } from '@/types/region';

import { causeWords } from './causeWords';

/** Leads to each answer, sign or pain that a flag rests on, so that a mistake can be put right. */
export function WrongAnswer({ flags }: { flags: Flag[] }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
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
  const findings = flags.map(({ finding }) => finding);
  const causes = distinctCauses(
    findings.flatMap(({ answers, signs }) => [
      ...answers.map((answer) => ({ answer })),
      ...signs,
    ])
  );
  const places = new Map(
    findings
      .filter((finding) => causesOf(finding).length === 0)
      .flatMap((finding) => finding.places.map((place) => [placeKey(place), place]))
  );
  const close = () => setDoubted(undefined);
  const stillMapped =
    doubted && !('sign' in doubted) && mapped.includes(placeKey(doubted));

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
            onPress={() =>
              run(() =>
                dispatch(
                  'sign' in doubted ? correctSigns([doubted]) : correctPain(doubted)
                ).then(close)
              )
            }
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
