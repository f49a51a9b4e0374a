// Takes the place of expo-sqlite's SQLiteModule.swift. Its JavaScript runs as shipped, and so does its C engine.
const { join } = require('node:path');
const koffi = require('koffi');
const device = require('.');

const [ROW, DONE, TRANSIENT] = [100, 101, -1];
const engines = {};

function engineNamed(name) {
  if (engines[name]) return engines[name];
  const library = koffi.load(join(process.cwd(), `.cache/${name}.so`));
  const bind = (signature) => [
    signature.match(/(\w+)\(/)[1],
    library.func(signature.replace(/(\w+)\(/, 'exsqlite3_$1(')),
  ];
  return (engines[name] = Object.fromEntries(
    [
      'int open(const char *, _Out_ void **)',
      'int close(void *)',
      'int exec(void *, const char *, void *, void *, void *)',
      'int prepare_v2(void *, const char *, int, _Out_ void **, void *)',
      'int step(void *)',
      'int finalize(void *)',
      'int errcode(void *)',
      'const char *errmsg(void *)',
      'int bind_null(void *, int)',
      'int bind_double(void *, int, double)',
      'int bind_text(void *, int, const char *, int, intptr_t)',
      'int column_count(void *)',
      'int column_type(void *, int)',
      'double column_double(void *, int)',
      'const char *column_text(void *, int)',
      'const char *column_name(void *, int)',
    ].map(bind),
  ));
}

class NativeDatabase {
  constructor(path) {
    this.sqlite = engineNamed(device.engine);
    const out = [null];
    if (this.sqlite.open(path, out) !== 0) throw new Error('Could not open database');
    this.pointer = out[0];
    // Tests damage files on purpose, and SQLCipher would log every bad page.
    this.sqlite.exec(this.pointer, 'PRAGMA cipher_log_level = NONE', null, null, null);
    device.connections.add(this);
  }
  async initAsync() {}
  async enter(sql) {
    await device.beforeSql?.(sql, this);
    if (!device.connections.has(this)) throw new Error('Access to closed resource');
  }
  error() {
    return new Error(`Error code ${this.sqlite.errcode(this.pointer)}: ${this.sqlite.errmsg(this.pointer)}`);
  }
  async execAsync(sql) {
    await this.enter(sql);
    // As on iOS, this error has no code.
    if (this.sqlite.exec(this.pointer, sql, null, null, null) !== 0)
      throw new Error(this.sqlite.errmsg(this.pointer));
  }
  async prepareAsync(statement, sql) {
    await this.enter(sql);
    const out = [null];
    if (this.sqlite.prepare_v2(this.pointer, sql, -1, out, null) !== 0) throw this.error();
    Object.assign(statement, { pointer: out[0], sqlite: this.sqlite });
  }
  closeNow() {
    if (device.connections.delete(this)) this.sqlite.close(this.pointer);
  }
  async closeAsync() {
    this.closeNow();
  }
}

class NativeStatement {
  columns(read) {
    return Array.from({ length: this.sqlite.column_count(this.pointer) }, (_, index) => read(index));
  }
  step(database) {
    const { sqlite, pointer } = this;
    const result = sqlite.step(pointer);
    if (result === DONE) return null;
    if (result !== ROW) throw database.error();
    return this.columns((index) =>
      sqlite.column_type(pointer, index) <= 2
        ? sqlite.column_double(pointer, index)
        : sqlite.column_text(pointer, index),
    );
  }
  async runAsync(database, params) {
    for (const [key, value] of Object.entries(params)) {
      const index = Number(key) + 1;
      // Every JavaScript number crosses the bridge as a double.
      if (typeof value === 'number') this.sqlite.bind_double(this.pointer, index, value);
      else if (value === null) this.sqlite.bind_null(this.pointer, index);
      else this.sqlite.bind_text(this.pointer, index, value, -1, TRANSIENT);
    }
    return { firstRowValues: this.step(database) ?? [] };
  }
  async getAllAsync(database) {
    const rows = [];
    for (let row; (row = this.step(database));) rows.push(row);
    return rows;
  }
  async getColumnNamesAsync() {
    return this.columns((index) => this.sqlite.column_name(this.pointer, index));
  }
  async finalizeAsync(database) {
    if (this.sqlite.finalize(this.pointer) !== 0) throw database.error();
  }
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => {},
  // expo-sqlite reads this constant once more for each database that it opens.
  get defaultDatabaseDirectory() {
    return device.databases;
  },
};
