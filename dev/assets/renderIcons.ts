/** Renders the PNG icons in assets/ from assets/mark.svg. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { chromium } from '@playwright/test';

import { colors } from '@/constants/theme';

import { sharedConfig } from '../browser/sharedConfig';

const ASSETS_DIRECTORY = resolve(__dirname, '../../assets');

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markPercent: 68,
    style: `background: linear-gradient(${colors.primaryMuted}, ${colors.primary})`,
  },
  // Android crops both of these to a circle of about two thirds of their width.
  { name: 'adaptive-icon', size: 1024, markPercent: 46, style: '' },
  { name: 'splash-icon', size: 1024, markPercent: 54, style: '' },
  // Android draws only the alpha channel of a notification icon.
  {
    name: 'notification-icon',
    size: 96,
    markPercent: 92,
    style: 'filter: brightness(0) invert(1)',
  },
];

async function renderIcons(): Promise<void> {
  const mark = await readFile(resolve(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(sharedConfig.use?.launchOptions);
  for (const { name, size, markPercent, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; ${style}">
        <div style="display: grid; width: ${markPercent}%">${mark}</div>
      </body>`);
    await page.screenshot({ path: resolve(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
