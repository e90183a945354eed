import type { Persistor } from 'redux-persist';

import { createApiClient } from '@/api/createApiClient';
import { createAuthApi } from '@/api/createAuthApi';
import { createTokenStore } from '@/api/createTokenStore';
import { createHttpClient } from '@/api/sendRequest';
import { createDatabase } from '@/database/Database';
import type { DeviceServices } from '@/platform/DeviceServices';
import { type Auth, createAuth } from '@/services/createAuth';
import {
  createPackageDownloads,
  type PackageDownloads,
} from '@/services/downloads/createPackageDownloads';
import { createQueryClient } from '@/services/localQueries';
import type { AppConfig, ServiceContext } from '@/services/ServiceContext';
import { createSync, type Sync } from '@/services/sync/createSync';
import {
  createSessionTracking,
  type SessionTracking,
} from '@/services/tracking/createSessionTracking';
import { selectUserId, signInExpired } from '@/store/authSlice';
import { createStore } from '@/store/createStore';

export interface AppServices extends ServiceContext {
  persistor: Persistor;
  auth: Auth;
  sync: Sync;
  downloads: PackageDownloads;
  tracking: SessionTracking;
}

/** Wires the services and starts nothing, so it is safe in a headless launch. */
export function createAppServices(device: DeviceServices, { apiUrl }: AppConfig): AppServices {
  const config = { apiUrl: apiUrl.replace(/\/+$/, '') };
  const { store, persistor } = createStore(device.stateStorage);
  const httpClient = createHttpClient(config.apiUrl, device.network.httpAdapter);
  const authApi = createAuthApi(httpClient);
  const tokenStore = createTokenStore(device.secureStorage, authApi, (userId) =>
    store.dispatch(signInExpired({ userId })),
  );
  const context: ServiceContext = {
    config,
    device,
    database: createDatabase(() => device.openDatabase()),
    api: createApiClient(httpClient, tokenStore, () => selectUserId(store.getState())),
    store,
    queryClient: createQueryClient(),
  };

  const downloads = createPackageDownloads(context);
  const tracking = createSessionTracking(context);
  const sync = createSync(context, downloads.checkForUpdates);
  const services = { ...context, persistor, downloads, tracking, sync };
  return { ...services, auth: createAuth(services, authApi, tokenStore) };
}
