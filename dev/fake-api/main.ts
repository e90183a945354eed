import { CONTROL_ROUTES_HELP } from './createControlRouter';
import { startFakeApi } from './startFakeApi';

const DEFAULT_PORT = 8001;

async function main(): Promise<void> {
  const { accounts, url } = await startFakeApi({ port: Number(process.env.PORT ?? DEFAULT_PORT) });
  console.log(`Fake API: ${url}`);
  console.log(`With a trip:   ${accounts.traveller.email} / ${accounts.traveller.password}`);
  console.log(`Without trips: ${accounts.empty.email} / ${accounts.empty.password}`);
  console.log(CONTROL_ROUTES_HELP);
}

void main();
