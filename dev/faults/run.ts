// `npm run check:faults`: kills and restarts servers under the app, and expects unaided recovery.
import { createAppServices } from '@/services/createAppServices';
import { startAppServices } from '@/services/startAppServices';

import { createTestDevice } from '../../tests/support/createTestDevice';
import {
  killWorkerDuringBuild,
  restartDuringDownload,
  restartDuringSync,
  type ScenarioContext,
  stopSmtpDuringPasswordReset,
} from './scenarios';
import { type Broker, type ServerName, startDeployment } from './startDeployment';

const LOG_TAIL_LENGTH = 2000;
const RESTARTED_SERVERS: Record<Broker, ServerName[]> = {
  Redis: ['postgres', 'redis', 'api'],
  PostgreSQL: ['postgres'],
};

type Scenario = [title: string, run: (context: ScenarioContext) => Promise<void>];

function listScenarios(broker: Broker): Scenario[] {
  return [
    ['kill the worker during a build', killWorkerDuringBuild],
    ...RESTARTED_SERVERS[broker].flatMap((name): Scenario[] => [
      [`restart ${name} during a download`, (context) => restartDuringDownload(context, name)],
      [`restart ${name} during a sync`, (context) => restartDuringSync(context, name)],
    ]),
    // Last, so that it also shows that the worker has reconnected after the restarts.
    ['stop the SMTP server during a password reset', stopSmtpDuringPasswordReset],
  ];
}

async function checkDeployment(broker: Broker): Promise<void> {
  console.log(`With ${broker} as the broker`);
  const deployment = await startDeployment(broker);
  // The servers are in process groups of their own, which Ctrl-C does not reach.
  process.once('SIGINT', () => void deployment.stop().then(() => process.exit(1)));
  const device = createTestDevice();
  const services = createAppServices(device, { apiUrl: deployment.apiUrl });
  const stopServices = await startAppServices(services);
  try {
    for (const [title, runScenario] of listScenarios(broker)) {
      const startedAt = Date.now();
      await runScenario({ ...deployment, services });
      console.log(`  passed in ${Math.round((Date.now() - startedAt) / 1000)} s: ${title}`);
    }
  } catch (error) {
    for (const [name, server] of Object.entries(deployment.servers)) {
      console.error(`Last output of ${name}:\n${server.output.slice(-LOG_TAIL_LENGTH)}`);
    }
    throw error;
  } finally {
    await stopServices();
    device.dispose();
    await deployment.stop();
    process.removeAllListeners('SIGINT');
  }
}

async function checkFaults(): Promise<void> {
  await checkDeployment('Redis');
  await checkDeployment('PostgreSQL');
}

void checkFaults();
