import { getAdapter } from 'axios';
import { toPng } from 'html-to-image';

import type { DeviceServices } from '@/platform/DeviceServices';

import { createSimulatedServices } from '../../simulator/createSimulatedServices';
import type { SimulatedPhone } from '../../simulator/SimulatedPhone';
import { LeafletMapView } from '../map/LeafletMapView';
import { LeafletCircle, LeafletLine, LeafletMarker } from '../map/LeafletOverlays';
import { browserFileStore, createBrowserStorage, openBrowserDatabase } from './browserStorage';

/** Remote images and tiles use `fetch` directly, so the network stand-in does not see them. */
function blockFetchInAirplaneMode(phone: SimulatedPhone, apiUrl: string): void {
  const fetchResource = window.fetch.bind(window);
  window.fetch = (resource, options) =>
    phone.state.isAirplaneMode && String(resource).startsWith(apiUrl)
      ? Promise.reject(new TypeError('Failed to fetch: isAirplaneMode is true'))
      : fetchResource(resource, options);
}

export function createPreviewDevice(phone: SimulatedPhone, apiUrl: string): DeviceServices {
  blockFetchInAirplaneMode(phone, apiUrl);
  return createSimulatedServices(phone, {
    transport: { httpAdapter: getAdapter('xhr'), openSocket: (url) => new WebSocket(url) },
    fileStore: browserFileStore,
    secureStorage: createBrowserStorage('secure'),
    stateStorage: createBrowserStorage('state'),
    openDatabase: openBrowserDatabase,
    // In a browser, a View's ref is its DOM element.
    captureView: (view) => toPng(view.current as unknown as HTMLElement, { pixelRatio: 2 }),
    createUuid: () => crypto.randomUUID(),
    map: {
      View: LeafletMapView,
      Line: LeafletLine,
      Marker: LeafletMarker,
      Circle: LeafletCircle,
      Preloader: () => null,
    },
  });
}
