export function onDismissKey(dismiss: () => void): () => void {
  const listener = ({ key }: KeyboardEvent): void => void (key === 'Escape' && dismiss());
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
}

/** Escape closes no screens, so it needs no guard. */
export const leaveOnDismissKey = (): (() => void) | undefined => undefined;
