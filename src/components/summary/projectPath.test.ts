import { projectPath } from '@/components/summary/projectPath';
import { moveCoordinates } from '@/domain/geo';

const FRAME = { width: 300, height: 120, padding: 10 };
const START = { lat: 60, lon: 10, t: 0, ele: null, accuracyM: 5, segmentIndex: 0 };

function buildPoint(bearingDeg, distanceM, segmentIndex = 0) {
  return { ...START, ...moveCoordinates(START, bearingDeg, distanceM), segmentIndex };
}

test('a north-east path rises at 45 degrees and fills the height', () => {
  const [[start, end]] = projectPath([START, buildPoint(45, 2000)], FRAME);

  expect([start.x, start.y, end.x, end.y].map(Math.round)).toEqual([100, 110, 200, 10]);
});

test('a single point is at the centre', () => {
  expect(projectPath([START], FRAME)).toEqual([[{ x: 150, y: 60 }]]);
});

test('a pause starts a new line', () => {
  const points = [START, buildPoint(0, 500), buildPoint(90, 500, 1), buildPoint(90, 900, 1)];

  expect(projectPath(points, FRAME).map((line) => line.length)).toEqual([2, 2]);
});
