import { deleteSession } from '@/services/deleteSession';
import { saveRating } from '@/services/ratings';
import { saveShareDraft } from '@/services/shareDrafts';

import { listRequests, readTrips, recordSession } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
beforeEach(async () => {
  app = await createTestServices();
});
afterEach(() => app.dispose());

const pushPendingChanges = () => app.services.sync.pushPendingChanges();

async function recordRatedSession() {
  const id = await recordSession(app);
  await saveRating(app.services, { id }, { stars: 4, comment: '' });
  return id;
}

function countSessionRows() {
  const counts = ['sessions', 'track_points', 'ratings', 'share_drafts'].map(
    (table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`,
  );
  return app.services.database.read((connection) =>
    connection.getFirstAsync(`SELECT ${counts.join()}`, []),
  );
}

it('deletes the session with its points, rating and share draft', async () => {
  await app.services.tracking.startSession('walk:day-1');
  await app.device.phone.emitFixes([
    { t: Date.now() + 1, lat: 46.5, lon: 9.5, ele: null, accuracyM: 5 },
  ]);
  const id = await app.services.tracking.finishSession();
  await saveRating(app.services, { id }, { stars: 4, comment: '' });
  await saveShareDraft(app.services, id, 'What a day');
  expect(await countSessionRows()).toEqual({
    sessions: 1,
    track_points: 1,
    ratings: 1,
    share_drafts: 1,
  });

  await deleteSession(app.services, id);

  expect(await countSessionRows()).toEqual({
    sessions: 0,
    track_points: 0,
    ratings: 0,
    share_drafts: 0,
  });
});

it('deletes the rating from the server once', async () => {
  const sessionId = await recordRatedSession();
  await pushPendingChanges();

  await deleteSession(app.services, sessionId);
  await pushPendingChanges();
  await pushPendingChanges();

  expect(app.fakeApi.ratings.size).toBe(0);
  expect(listRequests(app, 'deleteRating')).toHaveLength(1);
});

it('keeps the deletion queued behind a captive portal and through a restart', async () => {
  const sessionId = await recordRatedSession();
  await pushPendingChanges();
  const removeFault = app.fakeApi.faults.addFault({ captivePortal: 200 });
  await deleteSession(app.services, sessionId);
  await pushPendingChanges();
  removeFault();

  await app.restart();

  await waitForAssertion(() => expect(app.fakeApi.ratings.size).toBe(0));
});

it('deletes a rating whose upload is in flight', async () => {
  const releaseResponse = app.fakeApi.faults.addFault({ route: 'putRating', isStalled: true });
  const sessionId = await recordRatedSession();
  await waitForAssertion(() => expect(app.fakeApi.ratings.size).toBe(1));

  await deleteSession(app.services, sessionId);
  releaseResponse();

  await waitForAssertion(() => expect(app.fakeApi.ratings.size).toBe(0));
});

it('deletes a cancelled booking with its last session', async () => {
  const sessionId = await recordSession(app);
  app.fakeApi.trips.deleteTrip('walk');
  await app.services.sync.syncNow();

  await deleteSession(app.services, sessionId);

  expect(await readTrips(app)).toEqual([]);
});

it('refuses a session that is still running', async () => {
  jest.spyOn(app.device, 'createUuid').mockReturnValue('running');
  await app.services.tracking.startSession('walk:day-1');

  await expect(deleteSession(app.services, 'running')).rejects.toThrow('no finished session');
});
