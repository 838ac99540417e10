import htmlToPdfmake from 'html-to-pdfmake';
import pdfMake from 'pdfmake';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';

import { CELL, INK, TYPE } from '@/services/report/look';
import { A4, type PdfDocument } from '@/types/report';

import { loadFonts } from './fonts.web';
import { columnsOf, setText } from './typed.web';
import { fontsFor } from './typeset.web';

const CODE_KEY =
  'A code such as [U+4E2D] stands for a character with no font at hand. Most fonts arrive if the PDF is made online. The app shows the text as it was typed.';

const layout = (overrides: CustomTableLayout): CustomTableLayout => ({
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => CELL.gap,
  paddingTop: () => CELL.padding,
  paddingBottom: () => CELL.padding,
  ...overrides,
});

pdfMake.setUrlAccessPolicy(() => false);
// One for each table class of the template's style sheet.
pdfMake.setTableLayouts({
  columns: layout({ paddingTop: () => 0, paddingBottom: () => 0 }),
  rows: layout({ hLineWidth: (line) => (line > 0 ? 0.5 : 0), hLineColor: INK.line }),
  underlined: layout({ hLineWidth: (line) => line, hLineColor: INK.text }),
  boxed: layout({
    hLineWidth: () => 1,
    vLineWidth: (line) => (line === 0 ? 5 : 1),
    paddingLeft: () => CELL.gap,
    paddingTop: () => CELL.boxed,
    paddingBottom: () => CELL.boxed,
  }),
});

/** The converter reads inline styles only. This says what the style sheet says. */
function applyClasses({ element, ret }: htmlToPdfmake.CustomTagParams) {
  if (element instanceof HTMLTableElement) {
    ret.layout = element.className;
    ret.table.widths = columnsOf(element);
    ret.table.headerRows = element.tHead ? 1 : 0;
    ret.table.dontBreakRows = element.className === 'rows';
  }
  if (element.classList.contains('together')) {
    ret.unbreakable = true;
  }
  if (element.classList.contains('new-page')) {
    ret.pageBreak = 'before';
  }
  return ret;
}

export async function print({ html, title, footer }: PdfDocument) {
  const fonts = await loadFonts(html);
  const allPrinted = !fontsFor(html, fonts).has(undefined);
  const content = htmlToPdfmake(html, {
    removeTagClasses: true,
    defaultStyles: { th: null },
    customTag(tag) {
      setText(tag, fonts);
      return applyClasses(tag);
    },
  }) as Content;
  return pdfMake
    .createPdf({
      info: { title },
      language: 'en-GB',
      pageSize: 'A4',
      pageMargins: A4.margin,
      defaultStyle: { fontSize: TYPE.body, color: INK.text, lineHeight: 1.1 },
      content: [content, allPrinted ? [] : { text: CODE_KEY, marginTop: CELL.gap }],
      footer: (page, pages) => ({
        columns: [footer, { text: `Page ${page} of ${pages}`, width: 'auto' }],
        margin: [A4.margin, CELL.gap],
        fontSize: TYPE.small,
        color: INK.quiet,
      }),
    })
    .getBlob();
}
