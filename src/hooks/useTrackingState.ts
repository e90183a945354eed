import type { TrackingState } from '@/domain/tracking/trackingState';
import { useAppSelector } from '@/hooks/useAppSelector';

/** Changes with every recorded fix, so call it only in small components. */
export function useTrackingState(): TrackingState | null {
  return useAppSelector((state) => state.tracking.trackingState);
}
