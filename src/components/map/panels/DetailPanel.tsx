import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapPanel } from '@/components/map/panels/MapPanel';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDayNavigation } from '@/hooks/useDayNavigation';

interface DetailPanelProps {
  overline: string;
  title: string;
  children?: ReactNode;
  actions: ReactNode;
}

/** A panel about what the Map tab's parameters select. Closing it clears them. */
export function DetailPanel({ overline, title, children, actions }: DetailPanelProps): ReactNode {
  const navigation = useDayNavigation();
  useAnnouncement(`${overline}: ${title}`);
  return (
    <MapPanel actions={actions}>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AppText variant="caption">{overline}</AppText>
          <AppText role="heading" variant="listTitle">
            {title}
          </AppText>
        </View>
        <IconButton icon="close" label="Close" onPress={() => navigation.navigate('Map', {})} />
      </View>
      {children}
    </MapPanel>
  );
}
