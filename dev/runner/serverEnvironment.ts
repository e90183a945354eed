import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './processes';
import { type BackendOptions, getApiUrl, getDatabaseUrl, PROJECT_DIRECTORY } from './settings';

type ServerEnvironment = NodeJS.ProcessEnv & { DAYMARK_API_KEY: string };

/**
 * Creates whatever is missing of the database, its tables, the secret and the back-office key.
 * Returns the environment in which the server's commands and the demo scripts run.
 */
export async function prepareServerEnvironment(
  options: BackendOptions,
): Promise<ServerEnvironment> {
  const storageDirectory = path.resolve(options.storageDirectory);
  await mkdir(storageDirectory, { recursive: true });
  const env = {
    ...process.env,
    PATH: [await findPythonBinDirectory(), process.env.PATH].join(path.delimiter),
    PYTHONPATH: path.join(PROJECT_DIRECTORY, 'dev'),
    PYTHONUNBUFFERED: '1',
    ENVIRONMENT: 'development',
    DATABASE_URL: getDatabaseUrl(options),
    STORAGE_DIRECTORY: storageDirectory,
    SECRET_KEY: await readOrCreateSecret(path.join(storageDirectory, 'secret-key'), () =>
      randomBytes(32).toString('hex'),
    ),
    CORS_ORIGINS: options.corsOrigins?.join(','),
    // Each backend queues its tasks in its own database, so that several can run at once.
    REDIS_URL: '',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    DAYMARK_API_URL: getApiUrl(options),
  };

  const apiKeyPath = path.join(storageDirectory, 'api-key');
  if ((await runCommand(['python', '-m', 'runner.create_database'], env)) === 'created') {
    await rm(apiKeyPath, { force: true });
  }
  await runCommand(
    ['python', '-m', 'alembic', '--config', 'server/alembic.ini', 'upgrade', 'head'],
    env,
  );
  const apiKey = await readOrCreateSecret(apiKeyPath, () =>
    runCommand(['python', '-m', 'daymark', 'create-api-key', `development-${Date.now()}`], env),
  );
  return { ...env, DAYMARK_API_KEY: apiKey };
}

async function findPythonBinDirectory(): Promise<string> {
  try {
    const environmentPath = await runCommand(['poetry', '-C', 'server', 'env', 'info', '--path']);
    // The path is relative when the environment is inside the project.
    return path.resolve(PROJECT_DIRECTORY, 'server', environmentPath, 'bin');
  } catch (cause) {
    throw new Error("The server's environment is missing: run `poetry -C server install`.", {
      cause,
    });
  }
}

async function readOrCreateSecret(
  filePath: string,
  createSecret: () => string | Promise<string>,
): Promise<string> {
  if (!existsSync(filePath)) {
    await writeFile(filePath, await createSecret(), { mode: 0o600 });
  }
  return readFile(filePath, 'utf8');
}
