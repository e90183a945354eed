// `npm run dev`, and with --server-only `npm run dev:server`.
import accounts from '../demo/accounts.json';
import { startBackend } from './backend';
import { assertPortIsFree, getLanAddress } from './network';
import { type ProcessGroup, reportFailure, startProcesses } from './processes';
import { DEVELOPMENT_BACKEND, METRO_PORT, PREVIEW_PORT } from './settings';

const isServerOnly = process.argv.includes('--server-only');
const lanAddress = getLanAddress();
const lanApiUrl = `http://${lanAddress}:${DEVELOPMENT_BACKEND.apiPort}`;

async function startDevelopment(): Promise<void> {
  if (!isServerOnly) {
    await assertPortIsFree(METRO_PORT, 'DAYMARK_METRO_PORT');
    await assertPortIsFree(PREVIEW_PORT, 'DAYMARK_PREVIEW_PORT');
  }
  const corsOrigins =
    process.env.CORS_ORIGINS?.split(',') ??
    ['localhost', '127.0.0.1', lanAddress].map((host) => `http://${host}:${PREVIEW_PORT}`);
  const backend = await startBackend({ ...DEVELOPMENT_BACKEND, corsOrigins });
  const groups = isServerOnly ? [backend] : [backend, startBundlers()];
  printSummary();

  const hasSucceeded = await Promise.race(groups.map((group) => group.exited));
  await Promise.all(groups.map((group) => group.stop()));
  process.exitCode = hasSucceeded ? 0 : 1;
}

function startBundlers(): ProcessGroup {
  const env = {
    EXPO_OFFLINE: '1',
    // By default the app looks for the API on port 8000 of Metro's host.
    ...(process.env.DAYMARK_API_PORT && { EXPO_PUBLIC_API_URL: lanApiUrl }),
    ...process.env,
  };
  return startProcesses([
    { name: 'metro', command: `expo start --dev-client --port ${METRO_PORT}`, env },
    { name: 'preview', command: `expo start dev/preview --port ${PREVIEW_PORT}`, env },
  ]);
}

function printSummary(): void {
  const appLines = [
    `Browser preview    http://localhost:${PREVIEW_PORT}`,
    `Development build  http://${lanAddress}:${METRO_PORT}`,
  ];
  const lines = [
    ...(isServerOnly ? [] : appLines),
    `API                ${lanApiUrl} (reference at /docs)`,
    `Back-office key    ${DEVELOPMENT_BACKEND.storageDirectory}/api-key`,
    `Demo login         ${accounts.traveller.email} / ${accounts.traveller.password}`,
    `Without bookings   ${accounts.empty.email} / ${accounts.empty.password}`,
  ];
  console.log('\nDaymark is running. Mail is printed here, and Ctrl-C stops everything.\n');
  console.log(`${lines.map((line) => `  ${line}`).join('\n')}\n`);
}

startDevelopment().catch(reportFailure);
