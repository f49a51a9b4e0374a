let guard: { state: unknown; address: string; onBack: () => void } | undefined;

window.addEventListener('beforeunload', (event) => guard && event.preventDefault());

// On Back the router resets its whole state, which skips a screen's own guard. index.ts loads this first.
window.addEventListener('popstate', (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  history.pushState(guard.state, '', guard.address);
  guard.onBack();
});

/** Makes the browser ask before closing or reloading, and hands its Back button to `onBack`. Returns a way to stop. */
export function guardBrowserExits(onBack: () => void): () => void {
  guard = { state: history.state, address: location.href, onBack };
  return () => (guard = undefined);
}

/** Points a finished form's history entry at the Dashboard, so that Forward or a quick reload does not reopen it. */
export const retireAddress = (): void => history.replaceState(history.state, '', '/');
