const DEFAULT_FONT_SIZE = 16;

/** react-native-web writes sizes in pixels, which would ignore the browser's font size setting. */
export const textScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
