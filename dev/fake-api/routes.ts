import type { Request } from 'express';

import type { Rating } from '@/api/generated';
import * as schemas from '@/api/generated/zod.gen';

import type { FakeAccount, FakeAccounts } from './FakeAccounts';
import type { FakeTrips } from './FakeTrips';
import { findPhoto, getTileJpeg, hashBytes } from './fixtures/images';
import {
  buildEmptyReply,
  buildErrorReply,
  buildFileReply,
  buildJsonReply,
  type Reply,
} from './replies';

export interface FakeData {
  accounts: FakeAccounts;
  trips: FakeTrips;
  /** The ratings of all accounts, by rating id. */
  ratings: Map<string, Omit<Rating, 'tripId' | 'updatedAt'>>;
}

interface Call extends FakeData {
  request: Request<Record<string, string>>;
  /** The owner of the request's access token. */
  account: FakeAccount | undefined;
}

type Handler = (call: Call) => Reply;
type AccountHandler = (call: Call, account: FakeAccount) => Reply;

function requireAccount(handleCall: AccountHandler): Handler {
  return (call) =>
    call.account ? handleCall(call, call.account) : buildErrorReply(401, 'Not authenticated');
}

function requireTripOwner(handleCall: (call: Call, tripId: string) => Reply): Handler {
  return requireAccount((call, account) => {
    const { tripId } = call.request.params;
    if (call.trips.isTripOwner(account, tripId)) return handleCall(call, tripId);
    return buildErrorReply(404, `Trip ${tripId} does not exist`);
  });
}

const login: Handler = ({ accounts, request }) => {
  const { username, password } = schemas.zBodyLogin.parse(request.body);
  const account = accounts.findByEmail(username);
  if (account?.password !== password) return buildErrorReply(401, 'Email or password is incorrect');
  return buildJsonReply(accounts.signIn(account));
};

const refreshTokens: Handler = ({ accounts, request }) => {
  const { refreshToken } = schemas.zRefreshTokenRequest.parse(request.body);
  const tokenPair = accounts.rotateRefreshToken(refreshToken);
  return tokenPair ? buildJsonReply(tokenPair) : buildErrorReply(401, 'The token has been revoked');
};

const logout: Handler = ({ accounts, request }) => {
  accounts.signOut(schemas.zRefreshTokenRequest.parse(request.body).refreshToken);
  return buildEmptyReply(204);
};

const requestPasswordReset: Handler = ({ accounts, request }) => {
  const account = accounts.findByEmail(schemas.zPasswordResetRequest.parse(request.body).email);
  if (account) accounts.issueResetCode(account);
  return buildEmptyReply(202);
};

const confirmPasswordReset: Handler = ({ accounts, request }) => {
  const { email, code, newPassword } = schemas.zPasswordResetConfirmation.parse(request.body);
  const account = accounts.findByEmail(email);
  if (account?.resetCode !== code)
    return buildErrorReply(400, 'The code is incorrect or has expired');
  account.password = newPassword;
  account.resetCode = null;
  accounts.expireSignIns(account);
  return buildEmptyReply(204);
};

const getCurrentUser = requireAccount((_call, account) => buildJsonReply(account.user));

const updateSettings = requireAccount(({ request }, account) => {
  const settings = schemas.zUserSettings.parse(request.body);
  Object.assign(account.user, settings);
  return buildJsonReply(settings);
});

const listTrips = requireAccount(({ request, trips }, account) => {
  const summaries = trips.listSummaries(account);
  const headers = { ETag: `W/"${hashBytes(JSON.stringify(summaries))}"` };
  const isUnchanged = request.get('If-None-Match') === headers.ETag;
  return isUnchanged ? buildEmptyReply(304, headers) : buildJsonReply(summaries, headers);
});

const getTrip = requireTripOwner(({ trips }, tripId) => buildJsonReply(trips.getTrip(tripId)));

const getPackageManifest = requireTripOwner(({ trips }, tripId) =>
  buildJsonReply(trips.getManifest(tripId)),
);

const getPackagePart = requireTripOwner(({ request, trips }, tripId) =>
  buildFileReply('application/octet-stream', trips.findPart(tripId, request.params.sha256)),
);

const getImage = requireAccount(({ request }) =>
  buildFileReply('image/jpeg', findPhoto(request.path)),
);

const getTile: Handler = () => buildFileReply('image/jpeg', getTileJpeg());

const putRating = requireAccount(({ ratings, request, trips }, account) => {
  const { trackId = null, ...input } = schemas.zRatingInput.parse(request.body);
  if (!trips.isDayOwner(account, input.dayId)) {
    return buildErrorReply(404, `Day ${input.dayId} does not exist`);
  }
  const rating = { id: request.params.ratingId, userId: account.user.id, trackId, ...input };
  ratings.set(rating.id, rating);
  return buildJsonReply(rating);
});

const deleteRating = requireAccount(({ ratings, request }, account) => {
  const { ratingId } = request.params;
  if (ratings.get(ratingId)?.userId === account.user.id) ratings.delete(ratingId);
  return buildEmptyReply(204);
});

/** Keyed by the server's operation ids. */
export const ROUTES = {
  login: ['post', '/auth/login', login],
  refreshTokens: ['post', '/auth/refresh', refreshTokens],
  logout: ['post', '/auth/logout', logout],
  requestPasswordReset: ['post', '/auth/password-reset', requestPasswordReset],
  confirmPasswordReset: ['post', '/auth/password-reset/confirm', confirmPasswordReset],
  getCurrentUser: ['get', '/me', getCurrentUser],
  updateSettings: ['put', '/settings', updateSettings],
  listTrips: ['get', '/trips', listTrips],
  getTrip: ['get', '/trips/:tripId', getTrip],
  getPackageManifest: ['get', '/trips/:tripId/package', getPackageManifest],
  getPackagePart: ['get', '/trips/:tripId/package/parts/:sha256', getPackagePart],
  getImage: ['get', '/images/:sha256', getImage],
  getTile: ['get', '/tiles/:tileVersion/:z/:x/:y.jpg', getTile],
  putRating: ['put', '/ratings/:ratingId', putRating],
  deleteRating: ['delete', '/ratings/:ratingId', deleteRating],
} as const;

export type RouteName = keyof typeof ROUTES;
export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
