import type { ComponentType, ReactNode, Ref } from 'react';

import type { Bounds, Coordinates, TileSource } from '@/domain/models';

/** Points that the panels cover at each edge. The camera works inside the rest. */
export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  fitBounds(bounds: Bounds, isAnimated: boolean): void;
  /** `zoom` is an XYZ level with 256-point tiles. Without it the current zoom is kept. */
  centerOn(coordinates: Coordinates, zoom?: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapCamera>;
  /** Null shows the children with no tiles of ours. */
  tileSource: TileSource | null;
  initialBounds: Bounds;
  padding: EdgePadding;
  /** The camera accepts commands from now on. Fires again after a change of `tileSource`. */
  onReady?(): void;
  onUserPan?(): void;
  onViewportChange?(viewport: { bounds: Bounds; zoom: number }): void;
  children?: ReactNode;
}

export interface MapLineProps {
  coordinates: Coordinates[];
  color: string;
  width: number;
  /** Alternating dash and gap lengths, in points. */
  dashPattern?: number[];
  zIndex: number;
  testID?: string;
}

/** `children` is a fixed-size view of `size` points, centred on `coordinates`. */
export interface MapMarkerProps {
  coordinates: Coordinates;
  size: number;
  zIndex: number;
  accessibilityLabel?: string;
  onPress?(): void;
  testID?: string;
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusM: number;
  fillColor: string;
}

/** The map view and the overlays that it accepts as children. North is always up. */
export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
  /** Invisible. Mounted during a download, it lets the map engine set itself up while online. */
  Preloader: ComponentType;
}
