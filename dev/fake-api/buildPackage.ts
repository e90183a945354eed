import { type Zippable, zipSync } from 'fflate';

import type { PackageManifest, PackagePart, Track } from '@/api/generated';
import { sum } from '@/domain/numeric';

import type { TripFixture } from './fixtures/buildTrip';
import { findPhoto, getTileJpeg, hashBytes } from './fixtures/images';

const MIN_ZOOM = 10;
const MAX_ZOOM = 15;
const TILES_PER_CELL_SIDE = 4;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];
// A fixed modification time makes a ZIP's digest depend on its tiles alone.
const ZIP_OPTIONS = { level: 0, mtime: '2000-01-02' } as const;

export interface FakePackage {
  manifest: PackageManifest;
  contentsBySha256: Map<string, Buffer>;
}

/** The Web Mercator tiles at `MAX_ZOOM` that contain a point of the tracks. */
function listTrackTiles(tracks: Track[]): { x: number; y: number }[] {
  const tilesByKey = new Map<string, { x: number; y: number }>();
  for (const [lon, lat] of tracks.flatMap((track) => track.geometry)) {
    const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
    const x = Math.floor(((lon + 180) / 360) * 2 ** MAX_ZOOM);
    const y = Math.floor(((1 - mercatorY) / 2) * 2 ** MAX_ZOOM);
    tilesByKey.set(`${x}/${y}`, { x, y });
  }
  return [...tilesByKey.values()];
}

/** One ZIP per cell, of the tiles under the tracks and their neighbours. */
function buildTileArchives(tracks: Track[]): Buffer[] {
  const entriesByCell: Record<string, Zippable> = {};
  const trackTiles = listTrackTiles(tracks);
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
    const tiles = trackTiles
      .map(({ x, y }) => ({ x: x >> (MAX_ZOOM - zoom), y: y >> (MAX_ZOOM - zoom) }))
      .flatMap(({ x, y }) => NEIGHBOUR_OFFSETS.map((offset) => ({ x: x + offset, y })))
      .flatMap(({ x, y }) => NEIGHBOUR_OFFSETS.map((offset) => ({ x, y: y + offset })));
    for (const { x, y } of tiles) {
      const cell = [zoom, Math.floor(x / TILES_PER_CELL_SIDE), Math.floor(y / TILES_PER_CELL_SIDE)];
      const entries = (entriesByCell[cell.join('/')] ??= {});
      entries[`${zoom}/${x}/${y}.jpg`] = getTileJpeg();
    }
  }
  return Object.values(entriesByCell).map((entries) => Buffer.from(zipSync(entries, ZIP_OPTIONS)));
}

function listPhotos(trip: TripFixture): Buffer[] {
  const urls = new Set([
    trip.coverImageUrl,
    ...trip.days.flatMap((day) => day.items.map((item) => item.imageUrl)),
    ...trip.tracks.flatMap((track) => track.pois.map((poi) => poi.imageUrl)),
    ...trip.tracks.flatMap((track) => track.images.map((image) => image.url)),
  ]);
  return [...urls].filter((url) => url !== null).flatMap((url) => findPhoto(url) ?? []);
}

export function buildPackage(trip: TripFixture, tileVersion: number): FakePackage {
  const contentsBySha256 = new Map<string, Buffer>();

  function addPart(kind: PackagePart['kind'], content: Buffer): PackagePart {
    const sha256 = hashBytes(content);
    contentsBySha256.set(sha256, content);
    return { sha256, kind, bytes: content.length };
  }

  const parts = [
    ...trip.tracks.map((track) => addPart('track', Buffer.from(JSON.stringify(track)))),
    ...listPhotos(trip).map((photo) => addPart('image', photo)),
    ...buildTileArchives(trip.tracks).map((archive) => addPart('tiles', archive)),
  ];
  const dayTracks = trip.days.flatMap((day) =>
    trip.tracks
      .filter((track) => track.id === day.trackId)
      .map((track) => ({ dayId: day.id, trackId: track.id, trackVersion: track.version })),
  );
  const manifest: PackageManifest = {
    tripId: trip.id,
    state: 'ready',
    manifestSha256: hashBytes(JSON.stringify({ tileVersion, dayTracks, parts })),
    tileVersion,
    minZoom: trip.tracks.length > 0 ? MIN_ZOOM : null,
    totalBytes: sum(parts.map((part) => part.bytes)),
    dayTracks,
    parts,
  };
  return { manifest, contentsBySha256 };
}
