import { DOMParser } from '@xmldom/xmldom';

import { buildRouteGpx, buildSessionGpx, getGpxFileName } from '@/domain/gpxExport';

import { createDirections } from '../../dev/replay/createContext';
import { createLine, createTrack, toCoordinates } from '../../dev/replay/simulation/tracks';
import { createFix } from '../../tests/support/trackingHelpers';

function findElements(gpx: string, tagName: string) {
  const errorHandler = (_level: string, message: string) => {
    throw new Error(message);
  };
  const document = new DOMParser({ errorHandler }).parseFromString(gpx, 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function buildSession(name: string, pointFields: object[] = [{}]) {
  const points = pointFields.map((fields) => ({ ...createFix(0, 0), segmentIndex: 0, ...fields }));
  return buildSessionGpx({ name, points });
}

test('a route has a waypoint for each direction, POI and the accommodation', () => {
  const gpx = buildRouteGpx({
    name: 'Day 1',
    track: {
      geometry: createTrack(createLine(1_000)),
      directions: createDirections([100]),
      pois: [{ id: '1', kind: 'service', name: 'Spring', text: '', ...toCoordinates(500, 0) }],
    },
    accommodation: { name: 'Hotel', description: '', coordinates: toCoordinates(1_000, 0) },
  });
  const names = findElements(gpx, 'wpt').map((waypoint) => waypoint.firstChild.textContent);
  expect(names).toEqual(['Turn at 100 m', 'Spring', 'Hotel']);
});

test('markup and accents in a name stay text', () => {
  const name = 'Café & <b>Hütte</b> ]]>';
  expect(findElements(buildSession(name), 'name')[0].textContent).toBe(name);
});

test('a control character, which XML cannot hold, is removed', () => {
  expect(findElements(buildSession('Col\u000B 1'), 'name')[0].textContent).toBe('Col 1');
});

test('a pause starts a new track segment', () => {
  const gpx = buildSession('Day 1', [{}, {}, { segmentIndex: 1 }]);
  expect(findElements(gpx, 'trkseg')).toHaveLength(2);
});

test('a point without an elevation has no ele element', () => {
  expect(findElements(buildSession('Day 1', [{ ele: null }]), 'ele')).toEqual([]);
});

test('a longitude near zero is written without an exponent', () => {
  expect(buildSession('Day 1', [{ lon: 1e-7 }])).toContain('lon="0.0000001"');
});

test.each([
  ['Day 2: Ordino / La Cortinada?', 'Day-2-Ordino-La-Cortinada.gpx'],
  ['../..', 'route.gpx'],
])('the file name of "%s" is %s', (name, expected) => {
  expect(getGpxFileName(name)).toBe(expected);
});
