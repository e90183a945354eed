import type { Accommodation } from '@/domain/accommodation';
import { getDistanceM } from '@/domain/geo';
import type { Coordinates, Direction, Poi } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import { findNearestPasses, type Projection } from '@/domain/route/nearestPoint';
import { getPointAtDistance } from '@/domain/route/routePosition';
import { isPassed } from '@/domain/tracking/turns';

/** An accommodation POI this close to the booked accommodation is the same building. */
const SAME_BUILDING_M = 30;

export interface Landmark {
  id: string;
  kind: 'direction' | Poi['kind'];
  /** True for tonight's accommodation, false for a hut or hotel on the way. */
  isBooked: boolean;
  name: string;
  description: string;
  imageUrl: string | null;
  coordinates: Coordinates;
  /** Where the route passes it, in route order. */
  passes: Projection[];
}

export interface UpcomingLandmark extends Landmark {
  /** Along the route, from the traveller to the next pass. */
  distanceM: number;
  /** From that pass to the landmark. */
  offsetM: number;
}

interface LandmarkSources {
  directions: Direction[];
  pois: Poi[];
  accommodation: Accommodation | null;
}

function locateDirection(route: Route, { id, text, atDistanceM }: Direction): Landmark {
  return {
    id: `direction:${id}`,
    kind: 'direction',
    isBooked: false,
    name: text,
    description: '',
    imageUrl: null,
    coordinates: getPointAtDistance(route, atDistanceM),
    passes: [{ alongM: atDistanceM, offsetM: 0 }],
  };
}

function locatePoi(route: Route, { id, kind, name, text, imageUrl, lat, lon }: Poi): Landmark {
  const coordinates = { lat, lon };
  const passes = findNearestPasses(route, coordinates);
  return {
    id: `poi:${id}`,
    kind,
    isBooked: false,
    name,
    description: text,
    imageUrl,
    coordinates,
    passes,
  };
}

function locateAccommodation(route: Route, accommodation: Accommodation): Landmark {
  // A circular day also passes it at the start, where it is not the destination.
  const passes = findNearestPasses(route, accommodation.coordinates).slice(-1);
  return { ...accommodation, id: 'accommodation', kind: 'accommodation', isBooked: true, passes };
}

function isBookedAccommodation(poi: Poi, accommodation: Accommodation | null): boolean {
  return (
    accommodation !== null &&
    poi.kind === 'accommodation' &&
    getDistanceM(poi, accommodation.coordinates) <= SAME_BUILDING_M
  );
}

/** Locates a day's directions, POIs and accommodation on its route. Call it once per day. */
export function buildLandmarks(
  route: Route,
  { directions, pois, accommodation }: LandmarkSources,
): Landmark[] {
  const otherPois = pois.filter((poi) => !isBookedAccommodation(poi, accommodation));
  return [
    ...directions.map((direction) => locateDirection(route, direction)),
    ...otherPois.map((poi) => locatePoi(route, poi)),
    ...(accommodation ? [locateAccommodation(route, accommodation)] : []),
  ];
}

/** Returns the landmarks that the route still passes after `progressM`, nearest first. */
export function listUpcomingLandmarks(
  landmarks: Landmark[],
  progressM: number,
): UpcomingLandmark[] {
  return landmarks
    .flatMap((landmark) => {
      const pass = landmark.passes.find(({ alongM }) => !isPassed(alongM, progressM));
      if (!pass) return [];
      const distanceM = Math.max(0, pass.alongM - progressM);
      return { ...landmark, distanceM, offsetM: pass.offsetM };
    })
    .sort((a, b) => a.distanceM - b.distanceM);
}
