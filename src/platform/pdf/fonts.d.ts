declare module 'pdfmake/build/fonts/Roboto/*.ttf' {
  const base64: string;
  export default base64;
}
