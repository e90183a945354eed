import Flatbush from 'flatbush';

import { getBounds, getCumulativeDistances } from '@/domain/geo';
import type { Bounds, Coordinates, TrackGeometry } from '@/domain/models';
import { buildTerrain, type Terrain } from '@/domain/route/terrain';

/** Consecutive segments share an index entry, which makes the index that much faster to build. */
export const SEGMENTS_PER_CHUNK = 8;

/** A track's geometry, prepared so that no query has to scan it. */
export interface Route {
  points: Coordinates[];
  /** Distance along the route at each of `points`. */
  distancesM: Float64Array;
  lengthM: number;
  start: Coordinates;
  end: Coordinates;
  bounds: Bounds;
  /** Bounds in degrees of each chunk of `SEGMENTS_PER_CHUNK` segments. */
  chunkIndex: Flatbush;
  terrain: Terrain;
}

function buildChunkIndex(points: Coordinates[]): Flatbush {
  const segmentCount = points.length - 1;
  const chunkIndex = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_CHUNK));
  for (let first = 0; first < segmentCount; first += SEGMENTS_PER_CHUNK) {
    const bounds = getBounds(points.slice(first, first + SEGMENTS_PER_CHUNK + 1));
    chunkIndex.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  chunkIndex.finish();
  return chunkIndex;
}

export function buildRoute(geometry: TrackGeometry): Route {
  if (geometry.length < 2) {
    throw new RangeError(`geometry must have at least 2 points, got ${geometry.length}`);
  }
  const points = geometry.map((position) => ({ lon: position[0], lat: position[1] }));
  const distancesM = getCumulativeDistances(points);
  const chunkIndex = buildChunkIndex(points);
  const { minX: west, minY: south, maxX: east, maxY: north } = chunkIndex;
  return {
    points,
    distancesM,
    lengthM: distancesM[points.length - 1],
    start: points[0],
    end: points[points.length - 1],
    bounds: { west, south, east, north },
    chunkIndex,
    terrain: buildTerrain(geometry, distancesM),
  };
}
