import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from '@/platform/DeviceServices';
import { getCurrentStatus, getPromptResult } from '@/platform/expo/permissions';

const CHANNEL_ID = 'route-alerts';
/** Alternating pauses and vibrations in milliseconds, long enough to notice in a backpack. */
const VIBRATION_PATTERN = [0, 500, 200, 500];

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Route alerts',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: VIBRATION_PATTERN,
  });
}

/** Must be called at entry-module scope: without a handler, foreground alerts are discarded. */
export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldShowBanner: true,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getCurrentStatus),
    async requestPermission() {
      // Android 13 prompts only once a channel exists.
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return getPromptResult(await Notifications.requestPermissionsAsync({ ios }));
    },
    async showNotification({ id, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
        // Immediate on both platforms. A null trigger would select Android's fallback channel.
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
