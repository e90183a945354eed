import type { TrackPoint } from '@/domain/models';

/** Splits time-ordered `points` at each resume, so that no line is drawn across a pause. */
export function splitIntoSegments(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment?.[0].segmentIndex === point.segmentIndex) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
