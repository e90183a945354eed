import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { resolveApiUrl } from '@/platform/expo/apiUrl';
import { createExpoDevice } from '@/platform/expo/createExpoDevice';
import { createAppServices } from '@/services/createAppServices';

const device = createExpoDevice(process.env.EXPO_PUBLIC_SENTRY_DSN);
const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createAppServices(device, { apiUrl });

// A headless launch mounts no component, so the task is defined at module scope.
device.location.defineTrackingTask(services.tracking.recordFixes);

registerRootComponent(() => createElement(App, { services }));
