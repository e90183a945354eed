import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanEntry?.address ?? 'localhost';
}

/** Throws if `port` is taken. `variableName` is the environment variable that changes it. */
export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, '0.0.0.0');
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is in use: stop the process that uses it, or set ${variableName}.`,
    );
  }
  await once(server.close(), 'close');
}

export async function isApiHealthy(apiUrl: string): Promise<boolean> {
  try {
    return (await fetch(`${apiUrl}/health`)).ok;
  } catch {
    return false;
  }
}
