import { MapPreloader } from '@/platform/map/MapPreloader';
import { NativeMapView } from '@/platform/map/NativeMapView';
import { NativeCircle, NativeLine, NativeMarker } from '@/platform/map/NativeOverlays';
import type { MapComponents } from '@/platform/MapComponents';

/** The map on react-native-maps. Local tile directories are relative to `documentsUri`. */
export function createNativeMap(documentsUri: string): MapComponents {
  // Android neither percent-decodes a tile path nor reliably removes its scheme.
  const documentsPath = decodeURIComponent(documentsUri.replace(/^file:\/\/|\/$/g, ''));
  return {
    // The tile overlay cannot unset its path, and iOS would stack a new overlay above the lines.
    // The key therefore gives each tile source a new map.
    View: (props) => (
      <NativeMapView
        key={JSON.stringify(props.tileSource)}
        documentsPath={documentsPath}
        {...props}
      />
    ),
    Line: NativeLine,
    Marker: NativeMarker,
    Circle: NativeCircle,
    Preloader: MapPreloader,
  };
}
