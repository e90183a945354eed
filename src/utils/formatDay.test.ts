import { formatDayPosition, formatDayTitle } from '@/utils/formatDay';

const DAY = { dayNumber: 2, date: '2027-06-11', isRemoved: false };

test('a day is named after its start and end', () => {
  expect(formatDayTitle({ startName: 'Ordino', endName: 'Arinsal' })).toBe('Ordino to Arinsal');
});

test('a circular day names its start once', () => {
  expect(formatDayTitle({ startName: 'Ordino', endName: 'Ordino' })).toBe('Around Ordino');
});

test('a planned day shows its position and date', () => {
  expect(formatDayPosition(DAY, 3)).toBe('Day 2 of 3 · Fri 11 Jun');
});

test('a removed day shows only its date', () => {
  expect(formatDayPosition({ ...DAY, isRemoved: true }, 1)).toBe('Fri 11 Jun');
});
