import { MESSAGES } from '@/constants/messages';
import { PlainError } from '@/utils/errors';

// Long enough for the page before a reload to let go.
const WAIT_MS = 1500;
let claimed = false;

/** A tab saves whole files, so only one tab at a time may hold them. */
export async function claimStorage() {
  if (claimed) {
    return;
  }
  await new Promise<void>((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(WAIT_MS) }, holdUntilClosed)
      .catch(() => reject(new PlainError(MESSAGES.otherTab)));
  });
  claimed = true;
  void navigator.storage.persist();
}
