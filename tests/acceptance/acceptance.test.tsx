import { existsSync } from 'node:fs';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { moveCoordinates } from '@/domain/geo';
import { saveRating } from '@/services/ratings';

import { renderApp } from '../support/renderApp';
import {
  createGps,
  launchWithDownload,
  launchWithSession,
  openDay,
  openMap,
  openTab,
  openTrip,
  pressButton,
  startRoute,
  TRIP_ID,
} from './steps';

const BLUE = '#2563eb';
const ORANGE = '#f97316';

/** Asserts a blue line on an offline overlay that has the zoom 15 tile under the line's start. */
function expectOfflineMap() {
  const { tileCachePath, offlineMode } = screen.getByTestId('map-tiles').props;
  const { strokeColor, coordinates } = screen.getByTestId('track-line').props;
  const [{ latitude, longitude }] = coordinates;
  const x = Math.floor(2 ** 15 * (0.5 + longitude / 360));
  const y = Math.floor(2 ** 14 * (1 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / Math.PI));

  expect(strokeColor).toBe(BLUE);
  expect(offlineMode).toBe(true);
  expect(existsSync(`${tileCachePath}/15/${x}/${y}`)).toBe(true);
}

function readRows({ services }, sql) {
  return services.database.read((connection) => connection.getAllAsync(sql, []));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('1. signing in to an account with no bookings shows the empty trips list', async () => {
  const { fakeApi } = await renderApp({ isSignedIn: false });
  const { email, password } = fakeApi.accounts.empty;

  await fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');

  expect(await screen.findByText('No trips on this account yet')).toBeOnTheScreen();
});

test('2. a 3-day trip lists its days, and day 1 shows the confirmed accommodation', async () => {
  await renderApp();

  await openTrip();
  expect(await screen.findAllByLabelText(/^Day \d$/)).toHaveLength(3);
  expect(screen.getByRole('button', { name: /Arven to Belmont/ })).toHaveTextContent(/6\.2 km/);
  expect(screen.getByRole('button', { name: /Belmont to Corvo/ })).toHaveTextContent(/8\.4 km/);
  expect(screen.getByRole('button', { name: /Corvo to Dorna/ })).toHaveTextContent(/5\.1 km/);

  await openDay(1);
  expect(await screen.findByRole('heading', { name: 'Hotel Belmont' })).toBeOnTheScreen();
  expect(screen.getByText('CONF-7311')).toBeOnTheScreen();
});

test('3. a download rises to 100% and reads complete', async () => {
  const { fakeApi } = await renderApp();
  const lastPart = fakeApi.trips.getManifest(TRIP_ID).parts.at(-1);
  const releaseLastPart = fakeApi.faults.addFault({ id: lastPart.sha256, isStalled: true });
  await openTrip();

  await pressButton('Download for offline');
  const progressBar = await screen.findByRole('progressbar', { name: 'Download progress' });
  await waitFor(() => expect(progressBar.props['aria-valuenow']).toBeGreaterThan(50));
  expect(progressBar.props['aria-valuenow']).toBeLessThan(100);

  releaseLastPart();
  expect(await screen.findByText('Download complete')).toBeOnTheScreen();
  expect(screen.getByText(/^100%/)).toBeOnTheScreen();
});

test('4. in airplane mode a downloaded day shows tiles, line, pins and elevation chart', async () => {
  await launchWithDownload({ isAirplaneMode: true });
  await openTrip();

  await openMap(2);
  expectOfflineMap();
  expect(screen.getByRole('button', { name: /Eagle viewpoint/ })).toHaveProp('coordinate');
  expect(screen.getByRole('button', { name: /Hotel Corvo/ })).toHaveProp('coordinate');

  await openTab('Route');
  const chart = await screen.findByLabelText('Elevation profile');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 342, height: 180 } } });
  expect(chart.queryAll(({ type }) => type === 'RNSVGPath')).not.toHaveLength(0);
});

test('5. in airplane mode the orange marker follows a 1 km walk, which reads 1.0 km', async () => {
  const app = await launchWithDownload({ isAirplaneMode: true });
  await openTrip();
  await openMap(2);

  await startRoute();
  await createGps(app).walkFromStart(1000);

  expect(await screen.findByLabelText('Done: 1.0 km')).toBeOnTheScreen();
  const { lat: latitude, lon: longitude } = app.device.phone.state.lastFix;
  const marker = screen.getByLabelText('Your position');
  expect(marker).toHaveProp('coordinate', { latitude, longitude });
  expect(within(marker).getByTestId('user-marker-dot')).toHaveStyle({ backgroundColor: ORANGE });
});

