import { act, cleanup, configure, render } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { App } from '@/App';
import { createNativeMap } from '@/platform/map/createNativeMap';

import { createTestServices, type TestServices } from './createTestServices';

type RenderAppOptions = Parameters<typeof createTestServices>[0] & {
  /** Sets up stored data through the services, in a process that ends before the app launches. */
  prepareState?(app: TestServices): Promise<unknown>;
};

// The default of 1 s is too short for real HTTP and SQL on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

let renderedApp: TestServices | null = null;

afterEach(async () => {
  if (!renderedApp) return;
  await act(() => toast.dismiss());
  await cleanup();
  await renderedApp.dispose();
  renderedApp = null;
});

/** Launches the whole app on a test device and the real map components, against a new fake API. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestServices> {
  // Real HTTP responses update the screens at any time, also outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const app = await createTestServices(options);
  renderedApp = app;
  app.device.map = createNativeMap(await app.device.files.getUri(''));
  await options.prepareState?.(app);
  // `App` starts the services of the new process.
  await app.restart({ isHeadless: true });
  await render(<App services={app.services} />);
  return app;
}
