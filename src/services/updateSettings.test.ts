import { updateSettings } from '@/services/updateSettings';
import { selectSettings } from '@/store/settingsSlice';

import { listRequests } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
let serverUser;
beforeEach(async () => {
  app = await createTestServices({ isSignedIn: false, phone: { localeUnits: 'mi' } });
  serverUser = app.fakeApi.accounts.traveller.user;
});
afterEach(() => app.dispose());

const getSettings = () => selectSettings(app.services.store.getState());

describe('at sign-in', () => {
  it("takes the locale's units for an account without any, and sends them", async () => {
    await app.signIn();

    expect(getSettings().units).toBe('mi');
    expect(serverUser.units).toBe('mi');
  });

  it("prefers the account's settings to the locale and the defaults", async () => {
    Object.assign(serverUser, { units: 'km', offRouteThresholdM: 80 });

    await app.signIn();

    expect(getSettings()).toMatchObject({ units: 'km', offRouteThresholdM: 80 });
  });

  it("prefers a pending change to the account's settings", async () => {
    await app.signIn();
    app.fakeApi.accounts.expireSignIns();
    await updateSettings(app.services, { offRouteThresholdM: 150 });
    await app.services.sync.pushPendingChanges();

    await app.signIn();

    expect(serverUser.offRouteThresholdM).toBe(150);
  });

  it('keeps the settings that stay on the phone', async () => {
    await app.signIn();
    await updateSettings(app.services, { turnAlert: true });
    await app.services.auth.signOut({ removeDownloads: false });

    await app.signIn();

    expect(getSettings().turnAlert).toBe(true);
  });
});

describe('a change', () => {
  beforeEach(async () => {
    await app.signIn();
    app.fakeApi.requests.length = 0;
  });

  it('waits offline, through a restart, until the network returns', async () => {
    app.device.phone.setState({ isAirplaneMode: true });
    await updateSettings(app.services, { offRouteAlert: false });
    await app.restart();

    app.device.phone.setState({ isAirplaneMode: false });

    await waitForAssertion(() => expect(serverUser.offRouteAlert).toBe(false));
  });

  it('is sent when it is made while the previous one is in flight', async () => {
    const releaseResponse = app.fakeApi.faults.addFault({ isStalled: true });
    await updateSettings(app.services, { offRouteThresholdM: 100 });
    await waitForAssertion(() => expect(serverUser.offRouteThresholdM).toBe(100));

    await updateSettings(app.services, { offRouteThresholdM: 200 });
    releaseResponse();

    await waitForAssertion(() => expect(serverUser.offRouteThresholdM).toBe(200));
  });

  it('costs no request when the setting stays on the phone', async () => {
    await updateSettings(app.services, { turnAlert: true, keepScreenOn: true });

    await app.services.sync.pushPendingChanges();

    expect(listRequests(app, 'updateSettings')).toEqual([]);
  });

  it.each([24, 201])('is refused for a threshold of %d m', async (offRouteThresholdM) => {
    await expect(updateSettings(app.services, { offRouteThresholdM })).rejects.toThrow(
      'offRouteThresholdM',
    );
    expect(getSettings().offRouteThresholdM).toBe(50);
  });
});
