import { isBatteryLow } from '@/domain/guidance/deviceStatus';

test.each([
  [20, true],
  [21, false],
  [null, false],
])('a battery level of %s is low: %s', (levelPercent, expected) => {
  expect(isBatteryLow(levelPercent)).toBe(expected);
});
