import { buildLandmarks, listUpcomingLandmarks } from '@/domain/guidance/landmarks';
import { buildRoute } from '@/domain/route/buildRoute';

import { createDirections } from '../../../dev/replay/createContext';
import {
  createLine,
  createOutAndBack,
  createTrack,
  toCoordinates,
} from '../../../dev/replay/simulation/tracks';

const HOTEL = toCoordinates(0, 100);
const LANDMARKS = buildLandmarks(buildRoute(createTrack(createOutAndBack(createLine(2_000)))), {
  directions: createDirections([2_000]),
  pois: [
    { id: '1', kind: 'service', name: 'Spring', ...toCoordinates(500, 20) },
    { id: '2', kind: 'accommodation', name: 'Hotel POI', ...HOTEL },
  ],
  accommodation: { name: 'Hotel', description: '', imageUrl: null, coordinates: HOTEL },
});

function listDistances(progressM: number) {
  const upcoming = listUpcomingLandmarks(LANDMARKS, progressM);
  return upcoming.map(({ name, distanceM }) => [name, Math.round(distanceM)]);
}

test('each landmark is listed once in route order, with the accommodation at the end', () => {
  expect(listDistances(0)).toEqual([
    ['Spring', 500],
    ['Turn at 2000 m', 2_000],
    ['Hotel', 4_000],
  ]);
});

test('a landmark that the route passes twice is listed at its next pass', () => {
  expect(listDistances(1_000)).toContainEqual(['Spring', 2_500]);
});

test('passed landmarks are not listed', () => {
  expect(listDistances(3_600)).toEqual([['Hotel', 400]]);
});
