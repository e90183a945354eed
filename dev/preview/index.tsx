import './phone/nativeControls.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createAppServices } from '@/services/createAppServices';

import { PreviewPage } from './panel/PreviewPage';
import { createPreviewDevice } from './phone/createPreviewDevice';
import { followVisibleTrack } from './phone/followVisibleTrack';
import { installBackButton } from './phone/installBackButton';
import { startSimulator } from './phone/startSimulator';
import { SystemBars } from './phone/SystemBars';

const parameters = new URLSearchParams(location.search);
const apiUrl =
  parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:8000`;

function registerApp(): void {
  const simulator = startSimulator();
  const device = createPreviewDevice(simulator.phone, apiUrl);
  const services = createAppServices(device, { apiUrl });
  device.location.defineTrackingTask(services.tracking.recordFixes);
  followVisibleTrack(services, simulator.traveller);
  installBackButton();
  window.simulator = simulator;

  registerRootComponent(() => (
    <>
      <App services={services} />
      <SystemBars phone={simulator.phone} />
    </>
  ));
}

// The page with the panel loads this bundle again in a phone-sized iframe, with `?phone`.
if (parameters.has('phone')) {
  registerApp();
} else {
  registerRootComponent(PreviewPage);
}
