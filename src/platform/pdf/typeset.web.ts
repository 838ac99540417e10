// pdfmake sets text in one font, from left to right. This cuts any text into runs that it can set.
import createBidi from 'bidi-js';

export type Fonts = Record<string, PdfFont>;

/** With no font, the text is the code of a character that no font has. */
export interface Run {
  text: string;
  font?: string;
}

const bidi = createBidi();
/** A character with its accents and joiners. */
const CLUSTER = /[^][\p{M}\p{Join_Control}]*/gu;
const UNSEEN = /\p{Default_Ignorable_Code_Point}|\n/gu;
const LEFTWARD_SCRIPT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}]/u;
const LETTER = /^\p{L}/u;

const tidy = (text: string) => text.normalize('NFC').replace(/[^\S\n]/g, ' ');

const codeOf = (character: string) =>
  `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;

function clusterRuns(text: string, fonts: Fonts): Run[] {
  const seen = text.replace(UNSEEN, '');
  const font = Object.keys(fonts).find((name) => fonts[name]?.draws.test(seen));
  if (font) {
    return [{ text, font }];
  }
  return [...seen].length > 1
    ? [...seen].flatMap((character) => clusterRuns(character, fonts))
    : [{ text: codeOf(seen) }];
}

function runsOf(text: string, fonts: Fonts) {
  const runs: Run[] = [];
  for (const run of (text.match(CLUSTER) ?? []).flatMap((one) =>
    clusterRuns(one, fonts)
  )) {
    const last = runs.at(-1);
    if (last && last.font === run.font) {
      last.text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}

/** It holds `undefined` if a character is in none of them. */
export const fontsFor = (text: string, fonts: Fonts) =>
  new Set(
    [...new Set(tidy(text).match(CLUSTER))]
      .flatMap((cluster) => clusterRuns(cluster, fonts))
      .map(({ font }) => font)
  );

export const readsLeftwards = (text: string) =>
  bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1;

/** A word stays whole and as typed: the font joins its letters, and turns it round. */
function fromTheLeft(line: string, leftwards: boolean) {
  const embedding = bidi.getEmbeddingLevels(line, leftwards ? 'rtl' : 'ltr');
  const order = bidi.getReorderedIndices(line, embedding);
  const pieces: { text: string; level: number; place: number }[] = [];
  for (const { 0: text, index } of line.matchAll(CLUSTER)) {
    const level = embedding.levels[index] ?? 0;
    const last = pieces.at(-1);
    if (last?.level === level && LETTER.test(last.text) && LETTER.test(text)) {
      last.text += text;
    } else {
      const mirrored = level % 2 === 1 && bidi.getMirroredCharacter(text);
      pieces.push({ text: mirrored || text, level, place: order.indexOf(index) });
    }
  }
  return pieces.sort((a, b) => a.place - b.place).map(({ text }) => text);
}

function wrap(paragraph: string, fits: (line: string) => boolean) {
  const lines = [''];
  const words = paragraph.split(/(?<= )/);
  for (const word of words.flatMap((one) =>
    fits(one) ? one : one.match(CLUSTER) ?? []
  )) {
    lines.push(fits(lines.at(-1) + word) ? lines.pop() + word : word);
  }
  return lines.map((line) => line.trim());
}

/** Order can only be turned line by line, so a paragraph that needs it is broken here. */
export function typeset(text: string, fonts: Fonts, fits: (line: Run[]) => boolean) {
  const lines = tidy(text)
    .split('\n')
    .flatMap((paragraph) =>
      LEFTWARD_SCRIPT.test(paragraph)
        ? wrap(paragraph, (line) => fits(runsOf(line, fonts))).map((line) =>
            fromTheLeft(line, readsLeftwards(paragraph))
          )
        : [[paragraph]]
    );
  return lines
    .flatMap((pieces, index) => (index > 0 ? ['\n', ...pieces] : pieces))
    .flatMap((piece) => runsOf(piece, fonts));
}
