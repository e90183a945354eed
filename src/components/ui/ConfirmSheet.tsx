import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet stays open until the caller clears `isOpen`. */
  onConfirm(): void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      <View className="mt-5 gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
