import { buildRoute } from '@/domain/route/buildRoute';
import { buildDirectionsLeg } from '@/domain/route/directionsLeg';

import { createLine, createTrack, toCoordinates } from '../../../dev/replay/simulation/tracks';

const ROUTE = buildRoute(createTrack(createLine(5_000)));
const DESTINATION = toCoordinates(3_000, 400);

test("without a position, the leg runs from the day's start, then straight", () => {
  expect(buildDirectionsLeg(ROUTE, DESTINATION, null)).toMatchObject({
    trackDistanceM: expect.closeTo(3_000, 0),
    straightDistanceM: expect.closeTo(400, 0),
  });
});

test('the leg runs backwards from a traveller who is past the destination', () => {
  const coordinates = toCoordinates(4_000, 0);
  const leg = buildDirectionsLeg(ROUTE, DESTINATION, { coordinates, progressM: null });
  expect(leg.trackPath[0].lon).toBeCloseTo(coordinates.lon, 5);
  expect(leg.trackDistanceM).toBeCloseTo(1_000, 0);
});

test("the leg runs from the day's start for a traveller who is far away", () => {
  const traveller = { coordinates: toCoordinates(4_000, 50_000), progressM: null };
  expect(buildDirectionsLeg(ROUTE, DESTINATION, traveller).trackPath[0]).toEqual(ROUTE.start);
});
