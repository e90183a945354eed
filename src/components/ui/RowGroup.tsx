import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { shadows } from '@/constants/theme';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View className="gap-3">
      {title && (
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
      )}
      <View className="rounded-2xl border border-border bg-background" style={shadows.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : undefined}>{row}</View>
        ))}
      </View>
    </View>
  );
}
