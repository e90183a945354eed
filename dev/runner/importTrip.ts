// `npm run demo:import`: runs dev/demo/import_trip.py against the backend of `npm run dev`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startBackend } from './backend';
import { isApiHealthy } from './network';
import { reportFailure } from './processes';
import { prepareServerEnvironment } from './serverEnvironment';
import { DEVELOPMENT_BACKEND, getApiUrl } from './settings';

async function importTrip(): Promise<void> {
  const isRunning = await isApiHealthy(getApiUrl(DEVELOPMENT_BACKEND));
  const temporaryBackend = isRunning ? null : await startBackend(DEVELOPMENT_BACKEND);
  try {
    const script = spawn('python', ['-m', 'demo.import_trip', ...process.argv.slice(2)], {
      // npm runs scripts in the project root; the file arguments are relative to the caller.
      cwd: process.env.INIT_CWD,
      env: await prepareServerEnvironment(DEVELOPMENT_BACKEND),
      stdio: 'inherit',
    });
    await once(script, 'exit');
    process.exitCode = script.exitCode ?? 1;
  } finally {
    await temporaryBackend?.stop();
  }
}

importTrip().catch(reportFailure);
