import { startAppServices } from '@/services/startAppServices';
import { updateSettings } from '@/services/updateSettings';
import { selectUserId } from '@/store/authSlice';

import { listRequests, readTrips } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';
import { installFakeTimeouts } from '../../tests/support/installFakeTimeouts';
import { waitForAssertion } from '../../tests/support/waitForAssertion';

let app;
beforeEach(async () => {
  installFakeTimeouts();
  app = await createTestServices();
});
afterEach(() => app.dispose());

it('opens the cached trips while the server does not answer', async () => {
  app.fakeApi.faults.addFault({ isStalled: true });

  await app.restart();

  expect(await readTrips(app)).toMatchObject([{ id: 'walk' }]);
});

it('syncs at launch with the stored ETag', async () => {
  await app.restart();

  await waitForAssertion(() => expect(app.fakeApi.requests).toMatchObject([{ status: 304 }]));
});

it('syncs on returning to the foreground', async () => {
  app.device.phone.setState({ isForeground: false });

  app.device.phone.setState({ isForeground: true });

  await waitForAssertion(() => expect(listRequests(app, 'listTrips')).toHaveLength(1));
});

it('saves the state on entering the background, where no timer runs', async () => {
  const flushState = jest.spyOn(app.services.persistor, 'flush');

  app.device.phone.setState({ isForeground: false });

  expect(flushState).toHaveBeenCalledTimes(1);
});

it('deletes the tokens that the keychain kept from an earlier installation', async () => {
  await app.restart({ isHeadless: true });
  await app.device.stateStorage.removeItem('persist:root');

  await app.restart();

  await waitForAssertion(async () =>
    expect(await app.device.secureStorage.getItem('tokens')).toBeNull(),
  );
});

it('keeps the sign-in when the stored state cannot be read at one launch', async () => {
  jest.spyOn(app.device.stateStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await expect(app.restart()).rejects.toThrow('Locked');

  await app.restart();

  expect(selectUserId(app.services.store.getState())).toBe(app.fakeApi.accounts.traveller.user.id);
});

it('leaves no timer running after it is stopped with retries scheduled', async () => {
  await app.restart({ isHeadless: true });
  app.device.phone.setState({ isAirplaneMode: true });
  const stopServices = await startAppServices(app.services);
  await updateSettings(app.services, { units: 'mi' });
  await app.services.sync.syncNow();

  await stopServices();

  await waitForAssertion(() => expect(jest.getTimerCount()).toBe(0));
});
