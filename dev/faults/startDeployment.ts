import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../runner/processes';
import { prepareServerEnvironment } from '../runner/serverEnvironment';
import { retryUntilResolved } from './retryUntilResolved';
import { ServerProcess } from './ServerProcess';

const HOST = '127.0.0.1';

export type Broker = 'Redis' | 'PostgreSQL';
export type ServerName = 'postgres' | 'redis' | 'api' | 'worker' | 'smtp';

export interface Deployment {
  apiUrl: string;
  env: NodeJS.ProcessEnv & { DAYMARK_API_KEY: string };
  servers: Record<ServerName, ServerProcess>;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function createPostgres(directory: string, port: number): Promise<ServerProcess> {
  const binDirectory = await runCommand(['pg_config', '--bindir']);
  const dataDirectory = path.join(directory, 'postgres');
  // PostgreSQL refuses to run as root.
  const uid =
    process.getuid?.() === 0 ? Number(await runCommand(['id', '-u', 'postgres'])) : undefined;
  if (uid !== undefined) chownSync(directory, uid, 0);
  const options = { uid, cwd: directory };
  execFileSync(
    `${binDirectory}/initdb`,
    ['-A', 'trust', '-U', 'daymark', '-E', 'UTF8', dataDirectory],
    options,
  );
  return new ServerProcess(
    [`${binDirectory}/postgres`, '-D', dataDirectory, '-h', HOST, '-p', `${port}`, '-k', ''],
    // The immediate shutdown mode, which ends the backends too and forces crash recovery.
    { ...options, killSignal: 'SIGQUIT' },
  );
}

/** Starts every server of a deployment on loopback ports, with its data in a temporary directory. */
export async function startDeployment(broker: Broker): Promise<Deployment> {
  const directory = mkdtempSync(path.join(tmpdir(), 'daymark-faults-'));
  const [postgresPort, redisPort, apiPort, smtpPort] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );

  const postgres = await createPostgres(directory, postgresPort);
  postgres.start();
  const databaseUrl = `postgresql://daymark@${HOST}:${postgresPort}/daymark`;
  const storageDirectory = path.join(directory, 'storage');
  const env = {
    ...(await retryUntilResolved(() =>
      prepareServerEnvironment({ databaseUrl, storageDirectory, apiPort, smtpPort }),
    )),
    REDIS_URL: broker === 'Redis' ? `redis://${HOST}:${redisPort}` : '',
  };

  function startServer(commandLine: string): ServerProcess {
    const server = new ServerProcess(commandLine.split(' '), { env, cwd: directory });
    server.start();
    return server;
  }

  const servers = {
    postgres,
    redis: startServer(`redis-server --bind ${HOST} --port ${redisPort} --appendonly yes`),
    api: startServer(
      `python -m uvicorn --factory daymark.main:create_app --port ${apiPort} --workers 2`,
    ),
    worker: startServer(
      'python -m celery --app daymark.worker worker --beat --concurrency 2 --loglevel INFO',
    ),
    smtp: startServer(`python -m aiosmtpd --nosetuid --listen ${HOST}:${smtpPort}`),
  };
  return {
    apiUrl: `http://${HOST}:${apiPort}`,
    env,
    servers,
    async stop() {
      await Promise.all(Object.values(servers).map((server) => server.kill()));
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
