import type { AppThunk } from '../types';

export const programmeReducer = (state = {}) => state;
export const loadProgramme = (): AppThunk => async () => undefined;
