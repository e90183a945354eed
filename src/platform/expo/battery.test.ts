import { getBatteryLevelAsync } from 'expo-battery';

import { battery } from '@/platform/expo/battery';

jest.mock('expo-battery');

test.each([
  [Math.fround(0.2), 20],
  [0, 0],
  [-1, null],
])('level %s is %s percent', async (level, expectedPercent) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await battery.getLevelPercent()).toBe(expectedPercent);
});
