import { getLateNotice } from '@/domain/guidance/lateNotice';
import { getLocalTime } from '@/domain/localTime';

import { buildItems } from '../../../dev/fake-api/fixtures/buildItems';

const TIME_ZONE = 'Europe/Andorra';
const ANDORRA = { lat: 42.5, lon: 1.5 };
const TROMSO = { lat: 69.6, lon: 19 };
const ITEMS = buildItems('day', [
  { kind: 'transfer', title: 'Taxi to the start', time: '09:00' },
  { kind: 'activity', title: 'Walk' },
  { kind: 'transfer', title: 'Taxi to the hotel', time: '16:00' },
]);

function getNotice(now: string, arrival: string, { items = ITEMS, destination = ANDORRA } = {}) {
  const parseTime = (time: string) => Date.parse(`2027-06-21T${time}+02:00`);
  return getLateNotice({
    now: parseTime(now),
    arrivalAt: parseTime(arrival),
    day: { date: '2027-06-21', items },
    timeZone: TIME_ZONE,
    destination,
  });
}

test('an arrival at the pick-up time gives no notice', () => {
  expect(getNotice('12:00', '16:00')).toBeNull();
});

test("an arrival after the pick-up time in the trip's zone names the transfer", () => {
  expect(getNotice('12:00', '16:01')).toEqual({ kind: 'transfer', item: ITEMS[2] });
});

test('the transfer to the start gives no notice', () => {
  expect(getNotice('08:45', '15:00')).toBeNull();
});

test('a pick-up that is long past gives no notice', () => {
  expect(getNotice('17:00', '18:00')).toBeNull();
});

test('an arrival after sunset gives the time of sunset', () => {
  const notice = getNotice('18:00', '22:00');
  expect(getLocalTime(TIME_ZONE, notice.sunsetAt)).toMatch(/^21:3\d$/);
});

test('a polar day gives no sunset notice', () => {
  expect(getNotice('18:00', '23:59', { destination: TROMSO })).toBeNull();
});
