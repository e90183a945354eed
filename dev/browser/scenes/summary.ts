import type { TripSummary } from '@/api/generated';

import type { AppDriver } from '../driver/AppDriver';
import { scene } from '../driver/scene';

async function startDay(app: AppDriver, dayNumber: number): Promise<void> {
  await app.signIn();
  await app.openTrip();
  await app.openDay(dayNumber);
  await app.openTab('Map');
  await app.startRoute();
}

scene('summary and rating', async ({ app, page, simulator, captureScreen }) => {
  await startDay(app, 2);
  await simulator.travelToEnd();
  await app.pressButton(/^Finish$/);
  await app.waitForText('Nicely walked');
  await captureScreen('summary');

  await simulator.setPhone({ isAirplaneMode: true });
  await page.getByRole('textbox', { name: 'Comment' }).fill('Steep after lunch, but worth it.');
  await app.pressButton(/^Done$/);
  await captureScreen('summary-comment-without-stars');

  await app.pressButton('Add stars');
  await page.getByRole('radio', { name: '4 stars' }).click();
  // Leaving the app saves the rating.
  await simulator.setPhone({ isForeground: false });
  await simulator.setPhone({ isForeground: true });
  await app.scrollToText('when you’re back online');
  await captureScreen('summary-pending');

  await simulator.setPhone({ isAirplaneMode: false });
  await app.waitForText('Sent to your tour operator');
  await captureScreen('summary-synced');

  await app.pressButton('Delete recording');
  await captureScreen('summary-deletion');
});

scene('summary without points', async ({ app, simulator, captureScreen }) => {
  await app.waitForText('Your trip starts here');
  await simulator.setTraveller({ hasGps: false });
  await startDay(app, 2);
  await app.pressButton(/^Finish$/);
  await app.pressButton('Finish route');
  await app.waitForText('No GPS positions were recorded');
  await captureScreen('summary-no-points');
});

scene('share', async ({ app, page, simulator, captureScreen }) => {
  await startDay(app, 2);
  await simulator.travelToEnd();
  await app.pressButton(/^Finish$/);
  await app.pressButton('Share');
  await captureScreen('share');

  await page.getByRole('textbox', { name: 'Caption' }).fill('Two passes, one very good lunch.');
  await captureScreen('share-draft');

  await app.pressButton('Discard draft');
  await captureScreen('share-discard');
});

scene('trip with a recorded day', async ({ app, api, page, simulator, captureScreen }) => {
  await startDay(app, 1);
  await simulator.travelToEnd();
  await app.pressButton(/^Finish$/);
  await app.pressButton(/^Done$/);
  await app.pressButton(/^Back$/);
  await captureScreen('trip-completed-day');

  api.overrideResponse<TripSummary[]>(/^GET \/trips$/, (trips) =>
    trips.splice(
      trips.findIndex(({ status }) => status === 'current'),
      1,
    ),
  );
  await page.reload();
  await app.scrollToText('Booking cancelled');
  await captureScreen('trips-cancelled');

  await app.openTrip();
  await captureScreen('trip-cancelled');
});
