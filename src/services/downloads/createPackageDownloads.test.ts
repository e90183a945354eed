import { readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { getSession } from '@/database/sessionQueries';
import { getTrip } from '@/database/tripQueries';
import { getTripDirectory } from '@/services/downloads/downloadPaths';
import { resolveImageSource, selectTileSource } from '@/services/downloads/mediaSources';
import { saveRating } from '@/services/ratings';

import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import { getPhotoUrl, getTileJpeg } from '../../../dev/fake-api/fixtures/images';
import { createNodeFileStore } from '../../../tests/support/createNodeFileStore';
import { createTestServices, type TestServices } from '../../../tests/support/createTestServices';
import {
  downloadTrip,
  getDownload,
  listDownloadedFiles,
  listRequestedParts,
  waitForDownload,
  waitForTransferEnd,
} from '../../../tests/support/downloadHelpers';

let app: TestServices;

beforeEach(async () => {
  app = await createTestServices();
});
afterEach(() => app.dispose());

const getUserId = () => app.fakeApi.accounts.traveller.user.id;
const getManifest = () => app.fakeApi.trips.getManifest('walk');

async function getTileSource() {
  const { database, store } = app.services;
  const trip = await database.read((connection) => getTrip(connection, getUserId(), 'walk'));
  return selectTileSource(store.getState(), trip, app.fakeApi.url);
}

async function startStalledDownload() {
  const removeFault = app.fakeApi.faults.addFault({
    id: getManifest().parts.at(-1).sha256,
    isStalled: true,
  });
  await app.services.downloads.startDownload('walk');
  await waitForDownload(app, ({ progress }) => progress > 0.5);
  return removeFault;
}

describe('a first download', () => {
  test('ends complete with the size of the package', async () => {
    expect(await downloadTrip(app)).toMatchObject({
      state: 'complete',
      bytes: getManifest().totalBytes,
    });
  });

  test('reports progress that rises to 100%', async () => {
    const progressValues = [];
    app.services.store.subscribe(() => progressValues.push(getDownload(app).progress));

    await downloadTrip(app);

    expect(new Set(progressValues).size).toBeGreaterThan(10);
    expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
    expect(progressValues.at(-1)).toBe(1);
  });

  test('stores tiles as {z}/{x}/{y} under the directory that the map reads', async () => {
    await downloadTrip(app);

    const { directory } = await getTileSource();
    const tile = readFileSync(join(app.device.documentsDirectory, directory, '10/539/362'));
    expect(tile.equals(getTileJpeg())).toBe(true);
  });

  test('leaves no temporary file', async () => {
    await downloadTrip(app);

    expect(listDownloadedFiles(app).filter((path) => path.includes('temporary'))).toEqual([]);
  });

  test('fetches each part once after a double tap', async () => {
    await Promise.all([downloadTrip(app), downloadTrip(app)]);

    expect(listRequestedParts(app)).toHaveLength(getManifest().parts.length);
  });

  test('starts by itself when the package that was being built is ready', async () => {
    app.fakeApi.trips.setPackageState('walk', 'building');
    expect((await downloadTrip(app)).failure).toBe('mapNotReady');

    app.fakeApi.trips.setPackageState('walk', 'ready');
    await app.services.sync.syncNow();

    expect((await waitForTransferEnd(app)).state).toBe('complete');
  });

  test.each(['..', 'a/b', 'WALK'])(
    'keeps the trip id %s in one lower-case directory name',
    (tripId) => {
      expect(getTripDirectory({ userId: 'user', tripId })).toMatch(/^downloads\/user\/[a-z0-9_]+$/);
    },
  );
});

describe('free storage', () => {
  test('one byte below twice the size fails before any part is fetched', async () => {
    app.device.phone.setState({ freeBytes: getManifest().totalBytes * 2 - 1 });

    expect(await downloadTrip(app)).toMatchObject({ state: 'failed', failure: 'storage' });
    expect(listRequestedParts(app)).toEqual([]);
  });

  test('exactly twice the size is enough', async () => {
    app.device.phone.setState({ freeBytes: getManifest().totalBytes * 2 });

    expect((await downloadTrip(app)).state).toBe('complete');
  });

  test('an unknown amount does not block the download', async () => {
    app.device.phone.setState({ freeBytes: null });

    expect((await downloadTrip(app)).state).toBe('complete');
  });
});

describe('the queue', () => {
  let removeStall;

  beforeEach(async () => {
    app.fakeApi.trips.publishTrip(buildTrip({ id: 'ride', dayCount: 1 }));
    await app.services.sync.syncNow();
    removeStall = await startStalledDownload();
    await app.services.downloads.startDownload('ride');
  });

  test('holds a second trip while the first downloads', () => {
    expect(getDownload(app, 'ride').state).toBe('queued');
  });

  test('runs the second trip after the first', async () => {
    removeStall();

    expect((await waitForTransferEnd(app, 'ride')).state).toBe('complete');
  });

  test('runs the second trip when the first is cancelled', async () => {
    await app.services.downloads.cancelDownload('walk');

    expect((await waitForTransferEnd(app, 'ride')).state).toBe('complete');
  });

  test('cancels a waiting trip without ending the running one', async () => {
    await app.services.downloads.cancelDownload('ride');

    expect([getDownload(app).state, getDownload(app, 'ride').state]).toEqual([
      'downloading',
      'none',
    ]);
  });
});

describe('removal', () => {
  test('cancelling a first download frees its files', async () => {
    await startStalledDownload();

    await app.services.downloads.cancelDownload('walk');

    expect(listDownloadedFiles(app)).toEqual([]);
  });

  test('removing a download frees its files', async () => {
    await downloadTrip(app);

    await app.services.downloads.removeDownload('walk');

    expect(getDownload(app).state).toBe('none');
    expect(listDownloadedFiles(app)).toEqual([]);
  });

  test('removing a download keeps sessions and ratings', async () => {
    const { database, downloads, tracking } = app.services;
    await downloadTrip(app);
    await tracking.startSession('walk:day-2');
    const sessionId = await tracking.finishSession();
    const session = await database.read((connection) =>
      getSession(connection, getUserId(), sessionId),
    );
    await saveRating(app.services, session, { stars: 4, comment: '' });

    await downloads.removeDownload('walk');

    const rows = await database.read((connection) =>
      connection.getAllAsync(
        'SELECT stars FROM ratings JOIN sessions ON sessions.id = session_id',
        [],
      ),
    );
    expect(rows).toEqual([{ stars: 4 }]);
  });

  test('a cancelled booking with no session frees its files', async () => {
    await downloadTrip(app);

    app.fakeApi.trips.deleteTrip('walk');
    await app.services.sync.syncNow();

    expect(listDownloadedFiles(app)).toEqual([]);
  });

  test('a booking cancelled during a session keeps its map', async () => {
    await downloadTrip(app);
    await app.services.tracking.startSession('walk:day-2');

    app.fakeApi.trips.deleteTrip('walk');
    await app.services.sync.syncNow();

    expect((await getTileSource()).kind).toBe('local');
  });
});

describe('at launch', () => {
  beforeEach(async () => {
    await downloadTrip(app);
    app.device.phone.setState({ isAirplaneMode: true });
  });

  test('a download whose files are gone is not complete', async () => {
    rmSync(app.device.documentsDirectory, { recursive: true });

    await app.restart();

    expect(getDownload(app).state).toBe('none');
  });

  test('a download that lost only an image is stale', async () => {
    rmSync(listDownloadedFiles(app).find((path) => path.includes('images')));

    await app.restart();

    expect(getDownload(app).state).toBe('stale');
  });

  test('a download survives a move of the documents directory', async () => {
    const newDirectory = app.device.documentsDirectory + '-moved';
    renameSync(app.device.documentsDirectory, newDirectory);
    Object.assign(app.device.files, createNodeFileStore(newDirectory));

    await app.restart();

    expect(getDownload(app).state).toBe('complete');
  });
});

describe('media sources', () => {
  test('tiles come from the server before the download', async () => {
    expect(await getTileSource()).toMatchObject({
      urlTemplate: app.fakeApi.url + '/tiles/1/{z}/{x}/{y}.jpg',
    });
  });

  test('a trip whose map failed to build has no tile source', async () => {
    app.fakeApi.trips.setPackageState('walk', 'failed');
    await app.services.sync.syncNow();

    expect(await getTileSource()).toBeNull();
  });

  test('an image comes from its file after the download', async () => {
    await downloadTrip(app);

    expect(await resolveImageSource(app.services, getUserId(), getPhotoUrl('lake'))).toEqual({
      uri: expect.stringMatching(/^file:/),
    });
  });

  test('the access token is never sent to an image on another origin', async () => {
    expect(
      await resolveImageSource(app.services, getUserId(), 'https://example.com/a.jpg'),
    ).toBeNull();
  });
});
