import * as fc from 'fast-check';

import { getDistanceM } from '@/domain/geo';
import { buildRoute } from '@/domain/route/buildRoute';
import { findNearestPoint } from '@/domain/route/nearestPoint';
import { getPointAtDistance } from '@/domain/route/routePosition';

import {
  createTrack,
  createWindingPath,
  toCoordinates,
} from '../../../dev/replay/simulation/tracks';

test('the nearest point equals that of a scan of every metre, at a high latitude', () => {
  const origin = { lat: 69, lon: 19 };
  const route = buildRoute(createTrack(createWindingPath(2_000, 3), origin));
  const samples = Array.from({ length: 2_002 }, (_, alongM) => getPointAtDistance(route, alongM));
  const arbitraryOffsetM = fc.integer({ min: -2_500, max: 2_500 });

  const property = fc.property(arbitraryOffsetM, arbitraryOffsetM, (eastM, northM) => {
    const position = toCoordinates(eastM, northM, origin);
    const expectedM = Math.min(...samples.map((sample) => getDistanceM(position, sample)));
    expect(Math.abs(findNearestPoint(route, position).offsetM - expectedM)).toBeLessThan(2);
  });

  fc.assert(property, { seed: 2027, numRuns: 50 });
});

test('repeated track points do not affect the result', () => {
  const route = buildRoute(createTrack([0, 0, 100, 100, 200].map((eastM) => [eastM, 0])));
  expect(findNearestPoint(route, toCoordinates(100, 30))).toEqual({
    alongM: expect.closeTo(100, 1),
    offsetM: expect.closeTo(30, 1),
  });
});
