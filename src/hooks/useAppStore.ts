import { useStore } from 'react-redux';

import type { RootState } from '@/store/types';

/** For reading the state straight after a save, before the next render. */
export const useAppStore = () => useStore<RootState>();
