import { getDay, listTripDays } from '@/database/dayQueries';
import { listTrips } from '@/database/tripQueries';

import { buildTrip } from '../../dev/fake-api/fixtures/buildTrip';
import { createTestServices } from '../../tests/support/createTestServices';

let app;
beforeAll(async () => {
  const trips = [
    buildTrip({ id: 'days-03', dayCount: 3, pointsPerTrack: 10 }),
    buildTrip({ id: 'days-30', dayCount: 30, pointsPerTrack: 10 }),
  ];
  app = await createTestServices({ trips });
});
afterAll(() => app.dispose());

/** Returns, as JSON, every row that SQLite hands to the query. */
function captureRows(query, ...args) {
  return app.services.database.read(async (connection) => {
    const spies = [jest.spyOn(connection, 'getFirstAsync'), jest.spyOn(connection, 'getAllAsync')];
    await query(connection, app.fakeApi.accounts.traveller.user.id, ...args);
    const results = spies.flatMap((spy) => spy.mock.results.map((result) => result.value));
    jest.restoreAllMocks();
    return JSON.stringify(await Promise.all(results));
  });
}

it.each([
  ['the trip list', listTrips, []],
  ["a trip's days", listTripDays, ['days-30']],
  ['a day', getDay, ['days-30:day-2']],
])('loads no geometry for %s', async (_name, query, args) => {
  const rows = await captureRows(query, ...args);

  expect(rows).toContain('days-30');
  expect(rows).not.toContain('geometry');
});

it('reads as much for a day of a 30-day trip as for one of a 3-day trip', async () => {
  const shortTripRows = await captureRows(getDay, 'days-03:day-2');

  expect(await captureRows(getDay, 'days-30:day-2')).toHaveLength(shortTripRows.length);
});
