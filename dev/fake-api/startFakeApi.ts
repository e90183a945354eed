import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { json, urlencoded } from 'express';

import { createApiRouter, type FakeState } from './createApiRouter';
import { createControlRouter } from './createControlRouter';
import { FakeAccounts } from './FakeAccounts';
import { FakeFaults } from './FakeFaults';
import { FakeTripEvents } from './FakeTripEvents';
import { FakeTrips } from './FakeTrips';
import { buildTrip, type TripFixture } from './fixtures/buildTrip';

const HOST = '127.0.0.1';

export interface FakeApi extends FakeState {
  url: string;
  events: FakeTripEvents;
  close(): Promise<void>;
}

interface FakeApiOptions {
  /** Defaults to a free port. */
  port?: number;
  /** The traveller account's trips. Defaults to `[buildTrip()]`. */
  trips?: TripFixture[];
}

/** Starts an in-memory stand-in for the server's traveller API on the loopback interface. */
export async function startFakeApi(options: FakeApiOptions = {}): Promise<FakeApi> {
  const app = express();
  const server = createServer(app);
  const accounts = new FakeAccounts();
  const events = new FakeTripEvents(server, accounts);
  const trips = new FakeTrips(accounts.traveller, (owner, tripId) =>
    events.announceTripChange(owner, tripId),
  );
  const faults = new FakeFaults();
  const state: FakeState = { accounts, trips, faults, ratings: new Map(), requests: [] };
  trips.setTrips(options.trips ?? [buildTrip()]);

  app.use(cors({ exposedHeaders: ['ETag', 'Retry-After'] }));
  // `curl -d` labels a JSON body as a form.
  app.use('/control', json({ type: '*/*' }), createControlRouter(state));
  app.use(json(), urlencoded(), createApiRouter(state));
  // Closing an idle connection can race with a client that reuses it, which would fail a test.
  server.keepAliveTimeout = 0;
  await once(server.listen(options.port ?? 0, HOST), 'listening');

  return {
    ...state,
    events,
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      events.dropSockets();
      faults.clearFaults();
      await once(server, 'close');
    },
  };
}
