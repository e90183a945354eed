import { scene } from '../driver/scene';

scene.beforeEach(async ({ app, captureScreen: _captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.openDay(2);
  await app.openTab('Map');
});

scene('permission flow', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ notificationAnswer: 'denied' });
  await app.pressButton('Start route');
  await captureScreen('start-location');
  await app.pressButton('Continue');
  await captureScreen('start-background-location');
  await app.pressButton('Not now');
  await captureScreen('start-notifications');
  await app.pressButton('Allow notifications');
  await captureScreen('start-notifications-denied');
  await app.pressButton('Continue without them');
  await captureScreen('start-battery-tip');
});

scene('location unavailable', async ({ app, simulator, captureScreen }) => {
  const screenshots = [
    { locationAccess: 'denied', name: 'start-location-denied' },
    { locationAccess: 'approximate', name: 'start-location-approximate' },
    { locationAccess: 'servicesOff', name: 'start-location-off' },
  ] as const;
  for (const { locationAccess, name } of screenshots) {
    await simulator.setPhone({ locationAccess });
    await app.pressButton('Start route');
    await captureScreen(name);
    await app.pressButton('Just view the map');
  }
});

scene('another route in progress', async ({ app, captureScreen }) => {
  await app.startRoute();
  await app.pressButton('Back');
  await app.openDay(3);
  await app.openTab('Map');
  await app.pressButton('Start route');
  await captureScreen('start-other-route');
});
