import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { overviewOf } from '@/domain/overview';
import { add, appFiles, device, edit, install, launch } from '../support/phone';
import { draft, TODAY } from '../support/records';
import { dumpTables } from '../support/tables';

const CLEAN = readFileSync('tests/fixtures/csv/clean.csv');
const lastExport = () => Buffer.from(device.shared.at(-1).bytes).toString();
const preview = async (app, content, answers = {}) =>
  app.previewImport(new Uint8Array(Buffer.from(content)), answers, await app.loadLedger());
const importFile = async (app, ...args) => app.commitImport({ plan: await preview(app, ...args) });
const inCache = () => Object.keys(appFiles()).filter((path) => !path.startsWith('documents'));

test('importing twice does not double the totals, and exporting gives the file back', async () => {
  const app = await install({ pro: true });
  const plan = await preview(app, CLEAN);
  await Promise.all([app.commitImport({ plan }), app.commitImport({ plan })]);
  expect((await preview(app, CLEAN)).skipped.map(({ reason }) => reason)).toEqual(
    Array(8).fill('It is already there.'),
  );
  await importFile(app, CLEAN);
  const ledger = await app.loadLedger();
  expect([overviewOf(ledger, TODAY).monthly, ledger.categories.length]).toEqual([152401, 7]);
  await app.exportCsv({ kind: 'subscriptions' });
  expect(lastExport()).toBe(CLEAN.toString());
});

test('an import that fails adds nothing, not even its categories', async () => {
  const app = await install({ pro: true });
  const before = await dumpTables(app);
  const file = `name,amount,cycle,start_date,category\n${'Item,5,monthly,2026-01-01,Pets\n'.repeat(1500)}`;
  let steps = 0;
  device.beforeSql = (sql) =>
    sql.startsWith('INSERT INTO subscription') &&
    ++steps === 2 &&
    Promise.reject(new Error('disk I/O error'));
  await expect(importFile(app, file)).rejects.toThrow(/Nothing was changed/);
  expect(await dumpTables(app)).toEqual(before);
  expect((await importFile(app, file)).categories.at(-1)).toMatchObject({ name: 'Pets', builtIn: false });
});

test('only an empty app offers the file’s currency', async () => {
  const app = await install({ pro: true, currency: 'JPY' });
  await expect(preview(app, CLEAN)).rejects.toThrow(/in USD, and the app is set to JPY/);
  expect((await preview(app, CLEAN, { currency: 'JPY' })).skipped).toHaveLength(8);
  await importFile(app, CLEAN, { currency: 'USD' });
  expect((await app.loadLedger()).settings.currency).toBe('USD');
  expect((await preview(app, CLEAN.toString().replaceAll('USD', 'EUR'))).skipped[0].reason).toMatch(
    /another currency/,
  );
});

test('an imported archived row has no history, even once restored', async () => {
  const app = await install({ pro: true });
  const { id } = (await importFile(app, CLEAN)).subscriptions.at(-1);
  await app.restoreSubscription(id);
  await edit(app, { id }, { startDate: '2025-01-15', correctPast: true });
  expect(await app.loadChargesOf(id)).toEqual([]);
});

test('import and advanced export need Pro', async () => {
  const app = await install();
  await expect(importFile(app, CLEAN)).rejects.toThrow(/part of Pro/);
  await expect(app.exportCsv({ kind: 'income' })).rejects.toThrow(/part of Pro/);
});

test('advanced export gives notes, income, categories and the history in a range', async () => {
  const app = await install({ pro: true });
  const fields = { startDate: '2026-08-10', notes: 'a, b', reminders: ['7', '0'] };
  jest.setSystemTime(new Date('2026-11-01'));
  await edit(app, await add(app, fields), { ...fields, amount: '12' });
  jest.setSystemTime(new Date(TODAY));
  await app.saveIncome({ draft: draft({ name: 'Pay' }) });
  const rowsOf = (request) => app.exportCsv(request).then(() => lastExport().split('\r\n').slice(1, -1));
  expect(await rowsOf({ kind: 'subscriptions-full' })).toEqual([
    'Item,12.00,USD,monthly,,,2026-08-10,,false,,active,"a, b",7+0',
  ]);
  expect(await rowsOf({ kind: 'categories' })).toContain('Streaming,#8B5CF6,true');
  expect(await rowsOf({ kind: 'history', range: { from: '2026-10-10', to: '2027-12-31' } })).toEqual([
    '2026-10-10,Item,10.00,USD,',
    '2026-11-10,Item,12.00,USD,',
    '2026-12-10,Item,12.00,USD,',
  ]);
  expect(await rowsOf({ kind: 'income' })).toEqual(['Pay,10.00,USD,monthly,,,2027-01-06']);
  await expect(preview(app, lastExport())).rejects.toThrow(/no "name" column/);
});

test('the picker’s copy goes at once, and exports at the next launch', async () => {
  const app = await install();
  device.picked = { name: 'a.csv', bytes: CLEAN };
  expect((await app.pickCsv()).bytes).toHaveLength(CLEAN.length);
  device.picked = { name: 'big.csv', bytes: Buffer.alloc(5 * 1024 * 1024 + 1) };
  await expect(app.pickCsv()).rejects.toThrow(/over 5 MB/);
  expect(inCache()).toEqual([]);
  await app.exportCsv({ kind: 'subscriptions' });
  expect(inCache()).toEqual(['cache/exports/subscriptions-2027-01-06.csv']);
  await launch();
  expect(inCache()).toEqual([]);
});

test('inspect prints the figures, or exits 1 with the app’s message', () => {
  const inspect = (name) =>
    spawnSync(
      'npm',
      ['run', '-s', 'inspect', '--', `tests/fixtures/csv/${name}.csv`, '--today', TODAY, '--currency', 'USD'],
      { encoding: 'utf8' },
    );
  const result = JSON.parse(inspect('european-spreadsheet').stdout);
  expect(result).toMatchObject({ added: 8, skipped: [], monthlyTotal: 152401, yearlyTotal: 1828808 });
  expect([result.items[0].next[1], result.items[7].next]).toEqual(['2027-02-28', []]);
  expect(inspect('ambiguous-dates')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/day from month/),
  });
});
