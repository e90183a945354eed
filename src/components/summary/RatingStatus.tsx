import type { ReactNode } from 'react';

import { IconLabel } from '@/components/ui/IconLabel';
import type { RouteRating } from '@/domain/models';
import { useAuth } from '@/hooks/useAuth';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface RatingStatusProps {
  /** `unsaved` while the form differs from the stored rating. */
  state: RouteRating['syncState'] | 'unsaved';
}

export function RatingStatus({ state }: RatingStatusProps): ReactNode {
  const { isExpired } = useAuth();
  const { problem } = useSyncStatus();

  if (state === 'synced') {
    return (
      <IconLabel icon="checkmark-circle" color="success" label="Sent to your tour operator." />
    );
  }
  if (state === 'rejected') {
    return (
      <IconLabel
        icon="alert-circle-outline"
        color="warning"
        label="This rating couldn’t be sent. It stays on this phone."
      />
    );
  }
  if (isExpired) {
    return (
      <IconLabel
        icon="lock-closed-outline"
        label="We’ll send your rating when you sign in again."
      />
    );
  }
  if (problem === 'offline') {
    return (
      <IconLabel
        icon="cloud-offline-outline"
        label="We’ll send your rating when you’re back online."
      />
    );
  }
  return state === 'pending' ? (
    <IconLabel icon="time-outline" label="Saved. We’ll send it as soon as we can." />
  ) : (
    <IconLabel icon="paper-plane-outline" label="Your rating goes to your tour operator." />
  );
}
