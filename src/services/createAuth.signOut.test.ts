import { listFinishedSessions } from '@/database/sessionQueries';
import { saveRating } from '@/services/ratings';
import { saveShareDraft } from '@/services/shareDrafts';
import { updateSettings } from '@/services/updateSettings';
import { selectUserId } from '@/store/authSlice';
import { selectDownloadEntry } from '@/store/downloadsSlice';
import { selectSettings } from '@/store/settingsSlice';

import { buildTrip } from '../../dev/fake-api/fixtures/buildTrip';
import {
  listRequests,
  readDay,
  readRating,
  readShareCaption,
  readTrack,
  readTrips,
  recordSession,
} from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { downloadTrip } from '../../tests/support/downloadHelpers';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
beforeEach(async () => {
  app = await createTestServices({ trips: [buildTrip({ dayCount: 1 })] });
});
afterEach(() => app.dispose());

const getState = () => app.services.store.getState();
const getInstalledPackage = () => selectDownloadEntry(getState(), 'walk').installed;
const signOut = (removeDownloads = false) => app.services.auth.signOut({ removeDownloads });

async function switchAccount() {
  await signOut();
  await app.signIn(app.fakeApi.accounts.empty);
}

async function rateNewSession() {
  const id = await recordSession(app);
  await saveRating(app.services, { id }, { stars: 4, comment: '' });
  await app.services.sync.pushPendingChanges();
  return id;
}

async function createPendingRating() {
  const removeFault = app.fakeApi.faults.addFault({ route: 'putRating', status: 500 });
  await rateNewSession();
  return removeFault;
}

describe('sign-out', () => {
  it('revokes the refresh token on the server', async () => {
    await signOut();

    await waitForAssertion(() => expect(app.fakeApi.accounts.signInCount).toBe(0));
  });

  it('deletes the user and the tokens while offline', async () => {
    app.device.phone.setState({ isAirplaneMode: true });

    await signOut();

    expect(selectUserId(getState())).toBeNull();
    expect(await app.device.secureStorage.getItem('tokens')).toBeNull();
  });

  it('finishes a running session', async () => {
    const userId = selectUserId(getState());
    await app.services.tracking.startSession('walk:day-1');

    await signOut();

    const sessions = await app.services.database.read((connection) =>
      listFinishedSessions(connection, userId, 'walk:day-1'),
    );
    expect(sessions).toHaveLength(1);
  });

  it('sends a pending rating first', async () => {
    const removeFault = await createPendingRating();
    removeFault();

    await signOut();

    expect(app.fakeApi.ratings.size).toBe(1);
  });

  it('keeps a rating that cannot be sent until its user signs in again', async () => {
    const removeFault = await createPendingRating();
    await switchAccount();
    removeFault();

    await app.signIn();

    expect(app.fakeApi.ratings.size).toBe(1);
  });

  it('keeps downloads when asked to', async () => {
    await downloadTrip(app);
    const expectedPackage = getInstalledPackage();

    await signOut(false);
    await app.signIn();

    expect(getInstalledPackage()).toEqual(expectedPackage);
  });

  it('removes downloads when asked to', async () => {
    await downloadTrip(app);

    await signOut(true);
    await app.signIn();

    expect(getInstalledPackage()).toBeNull();
  });

  it('leaves downloads working when removing them fails', async () => {
    jest.spyOn(app.device.files, 'deletePath').mockRejectedValueOnce(new Error('I/O error'));

    await expect(signOut(true)).rejects.toThrow('I/O error');

    expect(await downloadTrip(app)).toMatchObject({ state: 'complete' });
  });
});

describe('another account on the phone', () => {
  it("reads none of the first account's records", async () => {
    const sessionId = await rateNewSession();
    await saveShareDraft(app.services, sessionId, 'What a day');

    await switchAccount();

    expect(await readTrips(app)).toEqual([]);
    expect(await readDay(app, 'walk:day-1')).toBeNull();
    expect(await readTrack(app, 'walk-track-1', 1)).toBeNull();
    expect(await readRating(app, sessionId)).toBeNull();
    expect(await readShareCaption(app, sessionId)).toBeNull();
  });

  it("has none of the first account's downloads", async () => {
    await downloadTrip(app);

    await switchAccount();

    expect(getInstalledPackage()).toBeNull();
  });

  it('has its own settings', async () => {
    await updateSettings(app.services, { offRouteThresholdM: 120, turnAlert: true });

    await switchAccount();

    expect(selectSettings(getState())).toMatchObject({ offRouteThresholdM: 50, turnAlert: false });
  });

  it("does not send the first account's pending rating", async () => {
    await createPendingRating();

    await switchAccount();

    const senderIds = new Set(listRequests(app, 'putRating').map((request) => request.userId));
    expect([...senderIds]).toEqual([app.fakeApi.accounts.traveller.user.id]);
  });

  it('does not lend its token to a client that is bound to the first account', async () => {
    const api = app.services.api.bindToUser(selectUserId(getState()));

    await switchAccount();

    await expect(api.listTrips(null)).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('receives nothing from a sync that was in flight during the switch', async () => {
    app.fakeApi.trips.raiseTrackVersion('walk');
    app.fakeApi.faults.addFault({ route: 'getTrip', isStalled: true });
    const sync = app.services.sync.syncNow();
    await waitForAssertion(() => expect(listRequests(app, 'getTrip')).toHaveLength(1));

    await switchAccount();
    app.fakeApi.faults.clearFaults();
    await sync;

    expect(await readTrips(app)).toEqual([]);
  });

  it("leaves the first account's trips on the phone", async () => {
    await switchAccount();
    app.fakeApi.faults.addFault({ route: 'listTrips', status: 500 });

    await app.signIn();

    expect(await readDay(app, 'walk:day-1')).toMatchObject({ track: { id: 'walk-track-1' } });
  });
});
