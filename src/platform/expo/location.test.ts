import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createLocationService } from '@/platform/expo/location';

import { setAppState } from '../../../tests/support/setAppState';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const crashReporting = { reportError: jest.fn(), addBreadcrumb: jest.fn() };
const location = createLocationService(crashReporting);

function buildLocation(coords = {}) {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: 42.5,
      longitude: 1.5,
      accuracy: 8,
      altitude: 1300,
      altitudeAccuracy: 5,
      ...coords,
    },
  };
}

async function runTask(event, onFixes = jest.fn(async () => {})) {
  location.defineTrackingTask(onFixes);
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask(event);
  return onFixes;
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('access', () => {
  test.each([
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expectedAccess, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await location.getAccess()).toBe(expectedAccess);
  });

  test('is servicesOff when location is switched off despite the permission', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await location.getAccess()).toBe('servicesOff');
  });

  test('is denied after a refused prompt that may be shown again', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });
    expect(await location.requestAccess()).toBe('denied');
  });
});

describe('startTracking', () => {
  test('requests unfiltered, undeferred updates that survive the screen turning off', async () => {
    await location.startTracking();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('daymark-route-tracking', {
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 3000,
      mayShowUserSettingsDialog: false,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    });
  });

  test('waits until the app is active', async () => {
    setAppState('background');
    const start = location.startTracking();
    await new Promise(setImmediate);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

    setAppState('active');
    await start;
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('restarts the updates of a task that is already registered', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await location.startTracking();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

describe('stopTracking', () => {
  test.each([
    [1, true],
    [0, false],
  ])('makes %i stop calls when the task registration is %s', async (callCount, isRegistered) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await location.stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});

describe('the tracking task', () => {
  test('converts locations to fixes', async () => {
    const onFixes = await runTask({ data: { locations: [buildLocation()] } });
    expect(onFixes).toHaveBeenCalledWith([
      { t: 1000, lat: 42.5, lon: 1.5, ele: 1300, accuracyM: 8 },
    ]);
  });

  test.each([null, 0, -1])('drops a location with accuracy %s', async (accuracy) => {
    const onFixes = await runTask({ data: { locations: [buildLocation({ accuracy })] } });
    expect(onFixes).toHaveBeenCalledWith([]);
  });

  test.each([null, 0, -1])('omits an altitude with accuracy %s', async (altitudeAccuracy) => {
    const onFixes = await runTask({ data: { locations: [buildLocation({ altitudeAccuracy })] } });
    expect(onFixes).toHaveBeenCalledWith([expect.objectContaining({ ele: null })]);
  });

  test('records nothing for an error event', async () => {
    const onFixes = await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
    expect(onFixes).not.toHaveBeenCalled();
  });

  test('reports a failed write before it completes', async () => {
    const error = new Error('database is locked');
    await runTask({ data: { locations: [buildLocation()] } }, jest.fn().mockRejectedValue(error));
    expect(crashReporting.reportError).toHaveBeenCalledWith(error);
  });
});

describe('watchPosition', () => {
  test('omits the altitude', async () => {
    const onFix = jest.fn();
    await location.watchPosition(onFix);
    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;
    emitLocation(buildLocation());
    expect(onFix).toHaveBeenCalledWith({ t: 1000, lat: 42.5, lon: 1.5, ele: null, accuracyM: 8 });
  });

  test('removes its subscription on unsubscribe', async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(subscription);
    const unsubscribe = await location.watchPosition(jest.fn());
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
