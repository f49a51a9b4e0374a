import { useEffect } from 'react';
import { AppState } from 'react-native';
import { BACKGROUND_GRACE_MS, wasAwayTooLong, type ClockReading } from '@/domain/lockRules';
import { hideFromAppSwitcher } from '@/platform/appSwitcher';
import { lockStatus } from '@/services/lock';
import { lockVault } from '@/services/vault';
import { useObserved } from './useObserved';

const readClocks = (): ClockReading => ({ wall: Date.now(), monotonic: performance.now() });

function lockWhenAway(): () => void {
  let left: ClockReading | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  // `inactive` does not count: Face ID's own prompt causes it.
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'background' && !left) {
      left = readClocks();
      // Where timers run in the background, the database closes without waiting for the return.
      timer = setTimeout(lockVault, BACKGROUND_GRACE_MS);
    } else if (state === 'active' && left) {
      clearTimeout(timer);
      if (wasAwayTooLong(left, readClocks())) void lockVault();
      left = undefined;
    }
  });
  return () => {
    clearTimeout(timer);
    listener.remove();
  };
}

export function useAutoLock(): void {
  const { enabled } = useObserved(lockStatus);
  useEffect(() => {
    if (!enabled) return;
    void hideFromAppSwitcher(true);
    const stop = lockWhenAway();
    return () => {
      stop();
      void hideFromAppSwitcher(false);
    };
  }, [enabled]);
}
