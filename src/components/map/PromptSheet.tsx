import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { OpenPrompt } from '@/hooks/usePrompt';

export function PromptSheet({ prompt }: { prompt: OpenPrompt | null }): ReactNode {
  useAnnouncement(prompt?.title);
  if (!prompt) return null;

  const { icon, isAboutLocation, title, message, note, acceptLabel, declineLabel, onAnswer } =
    prompt;
  return (
    // Each prompt slides in anew, so that a double tap cannot answer two of them.
    <Sheet key={title} isOpen onClose={() => onAnswer('dismissed')}>
      <View
        className={clsx(
          'h-[72px] w-[72px] items-center justify-center self-center rounded-full',
          isAboutLocation ? 'bg-userMarkerSurface' : 'bg-primarySurface',
        )}
      >
        <Icon name={icon} size={32} color={isAboutLocation ? 'userMarker' : 'primary'} />
      </View>
      <AppText role="heading" variant="sectionTitle" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-2 text-center">
        {message}
      </AppText>
      {note && (
        <AppText variant="caption" weight="medium" color="textPrimary" className="mt-3 text-center">
          {note}
        </AppText>
      )}
      <View className="mt-5 gap-2">
        <Button label={acceptLabel} onPress={() => onAnswer('accepted')} />
        {declineLabel && (
          <Button label={declineLabel} variant="secondary" onPress={() => onAnswer('declined')} />
        )}
      </View>
    </Sheet>
  );
}
