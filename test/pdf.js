const { execFileSync } = require('node:child_process');

const { PAIN_COLOURS } = require('../src/constants/colours.ts');

// Both libraries need ES modules, which Jest cannot load, so they run in plain Node.
const run = (script, input) =>
  execFileSync(process.execPath, ['--input-type=module', '-e', script], {
    input,
    cwd: __dirname,
    maxBuffer: 2 ** 26,
  });

const WRITER = `
  import { json } from 'node:stream/consumers';
  import pdfMake from 'pdfmake';
  import fonts from 'pdfmake/fonts/Roboto.js';
  pdfMake.setFonts(fonts);
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy((file) => file.endsWith('.ttf'));
  process.stdout.write(await pdfMake.createPdf(await json(process.stdin)).getBuffer());`;

const writePdf = (definition) => run(WRITER, JSON.stringify(definition));

const READER = `
  import { buffer } from 'node:stream/consumers';
  import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
  // Node 20 has neither.
  ArrayBuffer.prototype.transferToFixedLength ??= function (length) { return this.slice(0, length); };
  globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };
  const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
  const { OPS, Util } = await getResolvedPDFJS();
  function outlinedPaths({ fnArray, argsArray }) {
    const paths = [];
    const saved = [];
    let pen = { matrix: [1, 0, 0, 1, 0, 0] };
    fnArray.forEach((step, at) => {
      const args = argsArray[at];
      if (step === OPS.save) saved.push(pen);
      if (step === OPS.restore) pen = saved.pop();
      if (step === OPS.transform) pen = { ...pen, matrix: Util.transform(pen.matrix, args) };
      if (step === OPS.setFillRGBColor) pen = { ...pen, fill: args[0] };
      if (step === OPS.constructPath && args[0] === OPS.fillStroke) {
        const [left, , right] = args[2];
        paths.push({ fill: pen.fill, x: pen.matrix[0] * (left + right) / 2 + pen.matrix[4] });
      }
    });
    return paths;
  }
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    pages.push({ size: page.view.slice(2), items, outlined: outlinedPaths(await page.getOperatorList()) });
  }
  console.log(JSON.stringify(pages));`;

/** Each page's size, its text on one line, and the centres of its pieces of text and outlined shapes. */
function readPdf(bytes) {
  const pages = JSON.parse(run(READER, bytes)).map(({ size, items, outlined }) => ({
    outlined,
    size: size.map(Math.round),
    text: items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    pieces: items.map(({ str, transform, width }) => ({
      text: str,
      x: transform[4] + width / 2,
    })),
  }));
  return { pages, text: pages.map(({ text }) => text).join(' ') };
}

/** On which side of the page's front and back figures a score is drawn. */
function sidesOfScore({ pieces, outlined }, score) {
  const at = (text) => pieces.filter((piece) => piece.text === text).map(({ x }) => x);
  const [onFront, onBack] = outlined
    .filter(({ fill }) => fill === PAIN_COLOURS[score].toLowerCase())
    .map(({ x }) => x);
  const side = (x, view) => (x < at(view)[0] ? 'left of the page' : 'right of the page');
  expect([onFront, onBack]).not.toContain(undefined);
  return { front: side(onFront, 'Front'), back: side(onBack, 'Back') };
}

const LONG_NOTE = 'Ça brûle <b>&" très fort; Zażółć gęślą </td><script>x</script> naïve. '
  .repeat(30)
  .slice(0, 1497)
  .concat('END');

const withoutSpaces = (text) => text.replace(/\s/g, '');

/** A session and its feedback on each of that many days up to yesterday, as SQL statements. */
function feedbackRows(days, programmeId) {
  const {
    putFeedback,
    putSession,
  } = require('../src/platform/database/tables/programme.ts');
  return Array.from({ length: days }, (_, day) => {
    const createdAt = new Date(Date.now() - (days - day) * 86_400_000).toISOString();
    const shared = {
      id: `day-${day}`,
      date: createdAt.slice(0, 10),
      hurtExerciseIds: [],
    };
    const painNow = Math.round(
      6.5 - (4 * day) / days + Math.sin(day / 9) + (day % 3) / 2
    );
    return [
      putSession({
        ...shared,
        programmeId,
        status: 'done',
        exerciseIds: [1],
        completedExerciseIds: [1],
        skippedExerciseIds: [],
      }),
      putFeedback({
        ...shared,
        sessionId: shared.id,
        createdAt,
        painNow,
        effort: 'right',
        startPain: 7,
        level: 2,
      }),
    ];
  }).flat();
}

module.exports = {
  feedbackRows,
  LONG_NOTE,
  readPdf,
  sidesOfScore,
  withoutSpaces,
  writePdf,
};
