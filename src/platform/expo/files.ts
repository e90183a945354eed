import { File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import type { FileService } from '@/platform/DeviceServices';
import { hashBytes } from '@/platform/expo/hashBytes';
import { DiskFullError, HttpStatusError } from '@/platform/fileErrors';

// expo-file-system gives the cause of a failure only in the message.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|Code=640\b/i;

function convertFileError(error: unknown): unknown {
  const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
  if (status) return new HttpStatusError(Number(status));
  return DISK_FULL_PATTERN.test(String(error)) ? new DiskFullError() : error;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function createFile(path: string, writeContent: (file: File) => unknown): Promise<void> {
  try {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await writeContent(file);
  } catch (error) {
    throw convertFileError(error);
  }
}

export const files: FileService = {
  getFreeBytes: async () => Paths.availableDiskSpace ?? null,
  downloadFile: (url, path, { headers, signal, onProgress }) =>
    createFile(path, (file) =>
      File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }),
    ),
  readBytes: (path) => getFile(path).bytes(),
  writeBytes: (path, bytes) => createFile(path, (file) => file.write(bytes)),
  hashFile: async (path) => hashBytes(await getFile(path).bytes()),
  moveFile: (sourcePath, destinationPath) =>
    createFile(destinationPath, (file) => getFile(sourcePath).move(file)),
  hasFile: async (path) => getFile(path).exists,
  // `Directory.delete` is synchronous, and a trip's tiles are thousands of files.
  deletePath: (path) => deleteAsync(Paths.join(Paths.document, path), { idempotent: true }),
  getUri: async (path) => getFile(path).uri,
};
