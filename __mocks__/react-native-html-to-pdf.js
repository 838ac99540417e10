const { device } = require('../test/device');
const { writePdf } = require('../test/pdf');

const textOf = (html) =>
  html
    .replace(/<\/(div|td|th|h\d)>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

/** Prints the page's words and drawings to a real PDF, without its layout. */
async function generatePDF({ html, fileName, width, height }) {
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
