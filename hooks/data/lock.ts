import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import * as lock from '@/services/lock';
import { unlockWithFace, unlockWithPin } from '@/services/vault';
import { useObserved } from '../useObserved';

const TICK_MS = 250;
const SAVE_EVERY_SECONDS = 5;

export const useLockStatus = () => useObserved(lock.lockStatus);
export const useUnlockWithPin = () => useMutation({ mutationFn: unlockWithPin });
export const useUnlockWithFace = () => useMutation({ mutationFn: unlockWithFace });
export const useCheckPin = () => useMutation({ mutationFn: lock.checkPin });
export const useSetPin = () => useMutation({ mutationFn: lock.setPin });
export const useRemoveLock = () => useMutation({ mutationFn: lock.removeLock });
export const useSetFaceUnlock = () => useMutation({ mutationFn: lock.setFaceUnlock });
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
