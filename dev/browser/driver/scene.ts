import { resolve } from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { applyLongNames } from './longNames';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../screenshots');
/** Covers a screen transition, a sheet's spring, and the fade of photos and tiles. */
const ANIMATION_DURATION_MS = 700;

export interface SceneOptions {
  hasLongNames: boolean;
}

interface SceneFixtures {
  /** Writes screenshots/{variant}/{name}.png. */
  captureScreen(name: string): Promise<void>;
}

async function waitUntilDrawn(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(
    () =>
      !document.querySelector('canvas[aria-busy]') &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

export const scene = test.extend<SceneFixtures & SceneOptions>({
  hasLongNames: [false, { option: true }],
  captureScreen: async ({ page, context, api, hasLongNames }, provide, { project }) => {
    if (hasLongNames) {
      applyLongNames(api);
    }
    // Scenes share one account, so a changed setting must not reach the server.
    await context.route(`${process.env.API_URL}/settings`, (route) =>
      route.fulfill({ json: route.request().postDataJSON() }),
    );
    await provide(async (name) => {
      await waitUntilDrawn(page);
      await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
