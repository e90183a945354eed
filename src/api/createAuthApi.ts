import type { PasswordResetConfirmation, TokenPair, User } from '@/api/generated';
import type { Client } from '@/api/generated/client';
import * as sdk from '@/api/generated/sdk.gen';
import { zTokenPair } from '@/api/generated/zod.gen';
import { userSchema } from '@/api/responseSchemas';
import { parseBody, requireStatus, sendRequest } from '@/api/sendRequest';

/** The routes that are called without stored tokens. Each method rejects with an `ApiError`. */
export interface AuthApi {
  login(email: string, password: string): Promise<TokenPair>;
  getCurrentUser(accessToken: string): Promise<User>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
  logout(refreshToken: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: PasswordResetConfirmation): Promise<void>;
}

export function createAuthApi(client: Client): AuthApi {
  return {
    async login(email, password) {
      const response = await sendRequest(client, (options) =>
        sdk.login({ ...options, body: { username: email, password } }),
      );
      return parseBody(response, zTokenPair);
    },

    async getCurrentUser(accessToken) {
      return parseBody(await sendRequest(client, sdk.getCurrentUser, { accessToken }), userSchema);
    },

    async refreshTokens(refreshToken) {
      const response = await sendRequest(client, (options) =>
        sdk.refreshTokens({ ...options, body: { refreshToken } }),
      );
      return parseBody(response, zTokenPair);
    },

    async logout(refreshToken) {
      const response = await sendRequest(client, (options) =>
        sdk.logout({ ...options, body: { refreshToken } }),
      );
      requireStatus(response, 204);
    },

    async requestPasswordReset(email) {
      const response = await sendRequest(client, (options) =>
        sdk.requestPasswordReset({ ...options, body: { email } }),
      );
      requireStatus(response, 202);
    },

    async confirmPasswordReset(confirmation) {
      const response = await sendRequest(client, (options) =>
        sdk.confirmPasswordReset({ ...options, body: confirmation }),
      );
      requireStatus(response, 204);
    },
  };
}
