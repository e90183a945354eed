import type { TripDetail, TripSummary } from '@/api/generated';

import { DEMO_TRIPS } from '../driver/AppDriver';
import { scene } from '../driver/scene';

const WALKING_TRIP = /^GET \/trips\/demo-walking$/;

scene('plan', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.openDay(1);
  await captureScreen('day-plan-transfer-and-hire');
  await app.pressButton('Back');
  await app.openDay(2);
  await captureScreen('day-plan');
  await app.scrollToText('Open in Maps');
  await captureScreen('day-plan-accommodation');
});

scene('help', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await app.openTab('Route');
  await app.pressButton('Help');
  await captureScreen('day-help-without-location');
  await app.pressButton('Allow location');
  await app.getButton('Copy coordinates').waitFor();
  await captureScreen('day-help');
});

scene('day without a track', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip(DEMO_TRIPS.cycling);
  await app.openDay(1);
  await captureScreen('day-plan-without-track');
});

scene('route', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await app.openTab('Route');
  await captureScreen('day-route');
  await app.pressButton('Photo 2 of');
  await captureScreen('day-route-photo');
  await app.pressButton('Close photos');
  await app.scrollToText('Export route as GPX');
  await captureScreen('day-route-turns');
  await app.pressButton(/^At \d/);
  await app.pressButton('Previous turn');
  await captureScreen('map-selected-turn');
});

scene('day with little content', async ({ app, api, captureScreen }) => {
  api.overrideResponse<TripDetail>(WALKING_TRIP, (trip) => {
    trip.days[1].items = [];
    trip.tracks = trip.tracks.map((track) => ({ ...track, directions: [], images: [] }));
  });
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await captureScreen('day-plan-empty');
  await app.openTab('Route');
  await captureScreen('day-route-description-only');
});

scene('recorded day, then removed', async ({ app, api, simulator, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await app.openTab('Map');
  await app.startRoute();
  await simulator.travelToEnd();
  await app.pressButton('Finish');
  await app.pressButton(/^Done$/);
  await app.openTab('Plan');
  await captureScreen('day-plan-recorded');

  const updatedAt = new Date().toISOString();
  api.overrideResponse<TripSummary[]>(/^GET \/trips$/, (trips) =>
    trips.forEach((trip) => (trip.updatedAt = updatedAt)),
  );
  api.overrideResponse<TripDetail>(WALKING_TRIP, (trip) => trip.days.splice(1, 1));
  await simulator.setPhone({ isForeground: false });
  await simulator.setPhone({ isForeground: true });
  await app.waitForText('no longer in your booking');
  await captureScreen('day-plan-removed');
  await app.openTab('Map');
  await captureScreen('map-removed-day');
});
