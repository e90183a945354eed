import { getBearingDeg } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import { getPointAtDistance } from '@/domain/route/routePosition';

/** The bearing spans this part of the spacing on each side, so it follows the line as drawn. */
const BEARING_SPAN_RATIO = 0.05;

interface DirectionArrow {
  alongM: number;
  coordinates: Coordinates;
  bearingDeg: number;
}

/** Returns an arrow every `spacingM`, keeping half that distance from the start and end pins. */
export function getDirectionArrows(route: Route, spacingM: number): DirectionArrow[] {
  const spanM = spacingM * BEARING_SPAN_RATIO;
  return Array.from({ length: Math.floor(route.lengthM / spacingM) }, (_, index) => {
    const alongM = (index + 0.5) * spacingM;
    return {
      alongM,
      coordinates: getPointAtDistance(route, alongM),
      bearingDeg: getBearingDeg(
        getPointAtDistance(route, alongM - spanM),
        getPointAtDistance(route, alongM + spanM),
      ),
    };
  });
}
