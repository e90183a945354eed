import { moveCoordinates } from '@/domain/geo';
import type { Coordinates, TrackGeometry } from '@/domain/models';

import { Random } from './Random';

const DEFAULT_ORIGIN: Coordinates = { lat: 47, lon: 9 };
const POINT_SPACING_M = 10;
const BASE_ELEVATION_M = 1_000;

/** A point in metres from an origin. */
export type LocalPoint = [eastM: number, northM: number, ele?: number | null];

export function toCoordinates(eastM: number, northM: number, origin = DEFAULT_ORIGIN): Coordinates {
  return moveCoordinates(moveCoordinates(origin, 0, northM), 90, eastM);
}

export function createTrack(points: LocalPoint[], origin = DEFAULT_ORIGIN): TrackGeometry {
  return points.map(([eastM, northM, ele = BASE_ELEVATION_M]) => {
    const { lon, lat } = toCoordinates(eastM, northM, origin);
    return [lon, lat, ele];
  });
}

/** A level line that runs east. */
export function createLine(lengthM: number): LocalPoint[] {
  return [0, lengthM].map((eastM) => [eastM, 0]);
}

/** A path that meanders east, with a point every 10 m, over a 400 m hill every 8 km. */
export function createWindingPath(lengthM: number, seed: number): LocalPoint[] {
  const random = new Random(seed);
  const points: LocalPoint[] = [[0, 0, BASE_ELEVATION_M]];
  let heading = 0;
  for (let alongM = POINT_SPACING_M; alongM <= lengthM; alongM += POINT_SPACING_M) {
    heading = random.drawCorrelated(heading, 0.7, POINT_SPACING_M / 300);
    const [eastM, northM] = points[points.length - 1];
    points.push([
      eastM + POINT_SPACING_M * Math.cos(heading),
      northM + POINT_SPACING_M * Math.sin(heading),
      BASE_ELEVATION_M + 400 * Math.sin((Math.PI * alongM) / 8_000) ** 2,
    ]);
  }
  return points;
}

/** The return leg lies `returnOffsetM` north of `outboundLeg`, as when both were recorded. */
export function createOutAndBack(outboundLeg: LocalPoint[], returnOffsetM = 0): LocalPoint[] {
  const returnLeg = outboundLeg.map(([eastM, northM, ele]): LocalPoint => [
    eastM,
    northM + returnOffsetM,
    ele,
  ]);
  return [...outboundLeg, ...returnLeg.reverse()];
}

function createClosedCurve(getPoint: (angle: number) => LocalPoint): LocalPoint[] {
  return Array.from({ length: 361 }, (_, degrees) => getPoint((degrees * Math.PI) / 180));
}

export function createLoop(lengthM: number): LocalPoint[] {
  const radiusM = lengthM / (2 * Math.PI);
  return createClosedCurve((angle) => [radiusM * Math.sin(angle), radiusM * (1 - Math.cos(angle))]);
}

/** Starts and ends on its crossing, which it also passes halfway. */
export function createFigureEight(radiusM: number): LocalPoint[] {
  return createClosedCurve((angle) => [
    radiusM * Math.sin(angle),
    (radiusM / 2) * Math.sin(2 * angle),
  ]);
}

/** Climbs at 10%. Each hairpin lies `spacingM` north of the previous one. */
export function createSwitchbacks(legCount: number, legM: number, spacingM: number): LocalPoint[] {
  return Array.from({ length: legCount + 1 }, (_, index) => [
    (index % 2) * legM,
    index * spacingM,
    BASE_ELEVATION_M + index * legM * 0.1,
  ]);
}
