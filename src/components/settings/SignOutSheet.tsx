import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDownloadTotals } from '@/hooks/useDownloadTotals';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { formatCount, formatMegabytes } from '@/utils/formatUnits';

const CONNECTION_NOTE = 'Signing in again needs a connection.';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { auth } = useServices();
  const session = useOpenSession();
  const { tripCount, bytes } = useDownloadTotals();
  const hasDownloads = tripCount > 0;
  const signOut = useAction(async (removeDownloads: boolean) => {
    await auth.signOut({ removeDownloads });
    onClose();
  }, 'We couldn’t sign you out. Try again.');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={hasDownloads ? 'Keep your downloads?' : 'Sign out?'}
    >
      <AppText color="textSecondary">
        {hasDownloads
          ? `You have ${formatCount(tripCount, 'trip')} (${formatMegabytes(bytes)}) saved on this phone. What you keep is ready when you come back. ${CONNECTION_NOTE}`
          : `Your recorded days and ratings stay on this phone. ${CONNECTION_NOTE}`}
      </AppText>
      {session && (
        <Notice
          tone="warning"
          icon="flag-outline"
          message="Your current route will be finished and saved first."
          className="mt-3"
        />
      )}
      <View className="mt-5 gap-2">
        <Button
          label={hasDownloads ? 'Sign out and keep downloads' : 'Sign out'}
          isDisabled={signOut.isRunning}
          onPress={() => signOut.run(false)}
        />
        {hasDownloads && (
          <Button
            label="Sign out and remove downloads"
            variant="danger"
            isDisabled={signOut.isRunning}
            onPress={() => signOut.run(true)}
          />
        )}
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
