import type { Action, ThunkAction, ThunkDispatch } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Billing } from '@/platform/billing/types';
import type { CatalogueCache } from '@/platform/catalogue';
import type { Database } from '@/platform/database/types';
import type { AccountSecrets } from '@/platform/secrets/account';

import type { rootReducer } from './reducer';

/** The outside world, as one signed-in account sees it. */
export interface Extra extends CatalogueCache {
  userId: string;
  db: Database;
  secrets: AccountSecrets;
  /** Sends the bearer token. */
  backend: AxiosInstance;
  billing: Billing;
  now(): Date;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Extra, Action>;
export type AppThunk<T = void> = ThunkAction<Promise<T>, RootState, Extra, Action>;