test('6. three fixes 80 m off the line send exactly one off-route notification', async () => {
  const app = await launchWithSession();
  const gps = createGps(app);
  await gps.walkFromStart(100);

  await gps.emitRouteFix(100, 80);
  await gps.emitRouteFix(110, 80);
  await gps.emitRouteFix(120, 80);

  expect(app.device.phone.state.notifications).toMatchObject([
    { title: 'You may have left the route' },
  ]);
});

test('7. only the first fix near the accommodation sends a notification', async () => {
  const app = await launchWithSession();
  const gps = createGps(app);
  const { items } = app.fakeApi.trips.getTrip(TRIP_ID).days[1];
  const accommodation = items.find(({ kind }) => kind === 'accommodation');

  await gps.emitFix(moveCoordinates(accommodation, 180, 250));
  expect(app.device.phone.state.notifications).toMatchObject([{ id: 'nearStay' }]);

  await gps.emitFix(moveCoordinates(accommodation, 180, 240));
  expect(app.device.phone.state.notifications).toHaveLength(1);
});

test('8. a rating given offline is pending, and becomes synced after going online', async () => {
  const app = await launchWithSession();
  const readRatings = () => readRows(app, 'SELECT stars, sync_state FROM ratings');
  await createGps(app).walkFromStart(100);
  await act(() => app.device.phone.setState({ isAirplaneMode: true }));

  await pressButton('Finish');
  await pressButton('Finish route');
  await fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  await pressButton('Done');
  await openTab('Plan');
  expect(await readRatings()).toEqual([{ stars: 4, sync_state: 'pending' }]);

  await act(() => app.device.phone.setState({ isAirplaneMode: false }));
  await pressButton(/^Day summary.*4 stars/);
  expect(await screen.findByText('Sent to your tour operator.')).toBeOnTheScreen();
  expect(await readRatings()).toEqual([{ stars: 4, sync_state: 'synced' }]);
  expect([...app.fakeApi.ratings.values()]).toMatchObject([{ dayId: 'walk:day-2', stars: 4 }]);
});

test('9. with location denied, Start route offers Open settings and creates no session', async () => {
  const app = await renderApp({ phone: { locationAccess: 'denied' } });
  await openTrip();
  await openMap(2);

  await pressButton('Start route');
  expect(await screen.findByText('Daymark needs your location')).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(app.device.phone.state.openedLinks).toEqual([{ kind: 'settings' }]);
  expect(await readRows(app, 'SELECT id FROM sessions')).toEqual([]);
});

test('10. a deleted session disappears together with its rating', async () => {
  const app = await renderApp({
    async prepareState({ services }) {
      await services.tracking.startSession('walk:day-1');
      const { session } = services.store.getState().tracking;
      await services.tracking.finishSession();
      await saveRating(services, session, { stars: 4, comment: '' });
      await services.sync.syncNow();
    },
  });
  expect(app.fakeApi.ratings.size).toBe(1);
  await openTrip();
  await openDay(1);

  await pressButton(/^Day summary/);
  await pressButton('Delete recording');
  await pressButton('Delete');

  await screen.findByRole('tab', { name: 'Plan' });
  expect(screen.queryByRole('button', { name: /^Day summary/ })).not.toBeOnTheScreen();
  await waitFor(() => expect(app.fakeApi.ratings.size).toBe(0));
  await waitFor(async () =>
    expect(await readRows(app, 'SELECT id FROM sessions UNION SELECT id FROM ratings')).toEqual([]),
  );
});

test('11. a raised track version shows Update available, and the old map still opens', async () => {
  const { fakeApi } = await launchWithDownload();
  await screen.findByText('Downloaded');
  fakeApi.trips.raiseTrackVersion(TRIP_ID);

  await act(screen.getByLabelText('Your trips').props.refreshControl.props.onRefresh);
  expect(await screen.findByText('Update available')).toBeOnTheScreen();

  await openTrip();
  await openMap(2);
  expectOfflineMap();
});
