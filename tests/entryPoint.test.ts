import { defineTask } from 'expo-task-manager';

import { createTestServices } from './support/createTestServices';

let mockApp;

jest.mock('expo-task-manager');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => mockApp.device.openDatabase() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => mockApp.dispose());

test('loading index.ts, with no screen mounted, is enough to record a fix', async () => {
  mockApp = await createTestServices();
  await mockApp.services.tracking.startSession('walk:day-1');
  const [longitude, latitude] = mockApp.fakeApi.trips.getTrip('walk').tracks[0].geometry[0];
  const location = { timestamp: Date.now() + 1000, coords: { latitude, longitude, accuracy: 8 } };

  jest.requireActual('../index');
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask({ data: { locations: [location] } });

  const points = await mockApp.services.database.read((connection) =>
    connection.getAllAsync('SELECT lat, lon FROM track_points', []),
  );
  expect(points).toEqual([{ lat: latitude, lon: longitude }]);
});
