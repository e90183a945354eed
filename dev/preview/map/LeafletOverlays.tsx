import { circle, divIcon, type Layer, marker, polyline } from 'leaflet';
import { type ReactNode, use, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';

import type { MapCircleProps, MapLineProps, MapMarkerProps } from '@/platform/MapComponents';

import { LeafletMapContext } from './LeafletMapView';

const OVERLAY_PANE_Z_INDEX = 400;
/** Leaflet adds a marker's y position to its z-index, so one step must exceed any position. */
const MARKER_Z_INDEX_STEP = 10_000;

function useLayer(layer: Layer): void {
  const map = use(LeafletMapContext);
  useEffect(() => {
    map?.addLayer(layer);
    return () => void layer.remove();
  }, [map, layer]);
}

export function LeafletLine(props: MapLineProps): ReactNode {
  const { coordinates, color, width, zIndex } = props;
  const dashArray = props.dashPattern?.join(' ');
  const map = use(LeafletMapContext);
  // SVG paths have no z-index, so each value gets a pane.
  const pane = `lines-${zIndex}`;
  const line = useMemo(() => polyline([], { pane, interactive: false }), [pane]);

  useEffect(() => {
    if (map && !map.getPane(pane)) {
      map.createPane(pane).style.setProperty('z-index', String(OVERLAY_PANE_Z_INDEX + zIndex));
    }
  }, [map, pane, zIndex]);
  useEffect(() => {
    line.setLatLngs(coordinates.map(({ lat, lon }) => [lat, lon]));
    line.setStyle({ color, weight: width, dashArray });
  }, [line, coordinates, color, width, dashArray]);
  useLayer(line);

  return null;
}

export function LeafletCircle({ center, radiusM, fillColor }: MapCircleProps): ReactNode {
  const { lat, lon } = center;
  useLayer(
    useMemo(
      () =>
        circle([lat, lon], {
          radius: radiusM,
          fillColor,
          fillOpacity: 1,
          stroke: false,
          interactive: false,
        }),
      [lat, lon, radiusM, fillColor],
    ),
  );
  return null;
}

export function LeafletMarker(props: MapMarkerProps): ReactNode {
  const { coordinates, size, zIndex, accessibilityLabel, onPress, testID, children } = props;
  const container = useMemo(() => document.createElement('div'), []);
  const layer = useMemo(
    () =>
      marker([0, 0], {
        icon: divIcon({ html: container, iconSize: [size, size], className: '' }),
        zIndexOffset: zIndex * MARKER_Z_INDEX_STEP,
        interactive: false,
        keyboard: false,
      }),
    [container, size, zIndex],
  );

  useEffect(() => {
    layer.setLatLng([coordinates.lat, coordinates.lon]);
  }, [layer, coordinates.lat, coordinates.lon]);
  useLayer(layer);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      data-testid={testID}
      onClick={onPress}
      style={{
        display: 'grid',
        placeItems: 'center',
        width: size,
        height: size,
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {children}
    </div>,
    container,
  );
}
