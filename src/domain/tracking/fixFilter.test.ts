import { isUsableFix } from '@/domain/tracking/fixFilter';

import { createFix, trackFixes } from '../../../tests/support/trackingHelpers';

const DAY_SEC = 86_400;

test.each([
  [30, true],
  [30.1, false],
  [0, false],
  [-1, false],
  [NaN, false],
])('a fix with an accuracy of %d m is usable: %s', (accuracyM, expected) => {
  expect(isUsableFix(createFix(0, 0, 0, { accuracyM }))).toBe(expected);
});

test.each([
  [0, 0],
  [91, 9],
  [NaN, 9],
])('a fix at (%d, %d) is not usable', (lat, lon) => {
  expect(isUsableFix(createFix(0, 0, 0, { lat, lon }))).toBe(false);
});

test('a cached fix from before the start is skipped', () => {
  expect(trackFixes([createFix(-1, 0)]).state.lastFix).toBeNull();
});

test('a fix older than the last one is skipped', () => {
  const latestFix = createFix(10, 10);
  expect(trackFixes([latestFix, createFix(5, 5)]).state.lastFix).toEqual(latestFix);
});

test('one timestamp far in the future does not block later fixes', () => {
  const laterFix = createFix(20, 20);
  const { state } = trackFixes([createFix(0, 0), createFix(DAY_SEC, 10), laterFix]);
  expect(state.lastFix).toEqual(laterFix);
});

test('a second fix confirms a long gap in time', () => {
  const secondFix = createFix(DAY_SEC + 3, 20);
  const { state } = trackFixes([createFix(0, 0), createFix(DAY_SEC, 10), secondFix]);
  expect(state.lastFix).toEqual(secondFix);
});
