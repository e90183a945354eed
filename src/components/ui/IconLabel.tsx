import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A caption with a leading icon. */
export function IconLabel({ icon, label, color = 'textSecondary' }: IconLabelProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
