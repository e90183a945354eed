import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { scene as test } from './driver/scene';

const API_URL = process.env.API_URL;
const API_KEY = process.env.API_KEY;
const TRIP_TITLE = process.env.TRIP_TITLE;

function countPaintedTiles(canvases) {
  const isPainted = (canvas) => canvas.getContext('2d').getImageData(0, 0, 1, 1).data[3] > 0;
  return canvases.filter(isPainted).length;
}

test('a day is walked and rated offline, and the rating reaches the server', async ({
  app,
  api,
  simulator,
  page,
  request,
  captureScreen,
}) => {
  const startedAt = new Date().toISOString();
  const comment = `Browser test ${randomUUID()}`;

  async function findServerRatings() {
    const response = await request.get(`${API_URL}/backoffice/ratings`, {
      headers: { 'X-API-Key': API_KEY },
      params: { updatedSince: startedAt },
      failOnStatusCode: true,
    });
    return (await response.json()).items.filter((rating) => rating.comment === comment);
  }

  await test.step('sign in and download the trip', async () => {
    await app.signIn();
    await app.openTrip(TRIP_TITLE);
    await app.downloadTrip();
  });

  await test.step('go offline and restart', async () => {
    await simulator.setPhone({ isAirplaneMode: true });
    api.injectFault(/./, 'disconnect');
    await page.reload();
    await app.openTrip(TRIP_TITLE);
    await captureScreen('1-trip');
  });

  await test.step('open day 2 with tiles, line and pins', async () => {
    await app.openDay(2);
    await captureScreen('2-plan');
    await app.openTab('Route');
    await captureScreen('3-route');
    await app.openTab('Map');

    const tiles = page.locator('.local-tiles canvas');
    await expect.poll(() => tiles.evaluateAll(countPaintedTiles)).toBeGreaterThanOrEqual(8);
    await expect(page.locator('.leaflet-pane path[stroke="#2563eb"]')).toBeVisible();
    await expect(page.getByTestId('accommodation-pin').first()).toBeInViewport();
    await captureScreen('4-map');
  });

  await test.step('start and walk 1 km', async () => {
    await app.startRoute();
    await simulator.travelDistance(1000);

    await expect(page.getByLabel('Done: 1.0 km')).toBeVisible();
    await expect(page.getByTestId('user-marker')).toBeInViewport();
    await captureScreen('5-active');
  });

  await test.step('leave the route and get one alert', async () => {
    await simulator.travelToOffset(140);

    await expect(app.getText('You may have left the route')).toBeVisible();
    const { notifications } = await simulator.getPhoneState();
    expect(notifications).toMatchObject([{ title: 'You may have left the route' }]);
    await captureScreen('6-off-route');
  });

  await test.step('finish and give 4 stars', async () => {
    await app.pressButton('Finish');
    await app.pressButton('Finish route');
    await page.getByRole('radio', { name: '4 stars' }).click();
    await captureScreen('7-summary');
    await page.getByRole('textbox', { name: 'Comment' }).fill(comment);
    await app.pressButton(/^Done$/);
    await expect(app.getButton('Start route')).toBeVisible();

    expect(await findServerRatings()).toEqual([]);
  });

  await test.step('reconnect and find the rating on the server', async () => {
    api.clearFaults();
    await simulator.setPhone({ isAirplaneMode: false });

    await expect.poll(findServerRatings).toMatchObject([{ stars: 4 }]);
    expect((await simulator.getPhoneState()).reportedErrors).toEqual([]);
  });
});
