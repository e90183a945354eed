import { getBounds, getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '@/domain/geo';
import type { TrackPoint } from '@/domain/models';
import { splitIntoSegments } from '@/domain/pathSegments';
import { simplifyLine } from '@/domain/simplifyLine';

const MAX_POINTS_PER_SEGMENT = 200;
/** Limits the magnification, so that GPS jitter does not fill the frame. */
const MIN_EXTENT_M = 100;

interface Frame {
  width: number;
  height: number;
  padding: number;
}

/** Centres a non-empty recorded path in `frame`, north up and undistorted, as one line per segment. */
export function projectPath(
  points: TrackPoint[],
  { width, height, padding }: Frame,
): { x: number; y: number }[][] {
  const { west, south, east, north } = getBounds(points);
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const metresPerLonDegree = getMetresPerLonDegree(centre.lat);
  const scale = Math.min(
    (width - 2 * padding) / Math.max((east - west) * metresPerLonDegree, MIN_EXTENT_M),
    (height - 2 * padding) / Math.max((north - south) * METRES_PER_LAT_DEGREE, MIN_EXTENT_M),
  );

  return splitIntoSegments(points).map((segment) =>
    simplifyLine(segment, MAX_POINTS_PER_SEGMENT).map(({ lat, lon }) => ({
      x: width / 2 + (lon - centre.lon) * metresPerLonDegree * scale,
      y: height / 2 - (lat - centre.lat) * METRES_PER_LAT_DEGREE * scale,
    })),
  );
}
