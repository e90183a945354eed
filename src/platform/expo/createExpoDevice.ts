import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DeviceServices } from '@/platform/DeviceServices';
import { battery } from '@/platform/expo/battery';
import { startCrashReporting } from '@/platform/expo/crashReporting';
import { files } from '@/platform/expo/files';
import { lifecycle } from '@/platform/expo/lifecycle';
import { linking } from '@/platform/expo/linking';
import { getLocaleUnits } from '@/platform/expo/locale';
import { createLocationService } from '@/platform/expo/location';
import { network } from '@/platform/expo/network';
import { createNotificationService } from '@/platform/expo/notifications';
import { secureStorage } from '@/platform/expo/secureStorage';
import { sharing } from '@/platform/expo/sharing';
import { createNativeMap } from '@/platform/map/createNativeMap';

export function createExpoDevice(sentryDsn: string | undefined): DeviceServices {
  const crashReporting = startCrashReporting(sentryDsn);
  return {
    location: createLocationService(crashReporting),
    notifications: createNotificationService(),
    battery,
    network,
    lifecycle,
    files,
    secureStorage,
    stateStorage: AsyncStorage,
    sharing,
    linking,
    crashReporting,
    openDatabase: () => openDatabaseAsync('daymark.db'),
    createUuid: randomUUID,
    getLocaleUnits,
    map: createNativeMap(Paths.document.uri),
  };
}
