import type { DownloadKey } from '@/database/downloadQueries';
import type { ServiceContext } from '@/services/ServiceContext';

/** The dependencies of one trip's transfer. Its `api` is bound to `key.userId`. */
export interface TransferContext extends Omit<ServiceContext, 'store' | 'queryClient'> {
  key: DownloadKey;
  signal: AbortSignal;
}
