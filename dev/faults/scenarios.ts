import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import type { AppServices } from '@/services/createAppServices';
import { saveRating } from '@/services/ratings';
import { requireUserId } from '@/services/requireUserId';

import { readTripDays, readTrips } from '../../tests/support/appData';
import { downloadTrip, getDownload, waitForDownload } from '../../tests/support/downloadHelpers';
import accounts from '../demo/accounts.json';
import { isApiHealthy } from '../runner/network';
import { runCommand } from '../runner/processes';
import { retryUntilResolved } from './retryUntilResolved';
import type { Deployment, ServerName } from './startDeployment';

const TRIP_ID = 'demo-walking';
/** Longer than the app's immediate retries, so that recovery does not rest on them. */
const OUTAGE_MS = 8000;

/** The app's real services, on a test device, against a real deployment. */
export interface ScenarioContext extends Deployment {
  services: AppServices;
}

async function callBackoffice<Body>(
  { apiUrl, env }: Deployment,
  path: string,
  body?: unknown,
): Promise<Body> {
  const response = await fetch(`${apiUrl}/backoffice${path}`, {
    method: body ? 'PUT' : 'GET',
    headers: { 'X-API-Key': env.DAYMARK_API_KEY, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  assert.equal(response.status, 200);
  return response.json();
}

/** Publishes the demo trips, so it runs first. */
export async function killWorkerDuringBuild(context: ScenarioContext): Promise<void> {
  const { apiUrl, env, servers, services } = context;
  await retryUntilResolved(async () => assert.ok(await isApiHealthy(apiUrl)));

  async function restartWorkerMidBuild(): Promise<void> {
    await retryUntilResolved(() => assert.match(servers.worker.output, /rendered [1-9]\d* of/));
    await servers.worker.kill();
    servers.worker.start();
  }

  // The seed ends when every package is ready.
  await Promise.all([runCommand(['python', '-m', 'demo.seed'], env), restartWorkerMidBuild()]);
  await services.auth.signIn(accounts.traveller.email, accounts.traveller.password);
  await services.sync.syncNow();
  const trips = await readTrips(context);
  assert.ok(trips.length > 0);
  // A download verifies the SHA-256 of every part.
  for (const trip of trips) assert.equal((await downloadTrip(context, trip.id)).state, 'complete');
}

export async function restartDuringDownload(
  context: ScenarioContext,
  name: ServerName,
): Promise<void> {
  const { servers, services } = context;
  await services.downloads.removeDownload(TRIP_ID);
  await services.downloads.startDownload(TRIP_ID);
  await waitForDownload(context, ({ progress }) => progress > 0.05, TRIP_ID);

  await servers[name].kill();
  assert.notEqual(getDownload(context, TRIP_ID).state, 'complete');
  await setTimeout(OUTAGE_MS);
  servers[name].start();

  await retryUntilResolved(() => assert.equal(getDownload(context, TRIP_ID).state, 'complete'));
}

export async function restartDuringSync(context: ScenarioContext, name: ServerName): Promise<void> {
  const { servers, services } = context;
  const marker = `After a restart of ${name}`;
  const [day] = await readTripDays(context, TRIP_ID);
  await services.tracking.startSession(day.id);
  const sessionId = await services.tracking.finishSession();
  assert.ok(sessionId);

  void services.sync.syncNow();
  await servers[name].kill();
  await saveRating(services, { id: sessionId }, { stars: 4, comment: marker });
  await setTimeout(OUTAGE_MS);
  servers[name].start();
  const newTrip = {
    userId: requireUserId(services.store),
    title: marker,
    activity: 'walking',
    timeZone: 'UTC',
    days: [{ key: 'day-1', date: day.date, startName: day.startName, endName: day.endName }],
  };
  await retryUntilResolved(() => callBackoffice(context, `/trips/after-${name}`, newTrip));

  await retryUntilResolved(async () => {
    const { items } = await callBackoffice<{ items: { comment: string }[] }>(context, '/ratings');
    assert.equal(items.filter(({ comment }) => comment === marker).length, 1);
    assert.ok((await readTrips(context)).some(({ title }) => title === marker));
  });
}

export async function stopSmtpDuringPasswordReset({
  servers,
  services,
}: ScenarioContext): Promise<void> {
  const { email, password } = accounts.empty;
  await servers.smtp.kill();
  await services.auth.requestPasswordReset(email);
  await setTimeout(OUTAGE_MS);
  servers.smtp.start();

  const code = await retryUntilResolved(
    () => /^ +(\d{6})\s*$/m.exec(servers.smtp.output)?.[1] ?? assert.fail('No mail arrived'),
  );
  await services.auth.confirmPasswordReset({ email, code, newPassword: password });
}
