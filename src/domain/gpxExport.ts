import type { Accommodation } from '@/domain/accommodation';
import { buildLandmarks, type Landmark } from '@/domain/guidance/landmarks';
import type { Coordinates, Track, TrackPoint } from '@/domain/models';
import { splitIntoSegments } from '@/domain/pathSegments';
import { buildRoute } from '@/domain/route/buildRoute';

/** About 1 cm. Fixed notation is required: GPX's decimal type has no exponent. */
const COORDINATE_DECIMALS = 7;
/** At up to 4 bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

/** Everything outside the `Char` production of XML 1.0, which no escape can represent. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Characters that a file system or a file URI reserves, and whitespace. */
const FILE_NAME_SEPARATORS = /[\u0000-\u001F\s"#%&*./:<>?[\\\]^`{|}-]+/;

/** Garmin's symbol names, which most watches and bike computers accept. */
const WAYPOINT_SYMBOLS: Record<Landmark['kind'], string> = {
  direction: 'Waypoint',
  poi: 'Scenic Area',
  service: 'Information',
  accommodation: 'Lodging',
};

interface GpxPoint extends Coordinates {
  ele: number | null;
  t?: number;
}

interface RouteExport {
  name: string;
  track: Pick<Track, 'geometry' | 'pois' | 'directions'>;
  accommodation: Accommodation | null;
}

function formatTextElement(tag: string, text: string): string {
  const escapedText = text
    .replace(NON_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return escapedText && `<${tag}>${escapedText}</${tag}>`;
}

function formatCoordinateAttributes({ lat, lon }: Coordinates): string {
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

function formatWaypoint({ coordinates, name, description, kind }: Landmark): string {
  const children =
    formatTextElement('name', name) +
    formatTextElement('desc', description) +
    formatTextElement('sym', WAYPOINT_SYMBOLS[kind]) +
    formatTextElement('type', kind);
  return `<wpt ${formatCoordinateAttributes(coordinates)}>${children}</wpt>`;
}

function formatTrackPoint(point: GpxPoint): string {
  const elevation = point.ele === null ? '' : `<ele>${point.ele.toFixed(1)}</ele>`;
  const time = point.t === undefined ? '' : `<time>${new Date(point.t).toISOString()}</time>`;
  return `<trkpt ${formatCoordinateAttributes(point)}>${elevation}${time}</trkpt>`;
}

function formatDocument(name: string, waypoints: Landmark[], segments: GpxPoint[][]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Daymark" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${formatTextElement('name', name)}</metadata>`,
    ...waypoints.map(formatWaypoint),
    `<trk>${formatTextElement('name', name)}`,
    ...segments.map((points) => `<trkseg>\n${points.map(formatTrackPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Returns GPX 1.1 with the track, and a waypoint for each direction, POI and the accommodation. */
export function buildRouteGpx({ name, track, accommodation }: RouteExport): string {
  const { geometry, directions, pois } = track;
  const waypoints = buildLandmarks(buildRoute(geometry), { directions, pois, accommodation });
  const points = geometry.map(([lon, lat, ele]) => ({ lon, lat, ele }));
  return formatDocument(name, waypoints, [points]);
}

/** Returns GPX 1.1 with timestamps, and a new track segment after each pause. */
export function buildSessionGpx({ name, points }: { name: string; points: TrackPoint[] }): string {
  return formatDocument(name, [], splitIntoSegments(points));
}

export function getGpxFileName(name: string): string {
  const truncatedName = Array.from(name).slice(0, MAX_FILE_NAME_LENGTH).join('');
  const stem = truncatedName.split(FILE_NAME_SEPARATORS).filter(Boolean).join('-');
  return `${stem || 'route'}.gpx`;
}
