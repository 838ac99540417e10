// Cuts the icon font and its glyph table down to the names that the source mentions.
const fs = require('node:fs');
const path = require('node:path');

const GLYPHS = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const subsetFont = require('subset-font');

const SOURCE = path.join(__dirname, '../src');

function usedGlyphs() {
  const words = fs
    .readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .flatMap(
      (file) =>
        fs
          .readFileSync(path.join(SOURCE, file), 'utf8')
          .match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []
    );
  return Object.fromEntries(
    words
      .filter((word) => Object.hasOwn(GLYPHS, word))
      .map((word) => [word, GLYPHS[word]])
  );
}

module.exports = async function iconLoader(content) {
  this.addContextDependency(SOURCE);
  const glyphs = usedGlyphs();
  return this.resourcePath.endsWith('.json')
    ? JSON.stringify(glyphs)
    : subsetFont(content, String.fromCodePoint(...Object.values(glyphs)), {
        targetFormat: 'woff2',
      });
};
module.exports.raw = true;
