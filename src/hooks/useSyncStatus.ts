import { useAppSelector } from '@/hooks/useAppSelector';
import { selectSyncStatus, type SyncStatus } from '@/store/syncSlice';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus);
}
