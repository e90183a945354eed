import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RemoveDownloadSheet } from '@/components/trips/RemoveDownloadSheet';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import type { Trip } from '@/domain/models';
import { useDownload } from '@/hooks/useDownload';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useServices } from '@/hooks/useServices';
import { selectSyncStatus } from '@/store/syncSlice';

export function TripMenu({ trip }: { trip: Trip }): ReactNode {
  const { store, sync } = useServices();
  const { openDialer } = useExternalActions();
  const { installed } = useDownload(trip);
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal' | null>(null);
  const { supportPhone } = trip;
  const closeSheet = (): void => setOpenSheet(null);

  async function checkForUpdates(): Promise<void> {
    closeSheet();
    await sync.syncNow();
    if (selectSyncStatus(store.getState()).problem) {
      showToast('error', 'We couldn’t check for updates');
    } else {
      showToast('success', 'Your itinerary is up to date');
    }
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="ellipsis-horizontal"
        label="Trip options"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={trip.title}>
        <View className="mt-2">
          <RowGroup>
            <ButtonRow icon="sync-outline" title="Check for updates" onPress={checkForUpdates} />
            {supportPhone !== null && (
              <ButtonRow
                icon="call-outline"
                title="Call your tour operator"
                description={supportPhone}
                onPress={() => openDialer(supportPhone)}
              />
            )}
            {installed && (
              <ButtonRow
                icon="trash-outline"
                title="Remove download"
                isDestructive
                onPress={() => setOpenSheet('removal')}
              />
            )}
          </RowGroup>
        </View>
      </Sheet>
      <RemoveDownloadSheet trip={trip} isOpen={openSheet === 'removal'} onClose={closeSheet} />
    </>
  );
}
