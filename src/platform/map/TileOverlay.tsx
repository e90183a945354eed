import { memo, type ReactNode } from 'react';
import { UrlTile } from 'react-native-maps';

import type { TileSource } from '@/domain/models';
import { MAX_NATIVE_ZOOM, TILE_SIZE_PX } from '@/platform/mapTiles';

const COMMON_PROPS = {
  testID: 'map-tiles',
  tileSize: TILE_SIZE_PX,
  maximumNativeZ: MAX_NATIVE_ZOOM,
  // Above the camera's limit, because iOS may request tiles deeper than the camera's zoom.
  maximumZ: 22,
  shouldReplaceMapContent: true,
  zIndex: -1,
};

interface TileOverlayProps {
  source: TileSource;
  documentsPath: string;
}

export const TileOverlay = memo(function TileOverlay({
  source,
  documentsPath,
}: TileOverlayProps): ReactNode {
  if (source.kind === 'remote') {
    // With `tileCachePath`, iOS would store error responses as tiles.
    return <UrlTile {...COMMON_PROPS} urlTemplate={source.urlTemplate} />;
  }
  const directory = `${documentsPath}/${source.directory}`;
  // `offlineMode` reads only `tileCachePath`, but iOS creates no overlay without `urlTemplate`.
  return (
    <UrlTile
      {...COMMON_PROPS}
      offlineMode
      tileCachePath={directory}
      urlTemplate={`file://${encodeURI(directory)}/{z}/{x}/{y}`}
    />
  );
});
