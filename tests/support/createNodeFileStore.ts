import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '../../dev/simulator/createSimulatedFiles';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const createParentDirectory = (path: string) =>
    mkdirSync(dirname(resolvePath(path)), { recursive: true });

  return {
    readBytes: async (path) => new Uint8Array(readFileSync(resolvePath(path))),
    async writeBytes(path, bytes) {
      createParentDirectory(path);
      writeFileSync(resolvePath(path), bytes);
    },
    hashFile: async (path) =>
      createHash('sha256')
        .update(readFileSync(resolvePath(path)))
        .digest('hex'),
    async moveFile(sourcePath, destinationPath) {
      createParentDirectory(destinationPath);
      renameSync(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    hasFile: async (path) =>
      statSync(resolvePath(path), { throwIfNoEntry: false })?.isFile() ?? false,
    deletePath: async (path) => rmSync(resolvePath(path), { recursive: true, force: true }),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
  };
}
