import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fail, findProgram, ROOT, run, whenChanged } from './setup.mjs';

const CIPHER_FLAGS = [
  '-DSQLITE_HAS_CODEC=1',
  '-DSQLITE_TEMP_STORE=2',
  '-DSQLITE_EXTRA_INIT=sqlcipher_extra_init',
  '-DSQLITE_EXTRA_SHUTDOWN=sqlcipher_extra_shutdown',
  '-DSQLCIPHER_CRYPTO_OPENSSL',
  '-lcrypto',
];

/**
 * Compiles an engine that expo-sqlite ships, as `.cache/<name>.so`, for Node to load.
 * @param {'sqlcipher' | 'sqlite3' | 'sqlcipher-optimised'} name
 */
export function buildEngine(name) {
  const encrypts = name !== 'sqlite3';
  const source = `node_modules/expo-sqlite/vendor/${encrypts ? 'sqlcipher' : 'sqlite3'}/sqlite3.c`;
  whenChanged(`.cache/${name}.built`, [source, 'scripts/engines.mjs'], () => {
    const compiler =
      findProgram(['cc', 'gcc', 'clang']) ??
      fail('A C compiler is missing. Install one (Debian: apt-get install gcc libssl-dev).');
    console.error(
      `Compiling ${name}${encrypts ? ", which needs OpenSSL's headers (Debian: libssl-dev)" : ''}`,
    );
    mkdirSync(join(ROOT, '.cache'), { recursive: true });
    const flags = [
      '-shared',
      '-fPIC',
      '-w',
      '-D_GNU_SOURCE',
      '-DNDEBUG',
      '-include',
      'stdint.h',
      name.endsWith('optimised') ? '-O2' : '-O0',
    ];
    run(compiler, [...flags, source, '-o', `.cache/${name}.so`, '-lm', ...(encrypts ? CIPHER_FLAGS : [])], {
      quiet: true,
    });
  });
}
