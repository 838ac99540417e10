import type { AppThunk, RootState } from '../types';

export const healthReducer = (state = {}) => state;
export const loadHealth = (): AppThunk => async () => undefined;
export const selectQuestionnaireDone = (_: RootState) => true;
