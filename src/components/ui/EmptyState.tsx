import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Landscape } from '@/components/ui/Landscape';

const MAX_ILLUSTRATION_SIZE = 220;

interface EmptyStateProps {
  title: string;
  message: string;
  /** A badge on the illustration that names the cause, such as a missing connection. */
  icon?: IconName;
  action?: ButtonAction;
}

/** An empty or error state, centred in the remaining space. */
export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactNode {
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height / 4);
  return (
    <View className="grow items-center justify-center py-6">
      <View>
        <View className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
          <Landscape />
        </View>
        {icon && (
          <View className="absolute bottom-0 right-0 h-16 w-16 items-center justify-center rounded-full border-4 border-white bg-accent">
            <Icon name={icon} size={26} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="sectionTitle" className="mt-6 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-2 max-w-80 text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-6 min-w-44" />}
    </View>
  );
}
