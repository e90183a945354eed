import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import {
  listRequests,
  readDay,
  readTrack,
  readTripDays,
  readTrips,
  recordSession,
} from '../../../tests/support/appData';
import { createTestServices } from '../../../tests/support/createTestServices';
import { waitForAssertion } from '../../../tests/support/waitForAssertion';

let app;
beforeEach(async () => {
  app = await createTestServices();
});
afterEach(() => app.dispose());

const syncNow = () => app.services.sync.syncNow();
const readTripIds = async () => (await readTrips(app)).map((trip) => trip.id);
const publishTrip = (id, startsInDays = 30) =>
  app.fakeApi.trips.publishTrip(buildTrip({ id, startsInDays, dayCount: 1 }));

describe('first sync', () => {
  it('stores the trip', async () => {
    expect(await readTrips(app)).toMatchObject([
      { id: 'walk', title: 'Three Lakes Walk', dayCount: 3, isCancelled: false },
    ]);
  });

  it('stores the days in order with their items', async () => {
    const expectedDays = app.fakeApi.trips.getTrip('walk').days.map(({ trackId, ...day }) => day);

    expect(await readTripDays(app, 'walk')).toMatchObject(expectedDays);
  });

  it('stores the whole track', async () => {
    const [expectedTrack] = app.fakeApi.trips.getTrip('walk').tracks;

    expect(await readTrack(app, 'walk-track-1', 1)).toMatchObject(expectedTrack);
  });

  it("gives a day its track's figures and profile without the geometry", async () => {
    const { track } = await readDay(app, 'walk:day-2');

    expect(track).toMatchObject({ id: 'walk-track-2', distanceM: 8400 });
    expect(Math.max(...track.profile) - track.profile[0]).toBeCloseTo(track.gainM, -1);
    expect(track).not.toHaveProperty('geometry');
  });

  it('gives a densely recorded track the same profile as a sparse one', async () => {
    const sparseProfile = (await readDay(app, 'walk:day-1')).track.profile;
    app.fakeApi.trips.publishTrip(buildTrip({ id: 'dense', dayCount: 1, pointsPerTrack: 7777 }));

    await syncNow();

    const { profile } = (await readDay(app, 'dense:day-1')).track;
    expect(profile).toEqual(sparseProfile.map((elevationM) => expect.closeTo(elevationM, -1)));
  });
});

describe('requests', () => {
  it('sends one request, answered with 304, when nothing changed', async () => {
    await syncNow();

    expect(app.fakeApi.requests).toMatchObject([{ route: 'listTrips', status: 304 }]);
  });

  it('fetches only the trips that changed', async () => {
    publishTrip('ride');

    await syncNow();

    expect(listRequests(app, 'getTrip')).toMatchObject([{ path: '/trips/ride' }]);
  });

  it("stores a package's new state without fetching the trip", async () => {
    app.fakeApi.trips.setPackageState('walk', 'building');

    await syncNow();

    expect(await readTrips(app)).toMatchObject([{ package: { state: 'building' } }]);
    expect(listRequests(app, 'getTrip')).toEqual([]);
  });

  it('fetches a current trip before past ones', async () => {
    for (const id of ['past-1', 'past-2', 'past-3']) {
      publishTrip(id, -30);
      app.fakeApi.faults.addFault({ id, isStalled: true });
    }
    publishTrip('current', 0);

    void syncNow();

    await waitForAssertion(() => expect(listRequests(app, 'getTrip')).toHaveLength(4));
    expect(listRequests(app, 'getTrip')[3].path).toMatch('past');
  });
});

describe('changes by the operator', () => {
  it('replaces a changed hotel', async () => {
    app.fakeApi.trips.updateTrip('walk', (trip) => (trip.days[0].items[4].title = "L'Auberge"));

    await syncNow();

    expect((await readDay(app, 'walk:day-1')).items[4].title).toBe("L'Auberge");
  });

  it('stores a day without a track', async () => {
    app.fakeApi.trips.updateTrip('walk', (trip) => (trip.days[0].trackId = null));

    await syncNow();

    expect((await readDay(app, 'walk:day-1')).track).toBeNull();
  });

  it('replaces an old track version', async () => {
    app.fakeApi.trips.raiseTrackVersion('walk');

    await syncNow();

    expect((await readDay(app, 'walk:day-1')).track.version).toBe(2);
    expect(await readTrack(app, 'walk-track-1', 1)).toBeNull();
  });

  it('keeps the track version on which a session was recorded', async () => {
    await recordSession(app, 'walk:day-1');
    app.fakeApi.trips.raiseTrackVersion('walk');

    await syncNow();

    expect(await readTrack(app, 'walk-track-1', 1)).toMatchObject({ version: 1 });
  });

  it('deletes a removed day', async () => {
    app.fakeApi.trips.updateTrip('walk', (trip) => trip.days.pop());

    await syncNow();

    expect(await readDay(app, 'walk:day-3')).toBeNull();
  });

  it('keeps a removed day that has a session, without counting it', async () => {
    await recordSession(app, 'walk:day-3');
    app.fakeApi.trips.updateTrip('walk', (trip) => trip.days.pop());

    await syncNow();

    expect(await readDay(app, 'walk:day-3')).toMatchObject({
      isRemoved: true,
      track: { id: 'walk-track-3' },
    });
    expect(await readTrips(app)).toMatchObject([{ dayCount: 2 }]);
  });

  it('deletes a cancelled booking', async () => {
    app.fakeApi.trips.deleteTrip('walk');

    await syncNow();

    expect(await readTrips(app)).toEqual([]);
  });

  it('keeps only the recorded days of a cancelled booking', async () => {
    await recordSession(app, 'walk:day-1');
    app.fakeApi.trips.deleteTrip('walk');

    await syncNow();

    expect(await readTrips(app)).toMatchObject([{ isCancelled: true, dayCount: 1 }]);
    expect(await readTripDays(app, 'walk')).toMatchObject([{ id: 'walk:day-1', isRemoved: true }]);
  });

  it('restores a cancelled booking that is published again', async () => {
    await recordSession(app, 'walk:day-1');
    app.fakeApi.trips.deleteTrip('walk');
    await syncNow();
    app.fakeApi.trips.publishTrip(buildTrip());

    await syncNow();

    expect(await readTrips(app)).toMatchObject([{ isCancelled: false, dayCount: 3 }]);
  });
});

describe('one failing trip', () => {
  beforeEach(() => {
    publishTrip('failing', 20);
    publishTrip('ride', 30);
  });

  it.each([{ status: 500 }, { status: 404 }, { damage: 'truncated' }])(
    'does not block the others: %j',
    async (fault) => {
      app.fakeApi.faults.addFault({ id: 'failing', ...fault });

      await syncNow();

      expect(await readTripIds()).toEqual(['walk', 'ride']);
    },
  );

  it('is not stored when its geometry is malformed', async () => {
    app.fakeApi.trips.updateTrip('failing', (trip) => (trip.tracks[0].geometry[5][1] = null));

    await syncNow();

    expect(await readTripIds()).toEqual(['walk', 'ride']);
  });

  it('is fetched by the next sync', async () => {
    app.fakeApi.faults.addFault({ id: 'failing', status: 500, times: 1 });
    await syncNow();

    await syncNow();

    expect(await readTripIds()).toEqual(['walk', 'failing', 'ride']);
  });
});
