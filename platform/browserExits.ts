/** On a phone every way out of a screen goes through the navigator, so there is nothing more to guard. */
export const guardBrowserExits = (_onBack: () => void): (() => void) | undefined => undefined;
