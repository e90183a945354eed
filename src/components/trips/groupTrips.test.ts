import { groupTrips } from '@/components/trips/groupTrips';

const NOW = Date.parse('2027-06-11T10:00:00Z');

function buildTrip(date, isCancelled = false) {
  return { startDate: date, endDate: date, timeZone: 'Europe/Andorra', isCancelled };
}

function getGroupedDates(trips) {
  return groupTrips(trips, NOW).map(({ title, data }) => [
    title,
    data.map((trip) => trip.startDate),
  ]);
}

test('lists current, upcoming and past trips, each with the nearest first', () => {
  const dates = ['2026-01-05', '2027-12-01', '2027-06-11', '2026-10-02', '2027-09-04'];

  expect(getGroupedDates(dates.map((date) => buildTrip(date)))).toEqual([
    ['Current', ['2027-06-11']],
    ['Upcoming', ['2027-09-04', '2027-12-01']],
    ['Past', ['2026-10-02', '2026-01-05']],
  ]);
});

test('lists a cancelled trip as past, whatever its dates', () => {
  expect(getGroupedDates([buildTrip('2027-06-11', true)])).toEqual([['Past', ['2027-06-11']]]);
});
