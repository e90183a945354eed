import { memo, type ReactNode, useState } from 'react';

import { ViewportContext, type Viewport } from '@/components/map/layers/ArrowLayer';
import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/platform/MapComponents';

/**
 * The map view, with its viewport as a context for its layers. Following the traveller changes the
 * viewport on every fix, which must not re-render the view and its tiles.
 */
export function MapCanvas(props: Omit<MapViewProps, 'onViewportChange'>): ReactNode {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  return (
    <ViewportContext value={viewport}>
      <MemoizedMapView {...props} onViewportChange={setViewport} />
    </ViewportContext>
  );
}

const MemoizedMapView = memo(function MemoizedMapView(props: MapViewProps): ReactNode {
  const { View: MapView } = useServices().device.map;
  return <MapView {...props} />;
});
