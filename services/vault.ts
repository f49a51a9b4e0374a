import { engine } from '@/database/engine';
import { hasFault, StorageError, type StorageFault } from '@/database/errors';
import { inTurn, replaceConnection } from '@/database/session';
import { files } from '@/platform/files';
import { hasDataFile, KeyError, makeNewKey, openDataFile, removeDataFiles } from './dataFile';
import { checkFace, checkPin, loadLock, lockStatus, removeLock } from './lock';
import { observable } from './observable';
import { clearReminders } from './reminders';

// The one gate at which the database is opened and closed.

export type VaultFault = StorageFault | KeyError['fault'];
type Phase = { phase: 'starting' | 'otherTab' | 'locked' | 'open' } | { phase: 'failed'; fault: VaultFault };

/** `generation` goes up whenever Erase or a restore replaces the data. */
export type VaultState = Phase & { generation: number };

export const vault = observable<VaultState>({ phase: 'starting', generation: 0 });

let unlocked = false;

const publish = (phase: Phase): void => vault.set({ ...phase, generation: vault.get().generation });

export function failVault(error: unknown): void {
  // A read that lost the race with a lock or an Erase says nothing about the data.
  if (hasFault(error, 'closed') || (vault.get().phase === 'locked' && !unlocked)) return;
  publish({
    phase: 'failed',
    fault: error instanceof StorageError || error instanceof KeyError ? error.fault : 'failed',
  });
}

/** With no data file, whatever else is left belongs to an earlier life. This also finishes an interrupted Erase. */
async function startAfresh(): Promise<void> {
  await removeDataFiles();
  await removeLock();
  await clearReminders();
  files.sweep();
  await makeNewKey();
}

async function open(): Promise<void> {
  try {
    await replaceConnection(null);
    if (!(await hasDataFile())) await startAfresh();
    if (!unlocked) {
      await loadLock().catch(() => Promise.reject(new KeyError('keyUnreadable')));
      if (lockStatus.get().enabled) return publish({ phase: 'locked' });
      unlocked = true;
    }
    await replaceConnection(await openDataFile());
    if (unlocked) publish({ phase: 'open' });
  } catch (error) {
    failVault(error);
  }
}

export const retryVault = (): Promise<void> => inTurn(open);

export async function launchVault(): Promise<void> {
  try {
    await engine.claim(() => publish({ phase: 'otherTab' }));
    files.sweep();
  } catch (error) {
    return failVault(error);
  }
  await retryVault();
}

/** Hides everything at once; writes already queued finish before the connection closes. */
export async function lockVault(): Promise<void> {
  if (!lockStatus.get().enabled) return;
  unlocked = false;
  publish({ phase: 'locked' });
  await inTurn(() => replaceConnection(null));
}

async function unlockIf(accepted: boolean): Promise<boolean> {
  if (accepted) {
    unlocked = true;
    await retryVault();
  }
  return accepted;
}

export const unlockWithPin = async (pin: string): Promise<boolean> => unlockIf(await checkPin(pin));
export const unlockWithFace = async (): Promise<boolean> => unlockIf(await checkFace());

/** Starts the app over on the files as they now are. Call it in turn. */
export async function reopenWithNewData(): Promise<void> {
  vault.set({ phase: 'starting', generation: vault.get().generation + 1 });
  await open();
}

/** Deleting the file is the point of no return; opening then finds a fresh install and clears the rest. */
export const eraseAllData = (): Promise<void> =>
  inTurn(async () => {
    try {
      await replaceConnection(null);
      await removeDataFiles();
    } finally {
      await reopenWithNewData();
    }
  });
