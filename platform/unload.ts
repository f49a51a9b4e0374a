/** Only a browser can close a screen without asking the navigator. */
export const warnBeforeUnload = (): (() => void) | undefined => undefined;
