import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { BlockedExit } from '@/hooks/useRatingForm';

const SHEET_TEXT = {
  noStars: {
    title: 'Add stars to your comment?',
    message: 'A comment is saved together with a rating of one to five stars.',
    confirmLabel: 'Discard comment',
    cancelLabel: 'Add stars',
  },
  saveFailed: {
    title: 'We couldn’t save your rating',
    message: 'Your phone may be out of space. Free some up and tap Done again.',
    confirmLabel: 'Leave without saving',
    cancelLabel: 'Keep editing',
  },
};

interface UnsavedRatingSheetProps {
  blockedExit: BlockedExit;
  onClose(): void;
}

export function UnsavedRatingSheet({ blockedExit, onClose }: UnsavedRatingSheetProps): ReactNode {
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      onConfirm={blockedExit.discardRating}
      {...SHEET_TEXT[blockedExit.reason]}
    />
  );
}
