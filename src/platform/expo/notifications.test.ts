import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '@/platform/expo/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
}));

const MESSAGE = { id: 'offRoute', title: 'You may have left the route', body: '80 m to the west' };

beforeEach(() => jest.clearAllMocks());

test('a foreground notification is shown with sound and without a badge', async () => {
  createNotificationService();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toEqual({
    shouldPlaySound: true,
    shouldShowBanner: true,
    shouldShowList: true,
    shouldSetBadge: false,
  });
});

test('a notification is immediate, time-sensitive and on the alert channel', async () => {
  await createNotificationService().showNotification(MESSAGE);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'offRoute',
    content: {
      title: MESSAGE.title,
      body: MESSAGE.body,
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: 'route-alerts' },
  });
});

test('Android gets a high-importance channel before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { setNotificationChannelAsync, requestPermissionsAsync } = Notifications;
  await createNotificationService().requestPermission();

  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    'route-alerts',
    expect.objectContaining({ importance: 'high' }),
  );
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});
