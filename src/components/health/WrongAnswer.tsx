import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Dialog, Group, Notice, Row } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useAppStore } from '@/hooks/useAppStore';
import { causeKey, causesOf, distinctCauses } from '@/services/health/record/causes';
import { tickOf } from '@/services/health/record/corrections';
import { findingsOfFlag, findingsOfFlags } from '@/services/health/record/flagFindings';
import { painsBehind } from '@/services/health/record/situation';
import { placePhrase } from '@/services/pain/places';
import {
  selectFlags,
  selectPains,
  selectRecord,
  takeBack,
  takeBackPain,
} from '@/store/slices/health';
import type { Cause, Flag, Situation } from '@/types/healthRecord';
import { PlainError } from '@/utils/errors';

import { causeWords } from './causeWords';

type FlaggedPain = Situation['pains'][number];

/** The pains that raised a flag by themselves, with no answer or sign. */
const painsAlone = (flags: Flag[]) =>
  new Map(
    flags.flatMap((flag) =>
      findingsOfFlag(flag)
        .filter((finding) => causesOf(finding).length === 0)
        .flatMap((finding) => painsBehind(finding, flag.situation.pains))
        .map((pain) => [pain.id, pain])
    )
  );

/** "Getting worse" can raise a flag again without being part of its rule. */
const worsenings = ({ situation: { reports, pains } }: Flag) =>
  reports
    .filter(({ seen, signs }) => !seen && signs.includes('getting-worse'))
    .flatMap(({ painId }) => pains.filter(({ id }) => id === painId))
    .map((pain) => ({ ...pain, sign: 'getting-worse' as const }));

/** Leads to each answer, sign or pain that a flag rests on, so that a mistake can be put right. */
export function WrongAnswer({ flags }: { flags: Flag[] }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const record = useAppSelector(selectRecord);
  const mapped = useAppSelector(selectPains);
  const [open, setOpen] = useState(false);
  const [doubted, setDoubted] = useState<Cause | FlaggedPain>();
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
  const causes = distinctCauses([
    ...findingsOfFlags(flags).flatMap((finding) => [
      ...finding.answers.map((answer) => ({ answer })),
      ...causesOf(finding),
    ]),
    ...causesOf({ answers: [], signs: flags.flatMap(worsenings) }),
  ]);
  const close = () => setDoubted(undefined);
  const stillMapped =
    doubted && 'id' in doubted && mapped.some(({ id }) => id === doubted.id);

  async function correct(wrong: Cause | FlaggedPain) {
    await dispatch('id' in wrong ? takeBackPain(wrong.id) : takeBack(wrong));
    if ('id' in wrong && painsAlone(selectFlags(store.getState())).has(wrong.id)) {
      throw new PlainError('As it is marked on the map, this pain still needs checking.');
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
              'answer' in cause && !tickOf(record, cause.answer)
                ? navigation.navigate('Question', { ids: [cause.answer] })
                : setDoubted(cause)
            }
          />
        ))}
        {[...painsAlone(flags)].map(([id, pain]) => (
          <Row
            key={id}
            label={`The pain in ${placePhrase(pain)}`}
            onPress={() => setDoubted(pain)}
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
