import 'leaflet/dist/leaflet.css';

import { type Map as LeafletMap, map as createMap } from 'leaflet';
import {
  createContext,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { colors } from '@/constants/theme';
import type { Bounds } from '@/domain/models';
import type { EdgePadding, MapViewProps } from '@/platform/MapComponents';
import { MAX_ZOOM } from '@/platform/mapTiles';

import { PackageTileLayer } from './PackageTileLayer';

export const LeafletMapContext = createContext<LeafletMap | null>(null);

function fitMap(map: LeafletMap, bounds: Bounds, padding: EdgePadding): void {
  map.fitBounds(
    [
      [bounds.south, bounds.west],
      [bounds.north, bounds.east],
    ],
    {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    },
  );
}

/** As on the phone, each tile source gets a new map. */
export function LeafletMapView(props: MapViewProps): ReactNode {
  return <TileSourceMap key={JSON.stringify(props.tileSource)} {...props} />;
}

function TileSourceMap({ ref, padding, children, ...props }: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => map && fitMap(map, bounds, padding),
    centerOn({ lat, lon }, zoom = map?.getZoom()) {
      const center = map
        ?.project([lat, lon], zoom)
        .add([(padding.right - padding.left) / 2, (padding.bottom - padding.top) / 2]);
      if (map && center) {
        map.setView(map.unproject(center, zoom), zoom);
      }
    },
  }));

  const reportUserPan = useEffectEvent(() => props.onUserPan?.());
  const reportReady = useEffectEvent(() => props.onReady?.());
  const reportViewport = useEffectEvent((source: LeafletMap) => {
    const [west, south, east, north] = source.getBounds().toBBoxString().split(',').map(Number);
    props.onViewportChange?.({ bounds: { west, south, east, north }, zoom: source.getZoom() });
  });
  const initializeMap = useEffectEvent((container: HTMLElement) => {
    const newMap = createMap(container, {
      attributionControl: false,
      zoomControl: false,
      // Leaflet ignores camera commands during a zoom animation.
      zoomAnimation: false,
      zoomSnap: 0,
      minZoom: props.tileSource?.minZoom,
      maxZoom: MAX_ZOOM,
      trackResize: false,
    });
    newMap.on('dragstart', () => reportUserPan());
    newMap.on('moveend', () => reportViewport(newMap));
    fitMap(newMap, props.initialBounds, padding);
    if (props.tileSource) {
      new PackageTileLayer(props.tileSource).addTo(newMap);
    }
    setMap(newMap);
    return newMap;
  });

  useEffect(() => {
    let mountedMap: LeafletMap | undefined;
    // A screen that is not shown has no size, and Leaflet cannot place a camera without one.
    const observer = new ResizeObserver(([{ target, contentRect }]) => {
      if (contentRect.height > 0) {
        mountedMap ??= initializeMap(target as HTMLElement);
        mountedMap.invalidateSize();
      }
    });
    observer.observe(containerRef.current!);
    return () => {
      observer.disconnect();
      mountedMap?.remove();
    };
  }, []);

  useEffect(() => {
    if (map) {
      reportReady();
    }
  }, [map]);

  return (
    <LeafletMapContext value={map}>
      <div
        ref={containerRef}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.surface }}
      />
      {children}
    </LeafletMapContext>
  );
}
