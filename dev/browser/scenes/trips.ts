import type { TripSummary } from '@/api/generated';

import { DEMO_TRIPS } from '../driver/AppDriver';
import { scene } from '../driver/scene';

const TRIP_LIST = /^GET \/trips$/;

scene('trip list', async ({ app, api, page, simulator, captureScreen }) => {
  await app.signIn();
  await app.waitForText('Updated just now');
  await app.openTrip();
  await app.downloadTrip();
  await app.pressButton('Back');
  await captureScreen('trips');

  api.injectFault(TRIP_LIST, 500);
  await page.reload();
  await app.waitForText('We couldn’t check for updates');
  await captureScreen('trips-sync-error');

  await simulator.setPhone({ isAirplaneMode: true });
  await app.waitForText('You’re offline');
  await captureScreen('trips-offline');
});

scene('trip list before departure', async ({ app, api, captureScreen }) => {
  api.overrideResponse<TripSummary[]>(TRIP_LIST, (trips) =>
    trips.splice(
      trips.findIndex(({ status }) => status === 'current'),
      1,
    ),
  );
  await app.signIn();
  await app.waitForText('Updated just now');
  await captureScreen('trips-upcoming');
});

scene('trip list on first load', async ({ app, api, page, captureScreen }) => {
  api.injectFault(TRIP_LIST, 'stall');
  await app.submitSignIn();
  await app.waitForText('Looking for your bookings');
  await captureScreen('trips-loading');

  api.injectFault(TRIP_LIST, 500);
  await page.reload();
  await app.waitForText('We couldn’t load your trips');
  await captureScreen('trips-error');
});

scene('trip list without bookings', async ({ app, simulator, captureScreen }) => {
  await app.signIn('empty');
  await app.waitForText('No trips on this account yet');
  await captureScreen('trips-empty');

  await simulator.setPhone({ isAirplaneMode: true });
  await app.pressButton('Check again');
  await app.waitForText('You’re offline');
  await captureScreen('trips-empty-offline');
});

scene('trip overview', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip(DEMO_TRIPS.cycling);
  await captureScreen('trip-upcoming');

  await app.getButton(/^Day \d/).scrollIntoViewIfNeeded();
  await captureScreen('trip-scrolled');
});

scene('active route', async ({ app, page, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.scrollToText('Day by day');
  await captureScreen('trip-current');
  await app.openDay(2);
  await app.openTab('Map');
  await app.startRoute();
  await app.pressButton(/^Back$/);
  await captureScreen('trip-active-route');

  await app.pressButton(/^Back$/);
  await captureScreen('trips-active-route');

  // Every distance goes through this formatter, so the next screen throws while it renders.
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null }),
  );
  await app.openTrip();
  await app.waitForText('Something went wrong');
  await captureScreen('error-boundary');
});
