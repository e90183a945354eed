import { fireEvent, screen } from '@testing-library/react-native';

import { selectSettings } from '@/store/settingsSlice';

import { pressButton } from '../../../tests/acceptance/steps';
import { downloadTrip, listDownloadedFiles } from '../../../tests/support/downloadHelpers';
import { renderApp } from '../../../tests/support/renderApp';

async function renderSettings(options?) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

test.each([
  ['Wrong turn', { offRouteAlert: false }],
  ['Near your accommodation', { nearStayAlert: false }],
  ['Turn alerts', { turnAlert: true }],
  ['Keep screen on', { keepScreenOn: true }],
])('the "%s" switch sets %o', async (name, expectedSettings) => {
  const { services } = await renderSettings();

  await fireEvent.press(await screen.findByRole('switch', { name }));

  expect(selectSettings(services.store.getState())).toMatchObject(expectedSettings);
});

test('a screen reader cannot lower the off-route distance below 25 m', async () => {
  await renderSettings();
  const slider = await screen.findByLabelText('Distance from the route');

  for (let count = 0; count < 7; count++) {
    await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }

  expect(slider).toHaveAccessibilityValue({ text: '25 m' });
});

test('miles apply to the trip list', async () => {
  await renderSettings();

  await fireEvent.press(await screen.findByRole('radio', { name: 'Miles' }));
  await pressButton('Back');

  expect(await screen.findByText('Belmont to Corvo · 5.2 mi')).toBeOnTheScreen();
});

test('a denied notification permission links to the system settings', async () => {
  const { device } = await renderSettings({ phone: { notificationPermission: 'denied' } });

  await pressButton('Turn on');

  expect(device.phone.state.openedLinks).toEqual([{ kind: 'settings' }]);
});

test.each([
  ['Sign out and keep downloads', true],
  ['Sign out and remove downloads', false],
])('"%s" leaves downloaded files: %s', async (label, shouldKeepFiles) => {
  const app = await renderSettings({ prepareState: downloadTrip });
  await pressButton('Sign out');

  await pressButton(label);

  await screen.findByText('Your trip starts here');
  expect(listDownloadedFiles(app).length > 0).toBe(shouldKeepFiles);
});
