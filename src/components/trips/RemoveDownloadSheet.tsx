import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/showToast';
import type { Trip } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface RemoveDownloadSheetProps {
  trip: Trip;
  isOpen: boolean;
  onClose(): void;
}

export function RemoveDownloadSheet({
  trip,
  isOpen,
  onClose,
}: RemoveDownloadSheetProps): ReactNode {
  const { downloads } = useServices();
  const removal = useAction(async () => {
    await downloads.removeDownload(trip.id);
    showToast('success', 'Download removed');
    onClose();
  }, 'We couldn’t remove the download. Try again.');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Remove this download?"
      message={`The maps and photos of ${trip.title} will need a connection. Your recorded days and ratings stay.`}
      confirmLabel="Remove download"
      onConfirm={removal.run}
      isBusy={removal.isRunning}
      isDestructive
    />
  );
}
