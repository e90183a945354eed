import { type Coords, type DoneCallback, GridLayer, Util } from 'leaflet';

import type { TileSource } from '@/domain/models';
import { MAX_NATIVE_ZOOM, TILE_SIZE_PX } from '@/platform/mapTiles';

import { findFile } from '../phone/browserStorage';

/** The phone's offline overlay replaces a missing tile with one at most this many zooms lower. */
const MAX_FALLBACK_LEVELS = 3;

async function loadTile(source: TileSource, z: number, x: number, y: number): Promise<Blob | null> {
  if (source.kind === 'local') {
    const bytes = await findFile(`${source.directory}/${z}/${x}/${y}`);
    return bytes ? new Blob([bytes]) : null;
  }
  const response = await fetch(Util.template(source.urlTemplate, { z, x, y }));
  return response.ok ? response.blob() : null;
}

async function drawTile(canvas: HTMLCanvasElement, source: TileSource, { z, x, y }: Coords) {
  const maxLevel = source.kind === 'local' ? MAX_FALLBACK_LEVELS : 0;
  for (let level = 0; level <= maxLevel; level++) {
    const tile = await loadTile(source, z - level, x >> level, y >> level);
    if (tile) {
      const scale = 2 ** level;
      const image = await createImageBitmap(tile);
      const [left, top] = [x, y].map((index) => -(index % scale) * TILE_SIZE_PX);
      canvas
        .getContext('2d')
        ?.drawImage(image, left, top, TILE_SIZE_PX * scale, TILE_SIZE_PX * scale);
      return;
    }
  }
  throw new Error(`The ${source.kind} source has no tile ${z}/${x}/${y}`);
}

/** Draws the 512 px tiles of `source` at Leaflet's default size of 256 points. */
export class PackageTileLayer extends GridLayer {
  constructor(private readonly source: TileSource) {
    super({ maxNativeZoom: MAX_NATIVE_ZOOM, className: `${source.kind}-tiles` });
  }

  protected createTile(coordinates: Coords, onDone: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX;
    // Hides the hairline gaps between tiles at fractional zooms.
    canvas.style.mixBlendMode = 'plus-lighter';
    canvas.ariaBusy = 'true';
    void drawTile(canvas, this.source, coordinates)
      .then(() => onDone(undefined, canvas), onDone)
      .finally(() => (canvas.ariaBusy = null));
    return canvas;
  }
}
