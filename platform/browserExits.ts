// A phone has no address bar, and every way out of a screen goes through the navigator.

export const guardBrowserExits = (_onBack: () => void): (() => void) | undefined => undefined;

export const retireAddress = (): void => undefined;
