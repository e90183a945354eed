import { ApiError, type ApiProblemKind, getApiProblem } from '@/api/apiProblem';
import type { ServiceContext } from '@/services/ServiceContext';
import { createRetryingTask } from '@/services/sync/createRetryingTask';
import { pullTrips } from '@/services/sync/pullTrips';
import { pushOutbox } from '@/services/sync/pushOutbox';
import { createSyncContext, type SyncContext } from '@/services/sync/SyncContext';
import { selectUserId } from '@/store/authSlice';
import { syncCancelled, syncFailed, syncStarted, syncSucceeded } from '@/store/syncSlice';

/** No method rejects. A failure is retried with back-off until the sign-in expires or ends. */
export interface Sync {
  /** Pulls the trips and pushes the pending changes. The sync status tells how the pull ended. */
  syncNow(): Promise<void>;
  pushPendingChanges(): Promise<void>;
  /** Aborts the requests in flight and drops the scheduled retries. */
  cancelSync(): Promise<void>;
}

export function createSync(
  context: ServiceContext,
  checkForDownloadUpdates: (signal: AbortSignal) => Promise<void>,
): Sync {
  const { device, store } = context;

  /** Resolves to the kind of the operation's failure, or to null. */
  async function attemptOperation(
    operation: (syncContext: SyncContext) => Promise<void>,
    signal: AbortSignal,
  ): Promise<ApiProblemKind | null> {
    const syncContext = createSyncContext(context, signal);
    if (syncContext === null) return 'unauthorized';
    try {
      await operation(syncContext);
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) device.crashReporting.reportError(error);
      return getApiProblem(error).kind;
    }
  }

  const pullTask = createRetryingTask(async (signal) => {
    store.dispatch(syncStarted());
    let problem = await attemptOperation(pullTrips, signal);
    // A pull that failed on one trip has still updated the others.
    if (problem !== 'offline' && !signal.aborted) {
      const checkProblem = await attemptOperation(() => checkForDownloadUpdates(signal), signal);
      problem ??= checkProblem;
    }
    if (signal.aborted) store.dispatch(syncCancelled());
    else if (problem) store.dispatch(syncFailed(problem));
    else store.dispatch(syncSucceeded({ syncedAt: Date.now() }));
    // Returning to the foreground starts a sync, so retrying in the background only costs battery.
    return { shouldRetry: isRetryable(problem) && device.lifecycle.isForeground() };
  });

  const pushTask = createRetryingTask(async (signal) => ({
    shouldRetry: isRetryable(await attemptOperation(pushOutbox, signal)),
  }));

  return {
    async syncNow() {
      if (selectUserId(store.getState()) === null) return;
      await Promise.all([pullTask.run(), pushTask.run()]);
    },
    pushPendingChanges: pushTask.run,
    async cancelSync() {
      await Promise.all([pullTask.cancel(), pushTask.cancel()]);
    },
  };
}

function isRetryable(problem: ApiProblemKind | null): boolean {
  return problem !== null && problem !== 'unauthorized';
}
