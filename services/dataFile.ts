import { copyDatabase } from '@/database/copy';
import { SLOTS, TRANSFER, type Connection, type Slot } from '@/database/driver';
import { engine } from '@/database/engine';
import { closingOnFailure, openKeyed } from '@/database/keyed';
import { migrate } from '@/database/migrate';
import { randomHex } from '@/platform/crypto';
import { secureStorage } from '@/platform/secureStorage';

// The database file and its key. Everything here must be called in turn.

interface KeyRecord {
  slot: Slot;
  key: string;
}

export class KeyError extends Error {
  constructor(readonly fault: 'keyMissing' | 'keyUnreadable') {
    super(fault);
  }
}

const KEY_BYTES = 32;

const otherSlot = (slot: Slot): Slot => SLOTS[slot === SLOTS[0] ? 1 : 0];
const storeKey = (record: KeyRecord): Promise<void> => secureStorage.set('database', JSON.stringify(record));

async function readKey(): Promise<KeyRecord | null> {
  try {
    return JSON.parse((await secureStorage.get('database')) ?? 'null') as KeyRecord | null;
  } catch {
    throw new KeyError('keyUnreadable');
  }
}

/** The slot that holds the data, or null on a fresh install. The key record decides only when both are filled. */
async function filledSlot(preferred: Slot = SLOTS[0]): Promise<Slot | null> {
  for (const slot of [preferred, otherSlot(preferred)]) if ((await engine.sizeOf(slot)) > 0) return slot;
  return null;
}

export const hasDataFile = async (): Promise<boolean> => (await filledSlot()) !== null;

export async function removeDataFiles(): Promise<void> {
  for (const file of [TRANSFER, ...SLOTS] as const) await engine.remove(file);
}

export async function makeNewKey(): Promise<void> {
  // Removed first, because an iOS entry that is only updated keeps its old protection class.
  await secureStorage.remove('database');
  await storeKey({ slot: SLOTS[0], key: await randomHex(KEY_BYTES) });
}

export async function openDataFile(): Promise<Connection> {
  const record = await readKey();
  if (!record) throw new KeyError('keyMissing');
  const slot = (await filledSlot(record.slot)) ?? record.slot;
  const db = await openKeyed(slot, { key: record.key });
  return closingOnFailure(db, async () => {
    await migrate(db);
    if (slot !== record.slot) await storeKey({ ...record, slot });
    // What a restore or a backup left behind.
    await engine.remove(otherSlot(slot));
    await engine.remove(TRANSFER);
    return db;
  });
}

/** Builds a copy of `source` in the spare slot. The single write of the key record then makes it the data. */
export async function replaceDataFile(
  source: Connection,
  amend: (copy: Connection) => Promise<unknown>,
): Promise<void> {
  const record = await readKey();
  const slot = otherSlot((await filledSlot(record?.slot)) ?? SLOTS[0]);
  const key = record?.key ?? (await randomHex(KEY_BYTES));
  await engine.remove(slot);
  try {
    const copy = await openKeyed(slot, { key });
    await copyDatabase(source, copy)
      .then(() => amend(copy))
      .finally(() => copy.close());
  } catch (error) {
    await engine.remove(slot);
    throw error;
  }
  await storeKey({ slot, key });
}
