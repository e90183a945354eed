import type { AuthApi } from '@/api/createAuthApi';
import type { TokenStore } from '@/api/createTokenStore';
import type { PasswordResetConfirmation } from '@/api/generated';
import type { AppServices } from '@/services/createAppServices';
import { waitForDelay } from '@/services/sync/backoff';
import { selectUserId, signedIn, signedOut } from '@/store/authSlice';
import { selectSettings, settingsReceived } from '@/store/settingsSlice';

const SIGN_OUT_PUSH_TIMEOUT_MS = 3000;

/** Pass a rejection to `getApiProblem`. */
export interface Auth {
  /** Resolves without waiting for the first sync. */
  signIn(email: string, password: string): Promise<void>;
  /** Works offline. Changes that are still pending are sent when their user signs in again. */
  signOut(options: { removeDownloads: boolean }): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: PasswordResetConfirmation): Promise<void>;
  /** Deletes the stored tokens, and revokes them on the server if it can be reached. */
  discardTokens(): Promise<void>;
}

export function createAuth(
  services: Omit<AppServices, 'auth'>,
  authApi: AuthApi,
  tokenStore: TokenStore,
): Auth {
  const { device, downloads, persistor, queryClient, store, sync, tracking } = services;
  const { reportError } = device.crashReporting;

  async function signIn(typedEmail: string, password: string): Promise<void> {
    const tokenPair = await authApi.login(typedEmail.trim(), password);
    const user = await authApi.getCurrentUser(tokenPair.access_token);
    const { id, email, displayName, ...received } = user;

    // After an expired sign-in, the credentials can be another account's.
    const previousUserId = selectUserId(store.getState());
    if (previousUserId !== null && previousUserId !== id) await signOut({ removeDownloads: false });

    await tokenStore.saveTokens(id, tokenPair);
    store.dispatch(
      settingsReceived({ userId: id, received, localeUnits: device.getLocaleUnits() }),
    );
    store.dispatch(signedIn({ id, email, displayName }));
    device.crashReporting.addBreadcrumb('auth.signedIn');
    await persistor.flush();

    // The user is signed in now, so a failure below must not be shown as a failed sign-in.
    if (previousUserId === id) {
      await tracking.applySettings(selectSettings(store.getState())).catch(reportError);
      downloads.resumeDownloads().catch(reportError);
    } else {
      await downloads.restoreDownloads().catch(reportError);
    }
    void sync.syncNow();
  }

  async function pushPendingChangesWithTimeout(): Promise<void> {
    const timer = new AbortController();
    const timeout = waitForDelay(SIGN_OUT_PUSH_TIMEOUT_MS, timer.signal);
    await Promise.race([sync.pushPendingChanges(), timeout]);
    timer.abort();
  }

  async function signOut({ removeDownloads }: { removeDownloads: boolean }): Promise<void> {
    await tracking.finishSession();
    await pushPendingChangesWithTimeout();
    await downloads.stopDownloads();
    try {
      if (removeDownloads) await downloads.removeAllDownloads();
    } catch (error) {
      // The user stays signed in, so downloads must work again.
      await downloads.restoreDownloads();
      throw error;
    }

    // Both happen in one tick, so that no sync can start in between.
    void sync.cancelSync();
    store.dispatch(signedOut());
    queryClient.clear();
    device.crashReporting.addBreadcrumb('auth.signedOut');
    await Promise.all([discardTokens(), persistor.flush()]);
  }

  async function discardTokens(): Promise<void> {
    const refreshToken = await tokenStore.deleteTokens();
    if (refreshToken === null) return;
    authApi.logout(refreshToken).catch(() => {
      // The phone held the only copy of the token, so one that is not revoked expires unused.
    });
  }

  return {
    signIn,
    signOut,
    discardTokens,
    requestPasswordReset: authApi.requestPasswordReset,
    confirmPasswordReset: authApi.confirmPasswordReset,
  };
}
