import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { HelpButton } from '@/components/itinerary/HelpButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { formatDayPosition, formatDayTitle } from '@/utils/formatDay';

/** The header and scrolling body that the Plan and Route tabs share. */
export function DayPage({ children }: { children: ReactNode }): ReactNode {
  const { trip, day } = useDayContext();
  const navigation = useDayNavigation();
  const tabBarHeight = useBottomTabBarHeight();

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        overline={formatDayPosition(day, trip.dayCount)}
        title={formatDayTitle(day)}
        titleVariant="sectionTitle"
        onBack={navigation.pop}
        trailing={<HelpButton variant="surface" />}
      />
      <ScrollView contentContainerStyle={{ paddingBottom: tabBarHeight }}>
        <View className="gap-5 px-6 pb-6 pt-1">{children}</View>
      </ScrollView>
    </View>
  );
}
