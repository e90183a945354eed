import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDatabase } from '@/database/Database';
import { selectSettings } from '@/store/settingsSlice';

import { readDay, readSession, readTrack, readTrips } from '../support/appData';
import { createTestDevice } from '../support/createTestDevice';
import { createTestServices } from '../support/createTestServices';
import { getDownload } from '../support/downloadHelpers';
import { waitForAssertion } from '../support/waitForAssertion';

const RUNNING_SESSION_ID = '7a390413-b22a-4702-9cfc-b357fa5a2933';

const readFixture = (fileName) => readFileSync(join(__dirname, 'version1', fileName), 'utf8');

let app;
beforeEach(async () => {
  const device = createTestDevice({ isAirplaneMode: true });
  const connection = await device.openDatabase();
  await connection.execAsync(readFixture('database.sql'));
  await device.stateStorage.setItem('persist:root', readFixture('state.json'));
  app = await createTestServices({ device, isSignedIn: false });
});
afterEach(() => app.dispose());

async function readSchema(database) {
  const rows = await database.read((connection) =>
    connection.getAllAsync('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name', []),
  );
  return rows.map((row) => row.sql.replace(/\s+/g, ' '));
}

it('migrates to the schema of a new installation', async () => {
  const newDevice = createTestDevice();
  const expectedSchema = await readSchema(createDatabase(newDevice.openDatabase));
  newDevice.dispose();

  expect(await readSchema(app.services.database)).toEqual(expectedSchema);
});

it('opens the trip, its day and its track offline', async () => {
  expect(await readTrips(app)).toMatchObject([{ title: 'Three Lakes Walk', dayCount: 1 }]);
  expect((await readDay(app, 'walk:day-1')).items).toMatchObject([{ confirmationNo: 'CONF-7311' }]);
  expect((await readTrack(app, 'walk-track-1', 1)).geometry).toHaveLength(5);
});

it('keeps the settings', () => {
  expect(selectSettings(app.services.store.getState())).toMatchObject({
    units: 'mi',
    offRouteThresholdM: 75,
    turnAlert: true,
  });
});

it('keeps the download', () => {
  expect(getDownload(app).state).toBe('complete');
});

it('continues the running session', async () => {
  await waitForAssertion(() => expect(app.device.phone.state.isTracking).toBe(true));
});

it('adds later fixes to the stored distance', async () => {
  await waitForAssertion(() => expect(app.device.phone.state.isTracking).toBe(true));
  // Each fix is 10 s and 15.4 m beyond the previous one. The stored distance is 31 m.
  const fixes = [1, 2, 3, 4].map((step) => ({
    t: 1799392067342 + step * 10_000,
    lat: 46.50036 + step * 0.00012,
    lon: 9.5003 + step * 0.0001,
    ele: 1200,
    accuracyM: 5,
  }));

  await app.device.phone.emitFixes(fixes);

  expect(await readSession(app, RUNNING_SESSION_ID)).toMatchObject({ distanceM: 92 });
});

it('sends the pending rating', async () => {
  app.device.phone.setState({ isAirplaneMode: false });

  await app.signIn();

  expect([...app.fakeApi.ratings.values()]).toMatchObject([{ comment: 'Steep but worth it' }]);
});
