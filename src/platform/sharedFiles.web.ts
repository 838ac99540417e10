import type { SharedFile } from '@/types/report';
import { createQueue } from '@/utils/queue';

const inTurn = createQueue();
let kept = '';

export const removeSharedFiles = () => inTurn(async () => URL.revokeObjectURL(kept));

/** Keeps only the newest file, in memory. */
export const keepToShare = (name: string, make: () => Promise<Blob>) =>
  inTurn(async (): Promise<SharedFile> => {
    URL.revokeObjectURL(kept);
    kept = URL.createObjectURL(await make());
    return { name, uri: kept };
  });
