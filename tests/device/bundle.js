const { join } = require('node:path');
const { build } = require('esbuild');
const standIns = require('./modules');

// Below the screens, nothing is used from these but the platform's name.
const UNUSED = /^(react-native|expo-asset|expo\/devtools)$/;

/** Bundles `entry` with the app's native code and the stand-ins, so that plain Node can run it. */
module.exports = async function bundleForNode(entry, name) {
  const outfile = join(process.cwd(), `.cache/${name}.cjs`);
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['koffi'],
    define: { __DEV__: 'false' },
    logLevel: 'error',
    plugins: [
      {
        name: 'stand-ins',
        setup({ onResolve, onLoad }) {
          for (const [pattern, path] of Object.entries(standIns))
            onResolve({ filter: new RegExp(pattern) }, () => ({ path }));
          onResolve({ filter: UNUSED }, ({ path }) => ({ path, namespace: 'unused' }));
          onLoad({ filter: /./, namespace: 'unused' }, () => ({
            contents: 'module.exports = { Platform: { OS: "ios" } }',
          }));
        },
      },
    ],
  });
  return outfile;
};
