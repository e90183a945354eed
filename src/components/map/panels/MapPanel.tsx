import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { shadows } from '@/constants/theme';

interface MapPanelProps {
  /** Sits above the body and does not scroll. */
  header?: ReactNode;
  /** The body. It scrolls when large text leaves too little room, so that `actions` stay visible. */
  children: ReactNode;
  actions: ReactNode;
}

/** The card at the bottom of the map. */
export function MapPanel({ header, children, actions }: MapPanelProps): ReactNode {
  return (
    <View
      style={shadows.floating}
      className="mx-3 mb-2.5 shrink rounded-panel bg-background px-4 pb-3.5"
    >
      <View className="shrink overflow-hidden">
        {header ?? <View className="h-3.5" />}
        <ScrollView alwaysBounceVertical={false} className="grow-0">
          {children}
        </ScrollView>
      </View>
      <View className="mt-3 flex-row flex-wrap gap-2">{actions}</View>
    </View>
  );
}
