import {
  formatCount,
  formatDistance,
  formatElevation,
  formatMegabytes,
  formatShortDistance,
} from '@/utils/formatUnits';

test.each([
  [0, 'km', '0.0 km'],
  [12_449, 'km', '12.4 km'],
  [1_234_500, 'km', '1,234.5 km'],
  [16_093, 'mi', '10.0 mi'],
] as const)('formatDistance(%d, %s) is "%s"', (metres, units, expected) => {
  expect(formatDistance(metres, units)).toBe(expected);
});

test.each([
  [23, 'km', '25 m'],
  [184, 'km', '180 m'],
  [994, 'km', '990 m'],
  [996, 'km', '1.0 km'],
  [50, 'mi', '160 ft'],
  [300, 'mi', '980 ft'],
  [320, 'mi', '0.2 mi'],
] as const)('formatShortDistance(%d, %s) is "%s"', (metres, units, expected) => {
  expect(formatShortDistance(metres, units)).toBe(expected);
});

test.each([
  [1120, 'km', '1,120 m'],
  [1120, 'mi', '3,675 ft'],
  [-4, 'km', '-4 m'],
  [-0.2, 'km', '0 m'],
] as const)('formatElevation(%d, %s) is "%s"', (metres, units, expected) => {
  expect(formatElevation(metres, units)).toBe(expected);
});

test.each([
  [0, '0.0\u00A0MB'],
  [900, '0.1\u00A0MB'],
  [13_040_000, '13.0\u00A0MB'],
])('formatMegabytes(%d) is "%s"', (bytes, expected) => {
  expect(formatMegabytes(bytes)).toBe(expected);
});

test.each([
  [0, '0 trips'],
  [1, '1 trip'],
  [2, '2 trips'],
])('formatCount(%d, "trip") is "%s"', (count, expected) => {
  expect(formatCount(count, 'trip')).toBe(expected);
});
