import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoticeProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: ButtonAction;
  className?: string;
}

/** An inline message. The screen reader announces it when it appears or changes. */
export function Notice({
  message,
  icon,
  tone = 'neutral',
  action,
  className,
}: NoticeProps): ReactNode {
  const { background, color } = TONES[tone];
  useAnnouncement(message);
  return (
    <View
      className={clsx(
        'min-h-11 flex-row items-center rounded-xl pl-3.5',
        action ? 'pr-0.5' : 'pr-3.5',
        background,
        className,
      )}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        role="alert"
        variant="caption"
        weight="medium"
        color={tone === 'neutral' ? 'textPrimary' : color}
        className="flex-1 py-3 pl-2.5"
      >
        {message}
      </AppText>
      {action && <Button {...action} variant="link" size="compact" className="max-w-[45%]" />}
    </View>
  );
}
