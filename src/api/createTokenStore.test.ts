import { selectAuth } from '@/store/authSlice';

import { listRequests } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { installFakeTimeouts } from '../../tests/support/installFakeTimeouts';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
beforeEach(async () => {
  installFakeTimeouts();
  // In the background there is no WebSocket, which would refresh tokens too.
  app = await createTestServices({ phone: { isForeground: false } });
});
afterEach(() => app.dispose());

const fetchTrip = () => app.services.api.getTrip('walk');
const isSignInExpired = () => selectAuth(app.services.store.getState()).isExpired;

it('refreshes a token before its stated lifetime ends', async () => {
  const oldToken = await app.services.api.getAccessToken();

  jest.advanceTimersByTime(890_000);

  expect(await app.services.api.getAccessToken()).not.toBe(oldToken);
});

it('keeps tokens out of the Redux storage', async () => {
  const accessToken = await app.services.api.getAccessToken();

  expect(await app.device.secureStorage.getItem('tokens')).toContain(accessToken);
  expect(await app.device.stateStorage.getItem('persist:root')).not.toContain(accessToken);
});

it('keeps the sign-in when the keychain cannot be read', async () => {
  jest.spyOn(app.device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await app.restart();

  await app.services.sync.syncNow();

  expect(isSignInExpired()).toBe(false);
  await expect(fetchTrip()).resolves.toMatchObject({ id: 'walk' });
});

describe('when the server rejects the access token', () => {
  beforeEach(() => app.fakeApi.accounts.expireAccessTokens());

  it('shares one refresh between concurrent requests', async () => {
    await Promise.all([fetchTrip(), fetchTrip(), fetchTrip()]);

    expect(listRequests(app, 'refreshTokens')).toHaveLength(1);
  });

  it('stores each rotated token for the next launch', async () => {
    await fetchTrip();
    app.fakeApi.accounts.expireAccessTokens();
    await fetchTrip();
    app.fakeApi.accounts.expireAccessTokens();

    await app.restart();

    await expect(fetchTrip()).resolves.toMatchObject({ id: 'walk' });
  });

  it.each([
    { damage: 'lost' },
    { damage: 'truncated' },
    { status: 500 },
    { status: 429 },
    { captivePortal: 200 },
    { captivePortal: 302 },
    { captivePortal: 401 },
  ])('repeats a refresh that failed with %j', async (fault) => {
    app.fakeApi.faults.addFault({ route: 'refreshTokens', times: 1, ...fault });
    await expect(fetchTrip()).rejects.toThrow();

    await expect(fetchTrip()).resolves.toMatchObject({ id: 'walk' });
    expect(isSignInExpired()).toBe(false);
  });

  it('expires the sign-in when the refresh token is rejected too', async () => {
    app.fakeApi.accounts.expireSignIns();

    await expect(fetchTrip()).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(isSignInExpired()).toBe(true);
  });

  it('repeats a request only once', async () => {
    app.fakeApi.faults.addFault({ route: 'getTrip', status: 401 });

    await expect(fetchTrip()).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(listRequests(app, 'getTrip')).toHaveLength(2);
  });

  it.each([
    ['new tokens', {}],
    ['a 401', { status: 401 }],
  ])('ignores a refresh that returns %s after an account switch', async (_name, fault) => {
    const { accounts, faults } = app.fakeApi;
    faults.addFault({ route: 'refreshTokens', isStalled: true, ...fault });
    const request = fetchTrip();
    await waitForAssertion(() => expect(listRequests(app, 'refreshTokens')).toHaveLength(1));
    await app.signIn(accounts.empty);

    faults.clearFaults();

    await expect(request).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(accounts.findByAccessToken(await app.services.api.getAccessToken())).toBe(
      accounts.empty,
    );
    expect(isSignInExpired()).toBe(false);
  });
});
