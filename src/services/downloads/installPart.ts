import { strFromU8 } from 'fflate';

import type { PackagePart } from '@/api/generated';
import { trackSchema } from '@/api/responseSchemas';
import { insertStoredPart } from '@/database/downloadPartQueries';
import { saveTrack } from '@/database/trackQueries';
import { getImagePath, getTileDirectory } from '@/services/downloads/downloadPaths';
import { readTileArchive } from '@/services/downloads/readTileArchive';
import type { TransferContext } from '@/services/downloads/TransferContext';

interface FetchedPart extends PackagePart {
  temporaryPath: string;
}

async function installTrack(
  { database, device, key }: TransferContext,
  part: FetchedPart,
): Promise<void> {
  const json = strFromU8(await device.files.readBytes(part.temporaryPath));
  const track = trackSchema.parse(JSON.parse(json));
  await database.write(async (connection) => {
    await saveTrack(connection, key.userId, track);
    await insertStoredPart(connection, key, { ...part, paths: [], tileVersion: null }, track);
  });
}

async function installImage(
  { database, device, key }: TransferContext,
  part: FetchedPart,
): Promise<void> {
  const path = getImagePath(key, part.sha256);
  if (!(await device.files.hasFile(path))) await device.files.moveFile(part.temporaryPath, path);
  await database.write((connection) =>
    insertStoredPart(connection, key, { ...part, paths: [path], tileVersion: null }),
  );
}

async function installTiles(
  { database, device: { files }, key }: TransferContext,
  part: FetchedPart,
  tileVersion: number,
): Promise<void> {
  const temporaryTilePath = `${part.temporaryPath}.tile`;
  const paths: string[] = [];
  for (const tile of readTileArchive(await files.readBytes(part.temporaryPath))) {
    const path = `${getTileDirectory(key, tileVersion)}/${tile.path}`;
    paths.push(path);
    if (await files.hasFile(path)) continue;
    // The map can be reading this directory, and Android crashes on a partly written tile.
    await files.writeBytes(temporaryTilePath, tile.bytes);
    await files.moveFile(temporaryTilePath, path);
  }
  await database.write((connection) =>
    insertStoredPart(connection, key, { ...part, paths, tileVersion }),
  );
}

/** Unpacks a verified part and records it last, so an interrupted call can be repeated. */
export async function installPart(
  context: TransferContext,
  part: FetchedPart,
  tileVersion: number,
): Promise<void> {
  if (part.kind === 'track') await installTrack(context, part);
  else if (part.kind === 'image') await installImage(context, part);
  else await installTiles(context, part, tileVersion);
  await context.device.files.deletePath(part.temporaryPath);
}
