import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import {
  createTransform,
  FLUSH,
  KEY_PREFIX,
  PERSIST,
  type Persistor,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import type { KeyValueStorage } from '@/platform/DeviceServices';
import { authReducer } from '@/store/authSlice';
import { downloadsReducer } from '@/store/downloadsSlice';
import { settingsReducer } from '@/store/settingsSlice';
import { initialSyncStatus, syncReducer, type SyncStatus } from '@/store/syncSlice';
import { trackingReducer } from '@/store/trackingSlice';

declare module 'redux-persist/es/types' {
  // A documented option that the package's type declarations omit.
  interface PersistorOptions {
    manualPersist?: boolean;
  }
}

const PERSIST_KEY = 'root';

const rootReducer = combineReducers({
  auth: authReducer,
  settings: settingsReducer,
  sync: syncReducer,
  downloads: downloadsReducer,
  tracking: trackingReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

const lastSyncedAtTransform = createTransform<SyncStatus, Pick<SyncStatus, 'lastSyncedAt'>>(
  ({ lastSyncedAt }) => ({ lastSyncedAt }),
  (stored) => ({ ...initialSyncStatus, ...stored }),
  { whitelist: ['sync'] },
);

/** The store reads and writes nothing in `storage` until `rehydrateStore` is called. */
export function createStore(storage: KeyValueStorage): { store: AppStore; persistor: Persistor } {
  const persistConfig = {
    key: PERSIST_KEY,
    version: 1,
    storage,
    blacklist: ['tracking'],
    transforms: [lastSyncedAtTransform],
    // After a rehydration timeout, redux-persist overwrites the stored state with the defaults.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
  });
  return { store, persistor: persistStore(store, { manualPersist: true }) };
}

/** Rejects, and can be called again, when `storage` cannot be read. */
export async function rehydrateStore(
  persistor: Persistor,
  storage: KeyValueStorage,
): Promise<void> {
  // redux-persist treats a failed read as an empty state and saves it, which would sign the user
  // out. iOS fails the read in a background launch before the phone's first unlock.
  await storage.getItem(KEY_PREFIX + PERSIST_KEY);

  return new Promise((resolve) => {
    if (persistor.getState().bootstrapped) return resolve();
    const unsubscribe = persistor.subscribe(() => {
      if (!persistor.getState().bootstrapped) return;
      unsubscribe();
      resolve();
    });
    persistor.persist();
  });
}
