import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { colors } from '@/constants/theme';
import type { Fix } from '@/domain/models';
import type {
  CrashReportingService,
  LocationAccess,
  LocationService,
  PermissionStatus,
} from '@/platform/DeviceServices';
import { waitUntilActive } from '@/platform/expo/lifecycle';
import { getCurrentStatus, getPromptResult } from '@/platform/expo/permissions';

/** The system stores this name with the registration, so it must not change between releases. */
const TRACKING_TASK_NAME = 'daymark-route-tracking';

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter would make a rest look like a lost GPS signal.
  distanceInterval: 0,
  timeInterval: 3000,
  // That dialog asks for network location, which a GPS track does not need.
  mayShowUserSettingsDialog: false,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...POSITION_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, although it is documented as false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Following your route',
    notificationBody: 'Daymark is recording your day. Tap to open the map.',
    notificationColor: colors.primary,
    killServiceOnDestroy: false,
  },
};

/** An unknown accuracy is null, zero (Android) or negative (iOS). */
function isKnownAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM > 0;
}

function convertTaskLocation({ coords, timestamp }: Location.LocationObject): Fix | null {
  if (!isKnownAccuracy(coords.accuracy)) return null;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    ele: isKnownAccuracy(coords.altitudeAccuracy) ? coords.altitude : null,
    accuracyM: coords.accuracy,
  };
}

/** Omits the altitude, which iOS measures from another datum here than in the task. */
function convertForegroundLocation(location: Location.LocationObject | null): Fix | null {
  const fix = location && convertTaskLocation(location);
  return fix && { ...fix, ele: null };
}

function getLocationAccess(
  { android, ios }: Location.LocationPermissionResponse,
  status: PermissionStatus,
): LocationAccess {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

export function createLocationService(crashReporting: CrashReportingService): LocationService {
  return {
    async getAccess() {
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
      const response = await Location.getForegroundPermissionsAsync();
      return getLocationAccess(response, getCurrentStatus(response));
    },
    async requestAccess() {
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
      const response = await Location.requestForegroundPermissionsAsync();
      return getLocationAccess(response, getPromptResult(response));
    },
    getBackgroundPermission: () => Location.getBackgroundPermissionsAsync().then(getCurrentStatus),
    requestBackgroundPermission: () =>
      Location.requestBackgroundPermissionsAsync().then(getPromptResult),

    async watchPosition(onFix) {
      const subscription = await Location.watchPositionAsync(POSITION_OPTIONS, (location) => {
        const fix = convertForegroundLocation(location);
        if (fix) onFix(fix);
      });
      return () => subscription.remove();
    },
    getLastKnownFix: () => Location.getLastKnownPositionAsync().then(convertForegroundLocation),

    defineTrackingTask(onFixes) {
      defineTask<{ locations: Location.LocationObject[] }>(
        TRACKING_TASK_NAME,
        async ({ data, error }) => {
          // iOS reports a temporarily unknown position as an error, and then continues.
          if (error) return crashReporting.addBreadcrumb('location.taskError');
          const fixes = data.locations.map(convertTaskLocation).filter((fix) => fix !== null);
          await onFixes(fixes).catch(crashReporting.reportError);
        },
      );
    },
    async startTracking() {
      // Android refuses to start a foreground service until a permission dialog has closed.
      await waitUntilActive();
      // A registered task does not prove a running service, so this always starts the updates.
      await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS);
    },
    async stopTracking() {
      if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
      }
    },
  };
}
