import axios, { type AxiosAdapter } from 'axios';

import type { FileService } from '@/platform/DeviceServices';
import { DiskFullError, HttpStatusError } from '@/platform/fileErrors';

import type { SimulatedPhone } from './SimulatedPhone';

export type FileStore = Omit<FileService, 'getFreeBytes' | 'downloadFile'>;

/** Adds downloads and the phone's storage conditions to `store`. */
export function createSimulatedFiles(
  phone: SimulatedPhone,
  store: FileStore,
  httpAdapter: AxiosAdapter,
): FileService {
  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (phone.state.isDiskFull) {
      throw new DiskFullError();
    }
    await store.writeBytes(path, bytes);
  }

  return {
    ...store,
    writeBytes,
    getFreeBytes: async () => phone.state.freeBytes,
    async downloadFile(url, path, { headers, signal, onProgress }) {
      const response = await axios.get<ArrayBuffer>(url, {
        adapter: httpAdapter,
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (response.status >= 300) {
        throw new HttpStatusError(response.status);
      }
      await writeBytes(path, new Uint8Array(response.data));
    },
    async moveFile(sourcePath, destinationPath) {
      if (await store.hasFile(destinationPath)) {
        throw new Error(`destinationPath ${destinationPath} already exists`);
      }
      await store.moveFile(sourcePath, destinationPath);
    },
  };
}
