import { selectAuth } from '@/store/authSlice';
import { selectSyncStatus } from '@/store/syncSlice';

import { listRequests, readTrips } from '../../../tests/support/appData';
import { createTestServices } from '../../../tests/support/createTestServices';
import { installFakeTimeouts } from '../../../tests/support/installFakeTimeouts';
import { waitForAssertion } from '../../../tests/support/waitForAssertion';

let app;
beforeEach(async () => {
  installFakeTimeouts();
  app = await createTestServices();
});
afterEach(() => app.dispose());

const getStatus = () => selectSyncStatus(app.services.store.getState());

it('records the time of a successful sync', async () => {
  jest.advanceTimersByTime(5000);

  await app.services.sync.syncNow();

  expect(getStatus()).toEqual({ isSyncing: false, lastSyncedAt: Date.now(), problem: null });
});

it.each([
  [{ status: 500 }, 'server'],
  [{ status: 429 }, 'rateLimited'],
  [{ damage: 'lost' }, 'offline'],
  [{ captivePortal: 200 }, 'offline'],
  [{ captivePortal: 302 }, 'offline'],
  [{ captivePortal: 401 }, 'offline'],
  [{ captivePortal: 403 }, 'offline'],
  [{ captivePortal: 511 }, 'offline'],
])('reports %j as %s, and keeps the sign-in and the trips', async (fault, expectedProblem) => {
  app.fakeApi.faults.addFault(fault);

  await app.services.sync.syncNow();

  expect(getStatus().problem).toBe(expectedProblem);
  expect(selectAuth(app.services.store.getState()).isExpired).toBe(false);
  expect(await readTrips(app)).toHaveLength(1);
});

describe('a stalled request', () => {
  let sync;
  beforeEach(async () => {
    app.fakeApi.faults.addFault({ isStalled: true });
    sync = app.services.sync.syncNow();
    await waitForAssertion(() => expect(app.fakeApi.requests).toHaveLength(1));
  });

  it('succeeds when the response arrives within 15 s', async () => {
    jest.advanceTimersByTime(14_999);
    app.fakeApi.faults.clearFaults();
    await sync;

    expect(getStatus().problem).toBeNull();
  });

  it('times out after 15 s', async () => {
    jest.advanceTimersByTime(15_000);
    await sync;

    expect(getStatus()).toMatchObject({ isSyncing: false, problem: 'timeout' });
  });

  it('is no problem when the sync is cancelled', async () => {
    await app.services.sync.cancelSync();

    expect(getStatus()).toMatchObject({ isSyncing: false, problem: null });
  });
});

it('retries a failed sync by itself', async () => {
  app.fakeApi.faults.addFault({ status: 500, times: 1 });
  await app.services.sync.syncNow();

  jest.advanceTimersByTime(1000);

  await waitForAssertion(() => expect(getStatus().problem).toBeNull());
});

it('does not retry in the background', async () => {
  app.device.phone.setState({ isForeground: false });
  app.fakeApi.faults.addFault({ status: 500 });
  await app.services.sync.syncNow();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus().isSyncing).toBe(false);
  expect(listRequests(app, 'listTrips')).toHaveLength(1);
});

it('reports a database failure instead of rejecting', async () => {
  const diskError = new Error('database or disk is full');
  jest.spyOn(app.services.database, 'write').mockRejectedValue(diskError);
  app.fakeApi.trips.raiseTrackVersion('walk');

  await app.services.sync.syncNow();

  expect(app.device.phone.state.reportedErrors).toEqual([diskError]);
});

it('sends no crash report for a network failure', async () => {
  app.device.phone.setState({ isAirplaneMode: true });

  await app.services.sync.syncNow();

  expect(app.device.phone.state.reportedErrors).toEqual([]);
});
