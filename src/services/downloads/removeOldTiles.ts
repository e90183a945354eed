import { deleteStoredParts, listStoredParts } from '@/database/downloadPartQueries';
import { getOpenSession } from '@/database/openSessionQueries';
import { getTileDirectory } from '@/services/downloads/downloadPaths';
import type { TransferContext } from '@/services/downloads/TransferContext';

/** Frees the tiles of every version other than `currentVersion`. */
export async function removeOldTiles(
  { database, device: { files }, key }: TransferContext,
  currentVersion: number,
): Promise<void> {
  const parts = await database.read((connection) => listStoredParts(connection, key));
  const hasOpenSession = (await database.read(getOpenSession)) !== null;

  for (const oldVersion of new Set(parts.map((part) => part.tileVersion))) {
    if (oldVersion === null || oldVersion === currentVersion) continue;
    const oldParts = parts.filter((part) => part.tileVersion === oldVersion);
    const oldDirectory = getTileDirectory(key, oldVersion);
    await database.write((connection) => deleteStoredParts(connection, oldParts));

    // An open session keeps its old track, which the new tiles may not cover.
    const keptPaths = hasOpenSession ? oldParts.flatMap((part) => part.paths) : [];
    for (const oldPath of keptPaths) {
      const newPath = oldPath.replace(oldDirectory, getTileDirectory(key, currentVersion));
      if (!(await files.hasFile(newPath))) await files.moveFile(oldPath, newPath);
    }
    await files.deletePath(oldDirectory);
  }
}
