import { getTripEventsUrl, receiveTripEvents } from '@/api/tripEvents';
import type { Unsubscribe } from '@/platform/DeviceServices';
import type { ServiceContext } from '@/services/ServiceContext';
import { getBackoffDelayMs, waitForDelay } from '@/services/sync/backoff';
import { createSyncContext, type SyncContext } from '@/services/sync/SyncContext';
import { selectAuthorizedUserId } from '@/store/authSlice';

/**
 * Keeps a WebSocket open until the context's signal is aborted. Calls `onTripsChanged` for each
 * change and after each connection, because events between two connections are lost.
 */
async function listenForTripChanges(
  { api, config, device, signal }: SyncContext,
  onTripsChanged: () => void,
): Promise<void> {
  let retryCount = 0;

  async function listenUntilClosed(): Promise<void> {
    const accessToken = await api.getAccessToken();
    if (signal.aborted) return;
    const socket = device.network.openSocket(getTripEventsUrl(config.apiUrl));
    const { isTokenRejected } = await receiveTripEvents(socket, {
      accessToken,
      signal,
      onEvent({ type }) {
        // 'ready' does not reset the back-off, in case the server drops each new connection.
        if (type !== 'ready') retryCount = 0;
        if (type !== 'heartbeat') onTripsChanged();
      },
    });
    if (isTokenRejected) await api.refreshAccessToken(accessToken);
  }

  while (!signal.aborted) {
    try {
      await listenUntilClosed();
    } catch {
      // The token refresh failed, and is retried like a failed connection.
    }
    await waitForDelay(getBackoffDelayMs(retryCount), signal);
    retryCount += 1;
  }
}

/** Listens for trip changes while a user is signed in and the app is in the foreground. */
export function startLiveUpdates(context: ServiceContext, onTripsChanged: () => void): Unsubscribe {
  const { device, store } = context;
  let controller = new AbortController();
  let userId: string | null = null;

  function restartListener(): void {
    controller.abort();
    controller = new AbortController();
    const syncContext = createSyncContext(context, controller.signal);
    userId = syncContext?.userId ?? null;
    if (syncContext && device.lifecycle.isForeground()) {
      void listenForTripChanges(syncContext, onTripsChanged);
    }
  }

  const subscriptions = [
    device.lifecycle.watchForeground(restartListener),
    device.network.watchConnection(restartListener),
    store.subscribe(() => {
      if (selectAuthorizedUserId(store.getState()) !== userId) restartListener();
    }),
  ];
  restartListener();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
  };
}
