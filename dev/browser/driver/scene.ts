import { resolve } from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

import { test } from './fixtures';
import { applyLongNames } from './longNames';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../screenshots');
const TRANSITION_DURATION_MS = 600;
const FADE_DURATION_MS = 300;

export interface SceneOptions {
  hasLongNames: boolean;
}

interface SceneFixtures {
  /** Writes screenshots/{variant}/{name}.png. */
  captureScreen(name: string): Promise<void>;
}

function trackPendingImages(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => request.url().includes('/images/') && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}

async function waitUntilDrawn(page: Page, pendingImages: Set<Request>): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await expect.poll(() => pendingImages.size).toBe(0);
  await page.waitForFunction(
    () =>
      !document.querySelector('canvas[aria-busy]') &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(FADE_DURATION_MS);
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
    const pendingImages = trackPendingImages(page);
    await provide(async (name) => {
      await waitUntilDrawn(page, pendingImages);
      await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
