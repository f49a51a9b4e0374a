// Draws the README's picture from the running app.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { ROOT } from '../../scripts/setup.mjs';
import { launchOptions, prepare } from './prepare.mjs';
import users from './user.js';

const SETTLE_MS = 3000;
const server = await prepare();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  baseURL: server.address,
  viewport: { width: 390, height: 800 },
  deviceScaleFactor: 2,
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['notifications'],
});
await page.clock.install({ time: users.NOW });
const user = users.userOf(page);

const SCENES = [
  () => user.startWith('household'),
  () => user.tab('Analytics'),
  () =>
    page.getByRole('heading', { name: 'Timeline' }).evaluate((heading) => {
      heading.style.scrollMargin = '16px';
      heading.scrollIntoView();
    }),
  () => page.emulateMedia({ colorScheme: 'dark' }).then(() => user.choose('Ring')),
];

let images = '';
for (const scene of SCENES) {
  await scene();
  await page.waitForTimeout(SETTLE_MS);
  images += `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

const sheet = await browser.newPage({ viewport: { width: 1660, height: 840 } });
await sheet.setContent(
  `<style>body { display: flex; gap: 20px; margin: 20px; background: #EEE5FF } img { width: 390px; border-radius: 28px }</style>${images}`,
);
await sheet.screenshot({ path: join(ROOT, 'docs/screens.png') });
await browser.close();
server.close();
