/** What scripts/font-loader.js makes of a font file. */
interface PdfFont {
  /** Its address, or its bytes in base64 if it travels with the code. */
  source: string;
  draws: RegExp;
}

declare module '*.ttf' {
  const font: PdfFont;
  export default font;
}

declare module '*.woff' {
  const font: PdfFont;
  export default font;
}
