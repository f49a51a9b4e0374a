import { Factory, SQLITE_OPEN_CREATE, SQLITE_OPEN_READWRITE, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import createModule from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.mjs';
import wasmAsset from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.wasm';
import { IDBBatchAtomicVFS } from '@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js';
import { MemoryVFS } from '@journeyapps/wa-sqlite/src/examples/MemoryVFS.js';
import { Asset } from 'expo-asset';
import { TRANSFER, type DatabaseFile, type Engine, type SqlValue } from './driver';

/** The part of wa-sqlite's file systems that is used here; its own typings describe an older version. */
interface FileSystem {
  name: string;
  mapNameToFile: Map<string, { pathname: string; flags: number; size: number; data: ArrayBuffer }>;
  jAccess(name: string, flags: number, exists: DataView): Promise<number>;
  jOpen(name: string, id: number, flags: number, outFlags: DataView): Promise<number>;
  jFileSize(id: number, size: DataView): number;
  jClose(id: number): Promise<number>;
  jDelete(name: string, sync: number): Promise<number>;
}

interface Runtime {
  sqlite: SQLiteAPI;
  stored: FileSystem;
  memory: FileSystem;
}

const PROBE_ID = -1;
let runtime: Promise<Runtime> | undefined;
let claimed: Promise<void> | undefined;

async function load(): Promise<Runtime> {
  const wasm = await createModule({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const sqlite = Factory(wasm);
  async function mount(kind: unknown, name: string): Promise<FileSystem> {
    const system = await (kind as { create(name: string, wasm: unknown): Promise<FileSystem> }).create(
      name,
      wasm,
    );
    sqlite.vfs_register(system as unknown as SQLiteVFS, false);
    wasm.ccall('sqlite3mc_vfs_create', 'int', ['string', 'int'], [name, 0]);
    return system;
  }
  return {
    sqlite,
    stored: await mount(IDBBatchAtomicVFS, 'tracker-data'),
    memory: await mount(MemoryVFS, 'transfer'),
  };
}

function loaded(): Promise<Runtime> {
  runtime ??= load().catch((error: unknown) => {
    runtime = undefined;
    throw error;
  });
  return runtime;
}

const systemOf = async (file: DatabaseFile): Promise<FileSystem> =>
  (await loaded())[file === TRANSFER ? 'memory' : 'stored'];

function succeed(result: number): void {
  if (result !== 0) throw new Error('disk I/O error');
}

export const engine: Engine = {
  claim(onWait) {
    claimed ??= new Promise((granted) => {
      const holdUntilClosed = (): Promise<never> => new Promise(() => granted());
      void navigator.locks.request('tracker', { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilClosed();
        onWait();
        return navigator.locks.request('tracker', holdUntilClosed);
      });
    });
    // Asks the browser not to evict the data when its disk runs low.
    void navigator.storage.persist();
    return claimed;
  },

  async sizeOf(file) {
    const system = await systemOf(file);
    const out = new DataView(new ArrayBuffer(8));
    succeed(await system.jAccess(file, 0, out));
    if (out.getInt32(0, true) === 0) return 0;
    succeed(await system.jOpen(file, PROBE_ID, 0, out));
    succeed(system.jFileSize(PROBE_ID, out));
    succeed(await system.jClose(PROBE_ID));
    return Number(out.getBigInt64(0, true));
  },

  async open(file) {
    const { sqlite } = await loaded();
    const { name } = await systemOf(file);
    const db = await sqlite.open_v2(
      file,
      SQLITE_OPEN_CREATE | SQLITE_OPEN_READWRITE,
      `multipleciphers-${name}`,
    );
    // These make the file a standard SQLCipher 4 one.
    await sqlite.exec(db, "PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
    return {
      exec: async (sql) => void (await sqlite.exec(db, sql)),
      async query<Row>(sql: string, params: SqlValue[] = []) {
        const rows: Row[] = [];
        for await (const statement of sqlite.statements(db, sql)) {
          sqlite.bind_collection(statement, params);
          while ((await sqlite.step(statement)) === SQLITE_ROW) {
            const values = sqlite.row(statement);
            rows.push(
              Object.fromEntries(
                sqlite.column_names(statement).map((column, at) => [column, values[at]]),
              ) as Row,
            );
          }
        }
        return rows;
      },
      close: async () => void (await sqlite.close(db)),
    };
  },

  async cipherOf(db) {
    // Only a keyed connection has a salt.
    const [row] = await db.query<{ salt: string | null; version: string }>(
      "SELECT sqlite3mc_codec_data('cipher_salt') AS salt, sqlite3mc_version() AS version",
    );
    return row?.salt ? `${row.version}, SQLCipher 4 format` : null;
  },

  async remove(file) {
    const system = await systemOf(file);
    for (const name of [file, `${file}-journal`]) succeed(await system.jDelete(name, 1));
  },

  async readTransfer() {
    const { data, size } = (await loaded()).memory.mapNameToFile.get(`/${TRANSFER}`)!;
    return new Uint8Array(data, 0, size);
  },

  async writeTransfer(bytes) {
    const pathname = `/${TRANSFER}`;
    (await loaded()).memory.mapNameToFile.set(pathname, {
      pathname,
      flags: 0,
      size: bytes.length,
      data: bytes.slice().buffer,
    });
  },
};
