import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { describeDownload, type DownloadAction } from '@/components/trips/describeDownload';
import { RemoveDownloadSheet } from '@/components/trips/RemoveDownloadSheet';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TONES } from '@/components/ui/tones';
import type { Trip } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDownload } from '@/hooks/useDownload';
import { useServices } from '@/hooks/useServices';
import type { RootNavigation } from '@/navigation/types';

export function DownloadCard({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { downloads } = useServices();
  const download = useDownload(trip);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const start = useAction(
    () => downloads.startDownload(trip.id),
    'We couldn’t start the download. Try again.',
  );
  const cancellation = useAction(
    () => downloads.cancelDownload(trip.id),
    'We couldn’t cancel the download. Try again.',
  );

  const { title, detail, icon, tone, actions } = describeDownload(download, trip.package.state);
  const isTransferring = download.state === 'downloading' || download.state === 'queued';
  useAnnouncement(download.state === 'complete' || download.state === 'failed' ? title : null);

  const buttons: Record<DownloadAction, ButtonProps> = {
    download: { label: 'Download for offline', variant: 'brand', onPress: start.run },
    update: { label: 'Update now', onPress: start.run },
    retry: { label: 'Try again', onPress: start.run },
    signIn: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
    cancel: {
      label: 'Cancel',
      accessibilityLabel: 'Cancel download',
      variant: 'white',
      onPress: cancellation.run,
    },
  };

  return (
    <View className={clsx('gap-3 rounded-2xl p-4', TONES[tone].background)}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={24} color={TONES[tone].color} />
        <View accessible className="flex-1">
          <AppText weight="medium" color="textHeading">
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        {isTransferring && (
          <Button {...buttons.cancel} variant="link" size="compact" className="-m-3" />
        )}
        {download.state === 'complete' && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="textSecondary"
            label="Remove download"
            onPress={() => setIsConfirmingRemoval(true)}
            className="-m-2"
          />
        )}
      </View>
      {isTransferring && <ProgressBar progress={download.progress} />}
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action} size="compact" className="min-w-[45%] grow" {...buttons[action]} />
          ))}
        </View>
      )}
      <RemoveDownloadSheet
        trip={trip}
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

function ProgressBar({ progress }: { progress: number }): ReactNode {
  const percentage = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Download progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 rounded-full bg-primaryBorder"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
