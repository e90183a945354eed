import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import { openDay, openTab, openTrip, pressButton, TRIP_ID } from '../../../tests/acceptance/steps';
import { renderApp } from '../../../tests/support/renderApp';

async function renderPlan(options = {}) {
  const app = await renderApp(options);
  await openTrip();
  await openDay(2);
  await screen.findByRole('heading', { name: 'Hotel Corvo' });
  return app;
}

function buildTripWithoutTrack() {
  const trip = buildTrip();
  trip.days[1].trackId = null;
  return trip;
}

async function recordSession({ services }) {
  await services.tracking.startSession('walk:day-2');
  await services.tracking.finishSession();
}

describe('itinerary', () => {
  test('shows the fields of each item kind', async () => {
    await renderPlan();

    for (const text of [
      'Belmont reception, 08:30',
      'Corvo reception, by 16:00',
      'Belmont square, 08:45',
      'Belmont trailhead, by 09:00',
      'Summit Sports',
      'Trailhead kiosk, 09:10',
      'Carry water and a warm layer for the pass.',
      'Check-in 15:00',
      'RES-2042',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['+44 20 7946 0103', { kind: 'dialer', target: '+44 20 7946 0103' }],
    ['reception@example.com', { kind: 'mail', target: 'reception@example.com' }],
    ['4 Church Lane, Corvo', { kind: 'maps', destination: { name: 'Hotel Corvo' } }],
  ])('opens %s in its app', async (text, expectedLink) => {
    const { device } = await renderPlan();

    await fireEvent.press(screen.getByText(text));

    expect(device.phone.state.openedLinks).toMatchObject([expectedLink]);
  });

  test('says so when the device cannot call', async () => {
    const { device } = await renderPlan();
    jest.spyOn(device.linking, 'openDialer').mockRejectedValue(new Error('No handler for tel:'));

    await fireEvent.press(screen.getByText('+44 20 7946 0103'));

    expect(await screen.findByText('This device can’t make calls.')).toBeOnTheScreen();
  });

  test('copies the confirmation number', async () => {
    const { device } = await renderPlan();

    await pressButton('Copy confirmation number CONF-7312');

    expect(device.phone.state.copiedTexts).toEqual(['CONF-7312']);
  });

  test('draws a leg on the map for Directions', async () => {
    await renderPlan();

    await pressButton('Directions to Hotel Corvo');
    await fireEvent(await screen.findByTestId('map'), 'mapReady');

    expect(screen.getByTestId('directions-leg')).toBeOnTheScreen();
    expect(screen.getByText('8.4 km along the route')).toBeOnTheScreen();
  });
});

describe('a day without a track', () => {
  test('has no tabs', async () => {
    await renderPlan({ trips: [buildTripWithoutTrack()] });

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('offers Open in Maps in place of Directions', async () => {
    await renderPlan({ trips: [buildTripWithoutTrack()] });

    expect(screen.getByRole('button', { name: 'Open in Maps: Hotel Corvo' })).toBeOnTheScreen();
    expect(screen.queryByText('Directions')).not.toBeOnTheScreen();
  });
});

describe('a day that the operator removes', () => {
  async function removeDay({ fakeApi, services }) {
    fakeApi.trips.updateTrip(TRIP_ID, (trip) => trip.days.splice(1, 1));
    await act(() => services.sync.syncNow());
  }

  test('says that it is gone', async () => {
    await removeDay(await renderPlan());

    expect(await screen.findByText('This day is no longer in your trip')).toBeOnTheScreen();
  });

  test('stays readable, without Start route, if it has a recording', async () => {
    await removeDay(await renderPlan({ prepareState: recordSession }));
    await openTab('Map');

    expect(await screen.findByText('This day is no longer in your booking.')).toBeOnTheScreen();
    expect(screen.queryByText('Start route')).not.toBeOnTheScreen();
  });
});

describe('help sheet', () => {
  test('calls the operator', async () => {
    const { device } = await renderPlan();

    await pressButton('Help');
    await pressButton('Call your tour operator');

    expect(device.phone.state.openedLinks).toEqual([
      { kind: 'dialer', target: '+44 20 7946 0101' },
    ]);
  });

  test('gives the last known coordinates with their age', async () => {
    const { device } = await renderPlan();
    const fix = { lat: -33.9, lon: -70.25, ele: null, accuracyM: 65, t: Date.now() - 5 * 60_000 };
    await device.phone.emitFixes([fix]);

    await pressButton('Help');

    expect(await screen.findByText('33.90000° S, 70.25000° W')).toBeOnTheScreen();
    expect(screen.getByText('Your position 5 min ago')).toBeOnTheScreen();
  });

  test('keeps an accurate position when an inaccurate one follows at once', async () => {
    const { device } = await renderPlan();
    await pressButton('Help');
    await waitFor(() => expect(device.phone.positionWatchers.size).toBe(1));

    await act(() =>
      device.phone.emitFixes([
        { lat: 46.5, lon: 9.5, ele: null, accuracyM: 5, t: Date.now() - 1000 },
        { lat: 46.51, lon: 9.51, ele: null, accuracyM: 900, t: Date.now() },
      ]),
    );

    expect(await screen.findByText('46.50000° N, 9.50000° E')).toBeOnTheScreen();
  });
});
