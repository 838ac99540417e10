import type { PdfDocument } from '@/types/report';

import { keepToShare } from '../sharedFiles.web';

const AFTER_FIRST_SCREEN_MS = 2000;
const RETRY_MS = 15_000;

export const makePdf = (pdf: PdfDocument) =>
  keepToShare(`${pdf.fileName}.pdf`, async () => {
    const { print } = await import(/* webpackChunkName: "pdf" */ './print.web');
    return print(pdf);
  });

// A PDF must not need the network, so its code is fetched ahead. The templates share
// their chunk with the printer, which is thus downloaded but not run.
const fetchAhead = (): unknown =>
  Promise.all([
    import(/* webpackChunkName: "pdf" */ '@/services/report'),
    import(/* webpackChunkName: "catalogue" */ '@/services/catalogue/build'),
  ]).catch(() => setTimeout(fetchAhead, RETRY_MS));

setTimeout(fetchAhead, AFTER_FIRST_SCREEN_MS);
