import { test as baseTest } from '@playwright/test';

import { ApiInterceptor } from './ApiInterceptor';
import { AppDriver } from './AppDriver';
import { SimulatorDriver } from './SimulatorDriver';

interface Fixtures {
  api: ApiInterceptor;
  simulator: SimulatorDriver;
  app: AppDriver;
}

/** Runs in the page. Starts the simulated clock at 09:41 today, so that a day ends in daylight. */
function setInitialClock(): void {
  const offsetMs = new Date().setHours(9, 41, 0, 0) - Date.now();
  localStorage['simulator.clock'] ??= JSON.stringify({ offsetMs });
}

/** Each test starts with a new installation, on the sign-in screen. */
export const test = baseTest.extend<Fixtures>({
  api: async ({ page }, provide) => {
    const api = new ApiInterceptor();
    await api.install(page, process.env.API_URL!);
    await provide(api);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  simulator: ({ page }, provide) => provide(new SimulatorDriver(page)),
  app: [
    async ({ page, simulator }, provide) => {
      page.on('pageerror', (error) => console.error('Uncaught error in the page:', error));
      // On a development server, a saved file would otherwise reload the app in mid-test.
      await page.routeWebSocket(/\/(hot|message)\b/, () => {});
      await page.addInitScript(setInitialClock);
      await page.goto(`/?phone&api=${process.env.API_URL}`);
      await provide(new AppDriver(page, simulator));
    },
    { auto: true },
  ],
});
