import { selectAuth } from '@/store/authSlice';

import { readTrips } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
let traveller;
beforeEach(async () => {
  app = await createTestServices({ isSignedIn: false });
  traveller = app.fakeApi.accounts.traveller;
});
afterEach(() => app.dispose());

const getAuth = () => selectAuth(app.services.store.getState());

describe('sign-in', () => {
  it('stores the user', async () => {
    await app.signIn();

    expect(getAuth().user).toEqual({
      id: traveller.user.id,
      email: traveller.email,
      displayName: 'Demo Traveller',
    });
  });

  it('starts the first sync', async () => {
    await app.services.auth.signIn(traveller.email, traveller.password);

    await waitForAssertion(async () => expect(await readTrips(app)).toHaveLength(1));
  });

  it('sends a password with spaces, accents and form delimiters unchanged', async () => {
    traveller.password = ' a&b=c+d%20é ';

    await app.signIn();

    expect(getAuth().user.id).toBe(traveller.user.id);
  });

  it('rejects a wrong password as unauthorized', async () => {
    const signIn = app.services.auth.signIn(traveller.email, 'wrong');

    await expect(signIn).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it.each([
    [{ status: 429 }, 'rateLimited'],
    [{ captivePortal: 200 }, 'offline'],
    [{ captivePortal: 401 }, 'offline'],
    [{ route: 'getCurrentUser', status: 500 }, 'server'],
  ])('rejects %j as %s and signs no user in', async (fault, kind) => {
    app.fakeApi.faults.addFault(fault);

    await expect(app.signIn()).rejects.toMatchObject({ kind });
    expect(getAuth().user).toBeNull();
  });
});

describe('password reset', () => {
  const confirmReset = (code) =>
    app.services.auth.confirmPasswordReset({
      email: traveller.email,
      code,
      newPassword: 'a new password',
    });

  it('sets a new password with the mailed code', async () => {
    await app.services.auth.requestPasswordReset(traveller.email);

    await confirmReset(traveller.resetCode);

    expect(traveller.password).toBe('a new password');
  });

  it('rejects a wrong code', async () => {
    await expect(confirmReset('000000')).rejects.toMatchObject({ kind: 'rejected' });
  });

  it('does not take a captive portal page for a sent mail', async () => {
    app.fakeApi.faults.addFault({ captivePortal: 200 });

    const request = app.services.auth.requestPasswordReset(traveller.email);

    await expect(request).rejects.toMatchObject({ kind: 'offline' });
  });
});

describe('an expired sign-in', () => {
  beforeEach(async () => {
    await app.signIn();
    await app.services.tracking.startSession('walk:day-2');
    app.device.phone.setState({ isForeground: false });
    app.fakeApi.accounts.expireSignIns();
    await app.services.sync.syncNow();
  });

  it('keeps the trips readable after a restart', async () => {
    await app.restart();

    expect(getAuth().isExpired).toBe(true);
    expect(await readTrips(app)).toHaveLength(1);
  });

  it('leaves tracking running', () => {
    expect(app.device.phone.state.isTracking).toBe(true);
  });

  it('sends no further request', async () => {
    app.fakeApi.requests.length = 0;

    await app.services.sync.syncNow();

    expect(app.fakeApi.requests).toEqual([]);
  });

  it('syncs again after the same user signs in', async () => {
    app.fakeApi.trips.updateTrip('walk', (trip) => (trip.title = 'Four Lakes Walk'));

    await app.signIn();

    expect(await readTrips(app)).toMatchObject([{ title: 'Four Lakes Walk' }]);
  });

  it('continues the session when the same user signs in', async () => {
    await app.signIn();

    expect(app.device.phone.state.isTracking).toBe(true);
  });

  it('finishes the session when another user signs in', async () => {
    await app.signIn(app.fakeApi.accounts.empty);

    expect(app.device.phone.state.isTracking).toBe(false);
  });
});
