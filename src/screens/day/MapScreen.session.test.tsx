import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/constants/theme';
import { updateSettings } from '@/services/updateSettings';

import { buildItems } from '../../../dev/fake-api/fixtures/buildItems';
import {
  createGps,
  launchWithSession,
  pressButton,
  TRIP_ID,
} from '../../../tests/acceptance/steps';

jest.mock('expo-keep-awake');

const ROUTE_LENGTH_M = 8400;

async function walkRoute(distanceM) {
  const app = await launchWithSession();
  const gps = createGps(app);
  await gps.walkFromStart(distanceM);
  return { ...app, gps };
}

async function leaveRoute() {
  const { gps } = await walkRoute(25);
  for (const offsetM of [30, 60, 80, 80, 80]) await gps.emitRouteFix(25, offsetM);
}

/** The screens read the clock and the battery again when the app returns to the foreground. */
async function reopenApp({ device }, conditions = {}) {
  await act(() => device.phone.setState({ isForeground: false }));
  await act(() => device.phone.setState({ ...conditions, isForeground: true }));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('banner', () => {
  test('gives the next turn and its distance', async () => {
    await walkRoute(100);

    expect(screen.getByText('In 2.0 km')).toBeOnTheScreen();
    expect(screen.getByText(/^Cross the footbridge/)).toBeOnTheScreen();
  });

  test('gives the way back, in words and as a line', async () => {
    await leaveRoute();

    expect(screen.getByText(/^The route is 80 m to the [a-z-]+\.$/)).toBeOnTheScreen();
    expect(screen.getByTestId('way-back-line').props.coordinates).toHaveLength(2);
  });

  test('announces a wrong turn once', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await leaveRoute();

    const messages = announce.mock.calls.flat();
    expect(messages.filter((message) => message === 'You may have left the route')).toHaveLength(1);
  });

  test('drops the warning for a detour', async () => {
    await leaveRoute();

    await pressButton("I'm taking a detour");

    expect(await screen.findByText('On a detour')).toBeOnTheScreen();
    expect(screen.queryByText('You may have left the route')).not.toBeOnTheScreen();
  });

  test('replaces the next turn when the traveller goes backwards', async () => {
    const { gps } = await walkRoute(250);

    for (let alongM = 250; alongM >= 50; alongM -= 12.5) await gps.emitRouteFix(alongM);

    expect(screen.getByText('Wrong direction')).toBeOnTheScreen();
    expect(screen.queryByText(/^Cross the footbridge/)).not.toBeOnTheScreen();
  });

  test('says that alerts are off while paused', async () => {
    await launchWithSession();

    await pressButton('Pause');

    expect(await screen.findByText('Alerts are off until you resume.')).toBeOnTheScreen();
  });

  test('reads "Searching for GPS", with a grey marker, 60 s after the last fix', async () => {
    const app = await walkRoute(25);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await reopenApp(app);

    expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
    expect(screen.getByTestId('user-marker-dot')).toHaveStyle({
      backgroundColor: colors.userMarkerStale,
    });
  });

  test('stays beside the battery warning at 20%', async () => {
    const app = await walkRoute(100);

    await reopenApp(app, { batteryPercent: 20 });

    expect(await screen.findByText('Battery low – consider a power bank')).toBeOnTheScreen();
    expect(screen.getByText('In 2.0 km')).toBeOnTheScreen();
  });
});

describe('panel', () => {
  test('lists what is ahead, nearest first', async () => {
    await walkRoute(100);

    await pressButton('What’s ahead');

    expect(screen.getAllByLabelText(/^In \d/).map(({ props }) => props.accessibilityLabel)).toEqual(
      [
        'In 2.0 km: Cross the footbridge and turn left along the stream.',
        'In 2.4 km: Mill café',
        'In 4.1 km: At the cairn, keep right towards the pass.',
        'In 4.5 km: Eagle viewpoint',
        'In 5.8 km: Larch hut',
        'In 6.2 km: Go through the gate and descend across the meadow.',
        'In 8.3 km: Hotel Corvo',
      ],
    );
  });

  test('warns of an arrival after the pick-up', async () => {
    const app = await launchWithSession();
    app.fakeApi.trips.updateTrip(TRIP_ID, (trip) => {
      trip.timeZone = 'UTC';
      trip.days[1].items = buildItems(trip.days[1].id, [
        { kind: 'activity', title: 'Walk' },
        { kind: 'transfer', title: 'Taxi', time: '13:00' },
      ]);
    });
    await act(() => app.services.sync.syncNow());

    const { date } = app.fakeApi.trips.getTrip(TRIP_ID).days[1];
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${date}T12:00Z`));
    await reopenApp(app);

    expect(await screen.findByText('You may miss your 13:00 pick-up.')).toBeOnTheScreen();
  });

  test('gives the accommodation and its confirmation number at the end', async () => {
    const gps = createGps(await launchWithSession());

    for (let leftM = 400; leftM >= 0; leftM -= 20) await gps.emitRouteFix(ROUTE_LENGTH_M - leftM);

    expect(screen.getByRole('heading', { name: 'Hotel Corvo' })).toBeOnTheScreen();
    expect(screen.getByText('CONF-7312')).toBeOnTheScreen();
  });

  test('keeps tracking when an early Finish is not confirmed', async () => {
    const { device } = await launchWithSession();

    await pressButton('Finish');
    await screen.findByText(/still 8\.4 km to go/);
    await pressButton('Keep going');

    expect(device.phone.state.isTracking).toBe(true);
  });
});

test('stays on the track that the session started on', async () => {
  const { fakeApi, services } = await launchWithSession();

  fakeApi.trips.updateTrip(TRIP_ID, (trip) => {
    trip.days[1].trackId = 'walk-track-3';
    trip.days[1].items.at(-1).title = 'New hotel';
  });
  await act(() => services.sync.syncNow());

  await screen.findByLabelText('Accommodation: New hotel');
  expect(screen.getByLabelText('Left: 8.4 km')).toBeOnTheScreen();
});

test('keeps the screen on only with the setting', async () => {
  const { services } = await launchWithSession();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await act(() => updateSettings(services, { keepScreenOn: true }));

  expect(useKeepAwake).toHaveBeenCalled();
});
