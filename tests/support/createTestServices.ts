import { type AppServices, createAppServices } from '@/services/createAppServices';
import { startAppServices } from '@/services/startAppServices';

import type { FakeAccount } from '../../dev/fake-api/FakeAccounts';
import type { TripFixture } from '../../dev/fake-api/fixtures/buildTrip';
import { type FakeApi, startFakeApi } from '../../dev/fake-api/startFakeApi';
import type { PhoneConditions } from '../../dev/simulator/PhoneState';
import { createTestDevice, type TestDevice } from './createTestDevice';

interface TestServicesOptions {
  /** The traveller account's trips. Defaults to the 3-day walk with id "walk". */
  trips?: TripFixture[];
  phone?: Partial<PhoneConditions>;
  /** A device with stored data. Defaults to a new one with the conditions in `phone`. */
  device?: TestDevice;
  /** Defaults to true: the traveller is signed in and synced. */
  isSignedIn?: boolean;
  /** Defaults to false, so that no WebSocket event starts a sync in the middle of a test. */
  hasLiveUpdates?: boolean;
}

export interface TestServices {
  fakeApi: FakeApi;
  device: TestDevice;
  /** The services of the current process. `restart` replaces them. */
  services: AppServices;
  /** Signs in, as the traveller by default, and waits for the first sync. */
  signIn(account?: FakeAccount): Promise<void>;
  /** Ends the process and launches another. A headless launch starts no service. */
  restart(options?: { isHeadless?: boolean }): Promise<void>;
  dispose(): Promise<void>;
}

/** The app without its screens: started services on a test device, against a new fake API. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const { trips, phone, isSignedIn = true, hasLiveUpdates = false } = options;
  const fakeApi = await startFakeApi({ trips });
  fakeApi.events.isMuted = !hasLiveUpdates;
  const device = options.device ?? createTestDevice(phone);

  function launchServices(): AppServices {
    const services = createAppServices(device, { apiUrl: fakeApi.url });
    device.location.defineTrackingTask(services.tracking.recordFixes);
    return services;
  }

  let stopServices: (() => Promise<void>) | null = null;
  const app: TestServices = {
    fakeApi,
    device,
    services: launchServices(),

    async signIn({ email, password } = fakeApi.accounts.traveller) {
      await app.services.auth.signIn(email, password);
      await app.services.sync.syncNow();
    },

    async restart({ isHeadless = false } = {}) {
      await stopServices?.();
      app.services = launchServices();
      stopServices = isHeadless ? null : await startAppServices(app.services);
    },

    async dispose() {
      fakeApi.faults.clearFaults();
      await stopServices?.();
      await fakeApi.close();
      device.dispose();
    },
  };

  stopServices = await startAppServices(app.services);
  if (isSignedIn) await app.signIn();
  fakeApi.requests.length = 0;
  return app;
}
