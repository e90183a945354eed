import type { TrackSummary, Units } from '@/domain/models';
import { formatDuration } from '@/utils/formatDates';
import { formatDistance, formatElevation } from '@/utils/formatUnits';

const NO_BREAK_SPACE = '\u00a0';

/** "12.4 km · 5 h 45 min · 1,120 m up". A line can break only between two figures. */
export function formatTrackFigures(track: TrackSummary, units: Units): string {
  return [
    formatDistance(track.distanceM, units),
    formatDuration(track.durationMin),
    `${formatElevation(track.gainM, units)} up`,
  ]
    .map((figure) => figure.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}
