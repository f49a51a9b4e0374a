export function onDismissKey(dismiss: () => void): () => void {
  const listener = ({ key }: KeyboardEvent): void => void (key === 'Escape' && dismiss());
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
}
