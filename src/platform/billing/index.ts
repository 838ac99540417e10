import type { AccountSecrets } from '../secrets/account';
import type { Billing } from './types';

// Required here so that Metro leaves the test purchase out of a release build.
export const createBilling = (secrets: AccountSecrets): Billing =>
  __DEV__
    ? (require('./testBilling') as typeof import('./testBilling')).createTestBilling(
        secrets
      )
    : (require('./storeBilling') as typeof import('./storeBilling')).createStoreBilling();
