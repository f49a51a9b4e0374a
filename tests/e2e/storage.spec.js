const { test, expect } = require('./fixtures');
const { phone, userOf } = require('./user');

/** Every value in every IndexedDB store, with bytes as Latin-1 text. */
const storedValues = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const db = await done(indexedDB.open(name));
      for (const store of db.objectStoreNames)
        values.push(...(await done(db.transaction(store).objectStore(store).getAll())));
      db.close();
    }
    return JSON.stringify(values, (_, value) => {
      if (value instanceof CryptoKey) return `key, extractable: ${value.extractable}`;
      return value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? new TextDecoder('latin1').decode(value)
        : value;
    });
  });

test('the browser stores only ciphertext, under a key that cannot be extracted', async ({ user, page }) => {
  await user.firstRun();
  await user.add({ Name: 'ZQXMARKER', Amount: '12', Notes: 'ZQXMARKER' });
  const stored = await storedValues(page);
  expect(stored.length).toBeGreaterThan(40_000);
  expect(stored).not.toMatch(/ZQXMARKER|Streaming|SQLite format|[0-9a-f]{64}|extractable: true/);
  expect(stored).toContain('extractable: false');
});

test('a second tab waits, and takes over with all the data', async ({ user, page, context }) => {
  await user.firstRun();
  const second = userOf(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('The app is open in another tab')).toBeVisible();
  await user.add({ Name: 'Music', Amount: '12' });
  await page.close();
  await expect(second.id('monthly-total')).toHaveText('$12.00');
});

test('backup, erase and restore through the screens give identical tables, on both engines', async ({
  user,
}) => {
  const { makeBackup, tablesIn, PASSPHRASE } = phone();
  const records = async (bytes) => ({ ...(await tablesIn(bytes)), settings: null });
  async function backUp() {
    await user.settings('Make a backup');
    await user.fill({ Passphrase: PASSPHRASE, 'Type it again': PASSPHRASE });
    return user.download('Create backup');
  }

  const fromPhone = await makeBackup(200);
  await user.page.goto('/');
  await user.tap('Restore a backup');
  await user.restore(fromPhone);
  const fromBrowser = await backUp();
  await expect(user.text('Last: Jan 6, 2027')).toBeVisible();
  await user.erase();
  await user.tap('Continue');
  await user.tap('Skip');
  await user.settings('Restore a backup');
  await user.restore(fromBrowser);
  await user.page.reload();
  expect(await records(await backUp())).toEqual(await records(fromPhone));

  await user.tap(/^Your data/);
  await expect(user.id('cipher')).toContainText('SQLCipher 4');
  await expect(user.id('subscription-count')).toHaveText('200');
  await user.tap('Check integrity');
  await expect(user.text('Every page and record passed')).toBeVisible();
});

test('a wrong passphrase or a spoilt file changes nothing', async ({ user }) => {
  const backup = await phone().makeBackup('household');
  await user.firstRun();
  await user.add({ Name: 'Music', Amount: '12' });
  await user.settings('Restore a backup');
  for (const [file, Passphrase, message] of [
    [backup, 'not the passphrase', 'The passphrase is wrong'],
    [backup.subarray(0, -4096), phone().PASSPHRASE, 'cut off'],
    [Buffer.from(backup).fill(1, 8200, 8201), phone().PASSPHRASE, 'damaged'],
    [Buffer.from('name,amount'), 'anything', 'not a backup'],
  ]) {
    await user.upload(file);
    await user.fill({ Passphrase });
    await user.tap('Open backup');
    await expect(user.page.getByRole('alert')).toContainText(message);
  }
  await user.page.goto('/');
  await expect(user.id('monthly-total')).toHaveText('$12.00');
});

test('without its key the data cannot be read, and Erase starts again', async ({ user, page }) => {
  await user.firstRun();
  await page.evaluate(() => void indexedDB.deleteDatabase('tracker-secrets'));
  await page.reload();
  await expect(user.text('Your data cannot be read')).toBeVisible();
  await user.erase();
});

test('a damaged page in the browser’s store is reported', async ({ user, page }) => {
  await user.startWith('household');
  // Away from the app, whose entitlement check could write the damaged page anew.
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const db = await new Promise(
      (resolve) => (indexedDB.open('tracker-data').onsuccess = (event) => resolve(event.target.result)),
    );
    const change = db.transaction('blocks', 'readwrite');
    change.objectStore('blocks').getAll().onsuccess = ({ target }) => {
      for (const block of target.result.filter(({ offset }) => offset === -4096))
        target.source.put({ ...block, data: block.data.fill(1, 50, 60) });
    };
    await new Promise((resolve) => (change.oncomplete = resolve));
  });
  await page.goto('/');
  await expect(user.text('Your data is damaged')).toBeVisible();
});
