import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import device from '../device';
import { draft, noon, PASSPHRASE } from './records';

export { device };

/** Starts the app's process anew on the same phone. */
export async function launch() {
  device.quitApp();
  jest.resetModules();
  const app = require('./app');
  await app.launchVault();
  return app;
}

/** A launched app that is past its first run. */
export async function install({ pro = false, currency = 'USD' } = {}) {
  const app = await launch();
  await app.finishFirstRun(currency);
  if (pro) await app.buyPro('lifetime');
  return app;
}

export const add = async (app, fields) => (await app.saveSubscription({ draft: draft(fields) })).saved;
export const edit = async (app, { id }, fields) =>
  (await app.saveSubscription({ id, draft: draft(fields) })).saved;
export const travelTo = (day) => jest.setSystemTime(noon(day));
export const dataFile = (slot = 'a') => join(device.databases, `data-${slot}.db`);

export async function backUp(app, passphrase = PASSPHRASE) {
  await app.shareBackup({ passphrase, repeated: passphrase });
  return { bytes: device.shared.at(-1).bytes, passphrase };
}

/** The content of each file in the app's folders, by its relative path. */
export function appFiles() {
  const root = join(device.folder, 'app');
  const paths = readdirSync(root, { recursive: true }).filter((path) => statSync(join(root, path)).isFile());
  return Object.fromEntries(paths.sort().map((path) => [path, readFileSync(join(root, path), 'latin1')]));
}
