import { getSession, listTrackPoints } from '@/database/sessionQueries';
import { moveCoordinates } from '@/domain/geo';
import { updateSettings } from '@/services/updateSettings';

import { buildTrack } from '../../../dev/fake-api/fixtures/buildTrack';
import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import { createTestServices, type TestServices } from '../../../tests/support/createTestServices';

const DAY_ID = 'walk:day-1';
const START = { lat: 46.5, lon: 9.5 };
const STEP_M = 7;
const FIX_INTERVAL_MS = 5000;

let app: TestServices;
let now: number;

/** A straight track of 3 km to the north. */
function buildNorthboundTrack(id, start) {
  const geometry = [0, 3000].map((alongM) => [
    start.lon,
    moveCoordinates(start, 0, alongM).lat,
    1000,
  ]);
  return buildTrack({ id, distanceM: 3000, geometry });
}

beforeEach(async () => {
  const tracks = [buildNorthboundTrack('first', START), buildTrack({ id: 'second' })];
  app = await createTestServices({ trips: [buildTrip({ tracks })] });
  app.device.phone.setState({ isAirplaneMode: true });
  now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await app.dispose();
});

/** Fixes at walking pace, `eastM` beside the track. Advances the clock. */
function buildFixes(fromM, toM, eastM = 0) {
  const fixes = [];
  for (let alongM = fromM; alongM <= toM; alongM += STEP_M) {
    now += FIX_INTERVAL_MS;
    const coordinates = moveCoordinates(moveCoordinates(START, 0, alongM), 90, eastM);
    fixes.push({ ...coordinates, t: now, ele: 1000, accuracyM: 5 });
  }
  return fixes;
}

const emitFixes = (fromM, toM, eastM = 0) =>
  app.device.phone.emitFixes(buildFixes(fromM, toM, eastM));
const getOpenSession = () => app.services.store.getState().tracking.session;
const getNotifications = () => app.device.phone.state.notifications;
const isTracking = () => app.device.phone.state.isTracking;
const flushCommands = () => new Promise(setImmediate);

async function finishAndRead(query) {
  const sessionId = await app.services.tracking.finishSession();
  const userId = app.fakeApi.accounts.traveller.user.id;
  return app.services.database.read((connection) => query(connection, userId, sessionId));
}

async function countSessions() {
  const rows = await app.services.database.read((connection) =>
    connection.getAllAsync('SELECT id FROM sessions', []),
  );
  return rows.length;
}

describe('starting', () => {
  test('a double tap creates one session', async () => {
    const { startSession } = app.services.tracking;

    await Promise.all([startSession(DAY_ID), startSession(DAY_ID)]);

    expect(await countSessions()).toBe(1);
  });

  test('a paused session prevents a session on another day', async () => {
    await app.services.tracking.startSession(DAY_ID);
    await app.services.tracking.pauseSession();

    await expect(app.services.tracking.startSession('walk:day-2')).rejects.toThrow('Another day');
  });

  test('no session is created when location updates cannot start', async () => {
    app.device.phone.setState({ locationAccess: 'denied' });

    await expect(app.services.tracking.startSession(DAY_ID)).rejects.toThrow(
      'Location is unavailable',
    );
    expect(await countSessions()).toBe(0);
  });

  test('location updates stop when the session cannot be created', async () => {
    await expect(app.services.tracking.startSession('unknown')).rejects.toThrow('no track');
    expect(isTracking()).toBe(false);
  });
});

