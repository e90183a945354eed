import { type ReactNode, useEffect, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useServices } from '@/hooks/useServices';

/** Warns while the notification permission is denied, because no alert can then reach a locked phone. */
export function NotificationsNotice(): ReactNode {
  const { crashReporting, lifecycle, notifications } = useServices().device;
  const { openSettings } = useExternalActions();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function readPermission(): void {
      notifications
        .getPermission()
        .then((status) => setIsDenied(status === 'denied'), crashReporting.reportError);
    }
    readPermission();
    return lifecycle.watchForeground(readPermission);
  }, [crashReporting, lifecycle, notifications]);

  if (!isDenied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off, so alerts only show on the map."
      action={{ label: 'Turn on', onPress: openSettings }}
    />
  );
}
