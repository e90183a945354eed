import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { linking } from '@/platform/expo/linking';

jest.mock('expo-linking');

test.each([
  ['+376 738 500', 'tel:+376738500'],
  ['+44 (0)20 7946-0000', 'tel:+442079460000'],
  ['(+376) 738.500', 'tel:+376738500'],
  ['(0)20 7946 0000', 'tel:02079460000'],
  ['Reception: +1 555 0100 ext. 12', 'tel:+15550100'],
  ['+376 738 500 / +376 738 501', 'tel:+376738500'],
])('the phone number "%s" opens %s', async (phoneNumber, expectedUrl) => {
  await linking.openDialer(phoneNumber);
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('an e-mail address cannot add mailto parameters', async () => {
  await linking.openMail('desk@example.com?bcc=x');
  expect(openURL).toHaveBeenLastCalledWith('mailto:desk@example.com%3Fbcc%3Dx');
});

test('a destination with coordinates opens a pin with an encoded label', async () => {
  await linking.openMaps({
    name: 'B&B (Sornàs)',
    address: 'Main Street',
    coordinates: { lat: 42.5, lon: -1.5 },
  });
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps:?ll=42.5,-1.5&q=B%26B%20%28Sorn%C3%A0s%29',
      android: 'geo:42.5,-1.5?q=42.5,-1.5(B%26B%20%28Sorn%C3%A0s%29)',
    }),
  );
});

test('a destination without coordinates searches for its address', async () => {
  await linking.openMaps({ name: 'Hotel', address: '4 Main Street', coordinates: null });
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'maps:?q=4%20Main%20Street', android: 'geo:0,0?q=4%20Main%20Street' }),
  );
});

test('a link that no app handles rejects', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(linking.openDialer('112')).rejects.toThrow('No Activity found');
});
