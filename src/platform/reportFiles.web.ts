import type { PdfFile } from '@/types/report';
import { createQueue } from '@/utils/queue';

const inTurn = createQueue();
let kept = '';

export const removeReports = () => inTurn(async () => URL.revokeObjectURL(kept));

/** Keeps only the newest PDF, in memory. */
export const keepReport = (name: string, print: () => Promise<Blob>) =>
  inTurn(async (): Promise<PdfFile> => {
    URL.revokeObjectURL(kept);
    kept = URL.createObjectURL(await print());
    return { name, uri: kept };
  });
