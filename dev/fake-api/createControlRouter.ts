import { type ErrorRequestHandler, Router } from 'express';
import { prettifyError, ZodError } from 'zod';

import { zPackageSummary } from '@/api/generated/zod.gen';

import type { FakeState } from './createApiRouter';
import { faultSchema } from './FakeFaults';

export const CONTROL_ROUTES_HELP = `
  POST   /control/faults                     {"route": "listTrips", "status": 500, "times": 1}
         Other fields: id, delayMs, isStalled, captivePortal, damage (see FakeFaults.ts)
  DELETE /control/faults
  POST   /control/trips/walk/track-version   Raises the version of the trip's tracks
  PUT    /control/trips/walk/package         {"state": "building" | "ready" | "failed"}
  DELETE /control/trips/walk                 Cancels the booking
  DELETE /control/access-tokens              The app must refresh its token
  DELETE /control/sign-ins                   The traveller must sign in again
  GET    /control/state                      Requests, ratings and password reset codes`;

const sendControlError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const detail = error instanceof ZodError ? prettifyError(error) : error.message;
  response.status(400).json({ detail });
};

/** Gives a developer with curl the controls that tests call directly. */
export function createControlRouter({
  accounts,
  faults,
  ratings,
  requests,
  trips,
}: FakeState): Router {
  return Router()
    .post('/faults', (request, response) => {
      faults.addFault(faultSchema.parse(request.body));
      response.sendStatus(204);
    })
    .delete('/faults', (_request, response) => {
      faults.clearFaults();
      response.sendStatus(204);
    })
    .post('/trips/:tripId/track-version', (request, response) => {
      trips.raiseTrackVersion(request.params.tripId);
      response.sendStatus(204);
    })
    .put('/trips/:tripId/package', (request, response) => {
      const { state } = zPackageSummary.pick({ state: true }).parse(request.body);
      trips.setPackageState(request.params.tripId, state);
      response.sendStatus(204);
    })
    .delete('/trips/:tripId', (request, response) => {
      trips.deleteTrip(request.params.tripId);
      response.sendStatus(204);
    })
    .delete('/access-tokens', (_request, response) => {
      accounts.expireAccessTokens();
      response.sendStatus(204);
    })
    .delete('/sign-ins', (_request, response) => {
      accounts.expireSignIns();
      response.sendStatus(204);
    })
    .get('/state', (_request, response) => {
      const resetCodes = [accounts.traveller, accounts.empty].map(({ email, resetCode }) => ({
        email,
        resetCode,
      }));
      response.json({ resetCodes, ratings: [...ratings.values()], requests });
    })
    .use(sendControlError);
}
