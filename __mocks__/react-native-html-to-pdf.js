const { device } = require('../test/device');

const textOf = (html) =>
  html
    .replace(/<\/(div|td|th|h\d)>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

/** Prints the page's words and drawings to a real PDF, without its layout. */
async function generatePDF({ html, fileName, width, height }) {
  const pdfMake = require('pdfmake');
  const path = `/temporary/${fileName}.pdf`;
  device.beforeWrite(path);
  pdfMake.setFonts(require('pdfmake/fonts/Roboto'));
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy((file) => file.endsWith('.ttf'));
  const content = html
    .slice(html.indexOf('<body>'))
    .split(/(<svg.*?<\/svg>)/)
    .map((part) => (part.startsWith('<svg') ? { svg: part } : textOf(part)));
  const pdf = pdfMake.createPdf({ content, pageSize: { width, height } });
  device.disk.set(path, await pdf.getBuffer());
  return { filePath: path };
}

module.exports = { generatePDF: jest.fn(generatePDF) };
