import { MESSAGES } from '@/constants/messages';
import { notDownloaded } from '@/platform/failures';
import { EMPTY_RECORD } from '@/services/health/record/stored';
import { healthRecordSchema, RECORD_VERSION } from '@/types/healthRecord';
import { PlainError } from '@/utils/errors';

import type { Extra } from './types';

/** Throws on a record that it cannot read: starting afresh would lift its flags. */
export async function readRecord({ db, secrets, now }: Extra) {
  const text = await secrets.get('health');
  if (text === null) {
    return EMPTY_RECORD;
  }
  const stored = JSON.parse(text);
  if (stored.version > RECORD_VERSION) {
    throw new PlainError(MESSAGES.newerData);
  }
  if (stored.version === 1) {
    const { upgradeAccount } = await import('./upgrade').catch(notDownloaded);
    return upgradeAccount(db, secrets, stored, now());
  }
  return healthRecordSchema.parse(stored);
}
