/** react-native-web sizes text in pixels, which would ignore the browser's text size. */
export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
