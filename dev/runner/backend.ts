import type { Writable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import { assertPortIsFree, isApiHealthy } from './network';
import { type ProcessGroup, startProcesses } from './processes';
import { prepareServerEnvironment } from './serverEnvironment';
import { type BackendOptions, getApiUrl } from './settings';

const HEALTH_POLL_INTERVAL_MS = 250;

export interface Backend extends ProcessGroup {
  apiUrl: string;
  /** For the X-API-Key header of the back-office routes. */
  apiKey: string;
}

/**
 * Starts the API, a worker and an SMTP server that prints mail to `output` (default: stdout).
 * Resolves when the demo trips are published and their packages are ready.
 */
export async function startBackend(
  options: BackendOptions & { output?: Writable },
): Promise<Backend> {
  const { apiPort, smtpPort, output } = options;
  await assertPortIsFree(apiPort, 'DAYMARK_API_PORT');
  await assertPortIsFree(smtpPort, 'DAYMARK_SMTP_PORT');
  const env = await prepareServerEnvironment(options);

  const commandsByName = {
    api: `python -m uvicorn --factory daymark.main:create_app --host 0.0.0.0 --port ${apiPort} --log-level warning`,
    worker:
      'python -m celery --quiet --app daymark.worker worker --concurrency 3 --include runner.worker_logging ' +
      '--beat --schedule "$STORAGE_DIRECTORY/beat-schedule"',
    mail: `python -m aiosmtpd --nosetuid --listen 127.0.0.1:${smtpPort}`,
  };
  const services = startProcesses(
    Object.entries(commandsByName).map(([name, command]) => ({
      name,
      command: `exec ${command}`,
      env,
    })),
    output,
  );

  const apiUrl = getApiUrl(options);
  await waitForApi(apiUrl, services);
  const seed = startProcesses([{ name: 'demo', command: 'python -m demo.seed', env }], output);
  const isSeeded = await Promise.race([seed.exited, services.exited.then(() => false)]);
  if (!isSeeded) {
    await Promise.all([seed.stop(), services.stop()]);
    throw new Error('The backend stopped before the demo data was ready.');
  }
  return { ...services, apiUrl, apiKey: env.DAYMARK_API_KEY };
}

async function waitForApi(apiUrl: string, services: ProcessGroup): Promise<void> {
  const hasExited = services.exited.then(() => true);
  while (!(await isApiHealthy(apiUrl))) {
    if (await Promise.race([hasExited, setTimeout(HEALTH_POLL_INTERVAL_MS, false)])) {
      throw new Error(`The backend stopped before ${apiUrl} answered.`);
    }
  }
}
