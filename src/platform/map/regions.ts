import type { LatLng, Region } from 'react-native-maps';

import type { Bounds, Coordinates } from '@/domain/models';

/** The longitude span of one point at zoom 0, where a 256-point tile covers the world. */
const DEGREES_PER_POINT = 360 / 256;

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToRegion({ west, south, east, north }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Apple Maps has no zoom level, so this is a flat region that fills `width` points at `zoom`. */
export function getRegionAtZoom(center: Coordinates, zoom: number, width: number): Region {
  const pointDelta = DEGREES_PER_POINT / 2 ** zoom;
  return {
    ...convertToLatLng(center),
    latitudeDelta: pointDelta,
    longitudeDelta: pointDelta * width,
  };
}

export function getViewport(region: Region, width: number): { bounds: Bounds; zoom: number } {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    bounds: {
      west: longitude - longitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
    },
    zoom: Math.log2((DEGREES_PER_POINT * width) / longitudeDelta),
  };
}
