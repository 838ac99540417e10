import { createContext, useContext, useEffect } from 'react';

import { holdsChanged } from '@/store/slices/account';

import { useAppDispatch } from './store';

export interface AccountControls {
  signOut(): Promise<void>;
  /** `lay` stores the new records in that slot. The app then starts again on them. */
  replaceData(lay: (slot: string) => Promise<void>): Promise<void>;
  deleteAllData(): Promise<void>;
}

export const AccountContext = createContext<AccountControls | null>(null);

export function useAccount() {
  const controls = useContext(AccountContext);
  if (!controls) {
    throw new Error('Nobody is signed in');
  }
  return controls;
}

/** While the calling screen is open, a 401 waits instead of returning to Welcome. */
export function useStaySignedIn(holding = true) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (holding) {
      dispatch(holdsChanged(1));
      return () => void dispatch(holdsChanged(-1));
    }
  }, [dispatch, holding]);
}
