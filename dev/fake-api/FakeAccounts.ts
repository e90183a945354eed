import { randomInt, randomUUID } from 'node:crypto';

import type { TokenPair, User } from '@/api/generated';

import logins from '../demo/accounts.json';

const ACCESS_TOKEN_LIFETIME_SEC = 900;

export interface FakeAccount {
  email: string;
  password: string;
  user: User;
  /** The code that the server would have mailed. */
  resetCode: string | null;
}

/** The refresh tokens of one sign-in, oldest first. */
interface TokenFamily {
  account: FakeAccount;
  refreshTokens: string[];
}

function buildAccount(name: keyof typeof logins, id: string, displayName: string): FakeAccount {
  const { email, password } = logins[name];
  const settings = {
    units: null,
    offRouteAlert: true,
    nearStayAlert: true,
    offRouteThresholdM: 50,
  };
  return { email, password, user: { id, email, displayName, ...settings }, resetCode: null };
}

/** The two demo accounts and their tokens, under the server's rotation rules. */
export class FakeAccounts {
  readonly traveller = buildAccount(
    'traveller',
    '00000000-0000-4000-8000-000000000001',
    'Demo Traveller',
  );
  readonly empty = buildAccount('empty', '00000000-0000-4000-8000-000000000002', 'Demo Newcomer');

  private readonly accountsByAccessToken = new Map<string, FakeAccount>();
  private tokenFamilies: TokenFamily[] = [];

  /** The number of sign-ins whose refresh token is valid. */
  get signInCount(): number {
    return this.tokenFamilies.length;
  }

  findByEmail(email: string): FakeAccount | undefined {
    const normalizedEmail = email.trim().toLowerCase();
    return [this.traveller, this.empty].find((account) => account.email === normalizedEmail);
  }

  findByAccessToken(accessToken: string): FakeAccount | undefined {
    return this.accountsByAccessToken.get(accessToken);
  }

  signIn(account: FakeAccount): TokenPair {
    const family = { account, refreshTokens: [] };
    this.tokenFamilies.push(family);
    return this.issueTokens(family, 0);
  }

  /** A token is valid until its successor is used. Presenting it later revokes the sign-in. */
  rotateRefreshToken(refreshToken: string): TokenPair | null {
    const family = this.tokenFamilies.find(({ refreshTokens }) =>
      refreshTokens.includes(refreshToken),
    );
    if (!family?.refreshTokens.slice(-2).includes(refreshToken)) {
      this.signOut(refreshToken);
      return null;
    }
    return this.issueTokens(family, family.refreshTokens.indexOf(refreshToken) + 1);
  }

  signOut(refreshToken: string): void {
    this.tokenFamilies = this.tokenFamilies.filter(
      ({ refreshTokens }) => !refreshTokens.includes(refreshToken),
    );
  }

  /** The next request gets a 401, and a refresh succeeds. */
  expireAccessTokens(): void {
    this.accountsByAccessToken.clear();
  }

  /** The next request gets a 401, and so does the account's refresh. */
  expireSignIns(account = this.traveller): void {
    this.expireAccessTokens();
    this.tokenFamilies = this.tokenFamilies.filter((family) => family.account !== account);
  }

  issueResetCode(account: FakeAccount): void {
    account.resetCode = String(randomInt(100_000, 1_000_000));
  }

  private issueTokens(family: TokenFamily, generation: number): TokenPair {
    const accessToken = randomUUID();
    this.accountsByAccessToken.set(accessToken, family.account);
    family.refreshTokens[generation] ??= randomUUID();
    return {
      access_token: accessToken,
      refresh_token: family.refreshTokens[generation],
      token_type: 'bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SEC,
    };
  }
}
