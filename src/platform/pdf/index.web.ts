import type { PdfDocument } from '@/types/report';

import { keepReport } from '../reportFiles.web';

const AFTER_FIRST_SCREEN_MS = 2000;

export const makePdf = (pdf: PdfDocument) =>
  keepReport(`${pdf.fileName}.pdf`, async () => {
    const { print } = await import(/* webpackChunkName: "pdf" */ './print.web');
    return print(pdf);
  });

// A PDF must not need the network, so its code is fetched ahead. The templates share
// their chunk with the printer, which is thus downloaded but not run.
const fetchAhead = () =>
  Promise.all([
    import(/* webpackChunkName: "pdf" */ '@/services/report'),
    import('@/services/catalogue/build'),
  ]).catch(() => window.addEventListener('online', fetchAhead, { once: true }));

setTimeout(fetchAhead, AFTER_FIRST_SCREEN_MS);
