import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import * as lock from '@/services/lock';
import { unlockWithFace, unlockWithPin } from '@/services/vault';
import { useObserved } from '../useObserved';
import { actionHook } from './factories';

const TICK_MS = 250;
const SAVE_EVERY_SECONDS = 5;

export const useLockStatus = (): lock.LockStatus => useObserved(lock.lockStatus);
export const useUnlockWithPin = actionHook(unlockWithPin);
export const useUnlockWithFace = actionHook(unlockWithFace);
export const useCheckPin = actionHook(lock.checkPin);
export const useSetPin = actionHook(lock.setPin);
export const useRemoveLock = actionHook(lock.removeLock);
export const useSetFaceUnlock = actionHook(lock.setFaceUnlock);
export const useFaceUnlockAvailable = (): boolean =>
  useQuery({ queryKey: ['biometrics'], queryFn: lock.faceUnlockAvailable }).data ?? false;

function everyTick(check: () => void): () => void {
  const timer = setInterval(check, TICK_MS);
  return () => clearInterval(timer);
}

/** The whole seconds for which PIN entry is still blocked. */
export function useBlockSeconds(): number {
  const seconds = useSyncExternalStore(everyTick, () => Math.ceil(lock.blockRemaining() / 1000));
  const stretch = Math.ceil(seconds / SAVE_EVERY_SECONDS);
  // If this write fails, a relaunch merely repeats some of the wait.
  useEffect(() => void lock.saveBlockProgress().catch(() => undefined), [stretch]);
  return seconds;
}
