import {
  formatAge,
  formatClockTime,
  formatCountdown,
  formatDateRange,
  formatDayDate,
  formatDuration,
  getDurationParts,
} from '@/utils/formatDates';

test('formatDayDate names the weekday', () => {
  expect(formatDayDate('2027-06-11')).toBe('Fri 11 Jun');
});

describe('formatDateRange', () => {
  test.each([
    ['2027-06-10', '2027-06-10', '10 Jun 2027'],
    ['2027-06-10', '2027-06-12', '10–12 Jun 2027'],
    ['2027-06-28', '2027-07-03', '28 Jun – 3 Jul 2027'],
    ['2027-12-29', '2028-01-02', '29 Dec 2027 – 2 Jan 2028'],
  ])('%s to %s is "%s"', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate)).toBe(expected);
  });

  test('omits the current year', () => {
    expect(formatDateRange('2027-06-10', '2027-06-12', '2027-01-08')).toBe('10–12 Jun');
  });

  test('keeps another year', () => {
    expect(formatDateRange('2026-10-02', '2026-10-06', '2027-01-08')).toBe('2–6 Oct 2026');
  });
});

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [59.7, '1 h'],
  [345, '5 h 45 min'],
])('formatDuration(%d) is "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [2280, '38', 'min'],
  [3590, '1:00', 'h'],
  [14_700, '4:05', 'h'],
])('getDurationParts(%d) is %s %s', (durationSec, value, unit) => {
  expect(getDurationParts(durationSec)).toEqual({ value, unit });
});

test.each([
  ['Europe/Andorra', '00:20'],
  ['Europe/London', '23:20'],
])('formatClockTime gives the wall-clock time in %s', (timeZone, expected) => {
  expect(formatClockTime(Date.parse('2027-06-11T22:20:00Z'), timeZone)).toBe(expected);
});

test.each([
  ['2027-06-11T12:05:00', 'just now'],
  ['2027-06-11T11:59:30', 'just now'],
  ['2027-06-11T11:58:00', '2 min ago'],
  ['2027-06-11T08:30:00', '3 h ago'],
  ['2027-06-10T09:00:00', 'yesterday'],
  ['2027-06-09T23:00:00', '2 days ago'],
])('formatAge of %s at noon on 11 June is "%s"', (localTime, expected) => {
  expect(formatAge(Date.parse(localTime), Date.parse('2027-06-11T12:00:00'))).toBe(expected);
});

test.each([
  ['2027-03-27', 'Today'],
  ['2027-03-28', 'Tomorrow'],
  ['2027-04-08', 'In 12 days'],
])('formatCountdown to %s from 27 March is "%s"', (date, expected) => {
  expect(formatCountdown(date, '2027-03-27')).toBe(expected);
});
