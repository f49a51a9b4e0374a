// Draws the PNG files in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium, ROOT } from './setup.mjs';

const PICTURES = [
  { name: 'icon', size: 1024, zoom: 1.25, ground: '#7F3DFF' },
  { name: 'mark', size: 1024, zoom: 1, ground: 'none' },
  { name: 'notification', size: 96, zoom: 1.7, ground: 'none' },
];

const mark = readFileSync(join(ROOT, 'assets/mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, zoom, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden; background: ${ground} } svg { display: block; scale: ${zoom} }</style>${mark}`,
  );
  await page.screenshot({ path: join(ROOT, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
