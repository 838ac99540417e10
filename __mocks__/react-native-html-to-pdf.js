// Follows the library's PdfConverter.kt, which refuses a second job, and ios/HtmlToPdf.mm.
const { device } = require('../test/device');
const { writePdf } = require('../test/pdf');

const textOf = (html) =>
  html
    .replace(/<\/(div|td|th|h\d)>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

let printing = false;

/** Prints the page's words and drawings to a real PDF, without its layout. */
async function generatePDF({ html, fileName, width, height }) {
  if (printing) {
    throw Object.assign(new Error('Busy'), { code: 'CONVERSION_IN_PROGRESS' });
  }
  printing = true;
  await new Promise(setImmediate);
  printing = false;
  const path = `/temporary/${fileName}.pdf`;
  device.beforeWrite(path);
  const content = html
    .slice(html.indexOf('<body>'))
    .split(/(<svg.*?<\/svg>)/)
    .map((part) => (part.startsWith('<svg') ? { svg: part } : textOf(part)));
  device.disk.set(path, writePdf({ content, pageSize: { width, height } }));
  return { filePath: path };
}

module.exports = { generatePDF: jest.fn(generatePDF) };
