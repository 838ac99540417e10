import { useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { displacedBy, needsUnlock, withPain } from '@/services/pain/entry';
import { selectDraftsError, selectUnlocked } from '@/store/slices/account';
import { recordSigns } from '@/store/slices/health';
import { saveMap, takeCheckIn } from '@/store/slices/painMap';
import type { SignId } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { Place } from '@/types/region';

interface Options {
  pains: readonly Pain[];
  editing?: Place;
  onSaved(): void;
  onLocked(): void;
}

export function useSavePain({ pains, editing, onSaved, onLocked }: Options) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const unlocked = useAppSelector(selectUnlocked);
  const draftsError = useAppSelector(selectDraftsError);
  const { run, error } = useAction();

  const othersThan = (pain: Pain) => {
    const displaced = displacedBy(pains, pain, editing);
    return pains.filter((other) => !displaced.includes(other));
  };

  async function save(next: Pain[], flagged = false) {
    await dispatch(saveMap(next));
    playHaptic('success');
    onSaved();
    if (!flagged && (await dispatch(takeCheckIn()))) {
      navigation.navigate('CheckIn');
    }
  }

  return {
    error: error ?? draftsError,
    unlocked,
    othersThan,
    saveAs: (next: Pain[]) => run(() => save(next)),
    /** The signs go first, so that neither a kill, a failed save nor the paywall loses a flag. */
    finish: (pain: Pain, signs: SignId[]) =>
      run(async () => {
        const flagged = await dispatch(recordSigns(pain, signs, othersThan(pain)));
        const next = withPain(pains, pain, editing);
        try {
          await (unlocked || !needsUnlock(pains, next)
            ? save(next, flagged)
            : onLocked());
        } finally {
          if (flagged) {
            navigation.navigate('Doctor');
          }
        }
      }),
  };
}
