/** react-native-web sizes text in pixels, which would ignore the browser's font-size setting. */
export const BROWSER_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
