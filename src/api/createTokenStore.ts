import { Mutex } from 'async-mutex';

import { ApiError, getApiProblem } from '@/api/apiProblem';
import type { AuthApi } from '@/api/createAuthApi';
import type { TokenPair } from '@/api/generated';
import type { KeyValueStorage } from '@/platform/DeviceServices';

// One item, so that the tokens and their owner are replaced atomically. It is under 1 kB.
const STORAGE_KEY = 'tokens';
const EXPIRY_MARGIN_MS = 30_000;

interface StoredTokens {
  userId: string;
  accessToken: string;
  accessTokenExpiresAt: number;
  refreshToken: string;
}

/** Hands out a token only for the user who owns it, and rejects as unauthorized for any other. */
export interface TokenStore {
  saveTokens(userId: string, tokenPair: TokenPair): Promise<void>;
  /** Resolves to the deleted refresh token, if there was one. */
  deleteTokens(): Promise<string | null>;
  /** Refreshes first when the stored token is about to expire. */
  getAccessToken(userId: string): Promise<string>;
  /** Concurrent callers share one request. Only the API's own 401 discards the refresh token. */
  refreshAccessToken(userId: string, rejectedToken: string): Promise<string>;
}

function toStoredTokens(userId: string, tokenPair: TokenPair): StoredTokens {
  return {
    userId,
    accessToken: tokenPair.access_token,
    accessTokenExpiresAt: Date.now() + tokenPair.expires_in * 1000,
    refreshToken: tokenPair.refresh_token,
  };
}

export function createTokenStore(
  secureStorage: KeyValueStorage,
  authApi: AuthApi,
  onSignInExpired: (userId: string) => void,
): TokenStore {
  const storageMutex = new Mutex();
  const refreshesInFlight = new Map<StoredTokens, Promise<void>>();
  let cachedTokens: StoredTokens | null | undefined;

  async function readTokens(): Promise<StoredTokens | null> {
    if (cachedTokens === undefined) {
      const json = await secureStorage.getItem(STORAGE_KEY);
      cachedTokens = json === null ? null : (JSON.parse(json) as StoredTokens);
    }
    return cachedTokens;
  }

  async function writeTokens(tokens: StoredTokens | null): Promise<void> {
    if (tokens) await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    else await secureStorage.removeItem(STORAGE_KEY);
    cachedTokens = tokens;
  }

  async function requireTokens(userId: string): Promise<StoredTokens> {
    const tokens = await storageMutex.runExclusive(readTokens);
    if (tokens?.userId === userId) return tokens;
    onSignInExpired(userId);
    throw new ApiError('unauthorized', 'No tokens are stored for the user');
  }

  async function rotateTokens(tokens: StoredTokens): Promise<void> {
    let successor: StoredTokens | null = null;
    try {
      successor = toStoredTokens(tokens.userId, await authApi.refreshTokens(tokens.refreshToken));
    } catch (error) {
      if (getApiProblem(error).kind !== 'unauthorized') throw error;
    }
    await storageMutex.runExclusive(async () => {
      // A sign-out or sign-in during the request makes its result obsolete.
      if (cachedTokens === tokens) await writeTokens(successor);
    });
  }

  async function refreshAccessToken(userId: string, rejectedToken: string): Promise<string> {
    const tokens = await requireTokens(userId);
    if (tokens.accessToken !== rejectedToken) return tokens.accessToken;
    if (!refreshesInFlight.has(tokens)) {
      const refresh = rotateTokens(tokens).finally(() => refreshesInFlight.delete(tokens));
      refreshesInFlight.set(tokens, refresh);
    }
    await refreshesInFlight.get(tokens);
    return (await requireTokens(userId)).accessToken;
  }

  return {
    refreshAccessToken,

    async getAccessToken(userId) {
      const { accessToken, accessTokenExpiresAt } = await requireTokens(userId);
      const isExpiring = Date.now() > accessTokenExpiresAt - EXPIRY_MARGIN_MS;
      return isExpiring ? refreshAccessToken(userId, accessToken) : accessToken;
    },

    saveTokens: (userId, tokenPair) =>
      storageMutex.runExclusive(() => writeTokens(toStoredTokens(userId, tokenPair))),

    deleteTokens: () =>
      storageMutex.runExclusive(async () => {
        const tokens = await readTokens();
        await writeTokens(null);
        return tokens?.refreshToken ?? null;
      }),
  };
}
