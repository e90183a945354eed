import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '@/platform/DeviceServices';

/** React Native's Share drops the file on Android, and expo-sharing sends no text. */
const canShareTextWithImage = Platform.OS === 'ios';

export const sharing: SharingService = {
  canShareTextWithImage,
  async shareViewAsImage(view, text) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a plain path.
    const uri = location.startsWith('file://') ? location : `file://${location}`;
    if (canShareTextWithImage) {
      await Share.share({ url: uri, message: text });
    } else {
      await shareAsync(uri, { mimeType: 'image/png' });
    }
  },
  async shareGpxFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
