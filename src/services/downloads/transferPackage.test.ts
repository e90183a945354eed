import { readFileSync } from 'node:fs';

import { DiskFullError } from '@/platform/fileErrors';

import { buildPackage } from '../../../dev/fake-api/buildPackage';
import { buildTrack } from '../../../dev/fake-api/fixtures/buildTrack';
import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import { getTileJpeg } from '../../../dev/fake-api/fixtures/images';
import { createTestServices, type TestServices } from '../../../tests/support/createTestServices';
import {
  downloadTrip,
  getDownload,
  listDownloadedFiles,
  listRequestedParts,
  waitForTransferEnd,
} from '../../../tests/support/downloadHelpers';
import { waitUntil } from '../../../tests/support/waitUntil';

jest.mock('@/services/sync/backoff', () => ({
  ...jest.requireActual('@/services/sync/backoff'),
  getBackoffDelayMs: () => 10,
}));

const trip = buildTrip({ tracks: [buildTrack({ distanceM: 500 })] });
const partDigests = buildPackage(trip, 1).manifest.parts.map((part) => part.sha256);
const lastDigest = partDigests.at(-1);

let app: TestServices;

beforeEach(async () => {
  app = await createTestServices({ trips: [trip] });
});
afterEach(async () => {
  jest.useRealTimers();
  await app.dispose();
});

function waitForStoredPartCount(expectedCount) {
  return waitUntil(async () => {
    const rows = await app.services.database.read((connection) =>
      connection.getAllAsync('SELECT id FROM download_parts', []),
    );
    return rows.length === expectedCount;
  });
}

test.each([
  ['a 500', { status: 500 }],
  ['an expired token', { status: 401 }],
  ['a truncated part', { damage: 'truncated' }],
  ['an altered part', { damage: 'altered' }],
  ['a Wi-Fi login page', { captivePortal: 200 }],
])('after %s only the failed part is fetched again', async (_, fault) => {
  app.fakeApi.faults.addFault({ id: partDigests[6], times: 1, ...fault });

  expect((await downloadTrip(app)).state).toBe('complete');
  expect(listRequestedParts(app).sort()).toEqual([...partDigests, partDigests[6]].sort());
});

test('a part that stalls for 15 s is fetched again', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  app.fakeApi.faults.addFault({ id: lastDigest, times: 1, isStalled: true });
  await app.services.downloads.startDownload('walk');
  await waitForStoredPartCount(partDigests.length - 1);
  await waitUntil(() => listRequestedParts(app).includes(lastDigest));

  jest.advanceTimersByTime(15_000);

  expect((await waitForTransferEnd(app)).state).toBe('complete');
  expect(listRequestedParts(app).sort()).toEqual([...partDigests, lastDigest].sort());
});

describe.each([...partDigests.keys()])('with %i parts stored', (storedCount) => {
  const missingDigests = partDigests.slice(storedCount).sort();

  test('a retry after a server failure fetches only the missing parts', async () => {
    missingDigests.forEach((id) => app.fakeApi.faults.addFault({ id, status: 500 }));
    expect((await downloadTrip(app)).failure).toBe('server');
    app.fakeApi.faults.clearFaults();
    app.fakeApi.requests.length = 0;

    expect((await downloadTrip(app)).state).toBe('complete');
    expect(listRequestedParts(app).sort()).toEqual(missingDigests);
  });

  test('a launch after a process kill fetches only the missing parts', async () => {
    const { downloadFile } = app.device.files;
    app.device.files.downloadFile = (url, path, options) =>
      missingDigests.some((digest) => url.endsWith(digest))
        ? new Promise((_, reject) => options.signal.addEventListener('abort', reject))
        : downloadFile(url, path, options);
    await app.services.downloads.startDownload('walk');
    await waitForStoredPartCount(storedCount);
    await app.services.downloads.stopDownloads();
    app.device.files.downloadFile = downloadFile;
    app.fakeApi.requests.length = 0;

    await app.restart();

    expect((await waitForTransferEnd(app)).state).toBe('complete');
    expect(listRequestedParts(app).sort()).toEqual(missingDigests);
  });
});

test('a download that failed offline continues when the connection returns', async () => {
  app.device.phone.setState({ isAirplaneMode: true });
  expect((await downloadTrip(app)).failure).toBe('network');

  app.device.phone.setState({ isAirplaneMode: false });
  await waitUntil(() => getDownload(app).state !== 'failed');

  expect((await waitForTransferEnd(app)).state).toBe('complete');
});

test('a part that is always altered is never installed', async () => {
  app.fakeApi.faults.addFault({ route: 'getPackagePart', damage: 'altered' });

  expect((await downloadTrip(app)).state).toBe('failed');
  expect(listDownloadedFiles(app)).toEqual([]);
});

test('an expired sign-in is reported as the cause', async () => {
  app.fakeApi.faults.addFault({ status: 401 });

  expect((await downloadTrip(app)).failure).toBe('signInExpired');
});

describe('a disk that fills while a tile is written', () => {
  let writeSpy;

  beforeEach(async () => {
    const { writeBytes } = app.device.files;
    writeSpy = jest
      .spyOn(app.device.files, 'writeBytes')
      .mockImplementation(async (path, bytes) => {
        if (writeSpy.mock.calls.length < 30) return writeBytes(path, bytes);
        await writeBytes(path, bytes.subarray(0, 100));
        throw new DiskFullError();
      });
    await downloadTrip(app);
  });

  test('is reported as a storage failure', () => {
    expect(getDownload(app).failure).toBe('storage');
  });

  test('leaves no partly written tile', () => {
    const tilePaths = listDownloadedFiles(app).filter((path) => path.includes('/tiles/'));

    expect(new Set(tilePaths.map((path) => readFileSync(path).length))).toEqual(
      new Set([getTileJpeg().length]),
    );
  });

  test('loses none of the stored parts', async () => {
    writeSpy.mockRestore();
    app.fakeApi.requests.length = 0;

    expect((await downloadTrip(app)).state).toBe('complete');
    expect(listRequestedParts(app)).not.toContain(partDigests[0]);
  });
});
