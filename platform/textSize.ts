/** The phone scales text by itself, and reports that as `fontScale`. */
export const BROWSER_TEXT_SCALE = 1;
