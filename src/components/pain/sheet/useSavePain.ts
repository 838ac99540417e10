import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useAppStore } from '@/hooks/useAppStore';
import { useHaptics } from '@/hooks/useHaptics';
import { heldSigns } from '@/services/health/record/sheet';
import { displacedBy, needsUnlock, withPain } from '@/services/pain/entry';
import { samePlace } from '@/services/pain/places';
import { newId } from '@/store/newId';
import { selectDraftsError, selectUnlocked } from '@/store/slices/account';
import {
  selectBlocked,
  selectCausesInDoubt,
  selectCheckInDue,
  selectFlags,
  selectLife,
} from '@/store/slices/health';
import { keepUrgentSigns, savePain } from '@/store/slices/pain';
import type { SignAnswers } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';
import type { PainDraft } from '@/types/painDraft';
import type { Place } from '@/types/region';

import type { OnSaved } from '../usePainMap';

const NOTHING_ASKED: SignAnswers = { signs: [], newSigns: [], asked: [] };

type Position = Omit<PainDraft, 'values'>;

interface Options {
  pains: readonly Pain[];
  position: Position;
  /** Keeps this in the draft. */
  remember(change: Partial<Position>): void;
  onSaved: OnSaved;
}

export function useSavePain({ pains, position, remember, onSaved }: Options) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const unlocked = useAppSelector(selectUnlocked);
  const draftsError = useAppSelector(selectDraftsError);
  const { run, error } = useAction();

  const [freshId] = useState(newId);
  const { formId = freshId, editing, isCorrection, ticked } = position;
  const flag = useAppSelector((state) =>
    selectFlags(state).find(({ id }) => id === formId)
  );
  const sheetOf = (pain: Pain, answers = ticked ?? NOTHING_ASKED) => ({
    formId,
    pain,
    editing,
    isCorrection,
    ...answers,
  });

  const replacedAt = (place: Place) =>
    displacedBy(pains, place).filter((other) => !editing || !samePlace(other, editing));
  const isLockedAt = (place: Place) =>
    !unlocked && needsUnlock(pains, withPain(pains, place, editing));

  /** A warning shows even if the pain could not be saved, or waits at the paywall. */
  function showWarning({ signs }: SignAnswers, raised: boolean) {
    const state = store.getState();
    const isNews =
      raised ||
      signs.length > 0 ||
      selectFlags(state).some(({ id }) => id === formId) ||
      selectCausesInDoubt(state).length > 0;
    if (selectBlocked(state) && isNews) {
      navigation.navigate('Doctor');
    }
  }

  async function save(pain: Pain, answers?: SignAnswers, alone = false) {
    const sheet = { ...sheetOf(pain, answers), alone };
    let raised = false;
    try {
      if (!alone && isLockedAt(pain)) {
        await dispatch(keepUrgentSigns(sheet));
        return remember({ formId, ticked: answers, step: 'locked' });
      }
      const saved = await dispatch(savePain(sheet));
      raised = saved.raised;
      playHaptic('success');
      onSaved(alone ? pains : replacedAt(pain), saved.undo);
    } finally {
      showWarning(sheet, raised);
    }
    if (!selectBlocked(store.getState()) && selectCheckInDue(store.getState())) {
      navigation.navigate('CheckIn');
    }
  }

  return {
    error: error ?? draftsError,
    unlocked,
    replacedAt,
    isLockedAt,
    /** What was ticked has raised a flag, which stays whatever becomes of the sheet. */
    hasFlag: flag !== undefined,
    finish: (pain: Pain, answers = ticked) => run(() => save(pain, answers)),
    keepOnly: (pain: Pain) => run(() => save(pain, ticked, true)),
    signsProps: (pain: Pain) => ({
      pain,
      otherPains: pains.filter((one) => !displacedBy(pains, pain, editing).includes(one)),
      isEmergency: Object.values(flag?.rules ?? {}).includes('emergency'),
      ticked: () => ticked ?? heldSigns(selectLife(store.getState()), sheetOf(pain)),
      onChange(answers: SignAnswers) {
        remember({ formId, ticked: answers });
        // If this save fails, the one at the end of the sheet says so.
        dispatch(keepUrgentSigns(sheetOf(pain, answers))).catch(() => undefined);
      },
    }),
  };
}
