import type { AppServices } from '@/services/createAppServices';
import { startLiveUpdates } from '@/services/sync/liveUpdates';
import { selectUserId } from '@/store/authSlice';
import { rehydrateStore } from '@/store/createStore';

/**
 * Restores the local state and starts syncing, without waiting for the network. Resolves to a
 * function that stops every timer and socket. Location tracking continues after it.
 */
export async function startAppServices(services: AppServices): Promise<() => Promise<void>> {
  const { auth, device, downloads, persistor, queryClient, store, sync, tracking } = services;
  const { reportError } = device.crashReporting;

  await rehydrateStore(persistor, device.stateStorage);
  // The iOS keychain keeps the tokens of an earlier installation.
  if (selectUserId(store.getState()) === null) auth.discardTokens().catch(reportError);
  // The itinerary must open even if one of these fails.
  await Promise.all([
    tracking.restoreSession().catch(reportError),
    downloads.restoreDownloads().catch(reportError),
  ]);

  function resumeTransfers(): void {
    void sync.syncNow();
    downloads.resumeDownloads().catch(reportError);
  }

  const subscriptions = [
    startLiveUpdates(services, sync.syncNow),
    device.network.watchConnection((isConnected) => {
      if (isConnected) resumeTransfers();
      // Its failure tells the screens that the server is out of reach.
      else void sync.syncNow();
    }),
    device.lifecycle.watchForeground((isForeground) => {
      if (isForeground) {
        tracking.restoreSession().catch(reportError);
        resumeTransfers();
      } else {
        // redux-persist writes on a timer, and timers stop in the background.
        persistor.flush().catch(reportError);
      }
    }),
  ];
  void sync.syncNow();

  return async () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.all([sync.cancelSync(), downloads.stopDownloads()]);
    await persistor.flush();
    queryClient.clear();
  };
}
