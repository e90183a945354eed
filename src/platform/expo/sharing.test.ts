import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '@/platform/expo/sharing';

jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: null };

if (Platform.OS === 'ios') {
  test('an image is shared as a file URI, with the text', async () => {
    captureRef.mockResolvedValue('/tmp/card.png');
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await sharing.shareViewAsImage(VIEW_REF, 'Day 2');
    expect(Share.share).toHaveBeenCalledWith({ url: 'file:///tmp/card.png', message: 'Day 2' });
  });
} else {
  test('an image is shared through expo-sharing, which keeps the file', async () => {
    captureRef.mockResolvedValue('file:///cache/card.png');
    await sharing.shareViewAsImage(VIEW_REF, 'Day 2');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
  });
}

test('a shared GPX file holds the content', async () => {
  await sharing.shareGpxFile('Day 2.gpx', '<gpx>Sornàs</gpx>');
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('<gpx>Sornàs</gpx>');
});
