/** A page has no say over the browser's tab previews. */
export const hideFromAppSwitcher = (_hidden: boolean): Promise<void> => Promise.resolve();
