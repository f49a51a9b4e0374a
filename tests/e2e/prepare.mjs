import { buildEngine } from '../../scripts/engines.mjs';
import { serve } from '../../scripts/serve.mjs';
import { buildWeb, findChromium } from '../../scripts/setup.mjs';
import bundleForNode from '../device/bundle.js';

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update'],
});

/** Builds all that a browser run needs, and serves the app on a free port. */
export async function prepare() {
  buildWeb();
  buildEngine('sqlcipher');
  await bundleForNode('tests/support/backups.js', 'backups');
  return serve(0);
}

/** Playwright's global set-up. */
export default async function setUp() {
  const server = await prepare();
  process.env.APP_ADDRESS = server.address;
  return server.close;
}
