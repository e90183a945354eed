import type { AxiosResponse } from 'axios';

import { ApiError, getApiProblem } from '@/api/apiProblem';
import type { TokenStore } from '@/api/createTokenStore';
import type {
  PackageManifest,
  RatingInput,
  TripDetail,
  TripSummary,
  UserSettings,
} from '@/api/generated';
import type { Client } from '@/api/generated/client';
import * as sdk from '@/api/generated/sdk.gen';
import { zPackageManifest, zUserSettings } from '@/api/generated/zod.gen';
import { savedRatingSchema, tripDetailSchema, tripListSchema } from '@/api/responseSchemas';
import { type Operation, parseBody, requireStatus, sendRequest } from '@/api/sendRequest';

interface TripList {
  trips: TripSummary[];
  etag: string | null;
}

/** The routes of a signed-in traveller. Pass a rejection to `getApiProblem`. */
export interface ApiClient {
  /** Returns a client that never sends another user's token, even after an account switch. */
  bindToUser(userId: string): ApiClient;
  getAccessToken(): Promise<string>;
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Resolves to null when the list still has the given ETag. */
  listTrips(etag: string | null, signal?: AbortSignal): Promise<TripList | null>;
  getTrip(tripId: string, signal?: AbortSignal): Promise<TripDetail>;
  getPackageManifest(tripId: string, signal?: AbortSignal): Promise<PackageManifest>;
  putRating(ratingId: string, rating: RatingInput, signal?: AbortSignal): Promise<void>;
  deleteRating(ratingId: string, signal?: AbortSignal): Promise<void>;
  updateSettings(settings: UserSettings, signal?: AbortSignal): Promise<UserSettings>;
}

export function createApiClient(
  client: Client,
  tokenStore: TokenStore,
  getUserId: () => string | null,
): ApiClient {
  function requireUserId(): string {
    const userId = getUserId();
    if (userId === null) throw new ApiError('unauthorized', 'No user is signed in');
    return userId;
  }

  async function sendWithToken(
    signal: AbortSignal | undefined,
    operation: Operation,
  ): Promise<AxiosResponse<unknown>> {
    const userId = requireUserId();
    const accessToken = await tokenStore.getAccessToken(userId);
    try {
      return await sendRequest(client, operation, { accessToken, signal });
    } catch (error) {
      if (getApiProblem(error).kind !== 'unauthorized') throw error;
      const newToken = await tokenStore.refreshAccessToken(userId, accessToken);
      return sendRequest(client, operation, { accessToken: newToken, signal });
    }
  }

  return {
    bindToUser: (userId) => createApiClient(client, tokenStore, () => userId),

    getAccessToken: async () => tokenStore.getAccessToken(requireUserId()),

    refreshAccessToken: async (rejectedToken) =>
      tokenStore.refreshAccessToken(requireUserId(), rejectedToken),

    async listTrips(etag, signal) {
      // The generated client omits a header whose value is null.
      const response = await sendWithToken(signal, (options) =>
        sdk.listTrips({ ...options, headers: { ...options.headers, 'If-None-Match': etag } }),
      );
      if (response.status === 304) return null;
      return { trips: parseBody(response, tripListSchema), etag: response.headers.etag ?? null };
    },

    async getTrip(tripId, signal) {
      const response = await sendWithToken(signal, (options) =>
        sdk.getTrip({ ...options, path: { tripId } }),
      );
      return parseBody(response, tripDetailSchema);
    },

    async getPackageManifest(tripId, signal) {
      const response = await sendWithToken(signal, (options) =>
        sdk.getPackageManifest({ ...options, path: { tripId } }),
      );
      return parseBody(response, zPackageManifest);
    },

    async putRating(ratingId, rating, signal) {
      const response = await sendWithToken(signal, (options) =>
        sdk.putRating({ ...options, path: { ratingId }, body: rating }),
      );
      parseBody(response, savedRatingSchema);
    },

    async deleteRating(ratingId, signal) {
      const response = await sendWithToken(signal, (options) =>
        sdk.deleteRating({ ...options, path: { ratingId } }),
      );
      requireStatus(response, 204);
    },

    async updateSettings(settings, signal) {
      const response = await sendWithToken(signal, (options) =>
        sdk.updateSettings({ ...options, body: settings }),
      );
      return parseBody(response, zUserSettings);
    },
  };
}
