// Writes the test files of the current format version. docs/architecture.md says when and how to run it.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_TIME } from '@/domain/day';
import device from '../device';
import { entries } from '../device/secureStore';
import * as app from './app';
import { LEDGERS } from './ledgers';
import { PASSPHRASE } from './records';

async function writeFixtures(folder) {
  // Fails if the folder exists: a released version's files never change.
  mkdirSync(folder);
  device.reset();
  await app.launchVault();
  await app.store(LEDGERS.household());
  await app.shareBackup({ passphrase: PASSPHRASE, repeated: PASSPHRASE });
  const { settings, ...records } = await app.loadLedger();
  writeFileSync(
    join(folder, 'contents.json'),
    JSON.stringify({ ...records, currency: settings.currency, frozen: await app.loadChargesIn(ALL_TIME) }),
  );
  writeFileSync(join(folder, 'household.backup'), device.shared[0].bytes);
  writeFileSync(join(folder, 'key-record.json'), entries().database.value);
  copyFileSync(join(device.databases, 'data-a.db'), join(folder, 'data.db'));
  device.cleanUp();
}

writeFixtures(`tests/fixtures/formats/v${app.MIGRATIONS.length}`);
