const ask = (event: Event): void => event.preventDefault();

/** Makes the browser ask before the page is closed or reloaded. Returns a way to stop. */
export function warnBeforeUnload(): () => void {
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
