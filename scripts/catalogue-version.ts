import { createHash } from 'node:crypto';

import { editionOf } from '@/services/catalogue/version';
import type { Catalogue } from '@/types/catalogue';

/** The version that this content should carry: its own, or the next if it has changed. */
export function versionFor({ version, ...content }: Catalogue) {
  const hash = createHash('sha256').update(JSON.stringify(content)).digest('hex');
  const fingerprint = hash.slice(0, 8);
  return version.endsWith(`-${fingerprint}`)
    ? version
    : `${editionOf(version) + 1}-${fingerprint}`;
}
