import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { OpenSession } from '@/domain/models';
import { useDay } from '@/hooks/useDay';
import type { RootNavigation } from '@/navigation/types';
import { formatDayTitle } from '@/utils/formatDay';

/** A bar at the bottom of the screen that returns to the open session's map. */
export function ActiveRouteBar({ session }: { session: OpenSession }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const insets = useSafeAreaInsets();
  const day = useDay(session.dayId).data;
  const isPaused = session.state === 'paused';

  return (
    <View className="rounded-t-sheet bg-primary" style={{ paddingBottom: insets.bottom }}>
      <Pressable
        role="button"
        accessibilityHint="Opens the map"
        onPress={() => navigation.navigate('Day', { dayId: session.dayId, screen: 'Map' })}
        className="flex-row items-center gap-3 px-6 py-3.5 active:opacity-70"
      >
        <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
          <Icon name={isPaused ? 'pause' : 'navigate'} />
        </View>
        <View className="flex-1">
          <AppText variant="caption" color="primarySurface" numberOfLines={1}>
            {isPaused ? 'Route paused' : 'Route in progress'}
          </AppText>
          <AppText variant="listTitle" color="white" numberOfLines={1}>
            {day ? formatDayTitle(day) : 'Back to the map'}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="white" />
      </Pressable>
    </View>
  );
}
