import { createWriteStream, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { startBackend } from '../runner/backend';
import { PREVIEW_URL, STATE_DIRECTORY } from './sharedConfig';

/** Playwright's global setup. The workers inherit the environment variables that it sets. */
export default async function startBrowserBackend(): Promise<() => Promise<void>> {
  const logPath = join(STATE_DIRECTORY, 'backend.log');
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  console.log(`Starting the backend with the demo data. Its output is in ${logPath}`);
  const backend = await startBackend({
    databaseName: 'daymark_browser',
    storageDirectory: join(STATE_DIRECTORY, 'storage'),
    apiPort: 8161,
    smtpPort: 8162,
    corsOrigins: [PREVIEW_URL],
    output: createWriteStream(logPath),
  });
  process.env.API_URL = backend.apiUrl;
  process.env.API_KEY = backend.apiKey;
  return () => backend.stop();
}
