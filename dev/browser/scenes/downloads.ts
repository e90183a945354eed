import type { PackageManifest, TripSummary } from '@/api/generated';

import { DEMO_TRIPS } from '../driver/AppDriver';
import { scene } from '../driver/scene';

const TRIP_LIST = /^GET \/trips$/;
const MANIFEST = /\/package$/;
const PACKAGE_PART = /\/package\/parts\//;
const UNKNOWN_SHA256 = 'f'.repeat(64);

scene('download and removal', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await captureScreen('download-none');

  await app.downloadTrip();
  await captureScreen('download-complete');

  await app.pressButton('Trip options');
  await captureScreen('trip-options');

  await app.pressButton('Remove download');
  await captureScreen('download-removal');
});

scene('download in progress', async ({ app, api, captureScreen }) => {
  api.injectFault(PACKAGE_PART, 'stall', 36);
  await app.signIn();
  await app.openTrip();
  await app.pressButton('Download for offline');
  await app.waitForText(/Downloading · \d\d%/);
  await captureScreen('download-running');

  await app.pressButton('Back');
  await app.openTrip(DEMO_TRIPS.cycling);
  await app.pressButton('Download for offline');
  await captureScreen('download-queued');

  await app.pressButton('Back');
  await captureScreen('trips-downloading');
});

scene('download failures', async ({ app, api, simulator, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await simulator.setPhone({ freeBytes: 1_000_000 });
  await app.pressButton('Download for offline');
  await app.waitForText('Not enough storage');
  await captureScreen('download-no-storage');

  await simulator.setPhone({ freeBytes: null });
  api.injectFault(PACKAGE_PART, 500, 20);
  await app.pressButton('Try again');
  await app.waitForText('Download failed');
  await captureScreen('download-failed');

  await simulator.setPhone({ isAirplaneMode: true });
  await app.pressButton('Try again');
  await app.waitForText('Download paused');
  await captureScreen('download-offline');
});

scene('download without a package', async ({ app, api, captureScreen }) => {
  api.overrideResponse<TripSummary[]>(TRIP_LIST, (trips) => {
    for (const trip of trips) {
      const state = trip.status === 'current' ? 'building' : 'failed';
      trip.package = { ...trip.package, state, totalBytes: null, manifestSha256: null };
    }
  });
  await app.signIn();
  await app.openTrip();
  await captureScreen('download-building');

  await app.pressButton('Back');
  await captureScreen('trips-map-not-ready');

  await app.openTrip(DEMO_TRIPS.cycling);
  await captureScreen('download-map-not-ready');
});

scene('download update', async ({ app, api, page, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.downloadTrip();
  api.overrideResponse<TripSummary[]>(TRIP_LIST, (trips) =>
    trips.forEach((trip) => (trip.package.manifestSha256 = UNKNOWN_SHA256)),
  );
  api.overrideResponse<PackageManifest>(MANIFEST, (manifest) => {
    manifest.manifestSha256 = UNKNOWN_SHA256;
    manifest.parts.push({ sha256: UNKNOWN_SHA256, kind: 'tiles', bytes: 1_200_000 });
  });
  await page.reload();
  await app.waitForText('Update available');
  await captureScreen('trips-update-available');

  await app.openTrip();
  await captureScreen('download-update-available');
});
