import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/createApiClient';
import type { Database } from '@/database/Database';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { AppStore } from '@/store/createStore';

export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
}

/** The dependencies that every service receives. */
export interface ServiceContext {
  config: AppConfig;
  device: DeviceServices;
  database: Database;
  api: ApiClient;
  store: AppStore;
  queryClient: QueryClient;
}
