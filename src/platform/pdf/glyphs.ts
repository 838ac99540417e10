// What the browser's PDF font can draw: Latin, Vietnamese, Greek, Cyrillic and some signs.
const NOT_IN_FONT =
  /[^\n -~\u00a0-\u017f\u018f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u0259\u02bc\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce\u0400-\u0481\u048a-\u0513\u1e80-\u1e85\u1e9e\u1ea0-\u1ef9\u2010\u2011\u2013-\u2015\u2018-\u201e\u2020-\u2022\u2026\u2030\u2032\u2033\u2039\u203a\u20a6-\u20ac\u20b9\u20ba\u20bd\u2116\u2122\u215b-\u215e\u2212\u2248\u2260\u2264\u2265]/gu;

export const GLYPH_KEY =
  'A code such as [U+4E2D] stands for a character that this PDF’s font lacks. The app shows the text as it was typed.';

const codeOf = (character: string) =>
  `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;

/** A character that the font lacks would print as a blank, so its code is printed instead. */
export function spellOutMissing(text: string) {
  const tidy = text.normalize('NFC').replace(/[^\S\n]/g, ' ');
  const printable = tidy.replace(NOT_IN_FONT, codeOf);
  return { printable, complete: printable === tidy };
}
