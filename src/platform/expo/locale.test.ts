import { getLocales } from 'expo-localization';

import { getLocaleUnits } from '@/platform/expo/locale';

jest.mock('expo-localization');

test.each([
  ['us', 'mi'],
  ['uk', 'mi'],
  ['metric', 'km'],
  [null, 'km'],
])('measurement system %s uses %s', (measurementSystem, expectedUnits) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  expect(getLocaleUnits()).toBe(expectedUnits);
});
