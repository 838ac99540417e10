// The pieces that a web view and the browser's PDF library both lay out alike.
import moment from 'moment';

import { APP_NAME } from '@/constants/messages';
import { localDate } from '@/services/programme/days';
import type { Drawing } from '@/types/drawing';
import { A4, type Fact, type PdfDocument } from '@/types/report';

import type { Stamp } from '@/types/time';
import { dateWords, stampOf } from '@/utils/dates';
import { markup, picture, type Content } from './html';
import { CELL, INK, TEXT_WIDTH, TYPE } from './look';

/** A stamp keeps the date on which it was lived. */
export const dayWords = (time: Stamp | number | Date) =>
  dateWords(typeof time === 'string' ? time : stampOf(new Date(time)));
export const minuteOf = (time: Stamp) =>
  moment.parseZone(time).format('D MMM YYYY, HH:mm');

export const line = (content: Content, spaceAbove = 0) =>
  markup`<div style="margin:${spaceAbove}pt 0 0 0">${content}</div>`;

export const strong = (content: Content, colour: string = INK.text) =>
  markup`<b style="color:${colour}">${content}</b>`;

export const lead = (content: Content, colour: string = INK.text) =>
  markup`<b style="font-size:${TYPE.lead}pt;color:${colour}">${content}</b>`;

export const quiet = (content: Content) =>
  markup`<span style="color:${INK.quiet}">${content}</span>`;

export const small = (content: Content, spaceAbove = 0) =>
  markup`<div style="margin:${spaceAbove}pt 0 0 0;font-size:${TYPE.small}pt;color:${INK.quiet}">${content}</div>`;

/** A person's own words, with their line breaks. */
export const typed = (text: string) =>
  markup`<div dir="auto" style="white-space:pre-wrap">${text}</div>`;

export const labelled = ({ label, value }: Fact) => line([quiet(`${label}: `), value]);

export const together = (...content: Content[]) =>
  markup`<div class="together">${content}</div>`;

export const newPage = (...content: Content[]) =>
  markup`<div class="new-page">${content}</div>`;

/** Widths are percentages. `platform/pdf/print.web` has a layout for each kind. */
function grid(
  kind: 'columns' | 'rows' | 'underlined' | 'boxed',
  widths: number[],
  rows: Content[][],
  head?: string[],
  spaceAbove = 0
) {
  const row = (cells: Content[]) =>
    markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  return markup`<table class="${kind}" style="margin:${spaceAbove}pt 0 0 0">
    <colgroup>${widths.map((width) => markup`<col width="${width}%">`)}</colgroup>
    ${
      head &&
      markup`<thead><tr>${head.map(
        (name) => markup`<th>${small(name)}</th>`
      )}</tr></thead>`
    }
    <tbody>${rows.map(row)}</tbody>
  </table>`;
}

export const table = (widths: number[], rows: Content[][], head?: string[]) =>
  rows.length > 0 && grid('rows', widths, rows, head, head ? 2 : 0);

export const factTable = (facts: readonly Fact[], labelWidth = 30) =>
  table(
    [labelWidth, 100 - labelWidth],
    facts.map(({ label, value }) => [quiet(label), value])
  );

export const columns = (widths: number[], cells: Content[], spaceAbove = 4) =>
  grid('columns', widths, [cells], undefined, spaceAbove);

export const box = (...content: Content[]) =>
  grid('boxed', [100], [[content]], undefined, 8);

export const heading = (title: string) =>
  grid(
    'underlined',
    [100],
    [
      [
        markup`<h2 style="margin:0;font-size:${TYPE.heading}pt;color:${INK.brand}">${title}</h2>`,
      ],
    ],
    undefined,
    9
  );

/** For content shorter than a page, which moves to the next page whole. */
export const section = (title: string, ...content: Content[]) =>
  together(heading(title), content);

/** A drawing that fills a column of that percentage. `draw` gets its width in points. */
export function figure(draw: (width: number) => Drawing, percent = 100) {
  const width = Math.floor((TEXT_WIDTH * percent) / 100) - CELL.gap;
  // Drawings size their labels for a screen, which is too large for paper.
  return picture(draw(width * 1.6), width);
}

const FOOTER = `${APP_NAME}. Self-reported, and not a diagnosis.`;

// A style sheet does not unescape, so the footer goes in as it is: it holds no quote mark.
const STYLE_SHEET = markup`
  @page {
    size: A4; margin: ${A4.margin}pt;
    font: ${TYPE.small}pt Roboto, Helvetica, Arial, sans-serif; color: ${INK.quiet};
    @bottom-left { content: "${FOOTER}" }
    @bottom-right { content: "Page " counter(page) " of " counter(pages) }
  }
  body {
    margin: 0; color: ${INK.text}; overflow-wrap: break-word; -webkit-text-size-adjust: none;
    font: ${TYPE.body}pt/1.28 Roboto, Helvetica, Arial, sans-serif;
  }
  svg { display: block; width: 100%; height: auto }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font: inherit }
  td, th {
    padding: ${CELL.padding}pt ${CELL.gap}pt ${CELL.padding}pt 0;
    font-weight: normal; text-align: left; vertical-align: top;
  }
  .columns > * > tr > td { padding-top: 0; padding-bottom: 0 }
  .rows > * > tr { border-bottom: 0.5pt solid ${INK.line}; page-break-inside: avoid }
  .underlined { border-bottom: 1pt solid; page-break-after: avoid }
  .boxed td { padding: ${CELL.boxed}pt ${CELL.gap}pt; border: 1pt solid; border-left-width: 5pt }
  .together { page-break-inside: avoid }
  .new-page { page-break-before: always }
`;

export function documentOf(title: string, now: Date, ...body: Content[]): PdfDocument {
  const masthead = columns(
    [55, 45],
    [
      [
        markup`<h1 style="margin:0;font-size:${TYPE.title}pt">${title}</h1>`,
        line(quiet(`Made on ${dayWords(now)} with ${APP_NAME}`)),
      ],
      // The app knows nobody's name, so there is room to write it.
      ['Name', 'Date of birth'].map((label) => table([100], [[small(label, 4)]])),
    ],
    0
  );
  return {
    title,
    fileName: `${title.replace(/ /g, '-')}-${localDate(now)}`,
    footer: FOOTER,
    html: markup`<!DOCTYPE html><html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>${masthead}${body}</body>
    </html>`.source,
  };
}