describe('an active session', () => {
  beforeEach(() => app.services.tracking.startSession(DAY_ID));

  test('stores the distance travelled', async () => {
    await emitFixes(0, 1000);

    const session = await finishAndRead(getSession);
    expect(session).toMatchObject({ state: 'finished', distanceM: expect.closeTo(1000, -2) });
  });

  test('stores each fix once when task invocations overlap', async () => {
    const fixes = buildFixes(0, 200);

    await Promise.all([app.device.phone.emitFixes(fixes), app.device.phone.emitFixes(fixes)]);

    expect((await finishAndRead(getSession)).distanceM).toBeCloseTo(200, -2);
  });

  test.each(['pauseSession', 'finishSession'])('stops location updates on %s', async (command) => {
    await app.services.tracking[command]();

    expect(isTracking()).toBe(false);
  });

  test('stops location updates on sign-out', async () => {
    await app.services.auth.signOut({ removeDownloads: false });

    expect(isTracking()).toBe(false);
  });

  test('starts a new segment on resume', async () => {
    await emitFixes(0, 200);
    await app.services.tracking.pauseSession();
    await app.services.tracking.resumeSession();
    await emitFixes(1500, 1700);

    const points = await finishAndRead(listTrackPoints);
    expect([...new Set(points.map((point) => point.segmentIndex))]).toEqual([0, 1]);
  });

  test('keeps the track that it started on', async () => {
    app.device.phone.setState({ isAirplaneMode: false });
    app.fakeApi.trips.updateTrip('walk', (trip) => {
      trip.tracks[0] = {
        ...buildNorthboundTrack('first', moveCoordinates(START, 90, 500)),
        version: 2,
      };
    });
    await app.services.sync.syncNow();

    await emitFixes(0, 200);
    await emitFixes(207, 300, 80);

    expect(getNotifications()).toMatchObject([{ body: 'The route is 80 m to the west.' }]);
  });
});

describe('notifications', () => {
  beforeEach(async () => {
    await app.services.tracking.startSession(DAY_ID);
    await emitFixes(0, 200);
  });

  test('a wrong turn is reported in a headless launch', async () => {
    await app.restart({ isHeadless: true });

    await emitFixes(207, 300, 80);

    expect(getNotifications()).toMatchObject([{ title: 'You may have left the route' }]);
  });

  test('a deviation that ended within a late batch is not reported', async () => {
    await app.device.phone.emitFixes([...buildFixes(207, 300, 80), ...buildFixes(307, 400)]);

    expect(getNotifications()).toEqual([]);
  });

  test('a changed threshold applies to the next fix', async () => {
    await updateSettings(app.services, { offRouteThresholdM: 100 });

    await emitFixes(207, 300, 80);

    expect(getNotifications()).toEqual([]);
  });

  test('distances are in the chosen units', async () => {
    await updateSettings(app.services, { units: 'mi' });

    await emitFixes(207, 300, 80);

    expect(getNotifications()[0].body).toMatch(/^The route is 2\d0 ft to the west/);
  });

  test('the accommodation is reported once, by its name', async () => {
    await emitFixes(207, 2750);
    await emitFixes(2757, 2800);

    expect(getNotifications()).toMatchObject([{ body: expect.stringContaining('Hotel Belmont') }]);
  });

  test('an alert is not repeated after a process kill', async () => {
    await emitFixes(207, 300, 80);
    await app.restart();

    await emitFixes(307, 700, 80);

    expect(getNotifications()).toHaveLength(1);
  });

  test('a failing notification loses no fix', async () => {
    jest
      .spyOn(app.device.notifications, 'showNotification')
      .mockRejectedValue(new Error('Refused'));

    await emitFixes(207, 300, 80);

    expect((await finishAndRead(getSession)).offRouteCount).toBe(1);
  });
});

describe('after a process kill', () => {
  beforeEach(async () => {
    await app.services.tracking.startSession(DAY_ID);
    await emitFixes(0, 500);
  });

  test('the store holds the same session and tracking state', async () => {
    const expectedState = app.services.store.getState().tracking;

    await app.restart();

    expect(app.services.store.getState().tracking).toEqual(expectedState);
  });

  test('location updates start again', async () => {
    app.device.phone.setState({ isTracking: false });

    await app.restart();
    await flushCommands();

    expect(isTracking()).toBe(true);
  });

  test('a paused session stays paused', async () => {
    await app.services.tracking.pauseSession();

    await app.restart();
    await flushCommands();

    expect([getOpenSession().state, isTracking()]).toEqual(['paused', false]);
  });

  test('location updates that outlived their session stop at the next fix', async () => {
    await app.services.tracking.finishSession();
    app.device.phone.setState({ isTracking: true });
    await app.restart({ isHeadless: true });

    await emitFixes(507, 520);
    await flushCommands();

    expect(isTracking()).toBe(false);
  });
});
