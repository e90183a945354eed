import type { PackagePart } from '@/api/generated';
import { DiskFullError, HttpStatusError } from '@/platform/fileErrors';
import { DownloadError } from '@/services/downloads/downloadErrors';
import { getTemporaryDirectory } from '@/services/downloads/downloadPaths';
import type { TransferContext } from '@/services/downloads/TransferContext';

const STALL_TIMEOUT_MS = 15_000;

interface FileRequest {
  url: string;
  path: string;
  onProgress(receivedBytes: number): void;
}

async function downloadWithStallTimeout(
  { device, signal }: TransferContext,
  request: FileRequest,
  accessToken: string,
): Promise<void> {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let timeoutId = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortDownload);
  if (signal.aborted) abortDownload();

  try {
    await device.files.downloadFile(request.url, request.path, {
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortDownload, STALL_TIMEOUT_MS);
        request.onProgress(receivedBytes);
      },
    });
  } catch (error) {
    if (error instanceof HttpStatusError || error instanceof DiskFullError) throw error;
    throw new DownloadError('network', 'The part download stalled or was interrupted');
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', abortDownload);
  }
}

/** Downloads and verifies a part, and resolves to its temporary path. */
export async function fetchPart(
  context: TransferContext,
  part: PackagePart,
  onProgress: (receivedBytes: number) => void,
): Promise<string> {
  const { api, config, device, key } = context;
  const request = {
    url: `${config.apiUrl}/trips/${encodeURIComponent(key.tripId)}/package/parts/${encodeURIComponent(part.sha256)}`,
    path: `${getTemporaryDirectory(key)}/${device.createUuid()}`,
    onProgress,
  };

  const accessToken = await api.getAccessToken();
  try {
    await downloadWithStallTimeout(context, request, accessToken);
  } catch (error) {
    if (!(error instanceof HttpStatusError && error.status === 401)) throw error;
    await downloadWithStallTimeout(context, request, await api.refreshAccessToken(accessToken));
  }

  const actualSha256 = await device.files.hashFile(request.path);
  if (actualSha256 !== part.sha256) {
    throw new DownloadError('network', `Part ${part.sha256} arrived with SHA-256 ${actualSha256}`);
  }
  return request.path;
}
