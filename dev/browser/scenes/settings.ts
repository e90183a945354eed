import { scene } from '../driver/scene';

scene('settings with a download', async ({ app, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.downloadTrip();
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await captureScreen('settings');

  await app.pressButton('Manage downloads');
  await captureScreen('settings-downloads');

  await app.pressButton('Back');
  await app.pressButton('About and map credits');
  await captureScreen('settings-about');

  await app.pressButton('Back');
  await app.scrollToText('Sign out');
  await captureScreen('settings-account');

  await app.pressButton('Sign out');
  await captureScreen('settings-sign-out');
});

scene('settings without bookings', async ({ app, page, simulator, captureScreen }) => {
  await app.signIn('empty');
  await simulator.setPhone({ notificationPermission: 'denied' });
  await app.pressButton('Settings');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await app.scrollToText('Notifications are off');
  await captureScreen('settings-miles-notifications-off');

  await app.pressButton('Manage downloads');
  await captureScreen('settings-downloads-empty');

  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await captureScreen('settings-sign-out-no-downloads');
});
