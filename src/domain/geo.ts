import type { Bounds, Coordinates } from '@/domain/models';

/** The mean radius, which the server also uses for `distanceM` and `atDistanceM`. */
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const lonWeight = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + lonWeight * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the bearing on a north-up map: 0 to 360 degrees, clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const eastM = (to.lon - from.lon) * getMetresPerLonDegree((from.lat + to.lat) / 2);
  const northM = (to.lat - from.lat) * METRES_PER_LAT_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDeg / sectorDeg) % COMPASS_POINTS.length];
}

/** Uses a planar approximation, which holds for a `distanceM` of a few kilometres. */
export function moveCoordinates(
  origin: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + (distanceM * Math.cos(bearing)) / METRES_PER_LAT_DEGREE,
    lon: origin.lon + (distanceM * Math.sin(bearing)) / getMetresPerLonDegree(origin.lat),
  };
}

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Returns the distance along the line from its first point to each point. */
export function getCumulativeDistances(points: Coordinates[]): Float64Array {
  const distancesM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index]);
  }
  return distancesM;
}

/** `points` must not be empty. */
export function getBounds(points: Coordinates[]): Bounds {
  let { lon: west, lon: east, lat: south, lat: north } = points[0];
  for (const { lat, lon } of points) {
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { west, south, east, north };
}
