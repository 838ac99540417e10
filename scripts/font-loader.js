// Turns a font file into a `PdfFont`, so that the app knows what it draws before fetching it.
const { createHash } = require('node:crypto');
const path = require('node:path');

const fontkit = require('fontkit');
const subsetFont = require('subset-font');

function charactersOf(content) {
  const font = fontkit.create(content);
  const drawn = new Set(
    font.characterSet
      .filter((code) => font.hasGlyphForCodePoint(code))
      .sort((a, b) => a - b)
  );
  const edges = (step) =>
    [...drawn]
      .filter((code) => !drawn.has(code + step))
      .map((code) => `\\u{${code.toString(16)}}`);
  const ends = edges(1);
  return edges(-1)
    .map((start, index) => `${start}-${ends[index]}`)
    .join('');
}

function emit(loader, content) {
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 20);
  const name = `font.${hash}${path.extname(loader.resourcePath)}`;
  loader.emitFile(name, content);
  return `/${name}`;
}

module.exports = async function fontLoader(whole) {
  const { inline, only } = this.getOptions();
  const content = only ? await subsetFont(whole, only) : whole;
  const source = inline ? content.toString('base64') : emit(this, content);
  return `export default { source: '${source}', draws: /^[${charactersOf(
    content
  )}]*$/u };`;
};
module.exports.raw = true;
