import { screen, waitFor } from '@testing-library/react-native';

import {
  launchWithSession,
  openMap,
  openTrip,
  pressButton,
  TRIP_ID,
} from '../../../tests/acceptance/steps';
import { downloadTrip } from '../../../tests/support/downloadHelpers';
import { renderApp } from '../../../tests/support/renderApp';

const NO_PERMISSIONS = {
  locationAccess: 'undetermined',
  backgroundPermission: 'undetermined',
  notificationPermission: 'undetermined',
};

async function renderMap(options) {
  const app = await renderApp(options);
  await openTrip();
  await openMap(2);
  return app;
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function getOpenSession({ services }) {
  return services.store.getState().tracking.session;
}

describe('permissions', () => {
  test('asks for location, then background location, then notifications', async () => {
    const { device } = await renderMap({ phone: NO_PERMISSIONS });

    await pressButtons(
      'Start route',
      'Continue',
      'Allow background location',
      'Allow notifications',
    );

    expect(device.phone.state.permissionPrompts).toEqual([
      'location',
      'background',
      'notifications',
    ]);
  });

  test('shows no system dialog when the explanation is declined', async () => {
    const { device } = await renderMap({ phone: NO_PERMISSIONS });

    await pressButtons('Start route', 'Just view the map');

    expect(device.phone.state.permissionPrompts).toEqual([]);
  });

  test('tracks without background location and notifications', async () => {
    const { device } = await renderMap({ phone: NO_PERMISSIONS });

    await pressButtons('Start route', 'Continue', 'Not now', 'Not now', 'Got it');

    await screen.findByRole('button', { name: 'Finish' });
    expect(device.phone.state.isTracking).toBe(true);
  });

  test('says what is lost when notifications are denied', async () => {
    await renderMap({ phone: { notificationPermission: 'denied' } });

    await pressButton('Start route');

    expect(await screen.findByText(/wrong turn only when you look at the map/)).toBeOnTheScreen();
  });

  test.each([
    ['approximate', 'Turn on precise location'],
    ['servicesOff', 'Location is switched off'],
  ])(
    'location access "%s" leads to the settings, not to a session',
    async (locationAccess, title) => {
      const app = await renderMap({ phone: { locationAccess } });

      await pressButton('Start route');
      await screen.findByRole('heading', { name: title });
      await pressButton('Open settings');

      expect(app.device.phone.state.openedLinks).toEqual([{ kind: 'settings' }]);
      expect(getOpenSession(app)).toBeNull();
    },
  );
});

describe('with a session on another day', () => {
  async function openOtherDay() {
    const app = await launchWithSession();
    await pressButton('Back');
    await waitFor(() => expect(screen.queryByTestId('map')).not.toBeOnTheScreen());
    await openMap(3);
    return app;
  }

  test('finishes it and starts this route, without repeating the battery tip', async () => {
    const app = await openOtherDay();

    await pressButtons('Start route', 'Finish it and start this route');

    await screen.findByRole('button', { name: 'Finish' });
    expect(getOpenSession(app).dayId).toBe('walk:day-3');
  });

  test('keeps it when this route cannot start', async () => {
    const app = await openOtherDay();
    app.device.phone.setState({ locationAccess: 'servicesOff' });

    await pressButtons('Start route', 'Finish it and start this route', 'Just view the map');

    await screen.findByRole('button', { name: 'Start route', disabled: false });
    expect(getOpenSession(app).dayId).toBe('walk:day-2');
  });

  test('opens it on request', async () => {
    await openOtherDay();

    await pressButtons('Start route', 'Go to that route');

    expect(await screen.findByLabelText('Left: 8.4 km')).toBeOnTheScreen();
  });
});

test('offers an update first, and can start on the saved track', async () => {
  const app = await renderMap({
    async prepareState(app) {
      await downloadTrip(app);
      app.fakeApi.trips.raiseTrackVersion(TRIP_ID, 'walk-track-2');
    },
  });
  await screen.findByRole('button', { name: 'Update available' });

  await pressButtons('Start route', 'Start with the saved route', 'Got it');

  await screen.findByRole('button', { name: 'Finish' });
  expect(getOpenSession(app).trackVersion).toBe(1);
});

test('reports a start that fails', async () => {
  const { device } = await renderMap();
  jest.spyOn(device.location, 'startTracking').mockRejectedValue(new Error('Service refused'));

  await pressButtons('Start route', 'Got it');

  expect(await screen.findByText('We couldn’t start the route. Try again.')).toBeOnTheScreen();
});
