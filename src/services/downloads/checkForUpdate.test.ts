import { getDay } from '@/database/dayQueries';

import { buildTrack } from '../../../dev/fake-api/fixtures/buildTrack';
import { createTestServices, type TestServices } from '../../../tests/support/createTestServices';
import {
  downloadTrip,
  getDownload,
  listDownloadedFiles,
  listRequestedParts,
  waitForTransferEnd,
} from '../../../tests/support/downloadHelpers';
import { waitUntil } from '../../../tests/support/waitUntil';

let app: TestServices;

beforeEach(async () => {
  app = await createTestServices();
  await downloadTrip(app);
  app.fakeApi.requests.length = 0;
});
afterEach(() => app.dispose());

function getSecondDay() {
  const userId = app.fakeApi.accounts.traveller.user.id;
  return app.services.database.read((connection) => getDay(connection, userId, 'walk:day-2'));
}

async function publishChange(editTrip) {
  app.fakeApi.trips.updateTrip('walk', editTrip);
  await app.services.sync.syncNow();
}

function raiseTrackVersion() {
  return publishChange((trip) => (trip.tracks[1].version += 1));
}

function replaceSecondTrack() {
  return publishChange((trip) => {
    trip.tracks.push(buildTrack({ id: 'other', start: { lat: 45, lon: 7 } }));
    trip.days[1].trackId = 'other';
  });
}

describe('staleness', () => {
  test('a sync with nothing changed requests no manifest', async () => {
    await app.services.sync.syncNow();

    expect(app.fakeApi.requests).toMatchObject([{ route: 'listTrips', status: 304 }]);
  });

  test('a newer track version makes the download stale', async () => {
    await raiseTrackVersion();

    expect(getDownload(app).state).toBe('stale');
  });

  test('another track for a day makes the download stale', async () => {
    await replaceSecondTrack();

    expect(getDownload(app).state).toBe('stale');
  });

  test('two days that swap tracks make the download stale, although no part is new', async () => {
    await publishChange(({ days }) => {
      [days[0].trackId, days[1].trackId] = [days[1].trackId, days[0].trackId];
    });

    expect(getDownload(app)).toMatchObject({ state: 'stale', bytes: 0 });
  });

  test('a newer track version shows while its package is still being built', async () => {
    app.fakeApi.trips.raiseTrackVersion('walk');
    app.fakeApi.trips.setPackageState('walk', 'building');
    await app.services.sync.syncNow();

    expect(getDownload(app).state).toBe('stale');
  });

  test('a stale download is still stale after an offline launch', async () => {
    await raiseTrackVersion();
    app.device.phone.setState({ isAirplaneMode: true });

    await app.restart();

    expect(getDownload(app).state).toBe('stale');
  });

  test('a changed hotel arrives without an update', async () => {
    await publishChange((trip) => (trip.days[1].items.at(-1).title = 'Hotel Edelweiss'));

    expect((await getSecondDay()).items.at(-1).title).toBe('Hotel Edelweiss');
    expect(getDownload(app).state).toBe('complete');
  });
});

describe('an update', () => {
  test('fetches only the changed part', async () => {
    await raiseTrackVersion();

    await downloadTrip(app);

    expect(listRequestedParts(app)).toHaveLength(1);
  });

  test('switches the day to the new track only when it completes', async () => {
    await raiseTrackVersion();
    expect((await getSecondDay()).track.version).toBe(1);

    await downloadTrip(app);

    expect((await getSecondDay()).track.version).toBe(2);
  });

  test('that fails leaves the old track and files in use', async () => {
    const oldFiles = listDownloadedFiles(app);
    await replaceSecondTrack();
    app.fakeApi.faults.addFault({
      id: app.fakeApi.trips.getManifest('walk').parts.at(-1).sha256,
      status: 401,
    });

    expect(await downloadTrip(app)).toMatchObject({
      state: 'failed',
      installed: { tileVersion: 1 },
    });
    expect((await getSecondDay()).track.id).toBe('walk-track-2');
    expect(listDownloadedFiles(app)).toEqual(expect.arrayContaining(oldFiles));
  });

  test('that is cancelled leaves the download stale', async () => {
    await raiseTrackVersion();
    app.fakeApi.faults.addFault({ route: 'getPackagePart', isStalled: true });
    await app.services.downloads.startDownload('walk');

    await app.services.downloads.cancelDownload('walk');

    expect(getDownload(app).state).toBe('stale');
  });

  test('ends stale when the server publishes again midway', async () => {
    await raiseTrackVersion();
    const removeStall = app.fakeApi.faults.addFault({ route: 'getPackagePart', isStalled: true });
    await app.services.downloads.startDownload('walk');
    await waitUntil(() => listRequestedParts(app).length > 0);

    await raiseTrackVersion();
    removeStall();

    expect((await waitForTransferEnd(app)).state).toBe('stale');
    expect((await getSecondDay()).track.version).toBe(2);
  });

  test('to a new tile version frees the old tiles', async () => {
    const expectedFiles = listDownloadedFiles(app).map((path) =>
      path.replace('/tiles/1/', '/tiles/2/'),
    );
    app.fakeApi.trips.raiseTileVersion();

    await downloadTrip(app);

    expect(listDownloadedFiles(app)).toEqual(expectedFiles);
  });

  test('to a new tile version keeps the tiles under the track of an open session', async () => {
    const expectedFiles = listDownloadedFiles(app).map((path) =>
      path.replace('/tiles/1/', '/tiles/2/'),
    );
    await app.services.tracking.startSession('walk:day-2');
    await replaceSecondTrack();
    app.fakeApi.trips.raiseTileVersion();

    await downloadTrip(app);

    expect(listDownloadedFiles(app)).toEqual(expect.arrayContaining(expectedFiles));
  });
});
