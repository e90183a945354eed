import { readTrips } from '../../../tests/support/appData';
import { createTestServices } from '../../../tests/support/createTestServices';
import { installFakeTimeouts } from '../../../tests/support/installFakeTimeouts';
import { waitForAssertion } from '../../../tests/support/waitForAssertion';

let app;
let openSocket;

beforeEach(async () => {
  installFakeTimeouts();
  app = await createTestServices({ isSignedIn: false });
  openSocket = jest.spyOn(app.device.network, 'openSocket');
  await app.signIn();
  await waitForSocketCount(1);
  app.fakeApi.events.isMuted = false;
});
afterEach(() => app.dispose());

function waitForSocketCount(expectedCount) {
  return waitForAssertion(() => expect(app.fakeApi.events.socketCount).toBe(expectedCount));
}

function waitForReconnection() {
  return waitForAssertion(() => {
    jest.advanceTimersByTime(50);
    expect(app.fakeApi.events.socketCount).toBe(1);
  });
}

function renameTrip(title) {
  app.fakeApi.trips.updateTrip('walk', (trip) => (trip.title = title));
}

function waitForTitle(title) {
  return waitForAssertion(async () => expect(await readTrips(app)).toMatchObject([{ title }]));
}

it('stores a published change without waiting for any timer', async () => {
  renameTrip('Four Lakes Walk');

  await waitForTitle('Four Lakes Walk');
});

it('keeps the token out of the URL', () => {
  expect(openSocket.mock.calls).toEqual([[expect.stringMatching(/^ws:\/\/[\d.:]+\/trip-events$/)]]);
});

it('is closed in the background and open again in the foreground', async () => {
  app.device.phone.setState({ isForeground: false });
  await waitForSocketCount(0);

  app.device.phone.setState({ isForeground: true });
  await waitForSocketCount(1);
});

it('closes at sign-out', async () => {
  await app.services.auth.signOut({ removeDownloads: false });

  await waitForSocketCount(0);
});

it('closes when the sign-in expires', async () => {
  app.fakeApi.accounts.expireSignIns();

  await app.services.sync.syncNow();

  await waitForSocketCount(0);
});

it('fetches a change that was published while it was disconnected', async () => {
  app.fakeApi.events.dropSockets();
  renameTrip('Four Lakes Walk');

  await waitForReconnection();

  await waitForTitle('Four Lakes Walk');
});

it('refreshes a token that the socket rejects', async () => {
  app.fakeApi.accounts.expireAccessTokens();
  app.fakeApi.events.dropSockets();

  await waitForReconnection();
});

it('reconnects without a delay when the network returns', async () => {
  app.device.phone.setState({ isAirplaneMode: true });
  await waitForSocketCount(0);

  app.device.phone.setState({ isAirplaneMode: false });

  await waitForSocketCount(1);
});

it('replaces a connection that is silent for 40 s', async () => {
  jest.advanceTimersByTime(40_000);

  await waitForSocketCount(0);
  await waitForReconnection();
});

it('keeps a connection on which events arrive', async () => {
  const socket = openSocket.mock.results[0].value;
  jest.advanceTimersByTime(30_000);
  renameTrip('Four Lakes Walk');
  await waitForTitle('Four Lakes Walk');

  jest.advanceTimersByTime(30_000);

  expect(socket.readyState).toBe(socket.OPEN);
});
