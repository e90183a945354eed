import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

export interface IconRowProps {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** One row of a `RowGroup`. */
export function IconRow({
  icon,
  title,
  description,
  isDestructive = false,
  trailing,
}: IconRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4">
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1 py-3">
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        {description && <AppText variant="caption">{description}</AppText>}
      </View>
      {trailing}
    </View>
  );
}
