import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView from 'react-native-maps';

import type { Bounds, Coordinates } from '@/domain/models';
import {
  convertToLatLng,
  convertToRegion,
  getRegionAtZoom,
  getViewport,
} from '@/platform/map/regions';
import { TileOverlay } from '@/platform/map/TileOverlay';
import type { MapViewProps } from '@/platform/MapComponents';
import { MAX_ZOOM } from '@/platform/mapTiles';

const CAMERA_DURATION_MS = 350;
/** `mapPadding` already insets the camera, and `edgePadding` would add to it. */
const NO_EDGE_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Fills its parent, which must be as wide as the window. */
export function NativeMapView({
  ref,
  documentsPath,
  tileSource,
  initialBounds,
  padding,
  onReady,
  onUserPan,
  onViewportChange,
  children,
}: MapViewProps & { documentsPath: string }): ReactNode {
  const mapRef = useRef<MapView>(null);
  const innerWidth = useWindowDimensions().width - padding.left - padding.right;

  function fitBounds({ west, south, east, north }: Bounds, isAnimated: boolean): void {
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: NO_EDGE_PADDING,
      animated: isAnimated,
    });
  }

  function centerOn(coordinates: Coordinates, zoom?: number): void {
    if (zoom === undefined) {
      const center = convertToLatLng(coordinates);
      mapRef.current?.animateCamera({ center }, { duration: CAMERA_DURATION_MS });
    } else {
      const region = getRegionAtZoom(coordinates, zoom, innerWidth);
      mapRef.current?.animateToRegion(region, CAMERA_DURATION_MS);
    }
  }

  useImperativeHandle(ref, () => ({ fitBounds, centerOn }));

  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(initialBounds)}
      mapPadding={padding}
      // iOS has no "none" type: there the tile overlay replaces the map's content.
      mapType={tileSource && Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={tileSource?.minZoom}
      maxZoomLevel={MAX_ZOOM}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        // `initialRegion` may have been applied before the padding.
        fitBounds(initialBounds, false);
        onReady?.();
      }}
      onPanDrag={onUserPan}
      onRegionChangeComplete={(region) => onViewportChange?.(getViewport(region, innerWidth))}
    >
      {tileSource && <TileOverlay source={tileSource} documentsPath={documentsPath} />}
      {children}
    </MapView>
  );
}
