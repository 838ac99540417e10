import { useCallback, useContext } from 'react';
import { ReactReduxContext } from 'react-redux';

import { playHaptic, type Haptic } from '@/platform/haptics';
import type { RootState } from '@/store/types';

/** Reads the switch at the tap, so controls need no subscription and work before sign-in. */
export function useHaptics() {
  const store = useContext(ReactReduxContext)?.store;
  return useCallback(
    (haptic: Haptic) => {
      const state: RootState | undefined = store?.getState();
      if (state?.preferences.haptics) {
        playHaptic(haptic);
      }
    },
    [store]
  );
}
