import type { OpenSession } from '@/domain/models';
import { useAppSelector } from '@/hooks/useAppSelector';

/** The active or paused session. A fix does not change it. */
export function useOpenSession(): OpenSession | null {
  return useAppSelector((state) => state.tracking.session);
}
