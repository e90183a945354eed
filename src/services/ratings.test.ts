import { saveRating } from '@/services/ratings';

import { listRequests, readRating, recordSession } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { installFakeTimeouts } from '../../tests/support/installFakeTimeouts';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
let sessionId;
beforeEach(async () => {
  installFakeTimeouts();
  app = await createTestServices();
  sessionId = await recordSession(app, 'walk:day-1');
});
afterEach(() => app.dispose());

const rateSession = (id, stars, comment = '') =>
  saveRating(app.services, { id }, { stars, comment });
const listServerRatings = () => [...app.fakeApi.ratings.values()];
const readSyncState = async (id) => (await readRating(app, id)).syncState;
const waitUntilSynced = (id) =>
  waitForAssertion(async () => expect(await readSyncState(id)).toBe('synced'));

it('sends a rating with its session, day, track and exact comment', async () => {
  const comment = `Très beau 🏔 "steep" isn't <bad>`;

  await rateSession(sessionId, 4, comment);

  await waitUntilSynced(sessionId);
  expect(listServerRatings()).toMatchObject([
    { sessionId, dayId: 'walk:day-1', trackId: 'walk-track-1', stars: 4, comment },
  ]);
});

it('keeps a rating pending offline, through a restart, until the network returns', async () => {
  app.device.phone.setState({ isAirplaneMode: true });
  await rateSession(sessionId, 4);
  await app.restart();
  expect(await readSyncState(sessionId)).toBe('pending');

  app.device.phone.setState({ isAirplaneMode: false });

  await waitUntilSynced(sessionId);
});

it.each([
  { status: 500 },
  { status: 429 },
  { damage: 'lost' },
  { captivePortal: 200 },
  { captivePortal: 404 },
])('retries by itself after %j', async (fault) => {
  const removeFault = app.fakeApi.faults.addFault(fault);
  await rateSession(sessionId, 4);
  await app.services.sync.pushPendingChanges();
  expect(await readSyncState(sessionId)).toBe('pending');

  removeFault();
  jest.advanceTimersByTime(2000);

  await waitUntilSynced(sessionId);
  expect(listServerRatings()).toHaveLength(1);
});

it('replaces a synced rating when it is edited', async () => {
  await rateSession(sessionId, 2);
  await waitUntilSynced(sessionId);

  await rateSession(sessionId, 5);

  await waitUntilSynced(sessionId);
  expect(listServerRatings()).toMatchObject([{ stars: 5 }]);
});

it('sends an edit that is made while the previous version is in flight', async () => {
  const releaseResponse = app.fakeApi.faults.addFault({ route: 'putRating', isStalled: true });
  await rateSession(sessionId, 2);
  await waitForAssertion(() => expect(listRequests(app, 'putRating')).toHaveLength(1));

  await rateSession(sessionId, 5);
  releaseResponse();

  await waitUntilSynced(sessionId);
  expect(listServerRatings()).toMatchObject([{ stars: 5 }]);
});

it.each([
  [404, 'rejected'],
  [422, 'rejected'],
  [500, 'pending'],
])('sends the other ratings when status %d leaves one %s', async (status, expectedState) => {
  const otherSessionId = await recordSession(app, 'walk:day-2');
  app.device.phone.setState({ isAirplaneMode: true });
  await rateSession(sessionId, 1);
  await rateSession(otherSessionId, 5);
  app.fakeApi.faults.addFault({ id: (await readRating(app, sessionId)).id, status });

  app.device.phone.setState({ isAirplaneMode: false });

  await waitUntilSynced(otherSessionId);
  expect(await readSyncState(sessionId)).toBe(expectedState);
});

it('does not send a rejected rating again', async () => {
  app.fakeApi.faults.addFault({ route: 'putRating', status: 404 });
  await rateSession(sessionId, 4);
  await app.services.sync.pushPendingChanges();

  await app.services.sync.pushPendingChanges();

  expect(listRequests(app, 'putRating')).toHaveLength(1);
});

it('sends a rating made during an expired sign-in after the next sign-in', async () => {
  app.fakeApi.accounts.expireSignIns();
  await rateSession(sessionId, 4);
  await app.services.sync.pushPendingChanges();

  await app.signIn();

  expect(await readSyncState(sessionId)).toBe('synced');
});

it.each([
  ['0 stars', 0, ''],
  ['6 stars', 6, ''],
  ['501 characters', 3, 'a'.repeat(501)],
])('refuses %s', async (_name, stars, comment) => {
  await expect(rateSession(sessionId, stars, comment)).rejects.toThrow(/too_(small|big)/);
});

it('refuses a rating for a session that does not exist', async () => {
  await expect(rateSession('unknown', 4)).rejects.toThrow('no session with id unknown');
});
