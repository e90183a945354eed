import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { RootNavigation } from '@/navigation/types';

/** Says why the cached trips may be out of date. Renders nothing while sync works. */
export function SyncNotice({ className }: { className?: string }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { sync } = useServices();
  const { isExpired } = useAuth();
  const { problem, isSyncing } = useSyncStatus();

  if (isExpired) {
    return (
      <Notice
        className={className}
        tone="warning"
        icon="lock-closed-outline"
        message="Sign in again to get updates. Saved trips still work."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (problem === null) return null;
  if (problem === 'offline') {
    return (
      <Notice
        className={className}
        icon="cloud-offline-outline"
        message="You’re offline. We’ll check again later."
      />
    );
  }
  return (
    <Notice
      className={className}
      tone="warning"
      icon="alert-circle-outline"
      message={
        problem === 'timeout'
          ? 'The connection is too slow to check for updates.'
          : 'We couldn’t check for updates.'
      }
      action={{ label: 'Retry', isBusy: isSyncing, onPress: sync.syncNow }}
    />
  );
}
