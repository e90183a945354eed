import { unzipSync, type UnzipFileInfo } from 'fflate';

const TILE_NAME_PATTERN = /^\d{1,2}\/\d{1,7}\/\d{1,7}\.jpg$/;
const STORED_COMPRESSION_METHOD = 0;

interface Tile {
  /** `{z}/{x}/{y}`. */
  path: string;
  bytes: Uint8Array;
}

/** Throws unless every entry is an uncompressed tile, which rules out `../` and ZIP bombs. */
export function readTileArchive(archive: Uint8Array): Tile[] {
  let unpackedByteCount = 0;

  function validateEntry({ name, compression, size }: UnzipFileInfo): true {
    unpackedByteCount += size;
    if (!TILE_NAME_PATTERN.test(name)) throw new Error('A tile archive entry has an invalid name');
    if (compression !== STORED_COMPRESSION_METHOD) {
      throw new Error(`A tile archive entry has compression method ${compression}`);
    }
    if (size === 0 || unpackedByteCount > archive.length) {
      throw new Error(`A tile archive of ${archive.length} bytes has an entry of ${size} bytes`);
    }
    return true;
  }

  const entries = Object.entries(unzipSync(archive, { filter: validateEntry }));
  if (entries.length === 0) throw new Error('The tile archive has no entries');
  return entries.map(([name, bytes]) => ({ path: name.replace('.jpg', ''), bytes }));
}
