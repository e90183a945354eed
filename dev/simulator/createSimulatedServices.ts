import type { RefObject } from 'react';
import type { View } from 'react-native';

import type {
  DeviceServices,
  LinkingService,
  NotificationService,
  SharingService,
} from '@/platform/DeviceServices';

import { createSimulatedFiles, type FileStore } from './createSimulatedFiles';
import { createSimulatedLocation } from './createSimulatedLocation';
import { createSimulatedNetwork, type Transport } from './createSimulatedNetwork';
import type { OpenedLink } from './PhoneState';
import type { SimulatedPhone } from './SimulatedPhone';

/** The parts that differ between Node and a browser. */
interface Runtime extends Pick<
  DeviceServices,
  'secureStorage' | 'stateStorage' | 'openDatabase' | 'createUuid' | 'map'
> {
  transport: Transport;
  fileStore: FileStore;
  /** Returns the URI of an image of `view`. */
  captureView(view: RefObject<View | null>): Promise<string>;
}

function createNotifications(phone: SimulatedPhone): NotificationService {
  return {
    getPermission: async () => phone.state.notificationPermission,
    async requestPermission() {
      if (phone.state.notificationPermission === 'undetermined') {
        phone.recordActivity('permissionPrompts', 'notifications');
        phone.setState({ notificationPermission: phone.state.notificationAnswer });
      }
      return phone.state.notificationPermission;
    },
    async showNotification(message) {
      if (phone.state.notificationPermission === 'granted') {
        phone.recordActivity('notifications', message);
      }
    },
  };
}

function createSharing(phone: SimulatedPhone, captureView: Runtime['captureView']): SharingService {
  return {
    canShareTextWithImage: true,
    shareViewAsImage: async (view, text) =>
      phone.recordActivity('shares', { kind: 'image', imageUri: await captureView(view), text }),
    shareGpxFile: async (fileName, content) =>
      phone.recordActivity('shares', { kind: 'gpx', fileName, content }),
    copyText: async (text) => phone.recordActivity('copiedTexts', text),
  };
}

function createLinking(phone: SimulatedPhone): LinkingService {
  const recordLink = async (link: OpenedLink) => phone.recordActivity('openedLinks', link);
  return {
    openDialer: (target) => recordLink({ kind: 'dialer', target }),
    openMail: (target) => recordLink({ kind: 'mail', target }),
    openWebPage: (target) => recordLink({ kind: 'webPage', target }),
    openMaps: (destination) => recordLink({ kind: 'maps', destination }),
    openSettings: () => recordLink({ kind: 'settings' }),
  };
}

export function createSimulatedServices(phone: SimulatedPhone, runtime: Runtime): DeviceServices {
  const { transport, fileStore, captureView, ...runtimeServices } = runtime;
  const network = createSimulatedNetwork(phone, transport);
  return {
    ...runtimeServices,
    network,
    files: createSimulatedFiles(phone, fileStore, network.httpAdapter),
    location: createSimulatedLocation(phone),
    notifications: createNotifications(phone),
    sharing: createSharing(phone, captureView),
    linking: createLinking(phone),
    battery: { getLevelPercent: async () => phone.state.batteryPercent },
    lifecycle: {
      isForeground: () => phone.state.isForeground,
      watchForeground: (onChange) => phone.watchField('isForeground', onChange),
    },
    crashReporting: {
      reportError: (error) => phone.recordActivity('reportedErrors', error),
      addBreadcrumb: (event) => phone.recordActivity('breadcrumbs', event),
    },
    getLocaleUnits: () => phone.state.localeUnits,
  };
}
