import type { TripDetail, TripSummary } from '@/api/generated';

import { scene } from '../driver/scene';

scene('map before the start', async ({ app, page, simulator, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.downloadTrip();
  await simulator.setPhone({ isAirplaneMode: true });
  await app.openDay(2);
  await app.openTab('Map');
  await captureScreen('map-ready-offline');
  await app.pressButton('Map layers');
  await captureScreen('map-layers');
  await app.pressButton(/^Done$/);
  await page
    .getByLabel(/^Point of interest:/)
    .first()
    .dispatchEvent('click');
  await captureScreen('map-pin');
  await app.pressButton(/^Directions$/);
  await captureScreen('map-directions');
});

scene('map of a trip that is not downloaded', async ({ app, simulator, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await simulator.setPhone({ isAirplaneMode: true });
  await app.openTab('Map');
  await captureScreen('map-offline-without-download');
  await simulator.setPhone({ isAirplaneMode: false, locationAccess: 'granted' });
  await app.pressButton('Back');
  await app.openDay(1);
  await app.openTab('Map');
  await captureScreen('map-online-only');
  await app.pressButton('Online map only');
  await captureScreen('map-download');
});

scene('map not ready', async ({ app, api, captureScreen }) => {
  function failPackage(trip: TripSummary | TripDetail): void {
    trip.package.state = 'failed';
  }
  api.overrideResponse<TripSummary[]>(/^GET \/trips$/, (trips) => trips.forEach(failPackage));
  api.overrideResponse(/^GET \/trips\/[^/]+$/, failPackage);
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await app.openTab('Map');
  await captureScreen('map-not-ready');
});

scene('map with an update', async ({ app, api, simulator, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.downloadTrip();
  const updatedAt = new Date().toISOString();
  api.overrideResponse<TripSummary[]>(/^GET \/trips$/, (trips) =>
    trips.forEach((trip) => (trip.updatedAt = updatedAt)),
  );
  api.overrideResponse<TripDetail>(/^GET \/trips\/demo-walking$/, (trip) =>
    trip.tracks.forEach((track) => (track.version += 1)),
  );
  await simulator.setPhone({ isForeground: false });
  await simulator.setPhone({ isForeground: true });
  await app.waitForText('Update available');
  await app.openDay(2);
  await app.openTab('Map');
  await app.pressButton('Start route');
  await captureScreen('start-update-available');
});
