import { checkBackupSize } from '@/types/backup';

import { keepToShare } from '../sharedFiles.web';

export const keepBackup = (name: string, bytes: Uint8Array<ArrayBuffer>) =>
  keepToShare(name, async () => new Blob([bytes], { type: 'application/octet-stream' }));

/** Null when the person closes the picker. */
export async function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  checkBackupSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
