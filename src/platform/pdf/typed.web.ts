import type htmlToPdfmake from 'html-to-pdfmake';

import { CELL, TEXT_WIDTH, TYPE } from '@/services/report/look';

import { widthOf } from './fonts.web';
import { readsLeftwards, typeset, type Fonts, type Run } from './typeset.web';

export const columnsOf = (table: Element) =>
  [...table.querySelectorAll(':scope > colgroup > col')].map(
    (column) => column.getAttribute('width') ?? '*'
  );

/** The width of an element's column, in points. */
function roomIn(element: Element | null): number {
  const cell = element?.closest('td');
  const table = cell?.closest('table');
  if (!cell || !table) {
    return TEXT_WIDTH - CELL.gap;
  }
  const percent = parseFloat(columnsOf(table)[cell.cellIndex] ?? '100');
  return (roomIn(table) * percent) / 100 - CELL.gap;
}

/** Sets an element's own text in the fonts, and the order, that it needs. */
export function setText({ element, ret }: htmlToPdfmake.CustomTagParams, fonts: Fonts) {
  const parts: { text?: unknown }[] = [ret.text ?? ret.stack ?? []].flat();
  for (const part of parts) {
    const { text, ...style } = part;
    if (typeof text !== 'string' || fonts.Roboto?.draws.test(text)) {
      continue;
    }
    const label = element.closest('div, td')?.textContent?.split(text)[0] ?? '';
    const ems = roomIn(element) / TYPE.body;
    const fits = (line: Run[]) =>
      line.reduce((sum, run) => sum + widthOf(run.text, run.font), 0) <=
      Math.max(ems / 2, ems - widthOf(label));
    part.text = typeset(text, fonts, fits).map((run) => ({ ...style, ...run }));
    if (element.getAttribute('dir') === 'auto' && readsLeftwards(text)) {
      ret.alignment = 'right';
    }
  }
}
