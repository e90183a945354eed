import { getLocalDate, getTripStatus } from '@/domain/tripStatus';

const trip = { startDate: '2027-06-10', endDate: '2027-06-12', timeZone: 'Pacific/Auckland' };

it.each([
  ['2027-06-09T23:59:59+12:00', 'upcoming'],
  ['2027-06-10T00:00:00+12:00', 'current'],
  ['2027-06-12T23:59:59+12:00', 'current'],
  ['2027-06-13T00:00:00+12:00', 'past'],
])("at %s the status in the trip's time zone is %s", (time, expectedStatus) => {
  expect(getTripStatus(trip, Date.parse(time))).toBe(expectedStatus);
});

it('returns the previous date west of Greenwich', () => {
  expect(getLocalDate('America/Denver', Date.parse('2027-01-01T03:00:00Z'))).toBe('2026-12-31');
});

it("uses the phone's zone for a zone name that it does not know", () => {
  expect(getLocalDate('Europe/Unknown', new Date(2027, 5, 10, 23).getTime())).toBe('2027-06-10');
});
