const fs = require('node:fs');
const { dirname, join } = require('node:path');
const device = require('.');

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
    this.uri = `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  /** Throws if there is nothing to delete. */
  delete() {
    device.beforeDelete?.(this.path);
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  get size() {
    if (device.sizesUnknown) return null;
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
}

module.exports = {
  File,
  Directory: Entry,
  Paths: {
    get document() {
      return new Entry(device.folder, 'app/documents');
    },
    get cache() {
      return new Entry(device.folder, 'app/cache');
    },
  },
};
