import { createContext, memo, type ReactNode, use, useMemo } from 'react';
import { View } from 'react-native';

import { Z_INDEXES } from '@/components/map/layers/zIndexes';
import { Icon } from '@/components/ui/Icon';
import { getMetresPerLonDegree } from '@/domain/geo';
import type { Bounds, Coordinates } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import { getDirectionArrows } from '@/domain/route/directionArrows';
import { useLiveMap } from '@/hooks/useLiveMap';
import { useServices } from '@/hooks/useServices';

/** The distance between arrows along the line, as a share of a 256-point tile. */
const SPACING_IN_TILES = 0.6;
/** Beyond this zoom no arrows are added, which bounds their number on a long route. */
const MAX_ZOOM = 17;

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** Null until the map has reported its first camera position. */
export const ViewportContext = createContext<Viewport | null>(null);

function getSpacingM(route: Route, viewport: Viewport | null): number {
  if (!viewport) return route.lengthM / 6;
  const tileWidthDeg = 360 / 2 ** Math.min(Math.round(viewport.zoom), MAX_ZOOM);
  return tileWidthDeg * getMetresPerLonDegree(route.start.lat) * SPACING_IN_TILES;
}

function isInside({ lat, lon }: Coordinates, { west, south, east, north }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Direction arrows on the part of the route that is ahead and in view, spaced by zoom. */
export function ArrowLayer({ route }: { route: Route }): ReactNode {
  const viewport = use(ViewportContext);
  const progressM = useLiveMap().guidance?.progressM ?? 0;
  const spacingM = getSpacingM(route, viewport);
  const arrows = useMemo(() => getDirectionArrows(route, spacingM), [route, spacingM]);
  return arrows
    .filter(({ alongM }) => alongM > progressM)
    .filter(({ coordinates }) => !viewport || isInside(coordinates, viewport.bounds))
    .map(({ alongM, ...arrow }) => <Arrow key={alongM} {...arrow} />);
}

interface ArrowProps {
  coordinates: Coordinates;
  bearingDeg: number;
}

const Arrow = memo(function Arrow({ coordinates, bearingDeg }: ArrowProps): ReactNode {
  const { Marker } = useServices().device.map;
  return (
    <Marker coordinates={coordinates} size={16} zIndex={Z_INDEXES.arrow} testID="direction-arrow">
      <View
        style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}
        className="h-4 w-4 items-center justify-center rounded-full bg-track"
      >
        <Icon name="arrow-up" size={12} color="white" />
      </View>
    </Marker>
  );
});
